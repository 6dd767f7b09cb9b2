import type { Schemas } from '@/api/types';

import { accounts, MEMBER, PASSWORD } from '../accounts';
import { defineRoute, type Route } from '../defineRoute';
import { createErrorResponse } from '../errors';
import { createId, defineFixture, removeRows } from '../fixtures';

type Contribution = Schemas['Contribution'] & { userId: string };

export const CONTACT_EMAIL = 'contact@example.com';

const PLACE_CONTRIBUTION: Contribution = {
  userId: MEMBER.id,
  kind: 'place',
  id: '1',
  parentType: 'place',
  parentId: '1',
  parentName: 'Abelike Bay',
  excerpt: '',
  stars: null,
  storageKey: null,
  createdAt: '2026-05-02T09:00:00Z',
};

export const contributions = defineFixture<Contribution>(() => [
  { ...PLACE_CONTRIBUTION, kind: 'review', stars: 4, excerpt: 'Sample review: good holding.' },
  { ...PLACE_CONTRIBUTION },
]);

function listContributions(userId: string, kind?: string): Contribution[] {
  return contributions.filter((row) => row.userId === userId && (!kind || row.kind === kind));
}

export const routes: Route[] = [
  defineRoute('get', '/contact', () => ({ email: CONTACT_EMAIL })),

  defineRoute('patch', '/me', ({ body, requireMember }) => Object.assign(requireMember(), body)),

  defineRoute('delete', '/me', ({ body, requireMember }) => {
    const member = requireMember();
    if (body.password === PASSWORD) return void removeRows(accounts, ({ id }) => id === member.id);
    const fieldErrors = [{ field: 'password', code: 'wrong_password', message: 'wrong_password' }];
    return createErrorResponse(422, 'wrong_password', { fieldErrors });
  }),

  defineRoute('put', '/me/avatar', ({ requireMember }) =>
    Object.assign(requireMember(), { avatarUrl: `/media/avatar-${createId()}` }),
  ),
  defineRoute('delete', '/me/avatar', ({ requireMember }) =>
    Object.assign(requireMember(), { avatarUrl: null }),
  ),

  defineRoute('get', '/me/contributions', ({ query, requireMember }) => ({
    items: listContributions(requireMember().id, query.kind),
    nextCursor: null,
  })),
  defineRoute('get', '/me/contributions/counts', ({ requireMember }) => {
    const counts = { place: 0, review: 0, photo: 0, note: 0, warning: 0, post: 0, thread: 0 };
    for (const { kind } of listContributions(requireMember().id)) counts[kind] += 1;
    return counts;
  }),
];
