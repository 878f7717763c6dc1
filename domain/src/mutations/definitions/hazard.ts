import { isDispatcher } from '../../model';
import { getVersionedProperties } from '../mergeStrategies';
import type { EntityDefinition } from '../types';

/** `fieldId` is not checked, because hazards outlive their field. */
export const hazardDefinition: EntityDefinition<'hazard'> = {
  isPermitted: ({ current, actor }) =>
    !current || current.createdBy === actor.id || isDispatcher(actor),
  isVersioned: () => true,
  isDeletable: true,
  merge: change => ({
    note: '',
    heightFt: null,
    lineGeometry: null,
    ...change.current,
    ...change.payload,
    ...getVersionedProperties(change),
  }),
};
