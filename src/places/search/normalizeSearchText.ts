// Must give the same results as `server/roadstead/places/search_text.py`.
import anyAscii from 'any-ascii';

/** Returns `text` as lower-case ASCII words without apostrophes, separated by one space. */
export function normalizeSearchText(text: string): string {
  return anyAscii(text)
    .toLowerCase()
    .replace(/['`"]/g, '')
    .replace(/[\s\-/.,:;()]+/g, ' ')
    .trim();
}
