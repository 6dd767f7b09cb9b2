import { hashKey } from '@tanstack/react-query';
import { act } from 'expo-router/testing-library';

import { getRetainedPath } from '@/api/queryStorage';
import type { Bounds } from '@/geo';
import { saveArea } from '@/saved-areas/actions';
import { getBundleQueryKeys } from '@/saved-areas/bundles/entries';
import { estimateArea } from '@/saved-areas/estimate';

import { fakeAdapters } from '../support/fakeAdapters';
import { sentRequests } from '../support/network';
import { advanceTime } from '../support/render';

/** Holds the fixture places 1, 2 and 3. */
export const MEGANISI: Bounds = { west: 20.7, south: 38.6, east: 20.9, north: 38.7 };
/** Holds the fixture place 3 only. */
export const PORT_ATHENI: Bounds = { ...MEGANISI, west: 20.8 };

export async function saveTestArea(name = 'Meganisi', bounds = MEGANISI): Promise<void> {
  const area = { bounds, includesImagery: false };
  await act(async () => {
    saveArea(name, area, await estimateArea(area, new AbortController().signal));
  });
  await advanceTime(100);
}

/** Returns the text of each retained file of the place. */
export async function readBundleFiles(placeId: string): Promise<string[]> {
  const texts = await Promise.all(
    Object.values(getBundleQueryKeys(placeId)).map(async (queryKey) =>
      fakeAdapters.fileStore.readText(await getRetainedPath(hashKey(queryKey))),
    ),
  );
  return texts.filter((text) => text !== null);
}

export async function listStoredPlaceIds(): Promise<string[]> {
  const placeIds = ['1', '2', '3', '4'];
  const files = await Promise.all(placeIds.map(readBundleFiles));
  return placeIds.filter((_, index) => files[index].length > 0);
}

export function countBundleRequests(): number {
  return sentRequests.filter(({ path }) => path === '/areas/bundles').length;
}
