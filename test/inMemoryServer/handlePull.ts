import {
  getCalendarDate,
  getParentId,
  isDispatcher,
  isJobOpen,
  RefusalError,
  type Identity,
  type PullQuery,
  type PullResponse,
} from '@swathline/domain';
import type { ServerState, StoredRow } from './ServerState';

interface Cursor {
  after: number;
  /** Set on a history cursor. */
  until?: number;
  isDispatcher: boolean;
}

function listActiveRows(state: ServerState, timezone: string): StoredRow[] {
  const today = getCalendarDate(state.clock.getTimeMs(), timezone);
  const jobs = state
    .listRows('job')
    .filter(job => isJobOpen(job) || job.date === today);
  const activeIds = new Set(jobs.flatMap(job => [job.id, ...job.fieldIds]));
  return [...state.data.rows.values()].filter(
    ({ entity, row }) =>
      ['operation', 'member', 'product', 'hazard', 'obstacle'].includes(
        entity,
      ) || activeIds.has(getParentId(row) ?? row.id),
  );
}

export function handlePull(
  state: ServerState,
  { member, operation }: Identity,
  { since, scope, lastWrite, otherWrites }: PullQuery,
  pageRowCount: number,
): PullResponse {
  state.assertKnownWrite(lastWrite);
  otherWrites?.split(',').forEach(token => state.assertKnownWrite(token));
  const start: Cursor = { after: 0, isDispatcher: isDispatcher(member) };
  if (scope === 'active') {
    return {
      ...state.createSyncResponse(
        member,
        listActiveRows(state, operation.timezone),
      ),
      cursor: JSON.stringify({ ...start, after: state.changeSequence }),
      historyCursor: JSON.stringify({ ...start, until: state.changeSequence }),
      hasMore: false,
    };
  }
  const cursor: Cursor = since ? JSON.parse(since) : start;
  if (cursor.isDispatcher !== start.isDispatcher) {
    throw new RefusalError('cursor_expired');
  }
  const { after, until = state.changeSequence } = cursor;
  const rows = [...state.data.rows.values()]
    .filter(
      ({ row }) => row.changeSequence > after && row.changeSequence <= until,
    )
    .sort(
      (first, second) => first.row.changeSequence - second.row.changeSequence,
    );
  const nextRow = rows[pageRowCount]?.row;
  return {
    ...state.createSyncResponse(member, rows.slice(0, pageRowCount)),
    cursor: JSON.stringify({
      ...cursor,
      after: nextRow ? nextRow.changeSequence - 1 : until,
    }),
    hasMore: nextRow !== undefined,
  };
}
