import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { proxy, useSnapshot } from 'valtio';

import { fetchWithTimeout, REQUEST_TIMEOUT_MS } from '@/api/fetchWithTimeout';
import { getServerUrl } from '@/api/serverUrl';

export const PROBE_INTERVAL_MS = 5_000;

/** Online means that the server answers in time, not that the phone has a connection. */
export const connectivityState = proxy({ isOnline: true });

let probeTimer: ReturnType<typeof setTimeout> | undefined;
let runningProbe: AbortController | undefined;

export function useIsOnline(): boolean {
  return useSnapshot(connectivityState).isOnline;
}

function cancelProbes(): void {
  clearTimeout(probeTimer);
  runningProbe?.abort();
  runningProbe = undefined;
}

export function setIsOnline(isOnline: boolean): void {
  cancelProbes();
  // A dead link comes back with no connectivity event, so only probing can notice.
  if (!isOnline) probeTimer = setTimeout(probeServer, PROBE_INTERVAL_MS);
  connectivityState.isOnline = isOnline;
  onlineManager.setOnline(isOnline);
}

/** Requests /health and updates the state. Any status counts: a 503 is an error, not offline. */
export async function probeServer(): Promise<void> {
  if (runningProbe) return;
  runningProbe = new AbortController();
  const { signal } = runningProbe;
  const isReachable = await fetchWithTimeout(new Request(getServerUrl('/health'), { signal })).then(
    () => true,
    () => false,
  );
  if (!signal.aborted) setIsOnline(isReachable);
}

/** Follows the network and the app's foreground state. Returns the function that stops. */
export function startConnectivityMonitor(): () => void {
  // NetInfo's default reachability address is Google's.
  NetInfo.configure({
    reachabilityUrl: getServerUrl('/health'),
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    reachabilityRequestTimeout: REQUEST_TIMEOUT_MS,
  });
  // TanStack's own listener would report online on a browser event, whatever the server does.
  onlineManager.setEventListener(() => undefined);

  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) setIsOnline(false);
    else if (isInternetReachable === false || !connectivityState.isOnline) void probeServer();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active' && !connectivityState.isOnline) void probeServer();
  });

  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
    cancelProbes();
  };
}
