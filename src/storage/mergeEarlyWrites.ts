function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * Applies to `stored` the changes that turned `initial` into `current` before storage had loaded.
 * Array items are appended, records merge by key, and any other changed value wins.
 */
export function mergeEarlyWrites(initial: unknown, stored: unknown, current: unknown): unknown {
  if (stored === undefined) return current;
  if (isEqual(initial, current)) return stored;
  if (Array.isArray(stored) && Array.isArray(current)) {
    return [...stored, ...current.filter((item) => !stored.some((other) => isEqual(item, other)))];
  }
  if (isRecord(initial) && isRecord(stored) && isRecord(current)) {
    return Object.fromEntries(
      Object.keys({ ...stored, ...current }).map((key) => [
        key,
        mergeEarlyWrites(initial[key], stored[key], current[key]),
      ]),
    );
  }
  return current;
}
