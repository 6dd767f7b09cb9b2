import type { PlaceSummary } from '@/places/types';

const nameCollator = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

/** Ignores case and accents: ibiza, Île Rousse, Zlarin. */
export function compareByName(first: { name: string }, second: { name: string }): number {
  return nameCollator.compare(first.name, second.name);
}

/** Most popular first. The review count orders the places within one popularity bucket. */
export function compareByPopularity(first: PlaceSummary, second: PlaceSummary): number {
  return second.popularityBucket - first.popularityBucket || second.reviewCount - first.reviewCount;
}
