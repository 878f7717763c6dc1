import { RefusalError } from '../../api';
import { validateBoundary } from '../../geometry';
import { isDispatcher, type Polygon } from '../../model';
import { getVersionedProperties } from '../mergeStrategies';
import type { EntityDefinition } from '../types';

function getBoundaryProperties(polygon: Polygon) {
  const result = validateBoundary(polygon);
  if (!result.isValid) {
    throw new RefusalError('invalid_boundary', result.message);
  }
  return {
    boundary: result.boundary,
    acres: result.acres,
    centroid: result.centroid,
  };
}

export const fieldDefinition: EntityDefinition<'field'> = {
  getRelatedQueries: ({ mutation }) =>
    mutation.op === 'delete' ? { job: { isOpenJob: true } } : {},
  isPermitted: ({ current, actor }) => !current || isDispatcher(actor),
  isVersioned: () => true,
  isDeletable: true,
  merge: change => ({
    customer: '',
    ...change.current,
    ...change.payload,
    ...(change.payload.boundary &&
      getBoundaryProperties(change.payload.boundary)),
    ...getVersionedProperties(change),
  }),
  validate(field, { relatedEntities }) {
    if (
      field.deleted &&
      relatedEntities.job?.some(job => job.fieldIds.includes(field.id))
    ) {
      throw new RefusalError('in_use');
    }
  },
};
