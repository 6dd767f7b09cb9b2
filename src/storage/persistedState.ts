import AsyncStorage from '@react-native-async-storage/async-storage';
import { proxy, subscribe } from 'valtio';
import { deepClone } from 'valtio/utils';

import { mergeEarlyWrites } from '@/storage/mergeEarlyWrites';
import { createSerialQueue } from '@/storage/serialQueue';
import { parseValue, serializeValue, type StoredFormat } from '@/storage/storedValue';

const STATE_PREFIX = 'state:';
const UNREADABLE_PREFIX = 'unreadable:';

type Options<State> = StoredFormat<State> & { key: string; initialState: State };

type Persister = {
  /** Makes the next `hydrate` or `save` start from what storage holds. */
  invalidate(): void;
  hydrate(text: string | null): void;
  save(): Promise<void>;
};

const persisters = new Map<string, Persister>();

/** What the last load read, so that a module imported later hydrates synchronously. */
let loadedTexts: { storedKeys: readonly string[]; byKey: Map<string, string | null> } | undefined;

function hydrateFromLoadedTexts(storageKey: string, persister: Persister): void {
  if (!loadedTexts) return;
  // A stored key whose read failed has no entry. It stays unhydrated, and `save` reads it again.
  const text = loadedTexts.storedKeys.includes(storageKey)
    ? loadedTexts.byKey.get(storageKey)
    : null;
  if (text !== undefined) persister.hydrate(text);
}

function createPersister<State extends object>(
  storageKey: string,
  state: State,
  options: Options<State>,
): Persister {
  let isHydrated = false;
  let isDirty = false;
  let baseState = options.initialState;
  let unreadableText: string | undefined;
  const enqueue = createSerialQueue();

  function hydrate(text: string | null): void {
    // A save during the load has already hydrated the state, and `text` is out of date.
    if (isHydrated) return;
    const storedState = text === null ? undefined : parseValue(options, text);
    unreadableText = text !== null && storedState === undefined ? text : undefined;
    const hasEarlyWrites = isDirty;
    const nextState = hasEarlyWrites
      ? (mergeEarlyWrites(baseState, storedState, deepClone(state)) as State)
      : (storedState ?? deepClone(options.initialState));

    for (const key of Object.keys(state)) {
      if (!(key in nextState)) Reflect.deleteProperty(state, key);
    }
    Object.assign(state, nextState);
    isDirty = hasEarlyWrites;
    isHydrated = true;
  }

  async function writeChanges(): Promise<void> {
    if (!isDirty) return;
    if (!isHydrated) hydrate(await AsyncStorage.getItem(storageKey));
    if (unreadableText !== undefined) {
      const backupKey = `${UNREADABLE_PREFIX}${options.key}:${Date.now()}`;
      await AsyncStorage.setItem(backupKey, unreadableText);
      console.warn(`The value of "${storageKey}" is unreadable and was moved to "${backupKey}".`);
      unreadableText = undefined;
    }
    isDirty = false;
    try {
      await AsyncStorage.setItem(storageKey, serializeValue(options, state));
    } catch (error) {
      isDirty = true;
      throw error;
    }
  }

  const save = () => enqueue(writeChanges);

  const notifyInSync = true;
  subscribe(
    state,
    () => {
      isDirty = true;
      save().catch((error) => console.warn(`Saving "${storageKey}" failed.`, error));
    },
    notifyInSync,
  );

  function invalidate(): void {
    if (isHydrated) baseState = deepClone(state);
    isHydrated = false;
  }

  return { invalidate, hydrate, save };
}

/** Creates a valtio proxy that is saved to AsyncStorage on every change. It must hold only JSON. */
export function createPersistedState<State extends object>(options: Options<State>): State {
  const storageKey = STATE_PREFIX + options.key;
  const state = proxy(deepClone(options.initialState));
  const persister = createPersister(storageKey, state, options);
  persisters.set(storageKey, persister);
  hydrateFromLoadedTexts(storageKey, persister);
  return state;
}

/** Resolves when every change so far is on disk. Rejects if one could not be saved. */
export async function flushPersistedStates(): Promise<void> {
  await Promise.all([...persisters.values()].map((persister) => persister.save()));
}

/** Hydrates every state from storage. States created afterwards hydrate as they are created. */
export async function loadPersistedStates(): Promise<void> {
  await Promise.allSettled([flushPersistedStates()]);
  persisters.forEach((persister) => persister.invalidate());
  const storedKeys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(STATE_PREFIX),
  );
  const byKey = new Map<string, string | null>();
  await Promise.allSettled(
    storedKeys.map(async (key) => byKey.set(key, await AsyncStorage.getItem(key))),
  );
  loadedTexts = { storedKeys, byKey };
  persisters.forEach((persister, storageKey) => hydrateFromLoadedTexts(storageKey, persister));
}
