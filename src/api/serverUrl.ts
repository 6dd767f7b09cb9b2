import { getAdapters } from '@/platform/adapters';

/** Returns the absolute URL of a server-relative `path`, such as a photo's `/media/KEY`. */
export function getServerUrl(path: string): string {
  return getAdapters().apiUrl + path;
}
