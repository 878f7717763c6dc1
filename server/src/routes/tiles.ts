import {
  RefusalError,
  tileCatalogSchema,
  tileLayerNameSchema,
} from '@swathline/domain';
import { z } from 'zod';
import { sendFile } from '../http/replies';
import { openTileLayers } from '../tiles/openTileLayers';
import { describeFileResponse } from './schemas';
import type { RoutePlugin } from './types';

const indexSchema = z.coerce.number().int().min(0);

const tileParametersSchema = z.object({
  layer: tileLayerNameSchema,
  z: indexSchema,
  x: indexSchema,
  y: indexSchema,
});

export const tileRoutes: RoutePlugin = async (app, { context }) => {
  const { catalog, layers, close } = await openTileLayers(context.config.tiles);
  app.addHook('onClose', close);

  app.get(
    '/tiles',
    {
      schema: {
        summary: 'Describe the map layers; one that is not configured is null',
        response: { 200: tileCatalogSchema },
      },
    },
    () => catalog,
  );

  app.get(
    '/tiles/:layer/:z/:x/:y',
    {
      compress: false,
      schema: {
        summary: 'Download a map tile, of `edition` only if one is given',
        params: tileParametersSchema,
        querystring: z.object({ edition: z.string().optional() }),
        response: describeFileResponse('A PNG, JPEG or WebP tile', 'image/*'),
      },
    },
    async ({ params, query: { edition } }, reply) => {
      const layer = layers[params.layer];
      if (!layer || (edition && edition !== layer.info.edition)) {
        throw new RefusalError('tile_catalog_changed');
      }
      const image = await layer.readTile(params);
      if (!image) {
        throw new RefusalError('tile_missing');
      }
      return sendFile(reply, image);
    },
  );
};
