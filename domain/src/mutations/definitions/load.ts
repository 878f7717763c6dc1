import { RefusalError } from '../../api';
import { getLoadId } from '../../model';
import { getSyncedProperties, selectLatestValues } from '../mergeStrategies';
import { canMarkLoads } from '../permissions';
import type { Change, EntityDefinition } from '../types';

/** The properties that one mark writes; each merges by its own timestamp. */
function getMarkValues({ payload, actor, mutation }: Change<'load'>) {
  const { status, mixSnapshot, isUndo } = payload;
  const mark = { memberId: actor.id, at: mutation.createdAt };
  switch (status) {
    case 'planned':
      return {
        status,
        mixSnapshot: null,
        mixedMark: null,
        deliveredMark: null,
      };
    case 'mixed':
      return {
        status,
        deliveredMark: null,
        ...(!isUndo && { mixSnapshot, mixedMark: mark }),
      };
    case 'delivered':
      return { status, deliveredMark: mark };
  }
}

export const loadDefinition: EntityDefinition<'load'> = {
  getRelatedQueries: ({ payload }) => ({ job: { ids: [payload.jobId] } }),
  isPermitted({ actor, relatedEntities }) {
    const job = relatedEntities.job?.[0];
    return !job || canMarkLoads(job, actor);
  },
  merge(change) {
    const { current, payload, mutation } = change;
    const load = {
      mixedMark: null,
      deliveredMark: null,
      ...current,
      ...selectLatestValues(
        getMarkValues(change),
        mutation.createdAt,
        current?.propertyTimestamps ?? {},
      ),
    };
    // An undo that is older than the current mark clears load.mixSnapshot without clearing the status.
    const mixSnapshot =
      load.status === 'planned'
        ? null
        : (load.mixSnapshot ?? current?.mixSnapshot ?? payload.mixSnapshot);
    return {
      ...load,
      ...getSyncedProperties(change),
      jobId: payload.jobId,
      fieldId: payload.fieldId,
      index: payload.index,
      amount: mixSnapshot?.amount ?? 0,
      unit: mixSnapshot?.unit ?? 'gal',
      mixSnapshot,
      loaderId: (load.deliveredMark ?? load.mixedMark)?.memberId ?? null,
    };
  },
  validate(load, { relatedEntities }) {
    const job = relatedEntities.job?.[0];
    if (!job) {
      throw new RefusalError('entity_missing');
    }
    if (job.sentAt === null) {
      throw new RefusalError('job_not_sent');
    }
    if (load.id !== getLoadId(load)) {
      throw new RefusalError('invalid_payload');
    }
  },
};
