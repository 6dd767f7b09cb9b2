import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { restoreSession } from '@/api/session';
import { setAdapters } from '@/platform/adapters';
import { flushPersistedStates, loadPersistedStates } from '@/storage/persistedState';

import { resetFixtures } from '../../dev/memory-server/fixtures';
import { createFakeAdapters, fakeAdapters } from './fakeAdapters';
import { fetchFromMemory, resetNetwork } from './network';

configure({ asyncUtilTimeout: 5_000 });

// A garbage collection timer per query would keep Jest running after the last test.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { gcTime: Infinity },
});

beforeEach(async () => {
  globalThis.fetch = fetchFromMemory;
  setAdapters(Object.assign(fakeAdapters, createFakeAdapters()));
  queryClient.clear();
  resetFixtures();
  resetNetwork();

  // Lets the last test's scheduled query saves finish before storage is cleared.
  jest.useRealTimers();
  await new Promise((resolve) => setTimeout(resolve));
  await flushPersistedStates();
  await AsyncStorage.clear();
  await loadPersistedStates();
  await restoreSession();
});

// Cancels the connectivity probe of a test that ends offline.
afterAll(resetNetwork);
