import {
  computeBounds,
  computePolygonBounds,
  createBoxProjection,
  expandBounds,
  isPointInBounds,
  simplifyLine,
  type NearbyHazard,
  type PlanarPoint,
} from '../geometry';
import { getHazardRows } from '../jobs';
import type { ApplicationRecord, Bounds, LonLat } from '../model';
import type { Coverage } from '../tracks';
import { drawNorthArrow, drawScaleBar, drawWindArrow } from './mapInstruments';
import type { Box, Paint, ReportPage } from './ReportPage';
import { COLORS } from './reportStyle';

export interface RecordMapContent {
  record: ApplicationRecord;
  hazards: readonly NearbyHazard[];
  coverage: Coverage | null;
}

/** How far the map extends beyond the field to show these; a ferry leg must not shrink the field. */
const MAX_MARGINS_M = { track: 120, hazard: 400 };
/** Keeps the field clear of the wind and north arrows. */
const SIDE_GUTTER = 34;

export const MAP_PAINTS = {
  boundary: { stroke: COLORS.text, strokeWidth: 1.4 },
  swath: { fill: COLORS.swath },
  pass: { stroke: COLORS.pass, strokeWidth: 0.5 },
  track: { stroke: COLORS.track, strokeWidth: 0.35 },
  powerLine: { stroke: COLORS.danger, strokeWidth: 1.1, dashArray: [3, 3] },
} satisfies Record<string, Paint>;

const getHazardPoint = (entry: NearbyHazard) =>
  (entry.kind === 'hazard' ? entry.hazard : entry.obstacle).point;

const listCorners = ({ x, y, width, height }: Box): PlanarPoint[] => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

function computeMapBounds({
  record,
  hazards,
  coverage,
}: RecordMapContent): Bounds {
  function selectNearbyPoints(points: LonLat[], marginM: number) {
    const bounds = expandBounds(
      computePolygonBounds(record.fieldBoundary),
      marginM,
    );
    return points.filter(point => isPointInBounds(point, bounds));
  }
  return computeBounds([
    ...record.fieldBoundary.coordinates.flat(),
    ...selectNearbyPoints(
      coverage?.trackLines.flat() ?? [],
      MAX_MARGINS_M.track,
    ),
    ...selectNearbyPoints(hazards.map(getHazardPoint), MAX_MARGINS_M.hazard),
  ]);
}

export function drawHazardMarker(
  page: ReportPage,
  center: PlanarPoint,
  hazardIndex: number,
): void {
  page.drawCircle(center, 5.5, { fill: COLORS.danger, stroke: COLORS.paper });
  page.drawText(String(hazardIndex + 1), center, {
    size: 6.5,
    isBold: true,
    color: COLORS.paper,
    align: 'center',
  });
}

export function drawRecordMap(
  page: ReportPage,
  box: Box,
  content: RecordMapContent,
): void {
  const { record, hazards, coverage } = content;
  const { project, metersPerUnit } = createBoxProjection(
    computeMapBounds(content),
    { width: box.width - 2 * SIDE_GUTTER, height: box.height, padding: 24 },
  );
  function projectToPage(point: LonLat): PlanarPoint {
    const [x, y] = project(point);
    return [box.x + SIDE_GUTTER + x, box.y + y];
  }
  const projectLines = (lines: LonLat[][] = []) =>
    lines.map(line => simplifyLine(line, metersPerUnit / 8).map(projectToPage));
  const boundary = projectLines(record.fieldBoundary.coordinates);
  const swathRings = coverage?.swaths.flatMap(swath => swath.coordinates);
  const powerLines = getHazardRows(hazards).hazards.flatMap(
    ({ lineGeometry }) => (lineGeometry ? [lineGeometry.coordinates] : []),
  );

  page.drawBox(box, { fill: COLORS.mapGround, stroke: COLORS.border });
  page.drawClipped([listCorners(box)], () => {
    page.drawPaths(boundary, { fill: COLORS.paper });
    page.drawPaths(projectLines(swathRings), MAP_PAINTS.swath);
    page.drawPaths(projectLines(coverage?.trackLines), MAP_PAINTS.track);
    // A late spray toggle must not read as off-target application.
    page.drawClipped(boundary, () =>
      page.drawPaths(projectLines(coverage?.passes), MAP_PAINTS.pass),
    );
    page.drawPaths(boundary, MAP_PAINTS.boundary);
    page.drawPaths(projectLines(powerLines), MAP_PAINTS.powerLine);
  });
  const frame = computeBounds(listCorners(box));
  hazards.forEach((hazard, index) => {
    const center = projectToPage(getHazardPoint(hazard));
    if (isPointInBounds(center, frame)) {
      drawHazardMarker(page, center, index);
    }
  });
  drawWindArrow(page, box, record);
  drawNorthArrow(page, box);
  drawScaleBar(page, box, metersPerUnit);
}
