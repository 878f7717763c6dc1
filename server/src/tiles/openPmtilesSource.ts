import { open } from 'node:fs/promises';
import { PMTiles, TileType } from 'pmtiles';
import { z } from 'zod';
import { computeFileFingerprint } from './computeFileFingerprint';
import type { TileSource } from './types';

const RASTER_TILE_TYPES = [TileType.Png, TileType.Jpeg, TileType.Webp];

const metadataSchema = z.object({ attribution: z.string() });

export async function openPmtilesSource(path: string): Promise<TileSource> {
  const fingerprint = await computeFileFingerprint(path);
  const file = await open(path);
  const archive = new PMTiles({
    getKey: () => path,
    async getBytes(position, length) {
      const buffer = new Uint8Array(length);
      await file.read({ buffer, position });
      return { data: buffer.buffer };
    },
  });

  try {
    const header = await archive.getHeader();
    if (!RASTER_TILE_TYPES.includes(header.tileType)) {
      throw new Error(
        `tile type is ${TileType[header.tileType]}; expected PNG, JPEG or WebP`,
      );
    }
    const tileDataLength = header.tileDataLength ?? 0;
    if ((await file.stat()).size < header.tileDataOffset + tileDataLength) {
      throw new Error('the file is truncated');
    }
    return {
      minZoom: header.minZoom,
      maxZoom: header.maxZoom,
      bounds: [header.minLon, header.minLat, header.maxLon, header.maxLat],
      attributionHtml: metadataSchema.safeParse(await archive.getMetadata())
        .data?.attribution,
      // A count of 0 means "unknown".
      averageTileBytes: header.numTileContents
        ? tileDataLength / header.numTileContents
        : undefined,
      fingerprint,
      async readTile(tile) {
        const response = await archive.getZxy(tile.z, tile.x, tile.y);
        return response ? Buffer.from(response.data) : null;
      },
      close: () => file.close(),
    };
  } catch (error) {
    await file.close();
    throw error;
  }
}
