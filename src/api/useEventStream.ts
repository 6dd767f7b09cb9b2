import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useSnapshot } from 'valtio';

import { useIsOnline } from '@/api/connectivity';
import { openEventStream, type StreamEvent } from '@/api/eventStream';
import { sessionState } from '@/api/session';

/**
 * Calls `onEvent` whenever the data behind `path` may have changed: for each server event, after
 * each connection, and every 10 s while the stream is down. A null `path` opens nothing.
 */
export function useEventStream(
  path: string | null,
  onEvent: (event: StreamEvent) => void,
): { isLive: boolean } {
  const [isLive, setIsLive] = useState(false);
  const { token } = useSnapshot(sessionState);
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    if (path === null || !isOnline || !isForeground) return;
    return openEventStream(path, {
      onEvent: (event) => handleEvent(event),
      onLiveChange: setIsLive,
    });
  }, [path, token, isOnline, isForeground]);

  return { isLive };
}
