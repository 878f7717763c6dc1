import type { Entity, EntityName } from '@swathline/domain';
import {
  findAllRows,
  findRowById,
  findRowsByIds,
} from '../repositories/entityRepository';
import { useLocalQuery } from './useLocalQuery';

/** One row, which can be a tombstone. The data is null when `id` is missing or unknown. */
export function useRow<Name extends EntityName>(
  entity: Name,
  id: string | null | undefined,
) {
  return useLocalQuery<Entity<Name> | null>({
    queryKey: ['row', entity, id],
    topics: [entity],
    read: async ({ database }) =>
      id ? ((await findRowById(database, entity, id)) ?? null) : null,
  });
}

const NO_ROWS: never[] = [];

/** In the order of `ids`, tombstones included. While other ids load, the previous rows stay. */
export function useRows<Name extends EntityName>(
  entity: Name,
  ids: readonly string[],
): Entity<Name>[] {
  const query = useLocalQuery({
    queryKey: ['rows', entity, ids],
    topics: [entity],
    read: ({ database }) => findRowsByIds(database, entity, ids),
    keepsPreviousData: true,
  });
  return query.data ?? NO_ROWS;
}

/** Every row except tombstones, by name. Only for small sets: members and products. */
export function useAllRows<Name extends 'member' | 'product'>(entity: Name) {
  return useLocalQuery({
    queryKey: ['allRows', entity],
    topics: [entity],
    read: ({ database }) => findAllRows(database, entity),
  });
}
