import { formatNumber, type Wind } from '../format';
import {
  METERS_PER_FOOT,
  RADIANS_PER_DEGREE,
  type PlanarPoint,
} from '../geometry';
import type { Box, ReportPage } from './ReportPage';
import { COLORS } from './reportStyle';

const DIAL_RADIUS = 13;
const DIAL_INSET = 28;
const MAX_SCALE_WIDTH = 80;
const LABEL_STYLE = { size: 7, isBold: true, align: 'center' } as const;
const DIAL_PAINT = { fill: COLORS.paper, stroke: COLORS.border };

// Both outlines point north, around the origin.
// prettier-ignore
const NEEDLE_OUTLINE: PlanarPoint[] = [[0, -9], [5.5, 7], [0, 3.5], [-5.5, 7]];
// prettier-ignore
const ARROW_OUTLINE: PlanarPoint[] = [
  [0, -10], [5, -2], [1.3, -2], [1.3, 9], [-1.3, 9], [-1.3, -2], [-5, -2],
];

function rotateOutline(
  outline: PlanarPoint[],
  [centerX, centerY]: PlanarPoint,
  bearingDeg: number,
): PlanarPoint[] {
  const sine = Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  return outline.map(([x, y]) => [
    centerX + x * cosine - y * sine,
    centerY + x * sine + y * cosine,
  ]);
}

function drawDial(page: ReportPage, [x, y]: PlanarPoint, label: string) {
  page.drawCircle([x, y], DIAL_RADIUS, DIAL_PAINT);
  page.drawText(label, [x, y + DIAL_RADIUS + 7], LABEL_STYLE);
}

export function drawNorthArrow(page: ReportPage, { x, y, width }: Box): void {
  const center: PlanarPoint = [x + width - DIAL_INSET, y + 22];
  drawDial(page, center, 'North');
  page.drawPaths([rotateOutline(NEEDLE_OUTLINE, center, 0)], {
    fill: COLORS.text,
  });
}

/** The arrow points downwind. */
export function drawWindArrow(
  page: ReportPage,
  { x, y }: Box,
  { windMph, windDir }: Wind,
): void {
  const center: PlanarPoint = [x + DIAL_INSET, y + 22];
  const paint = { fill: COLORS.primary };
  const label = windMph ? `Wind ${formatNumber(windMph, 1, 0)} mph` : 'Calm';
  drawDial(page, center, label);
  if (windMph === 0 || windDir === null) {
    page.drawCircle(center, 2, paint);
  } else {
    page.drawPaths(
      [rotateOutline(ARROW_OUTLINE, center, windDir + 180)],
      paint,
    );
  }
}

export function drawScaleBar(
  page: ReportPage,
  { x, y, height }: Box,
  metersPerUnit: number,
): void {
  const feetPerUnit = metersPerUnit / METERS_PER_FOOT;
  const maxLengthFt = MAX_SCALE_WIDTH * feetPerUnit;
  const magnitudeFt = 10 ** Math.floor(Math.log10(maxLengthFt));
  const lengthFt =
    magnitudeFt * ([5, 2].find(step => step * magnitudeFt <= maxLengthFt) ?? 1);
  const left = x + 10;
  const right = left + lengthFt / feetPerUnit;
  const bottom = y + height - 9;
  // prettier-ignore
  const bar: PlanarPoint[] = [
    [left, bottom - 4], [left, bottom], [right, bottom], [right, bottom - 4],
  ];
  page.drawPaths([bar], { stroke: COLORS.text, strokeWidth: 1 });
  page.drawText(
    `${formatNumber(lengthFt, 1, 0)} ft`,
    [(left + right) / 2, bottom - 8],
    LABEL_STYLE,
  );
}
