import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

type Module = typeof import('@/storage/persistedState');

const OPTIONS = {
  key: 'queue',
  version: 2,
  schema: z.object({ entries: z.array(z.string()), isPaused: z.boolean() }),
  initialState: { entries: [] as string[], isPaused: false },
};

/** Returns a copy of the module that has not loaded storage, as after a launch. */
function launchModule(): Module {
  let module!: Module;
  jest.isolateModules(() => {
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    module = jest.requireActual('@/storage/persistedState');
  });
  return module;
}

async function launchWithState(
  options: Partial<Parameters<Module['createPersistedState']>[0]> = {},
) {
  const module = launchModule();
  const state = module.createPersistedState({ ...OPTIONS, migrate: options.migrate });
  await module.loadPersistedStates();
  return { state, flush: module.flushPersistedStates };
}

function storeValue(version: number, value: unknown): Promise<void> {
  return AsyncStorage.setItem('state:queue', JSON.stringify({ version, value }));
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

test('a flushed change is there after a restart', async () => {
  const { state, flush } = await launchWithState();

  state.entries.push('review');
  await flush();

  expect((await launchWithState()).state.entries).toEqual(['review']);
});

test('a write made before storage has loaded survives, and so does the stored data', async () => {
  await storeValue(2, { entries: ['stored'], isPaused: true });
  const module = launchModule();

  module.createPersistedState(OPTIONS).entries.push('early');
  await module.loadPersistedStates();

  expect((await launchWithState()).state).toEqual({ entries: ['stored', 'early'], isPaused: true });
});

test('a write made while storage is loading survives', async () => {
  await storeValue(2, { entries: ['stored'], isPaused: false });
  const module = launchModule();
  const state = module.createPersistedState(OPTIONS);
  jest.mocked(AsyncStorage.getItem).mockImplementationOnce(async (key) => {
    const [[, staleText]] = await AsyncStorage.multiGet([key]);
    state.entries.push('early');
    await module.flushPersistedStates();
    return staleText;
  });

  await module.loadPersistedStates();

  expect(state.entries).toEqual(['stored', 'early']);
});

test('a state created after the load is hydrated at once', async () => {
  await storeValue(2, { entries: ['stored'], isPaused: false });
  const module = launchModule();
  await module.loadPersistedStates();

  expect(module.createPersistedState(OPTIONS).entries).toEqual(['stored']);
});

test('a value of an earlier version is migrated', async () => {
  await storeValue(1, ['old']);

  const { state } = await launchWithState({ migrate: (entries) => ({ entries, isPaused: false }) });

  expect(state.entries).toEqual(['old']);
});

test.each([
  ['malformed JSON', '{"version":2,"val'],
  ['a value outside the schema', '{"version":2,"value":{"entries":7}}'],
  ['a later version', '{"version":3,"value":{"entries":[],"isPaused":true}}'],
])('%s gives the initial state, and is backed up before it is overwritten', async (_, text) => {
  await AsyncStorage.setItem('state:queue', text);
  const { state, flush } = await launchWithState();
  expect(state).toEqual(OPTIONS.initialState);

  state.entries.push('new');
  await flush();

  const backupKey = (await AsyncStorage.getAllKeys()).find((key) => key.startsWith('unreadable:'));
  expect(await AsyncStorage.getItem(backupKey!)).toBe(text);
});

test('a value whose read failed at launch is not overwritten', async () => {
  await storeValue(2, { entries: ['stored'], isPaused: false });
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('database is locked'));
  const { state, flush } = await launchWithState();

  state.entries.push('new');
  await flush();

  expect((await launchWithState()).state.entries).toEqual(['stored', 'new']);
});

test('the flush rejects while the disk is full, and saves the change afterwards', async () => {
  const { state, flush } = await launchWithState();
  const diskError = new Error('disk is full');
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(diskError)
    .mockRejectedValueOnce(diskError);

  state.entries.push('review');
  await expect(flush()).rejects.toBe(diskError);
  await flush();

  expect((await launchWithState()).state.entries).toEqual(['review']);
});
