import { QueryClientProvider } from '@tanstack/react-query';
import { hideAsync } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/api/queryClient';
import { BackgroundTasks } from '@/BackgroundTasks';
import { setAdapters } from '@/platform/adapters';
import type { Adapters } from '@/platform/types';
import { loadPersistedStates } from '@/storage/persistedState';

type Props = { adapters: Adapters; children: ReactNode };

/** Renders nothing, which leaves the splash screen up, until device storage has hydrated. */
export function AppProviders({ adapters, children }: Props): ReactElement | null {
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    setAdapters(adapters);
    void loadPersistedStates().finally(() => setIsHydrated(true));
  }, [adapters]);

  useEffect(() => {
    if (isHydrated) void hideAsync();
  }, [isHydrated]);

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
