import type { Schemas } from '@/api/types';

import { type Account, accounts, OTHER_MEMBER } from '../accounts';
import { defineRoute, type Route, type RouteRequest } from '../defineRoute';
import { getRow, throwError } from '../errors';
import { createId, defineFixture, removeRows } from '../fixtures';
import { placeEdits } from '../placeFixtures';
import { getPlace } from './places';

type QueueItem = Schemas['QueueItem'];
type LogEntry = Schemas['ModerationLogEntry'];

export const blocks = defineFixture<{ userId: string; blockedUserId: string }>(() => []);
/** An item stays here after a decision, without reports. */
export const reportedItems = defineFixture<QueueItem>(() => []);
export const logEntries = defineFixture<LogEntry>(() => []);

function toAuthor({ id, displayName, boatName, avatarUrl }: Account): Schemas['Author'] {
  return { id, displayName, boatName, avatarUrl };
}

/** Returns a review of place 1 with one report, unless `fields` say otherwise. */
export function createReportedItem(fields?: Partial<QueueItem>): QueueItem {
  const createdAt = new Date().toISOString();
  return {
    targetType: 'review',
    targetId: createId(),
    kind: 'review',
    isHidden: false,
    author: toAuthor(OTHER_MEMBER),
    isAuthorSuspended: false,
    parent: { type: 'place', id: '1', name: 'Abelike Bay' },
    title: null,
    text: 'Sample review: charter with us.',
    stars: null,
    storageKey: null,
    warningCategory: null,
    createdAt,
    reports: [{ id: createId(), reporter: toAuthor(accounts[0]), reason: 'Spam', createdAt }],
    ...fields,
  };
}

function requireModerator({ requireMember }: Pick<RouteRequest, 'requireMember'>): Account {
  const member = requireMember();
  return member.isModerator ? member : throwError(403, 'forbidden');
}

function logAction(moderator: Account, fields: Partial<LogEntry> & Pick<LogEntry, 'action'>): void {
  logEntries.unshift({
    id: createId(),
    moderator: toAuthor(moderator),
    item: null,
    member: null,
    relatedId: null,
    keptPlaceName: null,
    createdAt: new Date().toISOString(),
    ...fields,
  });
}

function setSuspended(moderator: Account, userId: string, isSuspended: boolean): void {
  const account = Object.assign(getRow(accounts, userId), { isSuspended });
  for (const item of reportedItems) {
    if (item.author?.id === userId) item.isAuthorSuspended = isSuspended;
  }
  const action = isSuspended ? 'suspend' : 'unsuspend';
  logAction(moderator, { action, member: toAuthor(account) });
}

export const routes: Route[] = [
  defineRoute('post', '/reports', ({ body, requireMember }) => {
    requireMember();
    const targetType = body.targetType as QueueItem['targetType'];
    return { ...body, targetType, id: createId(), state: 'open' as const };
  }),

  defineRoute('get', '/me/blocks', ({ requireMember }) => {
    const { id } = requireMember();
    const ownBlocks = blocks.filter(({ userId }) => userId === id);
    return { items: ownBlocks.map((block) => toAuthor(getRow(accounts, block.blockedUserId))) };
  }),
  defineRoute('put', '/me/blocks/{user_id}', ({ params, requireMember }) => {
    blocks.push({ userId: requireMember().id, blockedUserId: params.user_id });
  }),
  defineRoute('delete', '/me/blocks/{user_id}', ({ params, requireMember }) => {
    const { id } = requireMember();
    removeRows(blocks, (block) => block.userId === id && block.blockedUserId === params.user_id);
  }),

  defineRoute('get', '/moderation/queue', (request) => {
    requireModerator(request);
    const items = reportedItems.filter(({ reports }) => reports.length > 0);
    return { items, totalCount: items.length };
  }),
  defineRoute('get', '/moderation/log', (request) => {
    requireModerator(request);
    return { items: logEntries, nextCursor: null };
  }),
  defineRoute('post', '/moderation/decisions', (request) => {
    const moderator = requireModerator(request);
    const { targetId, decision } = request.body;
    const item =
      reportedItems.find((row) => row.targetId === targetId) ?? throwError(404, 'not_found');
    Object.assign(item, { isHidden: decision === 'hide', reports: [] });
    logAction(moderator, { action: decision, item });
  }),
  defineRoute('post', '/moderation/merges', (request) => {
    const moderator = requireModerator(request);
    const target = getPlace(request.body.targetPlaceId);
    const source = getPlace(request.body.sourcePlaceId);
    Object.assign(source, { status: 'merged', mergedInto: target.id });
    logAction(moderator, { action: 'merge', relatedId: target.id, keptPlaceName: target.name });
    return target;
  }),
  defineRoute('post', '/moderation/edits/{edit_id}/revert', (request) => {
    const moderator = requireModerator(request);
    const edit = Object.assign(getRow(placeEdits, request.params.edit_id), { isReverted: true });
    const oldValues = Object.entries(edit.changedFields).map(([name, { old }]) => [name, old]);
    logAction(moderator, { action: 'revert', relatedId: edit.id });
    return Object.assign(getPlace(edit.placeId), Object.fromEntries(oldValues));
  }),

  defineRoute('get', '/moderation/suspensions', (request) => {
    requireModerator(request);
    return { items: accounts.filter(({ isSuspended }) => isSuspended).map(toAuthor) };
  }),
  defineRoute('put', '/moderation/suspensions/{user_id}', (request) =>
    setSuspended(requireModerator(request), request.params.user_id, true),
  ),
  defineRoute('delete', '/moderation/suspensions/{user_id}', (request) =>
    setSuspended(requireModerator(request), request.params.user_id, false),
  ),
];
