import type { Guide } from '@/guides/types';
import { normalizeSearchText } from '@/places/search/normalizeSearchText';

/** Splits a name into words, adding the long forms of "St" and "&". */
function getSearchWords(name: string): string[] {
  return normalizeSearchText(name)
    .replace(/\bst\b/g, 'st saint')
    .replaceAll('&', '& and')
    .split(' ');
}

/** Returns the guides with a name or alias in which each word of `query` starts a word. */
export function searchGuides(guides: Guide[], query: string): Guide[] {
  const prefixes = normalizeSearchText(query).split(' ');
  return guides.filter((guide) =>
    [guide.name, ...guide.aliases]
      .map(getSearchWords)
      .some((words) => prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)))),
  );
}
