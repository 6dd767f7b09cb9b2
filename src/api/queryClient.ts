import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { hashKey, type Query, QueryClient, type QueryKey } from '@tanstack/react-query';

import { removeCachedMemberQueries } from '@/api/cachedQueries';
import { connectivityState } from '@/api/connectivity';
import { ApiError, NetworkError } from '@/api/errors';
import {
  createQueryStorage,
  PERSISTER_PREFIX,
  QUERY_FORMAT_VERSION,
  removeStoredQuery,
} from '@/api/queryStorage';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** False keeps a query, such as a search, off the disk. */
      isPersisted?: boolean;
      /** True when the response is the same for everyone, so that sign-out keeps it. */
      isPublic?: boolean;
    };
  }
}

const isPersisted = (query: Query) => query.meta?.isPersisted !== false;

const persister = experimental_createQueryPersister({
  storage: createQueryStorage(
    (queryHash): boolean => queryClient.getQueryCache().get(queryHash)?.meta?.isPublic === true,
  ),
  prefix: PERSISTER_PREFIX,
  buster: QUERY_FORMAT_VERSION,
  maxAge: Infinity,
  filters: { predicate: isPersisted },
});

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: {
      persister: persister.persisterFn,
      retry: (failureCount, error) =>
        failureCount < 1 && error instanceof NetworkError && connectivityState.isOnline,
    },
  },
});

function warnOfStorageFailure(error: unknown): void {
  console.warn('Updating a stored query failed.', error);
}

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated') return;
  const { action, query } = event;

  // The persister saves fetched data, but not data written by setQueryData.
  if (action.type === 'success' && action.manual && isPersisted(query)) {
    persister.persistQuery(query).catch(warnOfStorageFailure);
  }

  // Content that was hidden or deleted must not live on from storage.
  const error = action.type === 'error' ? action.error : undefined;
  if (error instanceof ApiError && error.isFromApi && [403, 404].includes(error.status)) {
    query.setState({ data: undefined });
    removeStoredQuery(query.queryHash).catch(warnOfStorageFailure);
  }
});

/** Returns what the device holds for `queryKey`, without a request. */
export async function readStoredQueryData<Data>(queryKey: QueryKey): Promise<Data | undefined> {
  return (
    queryClient.getQueryData<Data>(queryKey) ?? persister.retrieveQuery<Data>(hashKey(queryKey))
  );
}

/** Deletes every cached read that can depend on who is signed in, and refetches those in use. */
export async function clearMemberQueries(): Promise<void> {
  const filters = { predicate: ({ meta }: Query) => !meta?.isPublic };
  await queryClient.cancelQueries(filters);
  await removeCachedMemberQueries();
  void queryClient.resetQueries(filters);
}

/** Refetches the queries under `queryKey`, after their data has changed on the server. */
export async function refetchChangedQueries(queryKey: QueryKey): Promise<void> {
  const hasNoData = ({ state }: Query) => state.data === undefined;
  const isFirstFetchRunning = queryClient.isFetching({ queryKey, predicate: hasNoData }) > 0;
  await queryClient.invalidateQueries({ queryKey });
  // An invalidation joins a running first fetch, whose response may predate the change.
  if (isFirstFetchRunning) await queryClient.invalidateQueries({ queryKey });
}
