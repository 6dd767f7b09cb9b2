/** Maps a place's bundle to the queries that the place screen reads. */
import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import type { RetainedEntry } from '@/api/retainedQueries';
import type { Schemas } from '@/api/types';
import { getPlaceMediaQuery } from '@/media/queries';
import type { PlaceMedia } from '@/media/types';
import { getPlaceQueryKey } from '@/places/queries';
import {
  createReviewsEntry,
  getReviewsQuery,
  type ReviewPage,
  type ReviewPages,
} from '@/reviews/queries';
import { getTidesQueryOptions } from '@/tides/queries';
import { getForecastQueryOptions } from '@/weather/queries';

export type PlaceBundle = Schemas['PlaceBundle'];

export function getBundleQueryKeys(placeId: string) {
  return {
    place: getPlaceQueryKey(placeId),
    media: getPlaceMediaQuery(placeId).queryKey,
    reviews: getReviewsQuery(placeId).queryKey,
    forecast: getForecastQueryOptions(placeId).queryKey,
    tides: getTidesQueryOptions(placeId).queryKey,
  } satisfies Record<string, QueryKey>;
}

/** Replacing the pages that an open screen has loaded with the first one would move its list. */
function getOpenReviewsEntry(queryKey: QueryKey): RetainedEntry | undefined {
  const [[, data] = []] = queryClient.getQueriesData<ReviewPages>({ queryKey, type: 'active' });
  return data && data.pages.length > 1 ? { queryKey, data } : undefined;
}

export function createBundleEntries(bundle: PlaceBundle, fetchedAt: number): RetainedEntry[] {
  const keys = getBundleQueryKeys(bundle.place.id);
  return [
    { queryKey: keys.place, data: bundle.place },
    { queryKey: keys.media, data: bundle.media },
    getOpenReviewsEntry(keys.reviews) ?? createReviewsEntry(bundle.place.id, bundle.reviews),
    { queryKey: keys.forecast, data: bundle.forecast },
    { queryKey: keys.tides, data: bundle.tides },
  ].map((entry) => ({ ...entry, fetchedAt }));
}

/** Returns `page` without the fields that only its viewer may see. */
export function anonymizeReviewPage(page: ReviewPage): ReviewPage {
  const items = page.items.map((review) => ({ ...review, visitDate: null }));
  return { ...page, items, viewerReview: null, isViewerReviewHidden: false };
}

/** Returns `media` without its viewer's answers to warnings. */
export function anonymizeMedia(media: PlaceMedia): PlaceMedia {
  const items = media.warnings.items.map((warning) => ({
    ...warning,
    answers: warning.answers && { ...warning.answers, viewerIsStillThere: null },
  }));
  return { ...media, warnings: { ...media.warnings, items } };
}

export function anonymizeBundle(bundle: PlaceBundle): PlaceBundle {
  const { media, reviews } = bundle;
  return { ...bundle, media: anonymizeMedia(media), reviews: anonymizeReviewPage(reviews) };
}
