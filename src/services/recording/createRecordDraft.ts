import { createRecordPrefill, RefusalError } from '@swathline/domain';
import { v4 as createUuid } from 'uuid';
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

/** Copies the rows that a record describes, from one consistent read. It stores nothing. */
export function createRecordDraft(
  { database, memberId, operationId, serverClock }: MemberCore,
  { jobId, fieldId }: JobFieldKey,
): Promise<RecordDraft> {
  return database.runTransaction(async transaction => {
    const job = await findRowById(transaction, 'job', jobId);
    const field = await findRowById(transaction, 'field', fieldId);
    if (!job || !field) {
      throw new RefusalError(
        'entity_missing',
        'This job is not on this device. Get signal and let it sync.',
      );
    }
    const loads = await findRowsByParentIds(transaction, 'load', [jobId]);
    const productIds = [
      ...job.mix,
      ...loads.flatMap(load => load.mixSnapshot?.recipe.lines ?? []),
    ].map(line => line.productId);
    const member = await getRowById(transaction, 'member', memberId);
    const latestRecord = await findLatestRecord(transaction, memberId);
    const prefill = createRecordPrefill({
      job,
      field,
      loads,
      member: {
        ...member,
        rigId: member.rigId || (latestRecord?.rigId ?? ''),
        licenceNo: member.licenceNo || (latestRecord?.licenceNo ?? ''),
      },
      operation: await getRowById(transaction, 'operation', operationId),
      products: await findRowsByIds(transaction, 'product', productIds),
      records: await findRowsByParentIds(transaction, 'record', [jobId]),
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
  });
}
