import { getSyncedProperties, selectLatestValues } from '../mergeStrategies';
import type { EntityDefinition } from '../types';

export const memberDefinition: EntityDefinition<'member'> = {
  isPermitted: ({ mutation, actor }) => mutation.entityId === actor.id,
  merge(change) {
    const { current, payload, mutation } = change;
    return {
      ...current,
      ...selectLatestValues(
        payload,
        mutation.createdAt,
        current?.propertyTimestamps ?? {},
      ),
      ...getSyncedProperties(change),
    };
  },
};
