import type { FetchStatus } from '@tanstack/react-query';

import { NetworkError } from '@/api/errors';
import type { ContentStatus } from '@/ui';

export type QueryView<Data> =
  | { status: 'loading' }
  | { status: 'error'; error: Error }
  | { status: 'offline' }
  | { status: 'data'; data: Data; fetchedAt: number };

type QueryResult<Data> = {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  fetchStatus: FetchStatus;
};

/** Reduces a query to what a screen shows. Stored data wins over a failed refresh. */
export function getQueryView<Data>(query: QueryResult<Data>): QueryView<Data> {
  const { data, dataUpdatedAt, error, fetchStatus } = query;
  if (data !== undefined) return { status: 'data', data, fetchedAt: dataUpdatedAt };
  if (fetchStatus === 'paused' || error instanceof NetworkError) return { status: 'offline' };
  return error ? { status: 'error', error } : { status: 'loading' };
}

/** Returns the `status` of a `ContentState` that shows `query`. */
export function getContentStatus(query: QueryResult<unknown>, isEmpty = false): ContentStatus {
  const { status } = getQueryView(query);
  if (status !== 'data') return status;
  return isEmpty ? 'empty' : 'content';
}
