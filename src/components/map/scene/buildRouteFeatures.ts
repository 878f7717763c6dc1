import { computeLabelPoint, type Field } from '@swathline/domain';
import { partition } from 'es-toolkit';
import type { Tone } from '../../../theme/themes';
import { MAP_COLORS } from '../../../theme/tokens';
import {
  buildBoundaryFeatures,
  computeFitBounds,
} from './buildBoundaryFeatures';
import {
  addLineCasing,
  applyOpacity,
  createMarker,
  type FeatureMarker,
  type MapFeatures,
} from './mapFeatures';

export interface MapStop {
  /** Unique on the map; a press reports `{kind: 'stop', id}`. */
  id: string;
  /** undefined for an earlier day's stop or an unnumbered draft (`tone` neutral), which gets an icon instead. */
  stopNumber: number | undefined;
  caption?: string;
  field: Pick<Field, 'id' | 'name' | 'boundary' | 'centroid'>;
  isCompleted?: boolean;
  /** The marker's colour until the stop is completed; primary by default. */
  tone?: Tone;
}

function createStopMarker(stop: MapStop, isSelected: boolean): FeatureMarker {
  const { id, stopNumber, field, isCompleted, tone = 'primary' } = stop;
  const marker = createMarker(
    { kind: 'stop', id },
    computeLabelPoint(field),
    {
      shape: 'badge',
      tone: isCompleted ? 'success' : tone,
      diameterPx: 30,
      ...(stopNumber
        ? { text: String(stopNumber) }
        : { icon: tone === 'neutral' ? 'pencil' : 'history' }),
      caption: stop.caption,
      isSelected,
    },
    `${stopNumber ? `Stop ${stopNumber}` : 'Stop'}, ${field.name}${isCompleted ? ', completed' : ''}`,
  );
  return { ...marker, fieldBounds: computeFitBounds([field]) };
}

/** Boundaries, numbered markers, and a dashed line through `stops` in the order given. */
export function buildRouteFeatures(
  stops: readonly MapStop[],
  selectedStopId?: string | null,
): MapFeatures {
  const markers = stops.map(stop =>
    createStopMarker(stop, stop.id === selectedStopId),
  );
  const routeLine = {
    id: `route:${stops[0]?.id}`,
    points: markers.map(marker => marker.point),
    color: MAP_COLORS.lightCasing,
    width: 2,
    isDashed: true,
  };
  const [selectedMarkers, otherMarkers] = partition(
    markers,
    marker => marker.id === `stop:${selectedStopId}`,
  );
  return {
    ...buildBoundaryFeatures(
      stops.map(({ id, field, isCompleted }) => ({
        ...field,
        isCompleted,
        isSelected: id === selectedStopId,
      })),
    ),
    polylines:
      stops.length > 1
        ? addLineCasing(routeLine, applyOpacity(MAP_COLORS.darkCasing, 0.45))
        : [],
    // Where markers overlap, the selected stop is on top, then the earliest.
    markers: [...otherMarkers.reverse(), ...selectedMarkers],
  };
}
