import {
  TILE_SIZE_PX,
  unprojectFromMercator,
  type TileCoordinate,
  type TileLayerName,
} from '@swathline/domain';
import { convertLonLatToGrid } from '../demo/sectionGrid';
import { drawSatelliteLayer } from './drawSatelliteLayer';
import { drawSectionalLayer } from './drawSectionalLayer';

const LAYER_STYLES = {
  satellite: { drawLayer: drawSatelliteLayer, noticeColor: '#fff' },
  sectional: { drawLayer: drawSectionalLayer, noticeColor: '#000' },
};

/** One XYZ tile of the demo landscape as an SVG document. */
export function drawTile(
  layer: TileLayerName,
  { z: zoom, x, y }: TileCoordinate,
): string {
  const getCorner = (offset: number) =>
    convertLonLatToGrid(
      unprojectFromMercator([
        (x + offset) / 2 ** zoom,
        (y + offset) / 2 ** zoom,
      ]),
    );
  const [west, north] = getCorner(0);
  const [east, south] = getCorner(1);
  const { drawLayer, noticeColor } = LAYER_STYLES[layer];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}" font-family="Roboto, Arial, sans-serif">
    <g transform="scale(${TILE_SIZE_PX / (east - west)} ${TILE_SIZE_PX / (south - north)}) translate(${-west} ${-north})">
      ${drawLayer({ west, south, east, north, zoom })}
    </g>
    <text x="6" y="250" font-size="7" fill="${noticeColor}" opacity=".4">DEMO · NOT FOR NAVIGATION</text>
  </svg>`;
}
