import { METERS_PER_FOOT } from '@swathline/domain';
import {
  AIRSTRIP_GRID_POINT,
  GROUND_ELEVATION_M,
  type GridPoint,
} from '../demo/sectionGrid';
import {
  drawGridLines,
  drawRiver,
  HAZARDS,
  listMultiples,
  TOWNS,
  type TileExtent,
} from './landscape';

const MAGENTA = '#8c2f66';
const BLUE = '#1c4f86';
const GROUND_ELEVATION_FT = Math.round(GROUND_ELEVATION_M / METERS_PER_FOOT);

/** Places `elements`, drawn in hundredths of a mile with y down, at a grid point. */
function placeSymbol(
  [x, y]: GridPoint,
  color: string,
  elements: string,
): string {
  return `<g transform="translate(${x} ${y}) scale(.01 -.01)" fill="${color}" font-size="34">${elements}</g>`;
}

function drawAirport(point: GridPoint, name: string, details: string): string {
  return placeSymbol(
    point,
    MAGENTA,
    `<circle r="30"/><path d="M-39 -6h78v12h-78zM-6 -39h12v78h-12z"/><path d="M-4 -23h8v46h-8z" fill="#fff"/>
    <text x="50" y="-4" font-weight="bold">${name}</text><text x="50" y="34" font-style="italic">${details}</text>`,
  );
}

function drawContours(
  { west, south, east, north }: TileExtent,
  spacingMi: number,
): string[] {
  return listMultiples(south - spacingMi, north + spacingMi, spacingMi).map(
    y => {
      const points = listMultiples(west, east, spacingMi / 24).map(x => [
        x,
        y + Math.sin(x / 2.3 + y) * 1.4 + Math.sin(x * 1.3 + 2 * y) * 0.35,
      ]);
      return `<polyline points="${points.join(' ')}" fill="none" stroke="#b5a97e" stroke-width=".018"/>`;
    },
  );
}

/** SVG elements, in grid miles with y north, that imitate a sectional chart. Every feature is fictional. */
export function drawSectionalLayer(extent: TileExtent): string {
  const { west, south, east, north, zoom } = extent;
  const spacingFactor = 2 ** Math.max(0, 8 - zoom);
  return [
    `<path d="M${west - 1} ${south - 1}H${east + 1}V${north + 1}H${west - 1}z" fill="#dde6c1"/>`,
    ...drawContours(extent, 5 * spacingFactor),
    drawRiver(extent, '#4f9bc9', 0.05),
    drawGridLines(
      extent,
      6 * spacingFactor,
      'stroke="#8f9388" stroke-width=".035"',
    ),
    drawGridLines(
      extent,
      14 * spacingFactor,
      'stroke="#222" stroke-width=".2" stroke-dasharray=".02 .98"',
    ),
    `<g fill="none">
      <path d="M-40 18L40 -20.4" stroke="#333" stroke-width=".02"/>
      <path d="M-40 18L40 -20.4" stroke="#333" stroke-width=".14" stroke-dasharray=".02 .6"/>
      <path d="M-30 -26L22 40" stroke="#7db1d6" stroke-width=".2" opacity=".55"/>
      <circle cx="9" cy="-1" r="5.65" stroke="${MAGENTA}" stroke-width=".7" opacity=".14"/>
      <circle cx="9" cy="-1" r="5.85" stroke="${MAGENTA}" stroke-width=".3" opacity=".28"/>
      <circle cx="-8" cy="7" r="4.5" stroke="${BLUE}" stroke-width=".05" stroke-dasharray=".35 .18"/>
    </g>`,
    ...TOWNS.map(({ name, center }) =>
      placeSymbol(
        center,
        '#222',
        `<path d="M-50 -25h100v35h-30v15h-70z" fill="#f7e44c" stroke="#555" stroke-width="1.5"/><text y="62" text-anchor="middle">${name}</text>`,
      ),
    ),
    ...HAZARDS.filter(({ type }) => type === 'tower').map(
      ({ point, heightFt = 0 }) =>
        placeSymbol(
          point,
          BLUE,
          `<path d="M-17 3L0 -46L17 3L0 -22z"/><circle r="4"/><text x="22" y="-22" font-weight="bold">${GROUND_ELEVATION_FT + heightFt}</text><text x="22" y="12">(${heightFt})</text>`,
        ),
    ),
    drawAirport(
      AIRSTRIP_GRID_POINT,
      'PRAIRIE (Pvt)',
      `${GROUND_ELEVATION_FT} - 42 122.9`,
    ),
    drawAirport([9, -1], 'WHEELER MUNI', '1742 L 55 122.8'),
    drawAirport([-8, 7], 'ALDER RGNL', '1851 L 70 118.2'),
    placeSymbol(
      [-1.8, 6.6],
      BLUE,
      '<text font-size="130" font-weight="bold">2<tspan dy="-34" font-size="84">3</tspan></text>',
    ),
  ].join('');
}
