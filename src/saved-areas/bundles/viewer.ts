/** Saved areas outlive a sign-out, so the member's own fields are removed from their bundles. */
import { z } from 'zod';

import { queryClient, readStoredQueryData } from '@/api/queryClient';
import { type RetainedEntry, retainQueryData } from '@/api/retainedQueries';
import type { PlaceMedia } from '@/media/types';
import type { ReviewPages } from '@/reviews/queries';
import {
  anonymizeMedia,
  anonymizeReviewPage,
  getBundleQueryKeys,
} from '@/saved-areas/bundles/entries';
import { readAllRecords, runSerially } from '@/saved-areas/bundles/records';
import { createPersistedState } from '@/storage/persistedState';

/** Changes only once the files are clean, so that the next launch completes an interrupted run. */
const viewerState = createPersistedState({
  key: 'bundle-viewer',
  version: 1,
  schema: z.object({ viewerId: z.string().nullable() }),
  initialState: { viewerId: null },
});

/** Returns a replacement for each stored query of the place that holds a viewer's fields. */
async function readAnonymizedEntries(placeId: string): Promise<RetainedEntry[]> {
  const keys = getBundleQueryKeys(placeId);
  const media = await readStoredQueryData<PlaceMedia>(keys.media);
  const reviews = await readStoredQueryData<ReviewPages>(keys.reviews);
  const entries: RetainedEntry[] = [];
  if (media?.warnings.items.some(({ answers }) => answers?.viewerIsStillThere !== null)) {
    entries.push({ queryKey: keys.media, data: anonymizeMedia(media) });
  }
  if (reviews?.pages.some((page) => page.viewerReview || page.isViewerReviewHidden)) {
    const pages = reviews.pages.map(anonymizeReviewPage);
    entries.push({ queryKey: keys.reviews, data: { ...reviews, pages } });
  }
  return entries;
}

async function anonymizeStoredBundles(): Promise<void> {
  for (const { collectionId, places } of await readAllRecords()) {
    for (const [placeId, { fetchedAt }] of Object.entries(places)) {
      for (const entry of await readAnonymizedEntries(placeId)) {
        await retainQueryData(collectionId, [{ ...entry, fetchedAt }]);
        void queryClient.resetQueries({ queryKey: entry.queryKey, exact: true });
      }
    }
  }
}

/** Records whose fields the bundles may hold from now on, after removing the previous viewer's. */
export function setBundleViewer(viewerId: string | null): Promise<void> {
  return runSerially(async () => {
    if (viewerState.viewerId === viewerId) return;
    if (viewerState.viewerId !== null) await anonymizeStoredBundles();
    viewerState.viewerId = viewerId;
  });
}
