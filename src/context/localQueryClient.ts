import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import type { ChangeTopic, LocalDatabase } from '../database/types';
import type { ErrorLog, Unsubscribe } from '../device';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics?: readonly ChangeTopic[] };
  }
}

export function createLocalQueryClient(errorLog: ErrorLog): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        // A read that outlives its screen fails when sign-out closes the database.
        if (query.meta?.topics && query.getObserversCount() > 0) {
          errorLog.logError(`query failed: queryKey=${query.queryHash}`, error);
        }
      },
    }),
    defaultOptions: {
      queries: {
        // The default mode pauses every query while the device is offline.
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        // Nothing is kept after unmount, so a form never takes its initial values from an outdated row.
        gcTime: 0,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches each query after a commit that changes one of its `meta.topics`. */
export function refetchOnDatabaseChange(
  queryClient: QueryClient,
  database: Pick<LocalDatabase, 'subscribe'>,
): Unsubscribe {
  const deferredQueries = new Set<Query>();

  async function refetchQuery(query: Query) {
    // A running read may predate the commit, and cancelling it would starve the query during a download.
    if (query.state.fetchStatus === 'fetching') {
      deferredQueries.add(query);
      await query.promise?.catch(noop);
      deferredQueries.delete(query);
    }
    await queryClient.invalidateQueries({
      predicate: other => other === query,
    });
  }

  return database.subscribe(changedTopics => {
    for (const query of queryClient.getQueryCache().getAll()) {
      const isAffected = query.meta?.topics?.some(topic =>
        changedTopics.has(topic),
      );
      if (isAffected && !deferredQueries.has(query)) {
        void refetchQuery(query);
      }
    }
  });
}
