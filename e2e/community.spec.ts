import type { Page } from '@playwright/test';

import {
  fillThreadForm,
  getGroupId,
  joinGroup,
  sendGroupPost,
  sendReply,
} from './support/community';
import { expect, test } from './support/fixtures';
import { createMember, type Member } from './support/server';

/** FlashList recycles its cells, so the document order is not the order on screen. */
function getMessagesFromTop(page: Page): Promise<string[]> {
  return page
    .getByTestId('message')
    .evaluateAll((cards) =>
      cards
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((card) => card.textContent ?? ''),
    );
}

async function createGroupMember(groupId: string): Promise<Member> {
  const member = await createMember();
  await joinGroup(member, groupId);
  return member;
}

function createGroupPost(member: Member, groupId: string, text: string) {
  const params = { path: { group_id: groupId } };
  return member.api.POST('/groups/{group_id}/posts', { params, body: { text } });
}

test('news posted in Balearics tops the feed of another member within 5 s', async ({
  app,
  page,
  openOtherApp,
}) => {
  const groupId = await getGroupId('Balearics');
  const reader = await createGroupMember(groupId);
  for (let index = 0; index < 8; index += 1) await createGroupPost(reader, groupId, 'Older news');
  const readerApp = await openOtherApp(`/groups/${groupId}`, { member: reader });
  await expect(readerApp.page.getByText('Live', { exact: true })).toBeVisible();
  await app.open('/community', { member: await createMember() });
  await page.getByRole('button', { name: 'Join Balearics' }).click();
  await page.getByText('Balearics', { exact: true }).click();

  await sendGroupPost(page, 'The fuel dock is open again');

  await expect(readerApp.page.getByText('The fuel dock is open again')).toBeInViewport({
    timeout: 5_000,
  });
  expect((await getMessagesFromTop(readerApp.page))[0]).toContain('The fuel dock is open again');
});

test('a reader at the top of a feed sees each new post', async ({ app, page }) => {
  const groupId = await getGroupId('Sicily & Malta');
  const author = await createGroupMember(groupId);
  for (let index = 0; index < 8; index += 1) await createGroupPost(author, groupId, 'Older news');
  await app.open(`/groups/${groupId}`);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  for (const text of ['First update', 'Second update', 'Third update']) {
    await createGroupPost(author, groupId, text);
    await expect(page.getByText(text)).toBeInViewport();
    await expect(page.getByText('1 member')).toBeInViewport({ ratio: 1 });
  }
});

test('a feed catches up on what was posted while the phone was offline', async ({ app, page }) => {
  const groupId = await getGroupId('Croatia');
  const author = await createGroupMember(groupId);
  await app.open(`/groups/${groupId}`);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await app.goOffline();
  await expect(page.getByText('Live', { exact: true })).toBeHidden();
  await createGroupPost(author, groupId, 'Posted during the outage');

  await app.goOnline();

  await expect(page.getByText('Posted during the outage')).toBeVisible();
});

test('a thread and a reply written offline are published after a restart', async ({
  app,
  page,
}) => {
  const member = await createMember();
  await app.open('/threads/new?category=crew', { member });
  await expect(page.getByRole('combobox', { name: 'Category' })).toHaveValue('crew');
  await app.goOffline();
  await fillThreadForm(page, 'Crew for the Göcek leg', 'Two berths are free.');
  await page.getByRole('button', { name: 'Publish' }).click();
  await sendReply(page, 'One berth is taken now.');
  await expect(page.getByText('Waiting to send')).toHaveCount(2);
  await app.restart();

  await app.goOnline();

  await expect(page.getByRole('heading', { name: '1 reply' })).toBeVisible();
  await expect(page.getByText('One berth is taken now.')).toHaveCount(1);
  const { data } = await member.api.GET('/threads', { params: { query: { q: 'gocek leg' } } });
  expect(data!.items).toMatchObject([{ category: 'crew', replyCount: 1 }]);
});

test('a reply to a thread with unloaded pages comes into view', async ({ app, page }) => {
  const member = await createMember();
  const body = { category: 'general', title: 'A long thread', text: 'Opening text' };
  const { data: thread } = await member.api.POST('/threads', { body });
  const params = { path: { thread_id: thread!.id } };
  for (let index = 0; index < 25; index += 1) {
    await member.api.POST('/threads/{thread_id}/posts', { params, body: { text: `No. ${index}` } });
  }
  await app.open(`/threads/${thread!.id}`, { member });
  await expect(page.getByText('No. 0')).toBeVisible();

  await sendReply(page, 'The last word');

  await expect(page.getByRole('heading', { name: '26 replies' })).toBeVisible();
  await expect(page.getByText('The last word')).toBeInViewport();
});

test('an unsent reply is still in the composer after a restart', async ({ app, page }) => {
  const member = await createMember();
  const body = { category: 'general', title: 'A draft thread', text: 'Opening text' };
  const { data: thread } = await member.api.POST('/threads', { body });
  const composer = page.getByRole('textbox', { name: 'Write a reply' });
  await app.open(`/threads/${thread!.id}`, { member });
  await composer.fill('Half a thought');

  await app.restart();

  await expect(composer).toHaveValue('Half a thought');
});
