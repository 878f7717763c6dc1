import Database from 'libsql';
import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import { computeFileFingerprint } from './computeFileFingerprint';
import { getTileContentType } from './getTileContentType';
import type { TileSource } from './types';

const SIZE_SAMPLE_COUNT = 500;

const boundsSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

export async function openMbtilesSource(path: string): Promise<TileSource> {
  const fingerprint = await computeFileFingerprint(path);
  const database = new Database(`${pathToFileURL(path).href}?mode=ro`);

  function prepareScalarQuery<Value>(sql: string) {
    const statement = database.prepare(sql).raw();
    return (...parameters: (string | number)[]) =>
      (statement.get(parameters) as [Value | null] | undefined)?.[0] ??
      undefined;
  }

  try {
    const readMetadata = prepareScalarQuery<string>(
      'SELECT value FROM metadata WHERE name = ?',
    );
    const readTileData = prepareScalarQuery<Buffer>(
      'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
    );
    // The zoom and format rows of `metadata` are often missing or outdated.
    const readZoomLimit = (order: 'ASC' | 'DESC') =>
      prepareScalarQuery<number>(
        `SELECT zoom_level FROM tiles ORDER BY zoom_level ${order} LIMIT 1`,
      )() ?? 0;
    const firstTile = prepareScalarQuery<Buffer>(
      'SELECT tile_data FROM tiles LIMIT 1',
    )();
    if (!firstTile) {
      throw new Error('the file has no tiles');
    }
    await getTileContentType(firstTile);

    return {
      minZoom: readZoomLimit('ASC'),
      maxZoom: readZoomLimit('DESC'),
      bounds: boundsSchema.safeParse(
        readMetadata('bounds')?.split(',').map(parseFloat),
      ).data,
      attributionHtml: readMetadata('attribution'),
      averageTileBytes: prepareScalarQuery<number>(
        'SELECT avg(byte_length) FROM (SELECT length(tile_data) AS byte_length FROM tiles LIMIT ?)',
      )(SIZE_SAMPLE_COUNT),
      fingerprint,
      // tile_row increases northward.
      readTile: async tile =>
        readTileData(tile.z, tile.x, 2 ** tile.z - 1 - tile.y) ?? null,
      close: async () => void database.close(),
    };
  } catch (error) {
    database.close();
    throw error;
  }
}
