import { groupBy, range } from 'es-toolkit';
import { DEMO_FIELDS } from '../demo/demoFields';
import { AIRSTRIP_GRID_POINT, type GridPoint } from '../demo/sectionGrid';
import {
  computeNoise,
  drawGridLines,
  drawRiver,
  HAZARDS,
  listMultiples,
  TOWNS,
  type TileExtent,
} from './landscape';

const CROP_COLORS = [
  '#3f5c33',
  '#496838',
  '#53713c',
  '#5d7b42',
  '#456139',
  '#66803f',
];
const DRYLAND_COLORS = ['#7a834d', '#8d8657', '#9c8e63', '#6e7f48', '#63784a'];
const ALL_COLORS = [...CROP_COLORS, ...DRYLAND_COLORS];
const QUARTER_MI = 0.5;
/** Below this zoom a cell spans several quarter sections, which bounds the element count. */
const MIN_QUARTER_ZOOM = 10;
const MIN_DETAIL_ZOOM = 14;

const pickColor = (colors: string[], noise: number) =>
  colors[Math.floor(noise * colors.length)]!;
const drawRectangle = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill?: string,
) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;

interface FilledShape {
  pathData: string;
  fill: string;
}

/** The cell's ground, then the pivot or half field on it, if any. */
function listCellShapes([x, y]: GridPoint, size: number): FilledShape[] {
  const layout = computeNoise(x, y, 0);
  const createShape = (pathData: string, colors: string[], salt: number) => ({
    pathData: `M${x} ${y}${pathData}z`,
    fill: pickColor(colors, computeNoise(x, y, salt)),
  });
  const traceBox = (width: number, height: number) =>
    `h${width * size}v${height * size}H${x}`;
  if (layout < 0.36) {
    const radius = size * 0.49;
    const arc = `a${radius} ${radius} 0 0 0`;
    return [
      createShape(traceBox(1, 1), DRYLAND_COLORS, 1),
      createShape(
        `m${size * 0.01} ${size / 2}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`,
        CROP_COLORS,
        2,
      ),
    ];
  }
  const ground = createShape(traceBox(1, 1), ALL_COLORS, 1);
  const part = traceBox(layout < 0.6 ? 0.5 : 1, layout < 0.5 ? 1 : 0.5);
  return layout < 0.75 ? [ground, createShape(part, ALL_COLORS, 2)] : [ground];
}

/** One path per layer and color: rasterising time grows with the element count. */
function drawCells(cells: GridPoint[], size: number): string[] {
  const cellShapes = cells.map(cell => listCellShapes(cell, size));
  return [0, 1].flatMap(layerIndex =>
    Object.entries(
      groupBy(
        cellShapes.flatMap(shapes => shapes[layerIndex] ?? []),
        shape => shape.fill,
      ),
    ).map(
      ([fill, shapes]) =>
        `<path fill="${fill}" shape-rendering="${layerIndex === 0 ? 'crispEdges' : 'auto'}" d="${shapes.map(shape => shape.pathData).join('')}"/>`,
    ),
  );
}

function drawSoilPatches([x, y]: GridPoint): string[] {
  return range(4).map(index => {
    const getNoise = (salt: number) => computeNoise(x, y, 10 * index + salt);
    return `<ellipse rx="${0.06 + getNoise(3) * 0.2}" ry="${0.03 + getNoise(4) * 0.08}" transform="translate(${x + getNoise(5) / 2} ${y + getNoise(6) / 2}) rotate(${getNoise(7) * 90})" fill="url(#${index % 2 ? 'dry' : 'wet'})"/>`;
  });
}

function drawFarmstead([x, y]: GridPoint): string {
  const trees = range(16).map(
    index =>
      `<circle cx="${-0.04 + Math.max(0, index - 7) * 0.01}" cy="${-0.035 + Math.min(index, 7) * 0.01}" r="${0.005 + computeNoise(x, y, index) * 0.004}"/>`,
  );
  return `<g transform="translate(${x} ${y})">
    ${drawRectangle(-0.045, -0.055, 0.09, 0.1, '#77844f')}
    <path d="M0 -.06V0h.025" fill="none" stroke="#b9ad90" stroke-width=".007"/>
    ${drawRectangle(-0.02, -0.02, 0.011, 0.008, '#6d6660')}${drawRectangle(0.008, 0.006, 0.022, 0.011, '#e2e2dc')}
    <g fill="#263d24">${trees.join('')}</g></g>`;
}

