import {
  executeMutation,
  getMergeTimestamp,
  isVersionedMutation,
  LIMITS,
  RefusalError,
  type Entity,
  type Mutation,
  type MutationInput,
} from '@swathline/domain';
import { v4 as createUuid } from 'uuid';
import type { LocalDatabase, Transaction } from '../database/types';
import type { FileStorage } from '../device';
import { createVisibleRowStore } from '../repositories/createVisibleRowStore';
import { findRowById, getRowById } from '../repositories/entityRepository';
import type {
  FileAttachment,
  NewOutboxEntry,
} from '../repositories/outboxEntry';
import { findLatestUnsentTime } from '../repositories/outboxRepository';
import {
  insertEntry,
  setDeliveryStatus,
} from '../repositories/outboxWriteRepository';
import { getReplayGroupId } from './rebuildVisibleRows';
import { resolveMutationBase, type RowVersion } from './resolveMutationBase';
import { CONFLICT_STATUS } from './retryPolicy';
import type { ServerClock } from './syncStatus';

export type CommitInput = MutationInput & {
  /** The row as it was when the editor opened. If another member has changed it since, the edit is a conflict. */
  openedVersion?: RowVersion;
  /** The one file of a track or photo. It uploads after the row is acknowledged. */
  attachment?: FileAttachment;
};

export interface CommitResult {
  /** The edits that lost against a version newer than `openedVersion`. They are kept, for `reapplyChange` or `discardChange`. */
  conflictIds: string[];
}

/**
 * Writes the outbox items and the visible rows atomically, in `transaction` or in one of its own.
 * Throws RefusalError when a permission or a rule refuses any input.
 */
export type CommitMutation = (
  input: CommitInput | readonly CommitInput[],
  transaction?: Transaction,
) => Promise<CommitResult>;

interface CommitDependencies {
  database: LocalDatabase;
  fileStorage: FileStorage;
  memberId: string;
  serverClock: ServerClock;
}

async function validateAttachment(
  fileStorage: FileStorage,
  { path }: FileAttachment,
): Promise<void> {
  const byteLength = await fileStorage.getByteLength(path);
  if (!byteLength) {
    throw new RefusalError('file_unreadable');
  }
  if (byteLength > LIMITS.photoBytes) {
    throw new RefusalError('payload_too_large');
  }
}

async function createMutation(
  transaction: Transaction,
  input: CommitInput,
  current: Entity | undefined,
  serverTimeMs: number,
): Promise<Mutation> {
  // The visible row lacks the edits that wait to be sent again after a restore.
  const latestUnsentTimeMs = await findLatestUnsentTime(
    transaction,
    input.entityId,
  );
  const mutation: Mutation = {
    id: createUuid(),
    entity: input.entity,
    entityId: input.entityId,
    op: input.op,
    payload: input.op === 'upsert' ? input.payload : {},
    createdAt: getMergeTimestamp(
      Math.max(serverTimeMs, latestUnsentTimeMs + 1),
      current,
    ),
  };
  return current && 'version' in current && isVersionedMutation(mutation)
    ? {
        ...mutation,
        ...(await resolveMutationBase(
          transaction,
          current,
          input.openedVersion,
        )),
      }
    : mutation;
}

function getPurpose(
  mutation: Mutation,
  current: Entity | undefined,
): NewOutboxEntry['purpose'] {
  if (!current) {
    return 'create';
  }
  return 'seenNoticeVersion' in mutation.payload &&
    !isVersionedMutation(mutation)
    ? 'receipt'
    : 'edit';
}

export function createCommitMutation({
  database,
  fileStorage,
  memberId,
  serverClock,
}: CommitDependencies): CommitMutation {
  async function commitInputs(
    inputs: readonly CommitInput[],
    transaction: Transaction,
  ): Promise<CommitResult> {
    const store = createVisibleRowStore(transaction);
    const actor = await getRowById(transaction, 'member', memberId);
    const conflictIds: string[] = [];
    for (const input of inputs) {
      const { entity, entityId, attachment } = input;
      const current = await findRowById(transaction, entity, entityId);
      const mutation = await createMutation(
        transaction,
        input,
        current,
        serverClock.getTimeMs(),
      );
      const result = await executeMutation(store, mutation, { actor });
      if (result.status === 'rejected') {
        throw new RefusalError(result.code, result.message);
      }
      const entry = {
        entity,
        entityId,
        replayGroupId:
          result.status === 'applied'
            ? getReplayGroupId(entity, result.row)
            : entityId,
        purpose: getPurpose(mutation, current),
        createdAt: mutation.createdAt,
      };
      await insertEntry(transaction, {
        ...entry,
        id: mutation.id,
        kind: 'row',
        content: mutation,
      });
      if (result.status === 'conflict') {
        await setDeliveryStatus(transaction, mutation.id, CONFLICT_STATUS);
        conflictIds.push(mutation.id);
      }
      if (attachment) {
        await validateAttachment(fileStorage, attachment);
        await insertEntry(transaction, {
          ...entry,
          id: createUuid(),
          kind: 'file',
          content: attachment,
        });
      }
    }
    return { conflictIds };
  }

  return (input, callerTransaction) => {
    const inputs = [input].flat();
    return callerTransaction
      ? commitInputs(inputs, callerTransaction)
      : database.runTransaction(transaction =>
          commitInputs(inputs, transaction),
        );
  };
}
