import type {
  Entity,
  EntityName,
  EntityQuery,
  EntityStore,
} from '@swathline/domain';
import type { Transaction } from '../database/types';
import {
  findOpenJobs,
  findRowsByIds,
  findRowsByParentIds,
} from './entityRepository';
import { putVisibleRow } from './entityWriteRepository';

export function createVisibleRowStore(transaction: Transaction): EntityStore {
  return {
    findRows<Name extends EntityName>(entity: Name, query: EntityQuery) {
      if ('ids' in query) {
        return findRowsByIds(transaction, entity, query.ids);
      }
      return 'parentId' in query
        ? findRowsByParentIds(transaction, entity, [query.parentId])
        : (findOpenJobs(transaction) as Promise<Entity<Name>[]>);
    },
    putRow: (entity, row) => putVisibleRow(transaction, entity, row),
  };
}
