import { getVersionedProperties } from '../mergeStrategies';
import { canChangeHazard } from '../permissions';
import type { EntityDefinition } from '../types';

/** `fieldId` is not checked, because hazards outlive their field. */
export const hazardDefinition: EntityDefinition<'hazard'> = {
  isPermitted: ({ current, actor }) =>
    !current || canChangeHazard(current, actor),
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
