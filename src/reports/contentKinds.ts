import type { Schemas } from '@/api/types';
import type { IconName } from '@/ui';

export const CONTENT_KIND_ICONS: Record<Schemas['ModeratedItem']['kind'], IconName> = {
  place: 'map-marker-outline',
  review: 'star-outline',
  photo: 'camera-outline',
  note: 'note-text-outline',
  warning: 'alert-outline',
  post: 'message-text-outline',
  thread: 'forum-outline',
};

const PARENT_PATHS = { place: '/places', group: '/groups', thread: '/threads' };

/** Returns the route of a place, group or thread. */
export function getParentHref(parentType: keyof typeof PARENT_PATHS, parentId: string): string {
  return `${PARENT_PATHS[parentType]}/${parentId}`;
}
