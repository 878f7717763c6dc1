import type { Transaction } from '../database/types';
import type { SqlValue } from '../device';
import {
  OUTBOX_TOPIC,
  type DeliveryStatus,
  type NewOutboxEntry,
} from './outboxEntry';
import { IS_UNSENT } from './outboxRepository';
import { IN_JSON_ARRAY } from './sqlFragments';

const CLEAR_FAILURES = 'attempts = 0, error_code = NULL, error_message = NULL';
const SET_ACKNOWLEDGED = `SET state = 'acknowledged', acknowledged_at = ?, next_attempt_at = NULL, ${CLEAR_FAILURES}`;
const SET_PENDING = `SET state = 'pending', next_attempt_at = 0, ${CLEAR_FAILURES}`;

async function writeOutbox(
  transaction: Transaction,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<void> {
  const changedRows = await transaction.execute(
    `${sql} RETURNING sequence`,
    parameters,
  );
  if (changedRows.length > 0) {
    transaction.markChanged(OUTBOX_TOPIC);
  }
}

export function insertEntry(
  transaction: Transaction,
  entry: NewOutboxEntry,
): Promise<void> {
  return writeOutbox(
    transaction,
    `INSERT INTO outbox_items (id, kind, entity, entity_id, replay_group_id, purpose, created_at, content)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      entry.id,
      entry.kind,
      entry.entity,
      entry.entityId,
      entry.replayGroupId,
      entry.purpose,
      entry.createdAt,
      JSON.stringify(entry.content),
    ],
  );
}

/** Has no effect on an entry that has been acknowledged in the meantime. */
export function setDeliveryStatus(
  transaction: Transaction,
  id: string,
  status: DeliveryStatus,
): Promise<void> {
  return writeOutbox(
    transaction,
    `UPDATE outbox_items SET state = ?, attempts = ?, next_attempt_at = ?, error_code = ?, error_message = ?
     WHERE id = ? AND ${IS_UNSENT}`,
    [
      status.state,
      status.attempts,
      status.nextAttemptAt,
      status.errorCode,
      status.errorMessage,
      id,
    ],
  );
}

/** Clamps future merge timestamps as the server did. Sent again after a restore, they would otherwise beat later edits. */
export function clampMutationTimes(
  transaction: Transaction,
  ids: readonly string[],
  serverTimeMs: number,
): Promise<void> {
  return writeOutbox(
    transaction,
    `UPDATE outbox_items SET created_at = ?, content = json_set(content, '$.createdAt', CAST(? AS INTEGER))
     WHERE id ${IN_JSON_ARRAY} AND created_at > ?`,
    [serverTimeMs, serverTimeMs, JSON.stringify(ids), serverTimeMs],
  );
}

export function acknowledgeEntries(
  transaction: Transaction,
  ids: readonly string[],
  serverTimeMs: number,
): Promise<void> {
  return writeOutbox(
    transaction,
    `UPDATE outbox_items ${SET_ACKNOWLEDGED} WHERE id ${IN_JSON_ARRAY}`,
    [serverTimeMs, JSON.stringify(ids)],
  );
}

export function acknowledgeFilesOfRows(
  transaction: Transaction,
  entityIds: readonly string[],
  serverTimeMs: number,
): Promise<void> {
  return writeOutbox(
    transaction,
    `UPDATE outbox_items ${SET_ACKNOWLEDGED} WHERE ${IS_UNSENT} AND kind = 'file' AND entity_id ${IN_JSON_ARRAY}`,
    [serverTimeMs, JSON.stringify(entityIds)],
  );
}

export function requeueEntries(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  return writeOutbox(
    transaction,
    `UPDATE outbox_items ${SET_PENDING} WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  );
}

export function requeueAcknowledgedEntries(
  transaction: Transaction,
): Promise<void> {
  return writeOutbox(
    transaction,
    `UPDATE outbox_items ${SET_PENDING} WHERE state = 'acknowledged'`,
  );
}

/** Schedules one more attempt for the mutations that a restored server has refused. */
export function scheduleRejectedRequeuedEntries(
  transaction: Transaction,
): Promise<void> {
  return writeOutbox(
    transaction,
    `UPDATE outbox_items INDEXED BY unsent_items_by_kind SET next_attempt_at = 0
     WHERE ${IS_UNSENT} AND kind = 'row' AND state IN ('rejected', 'conflict') AND acknowledged_at IS NOT NULL`,
  );
}

export function deleteEntries(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  return writeOutbox(
    transaction,
    `DELETE FROM outbox_items WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  );
}
