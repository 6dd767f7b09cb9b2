import { getQueryView } from '@/api/queryView';
import type { ContentStatus } from '@/ui';

export function getContentStatus(
  query: Parameters<typeof getQueryView>[0],
  isEmpty: boolean,
): ContentStatus {
  const { status } = getQueryView(query);
  if (status !== 'data') return status;
  return isEmpty ? 'empty' : 'content';
}