function drawDemoFields(): string[] {
  return Object.values(DEMO_FIELDS).map(({ rings }, index) => {
    const eastings = rings.flat().map(([x]) => x);
    const northings = rings.flat().map(([, y]) => y);
    // Clears the generated pivots from every quarter section that the field touches.
    const columns = listMultiples(
      Math.min(...eastings),
      Math.max(...eastings),
      QUARTER_MI,
    );
    const rows = listMultiples(
      Math.min(...northings),
      Math.max(...northings),
      QUARTER_MI,
    );
    return `<path d="M${columns[0]} ${rows[0]}H${columns.at(-1)}V${rows.at(-1)}H${columns[0]}z" fill="${DRYLAND_COLORS[index % DRYLAND_COLORS.length]}"/>
      <path d="${rings.map(ring => `M${ring.join(' ')}z`).join('')}" fill-rule="evenodd" fill="${CROP_COLORS[index % CROP_COLORS.length]}"/>`;
  });
}

function drawLandmarks({ west, south, east, north }: TileExtent): string[] {
  const hazards = HAZARDS.filter(
    ({ point: [x, y] }) =>
      Math.max(west - x, x - east, south - y, y - north) < QUARTER_MI,
  );
  const [airstripX, airstripY] = AIRSTRIP_GRID_POINT;
  return [
    ...TOWNS.map(({ center: [x, y] }) =>
      drawRectangle(x - 0.5, y - 0.25, 1, 0.5, 'url(#blocks)'),
    ),
    ...hazards
      .filter(({ type }) => type === 'house')
      .map(({ point }) => drawFarmstead(point)),
    ...hazards
      .filter(({ type }) => type === 'water')
      .map(
        ({ point: [x, y] }) =>
          `<ellipse cx="${x}" cy="${y}" rx=".042" ry=".055" fill="#3b5a5c" stroke="#a39c7a" stroke-width=".008"/>`,
      ),
    drawRectangle(0, 0, QUARTER_MI, 1, '#7d8a52'),
    drawRectangle(airstripX + 0.06, 0.1, 0.016, 0.8, '#b8b6ae'),
    drawRectangle(airstripX - 0.02, airstripY - 0.03, 0.085, 0.06, '#b8b6ae'),
    drawRectangle(airstripX - 0.045, airstripY - 0.02, 0.025, 0.04, '#eceeec'),
  ];
}

const DEFINITIONS = `<defs>
  <radialGradient id="dry"><stop stop-color="#c9bd84" stop-opacity=".24"/><stop offset="1" stop-color="#c9bd84" stop-opacity="0"/></radialGradient>
  <radialGradient id="wet"><stop stop-color="#16301a" stop-opacity=".24"/><stop offset="1" stop-color="#16301a" stop-opacity="0"/></radialGradient>
  <pattern id="blocks" width=".0834" height=".1667" viewBox="0 0 10 10">
    <rect width="10" height="10" fill="#9a9890"/><rect x="1" y="1" width="8" height="8" fill="#4a6140"/>
    <path d="M2 2h2v2H2zM6 2h2v1.5H6zM2 6h1.5v2H2zM5.5 6h2.5v2H5.5z" fill="#c4beb4"/>
  </pattern></defs>`;

/** SVG elements, in grid miles with y north, that imitate aerial imagery of irrigated farmland. */
export function drawSatelliteLayer(extent: TileExtent): string {
  const { west, south, east, north, zoom } = extent;
  const cellMi = QUARTER_MI * 2 ** Math.max(0, MIN_QUARTER_ZOOM - zoom);
  const cells = listMultiples(west - cellMi, east, cellMi).flatMap(x =>
    listMultiples(south - cellMi, north, cellMi).map((y): GridPoint => [x, y]),
  );
  const detailCells = zoom >= MIN_DETAIL_ZOOM ? cells : [];
  return [
    DEFINITIONS,
    ...drawCells(cells, cellMi),
    ...detailCells
      .filter(([x, y]) => Number.isInteger(y) && computeNoise(x, y, 8) < 0.3)
      .map(([x, y]) => drawFarmstead([x + 0.055, y + 0.06])),
    ...drawDemoFields(),
    ...detailCells.flatMap(drawSoilPatches),
    zoom >= MIN_DETAIL_ZOOM
      ? drawGridLines(
          extent,
          0.0125,
          'stroke="#1c2a12" stroke-width=".003" opacity=".06"',
        )
      : '',
    drawRiver(extent, '#5b7044', 0.16),
    drawRiver(extent, '#2b4429', 0.09),
    drawRiver(extent, '#6b7f78', 0.018),
    ...(zoom >= MIN_QUARTER_ZOOM ? drawLandmarks(extent) : []),
    drawGridLines(
      extent,
      2 * cellMi,
      `stroke="#c2b698" stroke-width="${cellMi / 55}"`,
    ),
  ].join('');
}
