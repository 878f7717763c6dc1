import { range, windowed } from 'es-toolkit';
import { DEMO_FIELDS, parseGridPoints } from '../demo/demoFields';
import type { GridPoint } from '../demo/sectionGrid';

/** The extent of one tile, in grid miles. */
export interface TileExtent {
  west: number;
  south: number;
  east: number;
  north: number;
  zoom: number;
}

export const TOWNS: { name: string; center: GridPoint }[] = [
  { name: 'Alder Grove', center: [-3.5, 0.75] },
  { name: 'Cedar Bend', center: [4.5, 5.75] },
  { name: 'Wheeler Siding', center: [0, -4.85] },
];

export const HAZARDS = Object.values(DEMO_FIELDS).flatMap(
  field => field.hazards ?? [],
);

/** A deterministic value in [0, 1), so that adjacent tiles agree. */
export function computeNoise(x: number, y: number, salt: number): number {
  const value = Math.sin(x * 127.1 + y * 311.7 + salt * 74.7) * 43758.5453;
  return value - Math.floor(value);
}

const RIVER_COURSE = parseGridPoints(
  '-40,-16 -12,-8 -2,-6.4 3,-5 3.5,-2 2.7,0.4 3.6,1.9 4.2,2.5 5.4,3.05 6.6,3.7 12,8 40,17',
);
const RIVER_STEP_MI = 0.05;

const RIVER_POINTS = windowed(RIVER_COURSE, 2).flatMap(leg => {
  const [[startX, startY], [endX, endY]] = leg as [GridPoint, GridPoint];
  const stepCount = Math.ceil(
    Math.hypot(endX - startX, endY - startY) / RIVER_STEP_MI,
  );
  return range(stepCount).map((index): GridPoint => {
    const x = startX + ((endX - startX) * index) / stepCount;
    const y = startY + ((endY - startY) * index) / stepCount;
    return [
      x + 0.09 * Math.sin(y * 7) + 0.04 * Math.sin(y * 17),
      y + 0.09 * Math.sin(x * 6) + 0.04 * Math.sin(x * 15),
    ];
  });
});

export function drawRiver(
  { west, south, east, north }: TileExtent,
  color: string,
  widthMi: number,
): string {
  const points = RIVER_POINTS.filter(([x]) => x > west - 1.5 && x < east + 1.5);
  if (!points.some(([, y]) => y > south - widthMi && y < north + widthMi)) {
    return '';
  }
  return `<polyline points="${points.join(' ')}" fill="none" stroke="${color}" stroke-width="${widthMi}" stroke-linejoin="round"/>`;
}

/** The multiples of `step` from the one at or below `min` to the one at or above `max`. */
export function listMultiples(
  min: number,
  max: number,
  step: number,
): number[] {
  return range(Math.floor(min / step), Math.ceil(max / step) + 1).map(
    index => index * step,
  );
}

export function drawGridLines(
  { west, south, east, north }: TileExtent,
  stepMi: number,
  attributes: string,
): string {
  const lines = [
    ...listMultiples(west, east, stepMi).map(
      x => `M${x} ${Math.floor(south)}V${north}`,
    ),
    ...listMultiples(south, north, stepMi).map(
      y => `M${Math.floor(west)} ${y}H${east}`,
    ),
  ];
  return `<path d="${lines.join('')}" fill="none" ${attributes}/>`;
}
