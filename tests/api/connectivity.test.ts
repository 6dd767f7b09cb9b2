import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { api } from '@/api/client';
import { connectivityState, PROBE_INTERVAL_MS, startConnectivityMonitor } from '@/api/connectivity';
import { REQUEST_TIMEOUT_MS } from '@/api/fetchWithTimeout';

import { createErrorResponse } from '../../dev/memory-server/errors';
import { API_URL } from '../support/fakeAdapters';
import { goOffline, neverRespond, overrideRoute, setLinkState } from '../support/network';

let stopMonitor: () => void;

function emitNetInfo(state: Partial<NetInfoState>): void {
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0](state as NetInfoState);
}

async function waitOutRequestAndProbe(): Promise<void> {
  api.GET('/me').catch(() => {});
  await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  stopMonitor = startConnectivityMonitor();
});

afterEach(() => stopMonitor());

test("NetInfo probes the app's own server", () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/health` }),
  );
});

test('airplane mode is offline at once, also for queries', () => {
  emitNetInfo({ isConnected: false });

  expect(connectivityState.isOnline).toBe(false);
  expect(onlineManager.isOnline()).toBe(false);
});

test('Wi-Fi with no uplink counts as offline', async () => {
  setLinkState('stalled');

  await waitOutRequestAndProbe();

  expect(connectivityState.isOnline).toBe(false);
});

test('a dead link recovers with no connectivity event', async () => {
  goOffline();
  await jest.advanceTimersByTimeAsync(3 * PROBE_INTERVAL_MS);

  setLinkState('up');
  await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

  expect(connectivityState.isOnline).toBe(true);
});

test('a new connection is not online until the server answers', async () => {
  goOffline();

  emitNetInfo({ isConnected: true, isInternetReachable: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(connectivityState.isOnline).toBe(false);
});

test('one request that times out on a working link is not offline', async () => {
  overrideRoute('GET /me', neverRespond);

  await waitOutRequestAndProbe();

  expect(connectivityState.isOnline).toBe(true);
});

test('a server that answers 503 is not offline', async () => {
  overrideRoute('GET /me', neverRespond);
  overrideRoute('GET /health', () => createErrorResponse(503, 'unavailable'));

  await waitOutRequestAndProbe();

  expect(connectivityState.isOnline).toBe(true);
});
