import { omit } from 'es-toolkit';
import { getSyncedProperties, selectLatestValues } from '../mergeStrategies';
import type { EntityDefinition } from '../types';

/** A member's own track is accepted whatever has become of its job or field. */
export const trackDefinition: EntityDefinition<'track'> = {
  isPermitted: ({ current, actor }) =>
    !current || current.createdBy === actor.id,
  merge(change) {
    const { current, payload, mutation, actor } = change;
    if (current) {
      return {
        ...current,
        ...selectLatestValues(
          omit(payload, ['jobId', 'fieldId']),
          mutation.createdAt,
          current.propertyTimestamps,
        ),
        ...getSyncedProperties(change),
      };
    }
    return {
      endAt: null,
      pointCount: 0,
      swathWidthFt: null,
      isMistake: false,
      ...payload,
      ...getSyncedProperties(change),
      createdBy: actor.id,
      source: 'phone',
      fileName: '',
      uploaded: false,
      // jobId never changes, so its timestamp remains the merge timestamp of the implied Start.
      propertyTimestamps: { jobId: mutation.createdAt },
    };
  },
};
