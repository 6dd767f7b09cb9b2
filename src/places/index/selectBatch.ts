import { type Bounds, getBoundsCenter } from '@/geo';
import { getBlockName, getCellOrigin, isCellInBounds } from '@/places/index/grid';

export type Batch = { cellKeys: number[]; isInView: boolean };

/** Returns the next cells to download: all from one block, those in view first, then outwards. */
export function selectBatch(staleKeys: readonly number[], viewport: Bounds | undefined): Batch {
  const keysInView = viewport ? staleKeys.filter((key) => isCellInBounds(key, viewport)) : [];
  const isInView = keysInView.length > 0;
  const candidateKeys = isInView ? keysInView : staleKeys;
  const blockName = getBlockName(
    viewport ? findNearestCell(candidateKeys, viewport) : candidateKeys[0],
  );
  return { cellKeys: candidateKeys.filter((key) => getBlockName(key) === blockName), isInView };
}

function findNearestCell(cellKeys: readonly number[], viewport: Bounds): number {
  const center = getBoundsCenter(viewport);
  const distances = cellKeys
    .map(getCellOrigin)
    .map(({ lat, lon }) => Math.hypot(lat - center.lat, lon - center.lon));
  return cellKeys[distances.indexOf(Math.min(...distances))];
}
