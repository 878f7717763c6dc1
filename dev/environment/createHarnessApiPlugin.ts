import type { Connect, Plugin } from 'vite';
import { drawTile } from '../tiles/drawTile';
import { renderJpeg } from './renderJpeg';
import {
  ENVIRONMENT_PATH,
  INBOX_PATH,
  TILES_PATH,
  type HarnessEnvironment,
  type InboxMessage,
} from './harnessApi';

const TILE_PATH_PATTERN = /^\/(\w+)\/(1?\d)\/(\d+)\/(\d+)$/;

interface HarnessApiSources {
  getEnvironment(): Promise<HarnessEnvironment>;
  inbox: readonly InboxMessage[];
}

/** Serves the harness page's data, and the demo tiles that the API server uses as its XYZ source. */
export function createHarnessApiPlugin({
  getEnvironment,
  inbox,
}: HarnessApiSources): Plugin {
  async function getTile(path: string): Promise<Buffer | null> {
    const [, layer, z, x, y] = TILE_PATH_PATTERN.exec(path) ?? [];
    return layer === 'satellite' || layer === 'sectional'
      ? renderJpeg(
          drawTile(layer, { z: Number(z), x: Number(x), y: Number(y) }),
        )
      : null;
  }

  function addRoutes({ middlewares }: { middlewares: Connect.Server }): void {
    const addRoute = (
      prefix: string,
      contentType: string,
      getBody: (path: string) => Promise<string | Buffer | null>,
    ) =>
      middlewares.use(prefix, (request, response, next) => {
        getBody(request.url ?? '').then(
          body =>
            response
              .writeHead(body ? 200 : 404, { 'content-type': contentType })
              .end(body),
          next,
        );
      });
    addRoute(ENVIRONMENT_PATH, 'application/json', async () =>
      JSON.stringify(await getEnvironment()),
    );
    addRoute(INBOX_PATH, 'application/json', async () => JSON.stringify(inbox));
    addRoute(TILES_PATH, 'image/jpeg', getTile);
  }

  return {
    name: 'harness-api',
    configureServer: addRoutes,
    configurePreviewServer: addRoutes,
  };
}
