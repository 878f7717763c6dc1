import { createRecordPrefill, RefusalError } from '@swathline/domain';
import { v4 as createUuid } from 'uuid';
import type { SqlExecutor } from '../../database/types';
import {
  findRowById,
  findRowsByIds,
  findRowsByParentIds,
  getRowById,
} from '../../repositories/entityRepository';
import { findLatestRecord } from '../../repositories/latestRecordRepository';
import type {
  JobFieldKey,
  RecordDraft,
} from '../../repositories/recordDraftRepository';
import type { MemberCore } from '../createMemberCore';

/** Copies the rows that a record describes. It stores nothing. */
export async function createRecordDraft(
  executor: SqlExecutor,
  { memberId, operationId, serverClock }: MemberCore,
  { jobId, fieldId }: JobFieldKey,
): Promise<RecordDraft> {
  const job = await findRowById(executor, 'job', jobId);
  const field = await findRowById(executor, 'field', fieldId);
  if (!job || !field) {
    throw new RefusalError(
      'entity_missing',
      'This job is not on this device. Get signal and let it sync.',
    );
  }
  const loads = await findRowsByParentIds(executor, 'load', [jobId]);
  const productIds = [
    ...job.mix,
    ...loads.flatMap(load => load.mixSnapshot?.recipe.lines ?? []),
  ].map(line => line.productId);
  const member = await getRowById(executor, 'member', memberId);
  const latestRecord = await findLatestRecord(executor, memberId);
  const prefill = createRecordPrefill({
    job,
    field,
    loads,
    member: {
      ...member,
      rigId: member.rigId || (latestRecord?.rigId ?? ''),
      licenceNo: member.licenceNo || (latestRecord?.licenceNo ?? ''),
    },
    operation: await getRowById(executor, 'operation', operationId),
    products: await findRowsByIds(executor, 'product', productIds),
    records: await findRowsByParentIds(executor, 'record', [jobId]),
  });
  const startAt = Math.round(serverClock.getTimeMs());
  return {
    id: createUuid(),
    jobId,
    fieldId,
    startAt,
    prefill,
    track: null,
    isRecordedLocally: false,
  };
}
