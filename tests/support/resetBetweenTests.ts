import AsyncStorage from '@react-native-async-storage/async-storage';

import { setAdapters } from '@/platform/adapters';
import { flushPersistedStates, loadPersistedStates } from '@/storage/persistedState';

import { createFakeAdapters, fakeAdapters } from './fakeAdapters';

beforeEach(async () => {
  setAdapters(Object.assign(fakeAdapters, createFakeAdapters()));
  await flushPersistedStates();
  await AsyncStorage.clear();
  await loadPersistedStates();
});
