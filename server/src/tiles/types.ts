import type { Bounds, TileCoordinate } from '@swathline/domain';

/** A store of raster tiles, described by its own metadata. */
export interface TileSource {
  minZoom: number;
  maxZoom: number;
  bounds?: Bounds;
  attributionHtml?: string;
  averageTileBytes?: number;
  /** Changes when the content is replaced, and is the same on every server instance. */
  fingerprint: string;
  /** Resolves null when the source has no such tile. */
  readTile(tile: TileCoordinate): Promise<Buffer | null>;
  close(): Promise<void>;
}
