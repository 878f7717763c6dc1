import { RefusalError, writeTokenSchema } from '@swathline/domain';

export interface SyncCursor {
  /** The account's `permission_version` when the cursor was issued. */
  permissionVersion: number;
  /** The operation's newest write when the cursor was issued. */
  writeToken: string;
  /** The device has every visible row up to and including this changeSequence. */
  afterSequence: number;
  /** Only on a history cursor: the changeSequence at which the live cursor started. */
  untilSequence?: number;
}

const CURSOR_PATTERN = /^(\d{1,10})~([^~]+)~(\d{1,15})(?:~(\d{1,15}))?$/;

export function encodeCursor(cursor: SyncCursor): string {
  return [
    cursor.permissionVersion,
    cursor.writeToken,
    cursor.afterSequence,
    cursor.untilSequence,
  ]
    .filter(part => part !== undefined)
    .join('~');
}

/** Refuses unreadable text with cursor_expired, from which a device recovers by downloading again. */
export function decodeCursor(text: string): SyncCursor {
  const [, permissionVersion, token, afterSequence, untilSequence] =
    CURSOR_PATTERN.exec(text) ?? [];
  const writeToken = writeTokenSchema.safeParse(token);
  if (!writeToken.success) {
    throw new RefusalError('cursor_expired');
  }
  return {
    permissionVersion: Number(permissionVersion),
    writeToken: writeToken.data,
    afterSequence: Number(afterSequence),
    ...(untilSequence && { untilSequence: Number(untilSequence) }),
  };
}
