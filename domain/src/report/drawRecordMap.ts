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

/** The map extends this far beyond the field for turns and hazards, so a ferry leg cannot shrink the field. */
const MAX_SURROUNDINGS_M = 400;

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

function computeMapBounds(content: RecordMapContent): Bounds {
  const { fieldBoundary } = content.record;
  const maxBounds = expandBounds(
    computePolygonBounds(fieldBoundary),
    MAX_SURROUNDINGS_M,
  );
  return computeBounds(
    [
      ...fieldBoundary.coordinates,
      ...(content.coverage?.trackLines ?? []),
      content.hazards.map(getHazardPoint),
    ]
      .flat()
      .filter(point => isPointInBounds(point, maxBounds)),
  );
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
    { ...box, padding: 16 },
  );
  function projectToPage(point: LonLat): PlanarPoint {
    const [x, y] = project(point);
    return [box.x + x, box.y + y];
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
  hazards.map(getHazardPoint).forEach((point, index) => {
    if (isPointInBounds(project(point), [0, 0, box.width, box.height])) {
      drawHazardMarker(page, projectToPage(point), index);
    }
  });
  drawWindArrow(page, box, record);
  drawNorthArrow(page, box);
  drawScaleBar(page, box, metersPerUnit);
}
