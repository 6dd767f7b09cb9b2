import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  InfiniteQueryObserver,
  QueryObserver,
  type QueryObserverOptions,
} from '@tanstack/react-query';
import { z } from 'zod';

import { MAX_CACHE_BYTES } from '@/api/cachedQueries';
import { ApiError, NetworkError } from '@/api/errors';
import { queryClient, readStoredQueryData } from '@/api/queryClient';
import { getQueryView } from '@/api/queryView';
import { releaseQueryData, retainQueryData } from '@/api/retainedQueries';
import { clearSession } from '@/api/session';
import { createPersistedState, loadPersistedStates } from '@/storage/persistedState';

import { MEMBER, OTHER_MEMBER } from '../../dev/memory-server/accounts';
import { fakeAdapters } from '../support/fakeAdapters';
import { goOffline } from '../support/network';
import { signInAs } from '../support/session';

const KEY = ['place', '1'];
const neverResolve = () => new Promise<string>(() => {});
const failOffline = () => Promise.reject(new NetworkError('offline'));
const runPendingTasks = () => jest.advanceTimersByTimeAsync(10);

/** Runs a query as a screen does after a restart, and returns what the screen shows. */
async function viewAfterRestart(
  queryFn: () => Promise<string>,
  options: Partial<QueryObserverOptions> = {},
) {
  queryClient.clear();
  const observer = new QueryObserver(queryClient, { queryKey: KEY, queryFn, ...options });
  const unsubscribe = observer.subscribe(() => {});
  await runPendingTasks();
  unsubscribe();
  return getQueryView(observer.getCurrentResult());
}

function readAfterRestart(queryKey = KEY) {
  queryClient.clear();
  return readStoredQueryData(queryKey);
}

async function cacheSixMegabytes(): Promise<void> {
  for (let index = 0; index < 60; index += 1) {
    queryClient.setQueryData(['filler', String(index)], 'x'.repeat(100_000));
    await runPendingTasks();
  }
}

beforeEach(() => jest.useFakeTimers());

describe('reads', () => {
  test('stored data shows with its fetch time while the refresh hangs', async () => {
    const fetchedAt = Date.now();
    await viewAfterRestart(async () => 'stored');
    jest.setSystemTime(fetchedAt + 30 * 24 * 3_600_000);

    expect(await viewAfterRestart(neverResolve)).toEqual({
      status: 'data',
      data: 'stored',
      fetchedAt,
    });
  });

  test('stored data is refreshed', async () => {
    await viewAfterRestart(async () => 'stored');

    expect(await viewAfterRestart(async () => 'fresh')).toMatchObject({ data: 'fresh' });
  });

  test('stored data within its staleTime needs no request', async () => {
    await viewAfterRestart(async () => 'stored');

    const view = await viewAfterRestart(async () => 'fresh', { staleTime: 60_000 });

    expect(view).toMatchObject({ data: 'stored' });
  });

  test('offline with nothing stored is not an error', async () => {
    goOffline();

    expect(await viewAfterRestart(failOffline)).toEqual({ status: 'offline' });
  });

  test('a 404 removes the stored data', async () => {
    await viewAfterRestart(async () => 'stored');

    const body = { code: 'place_not_found', message: 'No place has id 1' };
    const view = await viewAfterRestart(() => Promise.reject(new ApiError(404, body)));

    expect(view.status).toBe('error');
    expect(await readAfterRestart()).toBeUndefined();
  });

  test("a proxy's 404 page keeps the stored data", async () => {
    await viewAfterRestart(async () => 'stored');

    await viewAfterRestart(() => Promise.reject(new ApiError(404, '<h1>Not Found</h1>')));

    expect(await readAfterRestart()).toBe('stored');
  });

  test('a query that opts out is not stored', async () => {
    await viewAfterRestart(async () => 'search results', { meta: { isPersisted: false } });

    expect(await readAfterRestart()).toBeUndefined();
  });

  test('every page of an infinite query is stored', async () => {
    const observer = new InfiniteQueryObserver(queryClient, {
      queryKey: KEY,
      queryFn: async ({ pageParam }) => `page ${pageParam}`,
      initialPageParam: 1,
      getNextPageParam: (_, pages) => pages.length + 1,
    });
    await observer.refetch();
    await observer.fetchNextPage();
    await runPendingTasks();

    expect(await readAfterRestart()).toEqual({ pages: ['page 1', 'page 2'], pageParams: [1, 2] });
  });
});

describe('eviction', () => {
  test('removes the oldest reads and bounds the total size', async () => {
    await cacheSixMegabytes();

    const entries = await AsyncStorage.multiGet([...(await AsyncStorage.getAllKeys())]);
    expect(entries.flat().join('').length).toBeLessThan(MAX_CACHE_BYTES);
    expect(await readAfterRestart(['filler', '0'])).toBeUndefined();
    expect(await readAfterRestart(['filler', '59'])).toBeDefined();
  });

  test('a review queued around 6 MB of cached reads is still queued after a restart', async () => {
    const schema = z.object({ entries: z.array(z.string()) });
    const options = { key: 'test-queue', version: 1, schema, initialState: { entries: [] } };
    const queue = createPersistedState<z.infer<typeof schema>>(options);
    queue.entries.push('earlier review');

    await cacheSixMegabytes();
    queue.entries.push('later review');
    await loadPersistedStates();

    expect(createPersistedState(options).entries).toEqual(['earlier review', 'later review']);
  });
});

describe('members', () => {
  test("signing out removes the member's reads", async () => {
    await viewAfterRestart(async () => 'private');

    await clearSession();

    expect(await readStoredQueryData(KEY)).toBeUndefined();
  });

  test('signing out keeps public reads', async () => {
    await viewAfterRestart(async () => 'forecast', { meta: { isPublic: true } });

    await clearSession();

    expect(await readAfterRestart()).toBe('forecast');
  });

  test("signing in as another member removes the previous member's reads", async () => {
    await signInAs(MEMBER);
    await viewAfterRestart(async () => 'private');

    await signInAs(OTHER_MEMBER);

    expect(await readStoredQueryData(KEY)).toBeUndefined();
  });
});

describe('retained data', () => {
  const entries = [{ queryKey: KEY, data: 'retained', fetchedAt: 1_000 }];

  test('survives eviction and shows offline', async () => {
    await retainQueryData('favourite-1', entries);
    await cacheSixMegabytes();
    goOffline();

    const view = await viewAfterRestart(failOffline);

    expect(view).toEqual({ status: 'data', data: 'retained', fetchedAt: 1_000 });
  });

  test('is updated by a later fetch', async () => {
    await retainQueryData('favourite-1', entries);

    await viewAfterRestart(async () => 'fresh');
    await cacheSixMegabytes();

    expect(await readAfterRestart()).toBe('fresh');
  });

  test('stays while another owner keeps it', async () => {
    await retainQueryData('favourite-1', entries);
    await retainQueryData('area-1', entries);

    await releaseQueryData('favourite-1');

    expect(await readAfterRestart()).toBe('retained');
  });

  test('leaves no file after its last owner releases it', async () => {
    await retainQueryData('area-1', entries);
    await retainQueryData('area-1', [{ queryKey: ['place', '2'], data: 'second batch' }]);

    await releaseQueryData('area-1');

    expect(await fakeAdapters.fileStore.list('retained-queries')).toEqual([]);
  });
});
