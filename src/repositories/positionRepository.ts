import {
  positionPingSchema,
  type Member,
  type PositionPing,
} from '@swathline/domain';
import { isEqual } from 'es-toolkit';
import type { SqlExecutor, Transaction } from '../database/types';
import { findDraft, saveDraft, type DraftKind } from './draftRepository';
import { findAllRows } from './entityRepository';

const LATEST_POSITIONS: DraftKind<PositionPing[]> = {
  name: 'latestPositions',
  schema: positionPingSchema.array(),
};
const STORAGE_KEY = 'operation';

export const SHARED_POSITION_TOPICS = [LATEST_POSITIONS.name, 'member'];

export interface SharedPosition {
  /** The rig's ID, or the member's name without one. */
  name: string;
  member: Member;
  position: PositionPing;
}

async function findPings(executor: SqlExecutor): Promise<PositionPing[]> {
  return (await findDraft(executor, LATEST_POSITIONS, STORAGE_KEY)) ?? [];
}

export async function replacePositions(
  transaction: Transaction,
  positions: PositionPing[],
): Promise<void> {
  if (!isEqual(positions, await findPings(transaction))) {
    await saveDraft(transaction, LATEST_POSITIONS, STORAGE_KEY, positions);
  }
}

/** The stored position of each member other than `ownMemberId` who still shares one, by name. */
export async function findSharedPositions(
  executor: SqlExecutor,
  ownMemberId: string,
): Promise<SharedPosition[]> {
  const pings = await findPings(executor);
  return (await findAllRows(executor, 'member')).flatMap(member => {
    const position = pings.find(ping => ping.memberId === member.id);
    const isShown =
      member.shareLocation && !member.isRemoved && member.id !== ownMemberId;
    return position && isShown
      ? { name: member.rigId || member.name, member, position }
      : [];
  });
}
