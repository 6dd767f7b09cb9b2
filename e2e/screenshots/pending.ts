import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/screenshots';
import { createMember } from '../support/server';

const PLACE = { placeId: '1', placeName: 'Abelike Bay (sample)' };

const WAITING_REVIEW = {
  kind: 'review',
  payload: {
    ...PLACE,
    action: 'upsert',
    stars: 5,
    text: 'Sample review: 7 m on sand with a line ashore. Flat all night in a north-westerly.',
    visitDate: null,
  },
};
const REJECTED_POST = {
  kind: 'post',
  payload: {
    parentType: 'thread',
    parentId: '1',
    parentName: 'Which anchor for weed? (sample)',
    text: 'Sample reply: look for the pale patches of sand.',
  },
  failureCode: 'thread_not_found',
};
const FAILED_UPLOAD = {
  kind: 'media-upload',
  payload: {
    ...PLACE,
    kind: 'photo',
    caption: 'Sample photo: the head of the bay',
    warningCategory: null,
    photoPath: 'uploads/sample.jpg',
  },
  failureCode: 'retries_exhausted',
};

type SampleWrite = { kind: string; payload: object; failureCode?: string };

function serializeQueue(ownerId: string, writes: SampleWrite[]): string {
  const entries = writes.map(({ kind, payload, failureCode }) => ({
    id: randomUUID(),
    idempotencyKey: randomUUID(),
    kind,
    ownerId,
    payload,
    createdAt: new Date(Date.now() - 25 * 60_000).toISOString(),
    mayBeCommitted: false,
    failedAttemptCount: 0,
    failure: failureCode ? { code: failureCode, fieldErrors: [], details: null } : null,
  }));
  return JSON.stringify({ version: 1, value: { entries, serverIds: {} } });
}

test('unsent changes', async ({ app, page, capture }) => {
  const member = await createMember({ isVerified: false });

  async function restartWithWrites(writes: SampleWrite[]): Promise<void> {
    const json = serializeQueue(member.user.id, writes);
    await page.evaluate((value) => localStorage.setItem('state:write-queue', value), json);
    await app.restart();
    await expect(page.getByRole('button', { name: 'Discard' })).toHaveCount(writes.length);
  }

  await app.open('/pending', { member });
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await capture('empty');
  await restartWithWrites([WAITING_REVIEW]);
  await capture('unverified');

  await app.goOffline();
  await restartWithWrites([WAITING_REVIEW]);
  await capture('waiting');
  await restartWithWrites([REJECTED_POST, FAILED_UPLOAD, WAITING_REVIEW]);
  await capture('rejected-and-upload-failed');

  await app.restart('/profile');
  await expect(page.getByText(/2 changes not sent/)).toBeVisible();
  await capture('profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await capture('sign-out');
});
