import { getSyncedProperties } from '../mergeStrategies';
import type { EntityDefinition } from '../types';

/** A member's own photo is accepted even before its record arrives. A record shows only its `photoIds`. */
export const photoDefinition: EntityDefinition<'photo'> = {
  isPermitted: ({ current, actor }) =>
    !current || current.createdBy === actor.id,
  isDeletable: true,
  merge: change => ({
    lat: null,
    lon: null,
    remoteUrl: null,
    createdBy: change.actor.id,
    ...change.current,
    ...change.payload,
    ...getSyncedProperties(change),
    recordId: change.current?.recordId ?? change.payload.recordId,
    // A file that reached the server stays, even when its author discards the local copy.
    deleted: change.mutation.op === 'delete' && !change.current?.remoteUrl,
  }),
};
