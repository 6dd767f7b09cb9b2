import { queryOptions, useQuery } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { retainQueryData } from '@/api/retainedQueries';
import type { Guide } from '@/guides/types';

const QUERY_KEY = ['guides'];
const DAY_MS = 24 * 60 * 60 * 1000;

const guidesQuery = queryOptions({
  queryKey: QUERY_KEY,
  meta: { isPublic: true },
  queryFn: async ({ signal }) => {
    const { items } = await unwrapResponse(api.GET('/guides', { signal }));
    // Retained data is exempt from cache eviction. A full disk must not fail the read.
    retainQueryData('guides', [{ queryKey: QUERY_KEY, data: items }]).catch((error: unknown) =>
      console.warn('Retaining the guides failed.', error),
    );
    return items;
  },
});

export function useGuides() {
  return useQuery({ ...guidesQuery, staleTime: 60_000 });
}

/** Downloads the guides at most daily, so rescue numbers are stored before they are needed. */
export function useGuideDownload(isEnabled: boolean): void {
  useQuery({ ...guidesQuery, enabled: isEnabled, staleTime: DAY_MS, notifyOnChangeProps: [] });
}

export function findGuide(guides: Guide[] | undefined, countryCode: string): Guide | undefined {
  return guides?.find((guide) => guide.countryCode === countryCode.toUpperCase());
}

export function replaceCachedGuide(guide: Guide): void {
  queryClient.setQueryData(guidesQuery.queryKey, (guides) =>
    guides?.map((other) => (other.countryCode === guide.countryCode ? guide : other)),
  );
}
