import {
  RefusalError,
  type LatestPositions,
  type Member,
  type PositionUpdate,
} from '@swathline/domain';
import type { Database } from '../database/tables';
import { listPositions, upsertPosition } from '../repositories/positions';

export async function savePosition(
  database: Database,
  member: Member,
  update: PositionUpdate,
): Promise<void> {
  if (!member.shareLocation) {
    throw new RefusalError('forbidden', 'Location sharing is off.');
  }
  await upsertPosition(database, member.operationId, {
    ...update,
    memberId: member.id,
    // An unclamped future timestamp would outrank every later ping.
    at: Math.min(update.at, Date.now()),
  });
}

export async function getLatestPositions(
  database: Database,
  operationId: string,
): Promise<LatestPositions> {
  return {
    positions: await listPositions(database, operationId),
    serverTime: Date.now(),
  };
}
