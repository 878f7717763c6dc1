import { formatByteCount, tileZoomSchema } from '@swathline/domain';
import { parseArgs } from 'node:util';
import { openTileLayers } from '../server/src/tiles/openTileLayers';
import {
  parseBounds,
  readTileSettings,
} from '../server/src/tiles/tileSettings';
import { writeTileBundle } from './tiles/writeTileBundle';

const OUTPUT_DIRECTORY = 'assets/tiles';

async function bundleTiles(): Promise<void> {
  const { values } = parseArgs({
    options: {
      bounds: { type: 'string' },
      'max-zoom': { type: 'string', default: '11' },
    },
  });
  const { data: maxZoom } = tileZoomSchema.safeParse(
    Number(values['max-zoom']),
  );
  if (maxZoom === undefined) {
    throw new Error(
      `--max-zoom must be an integer from 0 to 24; received "${values['max-zoom']}"`,
    );
  }
  const bounds = values.bounds
    ? parseBounds(values.bounds, '--bounds')
    : undefined;
  const tileLayers = await openTileLayers(readTileSettings(process.env));
  try {
    const { tileCount, byteCount } = await writeTileBundle(
      tileLayers,
      { bounds, maxZoom },
      OUTPUT_DIRECTORY,
    );
    console.log(
      `Wrote ${tileCount} tiles (${formatByteCount(byteCount)}) to ${OUTPUT_DIRECTORY}`,
    );
  } finally {
    await tileLayers.close();
  }
}

bundleTiles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
