import type { ProxyOptions } from 'vite';
import { API_PATH_PREFIX } from './harnessApi';

/** Puts the API on the harness's origin, so the server needs no CORS. */
export function createProxyOptions(
  apiUrl: string,
): Record<string, ProxyOptions> {
  return {
    [`${API_PATH_PREFIX}/`]: {
      target: apiUrl,
      rewrite: path => path.slice(API_PATH_PREFIX.length),
    },
    '/socket.io/': { target: apiUrl, ws: true },
  };
}
