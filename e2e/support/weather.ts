import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { createMember } from './server';

/** Has a NW breeze tonight, no tide station in range, and is 50 NM from the sample places. */
const ZAKYNTHOS = { lat: 37.8, lon: 20.905 };
/** The Trieste tide station is in range. */
export const GULF_OF_TRIESTE = { lat: 45.6, lon: 13.62 };

export async function createAnchorage(fields: Partial<Schemas['PlaceCreate']>): Promise<string> {
  const member = await createMember();
  const { data: place } = await member.api.POST('/places', {
    body: { name: 'Sample Bay', type: 'anchorage', allowDuplicate: true, ...ZAKYNTHOS, ...fields },
  });
  return `/places/${place!.id}`;
}

export function getPanel(page: Page, name: 'Weather' | 'Tide' | 'Shelter') {
  return page.getByRole('group', { name, exact: true });
}

/** Waits until the device has stored the response of the query named `queryName`. */
export async function waitUntilStored(page: Page, queryName: 'forecast' | 'tides'): Promise<void> {
  await page.waitForFunction(
    (name) => Object.keys(localStorage).some((key) => key.includes(`["${name}",`)),
    queryName,
  );
}
