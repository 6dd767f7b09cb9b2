import type { Schemas } from '@/api/types';
import { i18n } from '@/i18n';
import type { IconName } from '@/ui';

export type ModeratedItem = Schemas['ModeratedItem'];

export const KIND_ICONS: Record<ModeratedItem['kind'], IconName> = {
  place: 'map-marker-outline',
  review: 'star-outline',
  photo: 'camera-outline',
  note: 'note-text-outline',
  warning: 'alert-outline',
  post: 'message-text-outline',
  thread: 'forum-outline',
};

const COLLECTION_PATHS = { place: '/places', group: '/groups', thread: '/threads' };

/** Returns the name of the item's parent, or its own title if it has no parent. */
export function getContextName({ parent, title }: ModeratedItem): string {
  return parent?.name ?? title ?? '';
}

/** Returns the screen that lists the item, or null for a hidden thread, which has none. */
export function getContextHref({ parent, kind, targetId, isHidden }: ModeratedItem): string | null {
  if (parent) return `${COLLECTION_PATHS[parent.type]}/${parent.id}`;
  if (kind === 'place') return `${COLLECTION_PATHS.place}/${targetId}`;
  return isHidden ? null : `${COLLECTION_PATHS.thread}/${targetId}`;
}

export function getKindLabel({ kind }: ModeratedItem): string {
  return i18n.t(`moderation:kinds.${kind}`);
}
