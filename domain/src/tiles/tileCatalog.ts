import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../model';

export const tileLayerNameSchema = z.enum(['satellite', 'sectional']);
export type TileLayerName = z.infer<typeof tileLayerNameSchema>;
export const TILE_LAYER_NAMES = tileLayerNameSchema.options;

export const tileZoomSchema = z.int().min(0).max(24);

export const tileBoundsSchema = z.tuple([
  longitudeSchema,
  latitudeSchema,
  longitudeSchema,
  latitudeSchema,
]);

const tileLayerInfoSchema = z.object({
  minZoom: tileZoomSchema,
  maxZoom: tileZoomSchema,
  bounds: tileBoundsSchema,
  attribution: z.string(),
  /** Identifies the layer's content. A device replaces its tiles of any other edition. */
  edition: z.string(),
  /** The operator's name for the edition, such as a chart's effective date; can be empty. */
  editionLabel: z.string(),
  averageTileBytes: z.int().positive(),
});
export type TileLayerInfo = z.infer<typeof tileLayerInfoSchema>;

/** The response of GET /tiles. A layer that the operator has not configured is null. */
export const tileCatalogSchema = z.record(
  tileLayerNameSchema,
  tileLayerInfoSchema.nullable(),
);
export type TileCatalog = z.infer<typeof tileCatalogSchema>;

export const TILE_BUNDLE_MANIFEST_NAME = 'manifest.json';

/** Lists the tiles shipped in the app package. */
export const tileBundleManifestSchema = z.object({
  catalog: tileCatalogSchema,
  /** Values of `getTileKey`. */
  tileKeys: z.record(tileLayerNameSchema, z.array(z.string())),
});
export type TileBundleManifest = z.infer<typeof tileBundleManifestSchema>;
