import { tileCatalogSchema, type TileCatalog } from '@swathline/domain';
import { hasServerErrorCode } from './errors';
import type { HttpClient } from './types';

export function fetchTileCatalog(
  api: HttpClient,
  signal: AbortSignal,
): Promise<TileCatalog> {
  return api.requestJson({
    method: 'GET',
    route: '/tiles',
    responseSchema: tileCatalogSchema,
    signal,
  });
}

/** Resolves false when `edition` has no such tile. */
export async function downloadTileFile(
  api: HttpClient,
  {
    tileKey,
    edition,
    path,
    signal,
  }: { tileKey: string; edition: string; path: string; signal: AbortSignal },
): Promise<boolean> {
  try {
    await api.downloadFile({
      route: `/tiles/${tileKey}`,
      query: { edition },
      contentTypePrefix: 'image/',
      path,
      signal,
    });
    return true;
  } catch (error) {
    if (hasServerErrorCode(error, 'tile_missing')) {
      return false;
    }
    throw error;
  }
}
