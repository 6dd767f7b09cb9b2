// Requires are inlined, so a screen could otherwise translate before i18next is initialised.
import '@/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { startConnectivityMonitor } from '@/api/connectivity';
import { queryClient } from '@/api/queryClient';
import { restoreSession } from '@/api/session';
import { BackgroundTasks } from '@/BackgroundTasks';
import { setAdapters } from '@/platform/adapters';
import type { Adapters } from '@/platform/types';
import { loadPersistedStates } from '@/storage/persistedState';

type Props = { adapters: Adapters; children: ReactNode };

/** Renders nothing until device storage has hydrated. The root layout then hides the splash screen. */
export function AppProviders({ adapters, children }: Props): ReactElement | null {
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    setAdapters(adapters);
    loadPersistedStates()
      .then(restoreSession)
      .catch((error) => console.warn('Loading device storage failed.', error))
      .finally(() => setIsHydrated(true));
    return startConnectivityMonitor();
  }, [adapters]);

  if (!isHydrated) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <BackgroundTasks />
          {children}
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
