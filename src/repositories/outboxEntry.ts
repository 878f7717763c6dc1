import type { MutableEntityName, Mutation } from '@swathline/domain';

export const OUTBOX_TOPIC = 'outbox';

/** failed: the scheduled attempts are used up. rejected and conflict: the server's verdicts. */
export type OutboxState =
  'pending' | 'failed' | 'rejected' | 'conflict' | 'acknowledged';

/** A complete file in app storage. The outbox deletes it 30 days after its acknowledgement. */
export interface FileAttachment {
  path: string;
  contentType: string;
}

export type NewOutboxEntry = {
  id: string;
  entity: MutableEntityName;
  entityId: string;
  /** See `getReplayGroupId`. */
  replayGroupId: string;
  /** A receipt ("job seen") is not the member's work: it is neither counted nor listed. */
  purpose: 'create' | 'edit' | 'receipt';
  createdAt: number;
} & (
  { kind: 'row'; content: Mutation } | { kind: 'file'; content: FileAttachment }
);

export interface DeliveryStatus {
  state: OutboxState;
  attempts: number;
  /** Device time of the next scheduled attempt; null when there is none. */
  nextAttemptAt: number | null;
  errorCode: string | null;
  /** Written for users. */
  errorMessage: string | null;
}

export type OutboxEntry = NewOutboxEntry &
  DeliveryStatus & {
    /** Server time. Stays set on an entry that is queued again after a server restore. */
    acknowledgedAt: number | null;
  };
export type RowEntry = Extract<OutboxEntry, { kind: 'row' }>;
export type FileEntry = Extract<OutboxEntry, { kind: 'file' }>;
