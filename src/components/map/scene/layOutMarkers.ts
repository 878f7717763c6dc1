import type { LonLat } from '@swathline/domain';
import { clamp, partition, round } from 'es-toolkit';
import { projectToScreen, type MapFrame } from '../camera';
import type {
  BadgeContent,
  CourseLabelContent,
} from '../markers/markerContent';
import { createMarker, type FeatureMarker } from './mapFeatures';

/** From this zoom, where a quarter section is about 55 px wide, hazards have their full size and are drawn over stops. */
const WORKING_ZOOM = 13;
const OVERVIEW_HAZARD_SIZES = [
  { minZoom: 12.25, diameterPx: 20 },
  { minZoom: 11.5, diameterPx: 15 },
];
const DOT_DIAMETER_PX = 8;
const PIN_DIAMETER_PX = 24;
const MIN_BADGED_FIELD_SIZE_PX = 50;
const MIN_HAZARD_DISTANCE_PX = 24;

const isHazard = ({ target }: FeatureMarker) =>
  target.kind === 'hazard' || target.kind === 'obstacle';

function replaceContent(
  marker: FeatureMarker,
  content: BadgeContent,
  point = marker.point,
): FeatureMarker {
  return {
    ...marker,
    ...createMarker(marker.target, point, content, marker.accessibilityLabel),
  };
}

function layOutHazard(
  marker: FeatureMarker,
  { shape, tone, icon, isSelected }: BadgeContent,
  zoom: number,
): FeatureMarker {
  if (isSelected || zoom >= WORKING_ZOOM) {
    return marker;
  }
  const size = OVERVIEW_HAZARD_SIZES.find(({ minZoom }) => zoom >= minZoom);
  return replaceContent(
    marker,
    size
      ? { shape, tone, icon, diameterPx: size.diameterPx }
      : { shape, tone, diameterPx: DOT_DIAMETER_PX },
  );
}

/** A badge that would cover its boundary or a hazard becomes a pin on the field's north edge. */
function layOutStop(
  marker: FeatureMarker,
  content: BadgeContent,
  hazardPixels: readonly [number, number][],
  frame: MapFrame,
): FeatureMarker {
  if (!marker.fieldBounds) {
    return marker;
  }
  const [west, south, east, north] = marker.fieldBounds;
  const [left, top] = projectToScreen([west, north], frame);
  const [right, bottom] = projectToScreen([east, south], frame);
  const [x, y] = projectToScreen(marker.point, frame);
  const fitsInField =
    Math.min(right - left, bottom - top) >= MIN_BADGED_FIELD_SIZE_PX &&
    hazardPixels.every(
      ([hazardX, hazardY]) =>
        Math.hypot(hazardX - x, hazardY - y) >= MIN_HAZARD_DISTANCE_PX,
    );
  const pinPoint: LonLat = [marker.point[0], north];
  return fitsInField
    ? marker
    : replaceContent(
        marker,
        { ...content, diameterPx: PIN_DIAMETER_PX, isPin: true },
        pinPoint,
      );
}

/** Slides the label along its point, or moves it to the other side, to keep it in the uncovered part of the map. */
function layOutCourseLabel(
  marker: FeatureMarker,
  content: CourseLabelContent,
  frame: MapFrame,
): FeatureMarker {
  const { size, insets } = frame;
  const { widthPx, heightPx } = marker;
  const [x, y] = projectToScreen(marker.point, frame);
  const leftPx = Math.max(
    insets.left,
    Math.min(x - widthPx / 2, size.width - insets.right - widthPx),
  );
  const spaceAbovePx = Math.min(heightPx, y - insets.top);
  const spaceBelowPx = Math.min(heightPx, size.height - insets.bottom - y);
  // The insets include a margin that is free for half of the label.
  const isAbovePoint =
    Math.abs(spaceAbovePx - spaceBelowPx) > heightPx / 2
      ? spaceAbovePx > spaceBelowPx
      : content.isAbovePoint;
  return {
    ...marker,
    content: { ...content, isAbovePoint },
    anchor: {
      x: round(clamp((x - leftPx) / widthPx, 0, 1), 2),
      y: isAbovePoint ? 1 : 0,
    },
  };
}

/** Sizes and positions `markers` for the current view. No marker is removed. */
export function layOutMarkers(
  markers: readonly FeatureMarker[],
  frame: MapFrame,
): FeatureMarker[] {
  const { zoom } = frame.camera;
  const hazardPixels = markers
    .filter(isHazard)
    .map(({ point }) => projectToScreen(point, frame));
  const laidOutMarkers = markers.map(marker => {
    const { content } = marker;
    if (content.shape === 'courseLabel') {
      return layOutCourseLabel(marker, content, frame);
    }
    if (content.shape !== 'badge') {
      return marker;
    }
    return isHazard(marker)
      ? layOutHazard(marker, content, zoom)
      : layOutStop(marker, content, hazardPixels, frame);
  });
  return zoom < WORKING_ZOOM
    ? laidOutMarkers
    : partition(laidOutMarkers, ({ target }) => target.kind === 'stop').flat();
}
