import {
  acknowledgementSchema,
  latestPositionsSchema,
  type LatestPositions,
  type PositionUpdate,
} from '@swathline/domain';
import type { HttpClient } from './types';

/** Under the 30 s between pings, so that a stalled request never delays the next one. */
const POSITION_IDLE_TIMEOUT_MS = 20_000;

export async function postPosition(
  api: HttpClient,
  body: PositionUpdate,
  signal: AbortSignal,
): Promise<void> {
  await api.requestJson({
    method: 'POST',
    route: '/positions',
    body,
    responseSchema: acknowledgementSchema,
    idleTimeoutMs: POSITION_IDLE_TIMEOUT_MS,
    signal,
  });
}

export function getLatestPositions(
  api: HttpClient,
  signal: AbortSignal,
): Promise<LatestPositions> {
  return api.requestJson({
    method: 'GET',
    route: '/positions/latest',
    responseSchema: latestPositionsSchema,
    idleTimeoutMs: POSITION_IDLE_TIMEOUT_MS,
    signal,
  });
}
