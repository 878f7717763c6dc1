import { isEqual, omit } from 'es-toolkit';
import { RefusalError } from '../../api';
import { isValidTimeZone } from '../../format';
import {
  isDispatcher,
  recordContentSchema,
  type ApplicationRecord,
  type RecordFlag,
} from '../../model';
import { getFinishedFieldIds } from '../jobProgress';
import { getSyncedProperties, selectLatestValues } from '../mergeStrategies';
import type { Change, EntityDefinition } from '../types';

const REVISED_PROPERTIES = [
  ...recordContentSchema.keyof().options,
  'voiding',
] as const;

function getArrivalFlags({
  payload,
  actor,
  relatedEntities,
}: Change<'record'>): RecordFlag[] {
  const job = relatedEntities.job?.[0];
  if (!job || payload.fieldId === undefined) {
    return ['jobMissing'];
  }
  const flags: RecordFlag[] = [];
  if (job.cancelledAt !== null) {
    flags.push('jobCancelled');
  }
  if (!job.assigneeHistory.includes(actor.id)) {
    flags.push('neverAssigned');
  } else if (job.assigneeId !== actor.id) {
    flags.push('jobReassigned');
  }
  if (!job.fieldIds.includes(payload.fieldId)) {
    flags.push('fieldNotOnJob');
  }
  if (
    getFinishedFieldIds(job, relatedEntities.record ?? []).has(payload.fieldId)
  ) {
    flags.push('fieldAlreadyFinished');
  }
  return flags;
}

function createRecord(change: Change<'record'>): Partial<ApplicationRecord> {
  const { payload, actor, mutation } = change;
  return {
    isPartial: false,
    sprayGalPerAc: null,
    trackId: null,
    importedTrackId: null,
    photoIds: [],
    notes: '',
    ...omit(payload, ['voiding', 'reviewedRevision']),
    ...getSyncedProperties(change),
    completedBy: actor.id,
    createdAt: mutation.createdAt,
    flags: getArrivalFlags(change),
    revision: 1,
    revisedBy: actor.id,
    revisedAt: mutation.createdAt,
    voiding: null,
    review: null,
    propertyTimestamps: {},
  };
}

function reviseRecord(
  current: ApplicationRecord,
  change: Change<'record'>,
): ApplicationRecord {
  const { voiding, reviewedRevision, ...content } = omit(change.payload, [
    'jobId',
    'fieldId',
  ]);
  const author = { memberId: change.actor.id, at: change.mutation.createdAt };
  const values = {
    ...content,
    ...(voiding && { voiding: { ...voiding, ...author } }),
  };
  const record = {
    ...current,
    ...selectLatestValues(values, author.at, current.propertyTimestamps),
    ...getSyncedProperties(change),
  };
  if (
    REVISED_PROPERTIES.some(
      property => !isEqual(record[property], current[property]),
    )
  ) {
    record.revision += 1;
    record.revisedBy = author.memberId;
    record.revisedAt = author.at;
  }
  if (
    reviewedRevision !== undefined &&
    reviewedRevision >= (current.review?.revision ?? 0)
  ) {
    record.review = {
      revision: Math.min(reviewedRevision, record.revision),
      ...author,
    };
  }
  return record;
}

/** A member's own record is accepted whatever has become of its job, field or products. */
export const recordDefinition: EntityDefinition<'record'> = {
  getRelatedQueries: ({ current, payload: { jobId } }) =>
    current || jobId === undefined
      ? {}
      : { job: { ids: [jobId] }, record: { parentId: jobId } },
  isPermitted({ current, payload, actor }) {
    const isReviewAction =
      payload.voiding !== undefined || payload.reviewedRevision !== undefined;
    return (
      !current ||
      isDispatcher(actor) ||
      (current.completedBy === actor.id && !isReviewAction)
    );
  },
  merge: change =>
    change.current
      ? reviseRecord(change.current, change)
      : createRecord(change),
  // Only the payload is checked: two valid amendments must merge in either order.
  validate(
    _record,
    { payload: { startAt, endAt, windMph, windDir, timezone } },
  ) {
    // Every screen, report and export formats the record's times in this zone.
    if (timezone !== undefined && !isValidTimeZone(timezone)) {
      throw new RefusalError('invalid_payload', 'The time zone is not known.');
    }
    if (startAt !== undefined && endAt !== undefined && endAt < startAt) {
      throw new RefusalError(
        'invalid_payload',
        'The end time is before the start time.',
      );
    }
    if (windMph && windDir === null) {
      throw new RefusalError(
        'invalid_payload',
        'Enter where the wind comes from.',
      );
    }
  },
};
