import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/AppProviders';
import type { Adapters } from '@/platform/types';

const routes = require.context('./app');

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  return (
    <AppProviders adapters={adapters}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
