import type { TileSource } from './types';

const REQUEST_TIMEOUT_MS = 15_000;
const MISSING_TILE_STATUSES = [204, 404];

/** fetch rejects any other URL, with a message that quotes it. */
function isFetchableUrl(text: string): boolean {
  const url = URL.parse(text);
  return url !== null && !url.username && !url.password;
}

/** Errors never contain `urlTemplate`, which can hold the operator's API key. */
export function createXyzSource(
  urlTemplate: string,
  maxZoom: number,
): TileSource {
  const hasPlaceholders = [/\{z\}/, /\{x\}/, /\{-?y\}/].every(placeholder =>
    placeholder.test(urlTemplate),
  );
  if (!hasPlaceholders || /\{(?!(z|x|-?y)\})/.test(urlTemplate)) {
    throw new Error(
      'the address must contain {z}, {x} and {y} or {-y}, and no other placeholder',
    );
  }
  if (!isFetchableUrl(urlTemplate)) {
    throw new Error(
      'the address must be a valid URL without a user name or password',
    );
  }
  return {
    minZoom: 0,
    maxZoom,
    fingerprint: urlTemplate,
    async readTile({ z, x, y }) {
      const url = urlTemplate
        .replaceAll('{z}', String(z))
        .replaceAll('{x}', String(x))
        .replaceAll('{y}', String(y))
        .replaceAll('{-y}', String(2 ** z - 1 - y));
      const response = await fetch(url, {
        headers: { 'user-agent': 'Swathline' },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (response.status === 200) {
        return Buffer.from(await response.arrayBuffer());
      }
      await response.body?.cancel();
      if (MISSING_TILE_STATUSES.includes(response.status)) {
        return null;
      }
      throw new Error(`tile service returned status ${response.status}`);
    },
    close: async () => {},
  };
}
