import {
  getCalendarDate,
  getWriteSequence,
  isDispatcher,
  RefusalError,
  type PullQuery,
  type PullResponse,
} from '@swathline/domain';
import type { ServerContext } from '../context';
import type { Database } from '../database/tables';
import {
  readActiveRows,
  readChangePage,
  type FeedScope,
} from '../repositories/changeFeed';
import type { Session } from '../repositories/sessions';
import { assertWritesKnown } from './assertWritesKnown';
import { getOperation } from './operations';
import { decodeCursor, encodeCursor, type SyncCursor } from './syncCursor';

type PullPage = Omit<PullResponse, 'rows' | 'serverTime'> & {
  rowsJson: string;
};

function getFeedScope({ member }: Session): FeedScope {
  return {
    operationId: member.operationId,
    includesDispatcherRows: isDispatcher(member),
  };
}

async function pullActiveRows(
  database: Database,
  session: Session,
): Promise<PullPage> {
  const { member, permissionVersion } = session;
  const { timezone } = await getOperation(database, member.operationId);
  const snapshot = await readActiveRows(
    database,
    getFeedScope(session),
    member.id,
    getCalendarDate(Date.now(), timezone),
  );
  const origin = { permissionVersion, writeToken: snapshot.lastWrite };
  const lastSequence = getWriteSequence(snapshot.lastWrite);
  return {
    ...snapshot,
    hasMore: false,
    cursor: encodeCursor({ ...origin, afterSequence: lastSequence }),
    historyCursor: encodeCursor({
      ...origin,
      afterSequence: 0,
      untilSequence: lastSequence,
    }),
  };
}

async function pullPage(
  database: Database,
  session: Session,
  rowLimit: number,
  { afterSequence = 0, untilSequence }: Partial<SyncCursor> = {},
): Promise<PullPage> {
  const { rowsJson, lastWrite, nextSequence } =
    afterSequence === getWriteSequence(session.lastWrite)
      ? { rowsJson: '{}', lastWrite: session.lastWrite, nextSequence: null }
      : await readChangePage(
          database,
          getFeedScope(session),
          rowLimit,
          afterSequence,
          untilSequence,
        );
  return {
    rowsJson,
    lastWrite,
    hasMore: nextSequence !== null,
    cursor: encodeCursor({
      permissionVersion: session.permissionVersion,
      writeToken: lastWrite,
      afterSequence:
        nextSequence === null
          ? (untilSequence ?? getWriteSequence(lastWrite))
          : nextSequence - 1,
      untilSequence,
    }),
  };
}

/** Returns a serialized PullResponse; the rows pass from PostgreSQL to the response unparsed. */
export async function pullChanges(
  { database, config }: ServerContext,
  session: Session,
  { since, scope, lastWrite, otherWrites }: PullQuery,
): Promise<string> {
  if (since && scope) {
    throw new RefusalError('invalid_request', 'Send since or scope, not both.');
  }
  const cursor = since ? decodeCursor(since) : undefined;
  await assertWritesKnown(database, session, [
    lastWrite,
    cursor?.writeToken,
    ...(otherWrites?.split(',') ?? []),
  ]);
  if (cursor && cursor.permissionVersion !== session.permissionVersion) {
    throw new RefusalError('cursor_expired');
  }
  const { rowsJson, ...page } = scope
    ? await pullActiveRows(database, session)
    : await pullPage(database, session, config.syncPageRowLimit, cursor);
  const envelopeJson = JSON.stringify({ ...page, serverTime: Date.now() });
  return `${envelopeJson.slice(0, -1)},"rows":${rowsJson}}`;
}
