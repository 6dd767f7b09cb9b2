import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { HEARTBEAT_TIMEOUT_MS, POLL_INTERVAL_MS } from '@/api/eventStream';
import { useEventStream } from '@/api/useEventStream';

import { MEMBER } from '../../dev/memory-server/accounts';
import { createErrorResponse } from '../../dev/memory-server/errors';
import { createEventStream, publishEvent } from '../../dev/memory-server/events';
import { overrideRoute, sentRequests } from '../support/network';
import { signInAs } from '../support/session';

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const serveStream = () => overrideRoute('GET /stream', () => createEventStream('feed'));
const refuseStream = () => overrideRoute('GET /stream', () => createErrorResponse(503, 'down'));

async function renderStream() {
  const eventNames: string[] = [];
  const hook = renderHook(() => useEventStream('/stream', ({ name }) => eventNames.push(name)));
  await advanceTime(0);
  return { ...hook, eventNames };
}

beforeEach(() => {
  jest.useFakeTimers();
  serveStream();
});

test('delivers events while live', async () => {
  const { result, eventNames } = await renderStream();

  publishEvent('feed', 'post', { id: '5' });
  await advanceTime(POLL_INTERVAL_MS);

  expect(result.current.isLive).toBe(true);
  expect(eventNames).toEqual(['ready', 'post']);
});

test('sends the token', async () => {
  await signInAs(MEMBER);

  await renderStream();

  expect(sentRequests[0].headers.get('Authorization')).toBe('Bearer token-1');
});

test('polls every 10 s while the stream is down, until it reconnects', async () => {
  refuseStream();
  const { eventNames } = await renderStream();

  await advanceTime(POLL_INTERVAL_MS);
  serveStream();
  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(eventNames).toEqual(['poll', 'poll', 'ready']);
});

test('a stream that misses its heartbeats counts as dropped', async () => {
  const { result } = await renderStream();

  await advanceTime(HEARTBEAT_TIMEOUT_MS);

  expect(result.current.isLive).toBe(false);
});

test('reconnects when the app returns to the foreground', async () => {
  const { eventNames } = await renderStream();

  act(() => focusManager.setFocused(false));
  await advanceTime(3 * POLL_INTERVAL_MS);
  act(() => focusManager.setFocused(true));
  await advanceTime(0);

  expect(eventNames).toEqual(['ready', 'ready']);
});

test('stops when unmounted', async () => {
  const { eventNames, unmount } = await renderStream();

  unmount();
  publishEvent('feed', 'post');
  await advanceTime(6 * POLL_INTERVAL_MS);

  expect(eventNames).toEqual(['ready']);
});
