import {
  TILE_BUNDLE_MANIFEST_NAME,
  TILE_LAYER_NAMES,
  tileBundleManifestSchema,
  type TileLayerName,
} from '@swathline/domain';
import { chunk, difference } from 'es-toolkit';
import { strFromU8 } from 'fflate';
import { PARTIAL_DOWNLOAD_DIRECTORY } from '../../api/downloadVerifiedFile';
import { replaceTilePins } from '../../repositories/tilePinRepository';
import {
  findTileEntries,
  findTileStateValue,
  saveTileStateValue,
} from '../../repositories/tileRepository';
import type { TileContext } from './tileState';
import { getTilePath } from './TileStorage';

const BUNDLE_OWNER_ID = 'bundle';
const TEMPORARY_PATH = `${PARTIAL_DOWNLOAD_DIRECTORY}/bundled-asset`;
const BATCH_SIZE = 50;

/** A downloaded tile is kept, because it can be newer than the app. One from the previous bundle is replaced. */
async function installBatch(
  { core, index, storage, store }: TileContext,
  layerName: TileLayerName,
  edition: string,
  tileKeys: string[],
): Promise<void> {
  const { fileStorage } = core.adapters;
  const previousEdition = store.getState().bundledCatalog?.[layerName]?.edition;
  const keptKeys = (await findTileEntries(index, tileKeys))
    .filter(
      entry =>
        entry.edition === edition ||
        (entry.edition !== null && entry.edition !== previousEdition),
    )
    .map(entry => entry.tileKey);
  for (const tileKey of difference(tileKeys, keptKeys)) {
    const path = getTilePath(tileKey);
    if (await fileStorage.copyBundledAsset(path, TEMPORARY_PATH)) {
      await fileStorage.moveFile(TEMPORARY_PATH, path);
      await storage.registerFile(tileKey, edition);
    }
  }
}

/** Copies the app package's tiles into storage, once per bundle. An interrupted copy continues at the next start. */
export async function installTileBundle(
  context: TileContext,
  signal: AbortSignal,
): Promise<void> {
  const { index, storage, store } = context;
  const { fileStorage } = context.core.adapters;
  if (
    !(await fileStorage.copyBundledAsset(
      getTilePath(TILE_BUNDLE_MANIFEST_NAME),
      TEMPORARY_PATH,
    ))
  ) {
    return;
  }
  const sha256 = await fileStorage.computeSha256(TEMPORARY_PATH);
  if (sha256 === (await findTileStateValue(index, 'bundleSha256'))) {
    return;
  }
  const { catalog, tileKeys } = tileBundleManifestSchema.parse(
    JSON.parse(strFromU8(await fileStorage.readFile(TEMPORARY_PATH))),
  );
  await index.runTransaction(transaction =>
    replaceTilePins(
      transaction,
      BUNDLE_OWNER_ID,
      Object.values(tileKeys).flat(),
    ),
  );
  for (const layerName of TILE_LAYER_NAMES) {
    for (const batch of chunk(tileKeys[layerName], BATCH_SIZE)) {
      if (signal.aborted || (await storage.getAvailableByteCount()) === 0) {
        return;
      }
      await installBatch(
        context,
        layerName,
        catalog[layerName]!.edition,
        batch,
      );
    }
  }
  await saveTileStateValue(index, 'bundledCatalog', JSON.stringify(catalog));
  await saveTileStateValue(index, 'bundleSha256', sha256);
  store.setState({ bundledCatalog: catalog });
}
