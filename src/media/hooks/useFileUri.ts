import { useQueries } from '@tanstack/react-query';

import { getAdapters } from '@/platform/adapters';

/** Returns a URI for each file store path: undefined until it is known, null for a missing file. */
export function useFileUris(paths: string[]): (string | null | undefined)[] {
  return useQueries({
    queries: paths.map((path) => ({
      queryKey: ['file-uri', path],
      queryFn: () => getAdapters().fileStore.getDisplayUri(path),
      networkMode: 'always' as const,
      gcTime: 0,
      meta: { isPersisted: false },
    })),
    combine: (results) => results.map(({ data, isError }) => (isError ? null : data)),
  });
}

export function useFileUri(path: string): string | null | undefined {
  return useFileUris([path])[0];
}
