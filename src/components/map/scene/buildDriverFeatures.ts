import { formatTimeAgo, getLonLat, type PositionPing } from '@swathline/domain';
import { createMarker, type MapFeatures } from './mapFeatures';

const STALE_POSITION_AGE_MS = 5 * 60_000;
const MAX_NAME_LENGTH = 18;

export interface MapDriver {
  name: string;
  position: PositionPing;
}

export function isPositionStale(
  position: PositionPing,
  serverTimeMs: number,
): boolean {
  return serverTimeMs - position.at > STALE_POSITION_AGE_MS;
}

/** For a marker's caption. */
export function shortenName(name: string): string {
  const characters = [...name];
  return characters.length > MAX_NAME_LENGTH
    ? `${characters.slice(0, MAX_NAME_LENGTH - 1).join('')}…`
    : name;
}

/** `serverTimeMs` is the current time on the server's clock. */
export function buildDriverFeatures(
  drivers: readonly MapDriver[],
  serverTimeMs: number,
): MapFeatures {
  const markers = drivers.map(({ name, position }) => {
    const age = formatTimeAgo(position.at, serverTimeMs);
    const isStale = isPositionStale(position, serverTimeMs);
    return createMarker(
      { kind: 'driver', id: position.memberId },
      getLonLat(position),
      {
        shape: 'badge',
        tone: isStale ? 'neutral' : 'info',
        diameterPx: 28,
        icon: 'truck',
        caption: `${shortenName(name)} · ${age}`,
      },
      `${name}, ${isStale ? 'last seen ' : ''}${age}`,
    );
  });
  return { markers };
}
