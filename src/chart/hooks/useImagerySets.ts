import { useQuery } from '@tanstack/react-query';

import {
  type AttributedImagerySet,
  listImagerySets,
  tileManifestQuery,
} from '@/chart/tiles/manifest';

const NO_IMAGERY: AttributedImagerySet[] = [];

/** The fine imagery that the server's operator has added. */
export function useImagerySets(): AttributedImagerySet[] {
  return useQuery({ ...tileManifestQuery, select: listImagerySets }).data ?? NO_IMAGERY;
}
