import { randomUUID } from 'node:crypto';

import type { Page, Route } from '@playwright/test';
import fc from 'fast-check';

import type { QueueEntry } from '@/sync/entries';

import { expect, test } from './support/fixtures';
import { createApiClient, createMember, type Member, signInSampleMember } from './support/server';
import { getStack } from './support/stack';

const QUEUE_KEY = 'state:write-queue';
const THREAD_COUNT = 40;
const REPLY_TEXTS = ['Reply 1', 'Reply 2', 'Reply 3', 'Reply 4'];
const TITLE_PREFIX = 'Fault injection';
const THREAD_TITLES = Array.from(
  { length: THREAD_COUNT },
  (_, index) => `${TITLE_PREFIX} ${index}`,
);

function createEntry(ownerId: string, kind: string, payload: QueueEntry['payload']): QueueEntry {
  const id = randomUUID();
  const createdAt = new Date().toISOString();
  const attemptState = { mayBeCommitted: false, failedAttemptCount: 0, failure: null };
  return { id, idempotencyKey: id, kind, ownerId, payload, createdAt, ...attemptState };
}

/** Returns 200 entries: each thread, followed by the replies that depend on it. */
function createEntries(ownerId: string, category: string): QueueEntry[] {
  return THREAD_TITLES.flatMap((title) => {
    const thread = createEntry(ownerId, 'thread', { category, title, text: 'Opening post' });
    const parent = { parentType: 'thread', parentId: thread.id, parentName: title };
    const replies = REPLY_TEXTS.map((text) => createEntry(ownerId, 'post', { ...parent, text }));
    return [thread, ...replies];
  });
}

/** Returns a handler that fails about a quarter of the writes, in a seeded sequence. */
function createFaultInjector(): (route: Route) => Promise<void> {
  const faultArbitrary = fc.oneof(
    { weight: 3, arbitrary: fc.constant('none') },
    { weight: 1, arbitrary: fc.constantFrom('dropped request', 'lost response', 'bad gateway') },
  );
  const faults = fc.sample(faultArbitrary, { seed: 2027, numRuns: 1000 });
  const headers = { 'Access-Control-Allow-Origin': getStack().previewUrl };
  return async (route) => {
    const fault = route.request().method() === 'POST' ? faults.pop() : 'none';
    if (fault === 'none') return route.continue();
    if (fault !== 'dropped request') await route.fetch();
    return fault === 'bad gateway' ? route.fulfill({ status: 502, headers }) : route.abort();
  };
}

async function waitForEntryCount(page: Page, maxCount: number): Promise<void> {
  const countEntries = () =>
    page.evaluate((key) => JSON.parse(localStorage.getItem(key)!).value.entries.length, QUEUE_KEY);
  await expect
    .poll(countEntries, { intervals: [50], timeout: 120_000 })
    .toBeLessThanOrEqual(maxCount);
}

async function readRepliesByTitle(member: Member): Promise<[string, string[]][]> {
  const threads = [];
  let cursor: string | null | undefined;
  do {
    const query = { q: TITLE_PREFIX, cursor };
    const { data } = await member.api.GET('/threads', { params: { query } });
    threads.push(...data!.items);
    cursor = data!.nextCursor;
  } while (cursor);
  return Promise.all(
    threads.map(async ({ id, title }) => {
      const params = { path: { thread_id: id } };
      const { data } = await member.api.GET('/threads/{thread_id}/posts', { params });
      return [title, data!.items.map((post) => post.text)];
    }),
  );
}

test('200 queued writes arrive once each through network faults, an expired token and restarts', async ({
  app,
  page,
}) => {
  test.slow();
  const member = await createMember();
  const { data: categories } = await createApiClient().GET('/forum/categories');
  const entries = createEntries(member.user.id, categories!.items[0].id);
  await app.open('/settings', { member });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.route(`${getStack().apiUrl}/threads{,/**}`, createFaultInjector());
  const storedQueue = JSON.stringify({ version: 1, value: { entries, serverIds: {} } });
  await page.evaluate(([key, json]) => localStorage.setItem(key, json), [QUEUE_KEY, storedQueue]);

  for (const remainingCount of [200, 170, 140]) {
    await waitForEntryCount(page, remainingCount);
    await app.restart('/pending');
  }
  await waitForEntryCount(page, 110);
  await member.api.POST('/auth/signout');
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  const renewedMember = await signInSampleMember(member.email);
  await app.open('/pending', { member: renewedMember });
  await waitForEntryCount(page, 50);
  await app.restart();
  await waitForEntryCount(page, 0);

  const expectedReplies = THREAD_TITLES.map((title) => [title, REPLY_TEXTS]);
  expect((await readRepliesByTitle(renewedMember)).sort()).toEqual(expectedReplies.sort());
});
