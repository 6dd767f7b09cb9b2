import { createParser } from 'eventsource-parser';

import { readChunks } from '@/api/fetchWithTimeout';
import { startInactivityTimeout } from '@/api/inactivityTimeout';
import { getServerUrl } from '@/api/serverUrl';
import { getAuthorizationHeaders, handleUnauthorized, sessionState } from '@/api/session';

export const POLL_INTERVAL_MS = 10_000;

/** The server pings every 15 s, so this is two missed pings. */
export const HEARTBEAT_TIMEOUT_MS = 35_000;

/** Besides a route's own names, `ready` follows each connection and `poll` replaces a stream. */
export type StreamEvent = { name: string; data: Record<string, string> };

type Listeners = { onEvent(event: StreamEvent): void; onLiveChange(isLive: boolean): void };

async function readEvents(
  path: string,
  signal: AbortSignal,
  onEvent: Listeners['onEvent'],
): Promise<void> {
  const { token } = sessionState;
  const timeout = startInactivityTimeout(HEARTBEAT_TIMEOUT_MS, signal);
  try {
    const response = await fetch(getServerUrl(path), {
      headers: { Accept: 'text/event-stream', ...getAuthorizationHeaders() },
      signal: timeout.signal,
    });
    if (response.status === 401) handleUnauthorized(token, false);
    if (!response.ok) return;

    const decoder = new TextDecoder();
    const parser = createParser({
      onEvent: ({ event = 'message', data }) => onEvent({ name: event, data: JSON.parse(data) }),
    });
    await readChunks(response, (chunk) => {
      timeout.restart();
      parser.feed(decoder.decode(chunk, { stream: true }));
    });
  } finally {
    timeout.stop();
  }
}

/** Follows the server-sent events of `path`, and returns the function that stops. */
export function openEventStream(path: string, { onEvent, onLiveChange }: Listeners): () => void {
  let connection: AbortController | undefined;
  let isLive = false;

  function setIsLive(nextIsLive: boolean): void {
    if (isLive !== nextIsLive) onLiveChange(nextIsLive);
    isLive = nextIsLive;
  }

  function connect(): void {
    connection?.abort();
    connection = new AbortController();
    const { signal } = connection;
    const handleDrop = () => !signal.aborted && setIsLive(false);
    readEvents(path, signal, (event) => {
      if (signal.aborted) return;
      setIsLive(true);
      onEvent(event);
    }).then(handleDrop, handleDrop);
  }

  const pollTimer = setInterval(() => {
    if (isLive) return;
    onEvent({ name: 'poll', data: {} });
    connect();
  }, POLL_INTERVAL_MS);
  connect();

  return () => {
    clearInterval(pollTimer);
    connection?.abort();
    setIsLive(false);
  };
}
