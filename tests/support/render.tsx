import { act, render } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';

import { AppProviders } from '@/AppProviders';
import { acceptNotice } from '@/notice/store';

import type { Account } from '../../dev/memory-server/accounts';
import { fakeAdapters } from './fakeAdapters';
import { signInAs } from './session';

type Options = { user?: Account; isFirstRun?: boolean };

function Providers({ children }: { children: ReactNode }): ReactElement {
  return <AppProviders adapters={fakeAdapters}>{children}</AppProviders>;
}

/** Advances the fake timers that `renderApp` turns on, and applies the resulting renders. */
export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes at `url` over the in-memory server, as a guest unless `user` is given. */
export async function renderApp(url = '/', { user, isFirstRun = false }: Options = {}) {
  if (user) await signInAs(user);
  if (!isFirstRun) acceptNotice();
  const result = renderRouter('./src/app', { initialUrl: url, wrapper: Providers });
  await advanceTime(0);
  return result;
}

/** Renders one component inside the app's providers, with no router and with real timers. */
export async function renderWithProviders(element: ReactElement, { user }: Options = {}) {
  if (user) await signInAs(user);
  const result = render(element, { wrapper: Providers });
  await act(() => Promise.resolve());
  return result;
}
