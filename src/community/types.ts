import type { Schemas } from '@/api/types';

export type Author = Schemas['Author'];
export type Category = Schemas['ForumCategory'];
export type Group = Schemas['GroupResponse'];
export type Post = Schemas['PostResponse'];
export type Thread = Schemas['ThreadResponse'];

export type Page<Item> = { items: Item[]; nextCursor: string | null };
export type PostOrder = 'oldest' | 'newest';

/** The group or thread that a post belongs to. */
export type PostParent = { parentType: 'group' | 'thread'; parentId: string };
