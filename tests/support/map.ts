import { fireEvent, screen } from 'expo-router/testing-library';

import type { Position } from '@/geo';

import { loadMapPage, sendFromMapPage } from './chart';
import { fakeAdapters } from './fakeAdapters';
import { storePlaceIndex } from './places';
import { advanceTime, renderApp } from './render';

/** 2.4 NM from the Abelike Bay fixture, which bears 136°. */
export const BOAT = { lat: 38.7, lon: 20.755, accuracyM: 10, headingDeg: 140 };

/** Renders the map with the boat near the Greek fixtures and the whole index stored. */
export async function renderMap(...args: Parameters<typeof renderApp>): Promise<void> {
  fakeAdapters.setBoat(BOAT);
  await renderApp(...args);
  await loadMapPage();
  await storePlaceIndex();
  await advanceTime(0);
}

/** Acts as a page that has come to rest on 0.1° around `position`. */
export function panMapTo({ lat, lon }: Position, zoom = 11): Promise<void> {
  const bounds = { west: lon - 0.1, south: lat - 0.1, east: lon + 0.1, north: lat + 0.1 };
  return sendFromMapPage({ type: 'viewport', viewport: { lat, lon, zoom, bounds } });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(500);
}
