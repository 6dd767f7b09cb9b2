import { useCallback, useSyncExternalStore } from 'react';
import { snapshot, subscribe } from 'valtio';

/**
 * Returns plain objects and renders on every change of `state`. `useSnapshot` ignores a change to
 * a property that the last render did not read, which leaves a child with an outdated prop.
 */
export function useUntrackedSnapshot<State extends object>(state: State): Readonly<State> {
  const subscribeToState = useCallback(
    (listener: () => void) => subscribe(state, listener),
    [state],
  );
  return useSyncExternalStore(subscribeToState, () => snapshot(state) as State);
}
