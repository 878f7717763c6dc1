import {
  executeMutation,
  getParentId,
  isJobOpen,
  type Actor,
  type Entity,
  type EntityName,
  type EntityQuery,
  type EntityStore,
  type Mutation,
  type MutationInput,
  type RowSet,
} from '@swathline/domain';
import { buildMutation } from './mutations';

function matchesQuery(row: Entity, query: EntityQuery): boolean {
  if ('ids' in query) {
    return query.ids.includes(row.id);
  }
  return 'parentId' in query
    ? getParentId(row) === query.parentId
    : 'sentAt' in row && isJobOpen(row);
}

/** One operation's rows in memory, for tests of the mutation rules. */
export function createMemoryStore(initialRows: RowSet) {
  const rowSet: RowSet = { ...initialRows };
  const getRows = <Name extends EntityName>(entity: Name): Entity<Name>[] =>
    rowSet[entity] ?? [];
  const store: EntityStore = {
    findRows: async (entity, query) =>
      getRows(entity).filter(row => matchesQuery(row, query)),
    async putRow(entity, row) {
      Object.assign(rowSet, {
        [entity]: [...getRows(entity).filter(({ id }) => id !== row.id), row],
      });
    },
  };
  return {
    getRow: <Name extends EntityName>(entity: Name, id: string) =>
      getRows(entity).find(row => row.id === id),
    /** Resolves to "applied", "conflict" or the refusal's code. */
    async executeInput(
      actor: Actor,
      input: MutationInput,
      {
        serverTimeMs,
        ...overrides
      }: Partial<Mutation> & { serverTimeMs?: number } = {},
    ) {
      const result = await executeMutation(
        store,
        buildMutation(input, overrides),
        { actor, serverTimeMs },
      );
      return result.status === 'rejected' ? result.code : result.status;
    },
  };
}
