import { normalizeSearchText } from '@/places/search/normalizeSearchText';
import { compareByPopularity } from '@/places/sorting';
import type { PlaceSummary } from '@/places/types';

const MAX_RESULT_COUNT = 30;
const MIN_SUBSTRING_LENGTH = 3;

/** Each starts with a space, so that a search for " word" also finds the first word. */
const paddedSearchNames = new Map<string, string>();

function getPaddedSearchName(name: string): string {
  let searchName = paddedSearchNames.get(name);
  if (searchName === undefined) {
    searchName = ` ${normalizeSearchText(name)}`;
    paddedSearchNames.set(name, searchName);
  }
  return searchName;
}

/** Ranks as the server does: exact names, word prefixes, then substrings. It allows no typo. */
export function searchPlaces(places: readonly PlaceSummary[], text: string): PlaceSummary[] {
  const searchText = normalizeSearchText(text);
  if (searchText === '') return [];
  const paddedText = ` ${searchText}`;
  const paddedWords = searchText.split(' ').map((word) => ` ${word}`);

  const exactMatches: PlaceSummary[] = [];
  const prefixMatches: PlaceSummary[] = [];
  const substringMatches: PlaceSummary[] = [];
  for (const place of places) {
    const name = getPaddedSearchName(place.name);
    if (name === paddedText) {
      exactMatches.push(place);
    } else if (paddedWords.every((word) => name.includes(word))) {
      prefixMatches.push(place);
    } else if (searchText.length >= MIN_SUBSTRING_LENGTH && name.includes(searchText)) {
      substringMatches.push(place);
    }
  }
  return [exactMatches, prefixMatches, substringMatches]
    .flatMap((matches) => matches.sort(compareByPopularity).slice(0, MAX_RESULT_COUNT))
    .slice(0, MAX_RESULT_COUNT);
}
