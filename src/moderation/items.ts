import type { Schemas } from '@/api/types';
import { i18n } from '@/i18n';
import { getParentHref } from '@/reports/contentKinds';

export type ModeratedItem = Schemas['ModeratedItem'];

/** Returns the name of the item's parent, or its own title if it has no parent. */
export function getContextName({ parent, title }: ModeratedItem): string {
  return parent?.name ?? title ?? '';
}

/** Returns the screen that lists the item, or null for a hidden thread, which has none. */
export function getContextHref({ parent, kind, targetId, isHidden }: ModeratedItem): string | null {
  if (parent) return getParentHref(parent.type, parent.id);
  if (kind === 'place') return getParentHref('place', targetId);
  return isHidden ? null : getParentHref('thread', targetId);
}

export function getKindLabel({ kind }: ModeratedItem): string {
  return i18n.t(`moderation:kinds.${kind}`);
}
