import { RefusalError } from '../../api';
import { isDispatcher } from '../../model';
import { getVersionedProperties } from '../mergeStrategies';
import type { EntityDefinition } from '../types';

export const productDefinition: EntityDefinition<'product'> = {
  getRelatedQueries: ({ mutation }) =>
    mutation.op === 'delete' ? { job: { isOpenJob: true } } : {},
  isPermitted: ({ actor }) => isDispatcher(actor),
  isVersioned: () => true,
  isDeletable: true,
  merge: change => ({
    density: null,
    epaRegistrationNo: '',
    isRestrictedUse: false,
    reiHours: null,
    ...change.current,
    ...change.payload,
    ...getVersionedProperties(change),
  }),
  validate(product, { relatedEntities }) {
    if (
      product.deleted &&
      relatedEntities.job?.some(job =>
        job.mix.some(line => line.productId === product.id),
      )
    ) {
      throw new RefusalError('in_use');
    }
  },
};
