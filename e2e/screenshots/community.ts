import type { Page } from '@playwright/test';

import { fillThreadForm, getGroupId, sendGroupPost, sendReply } from '../support/community';
import { expect, test } from '../support/screenshots';
import { createMember, signInSampleMember } from '../support/server';

const THREAD_TITLE = 'How much chain do you put out in a crowded bay?';

function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

test('groups and forum', async ({ app, page, capture }) => {
  await app.open('/community', { member: await signInSampleMember() });
  await waitForText(page, 'Balearics');
  await capture('groups');
  await page.getByRole('tab', { name: 'Forum' }).click();
  await waitForText(page, 'Categories');
  await capture('forum');
  await page.getByText('Windlass trips its breaker').scrollIntoViewIfNeeded();
  await capture('forum-latest');
  await page.getByPlaceholder('Search thread titles').fill('anchor');
  await expect(page.getByText('Categories')).toBeHidden();
  await capture('search');
  await page.getByPlaceholder('Search thread titles').fill('iceberg');
  await waitForText(page, 'No thread matches');
  await capture('search-empty');
});

test('group feed', async ({ app, page, capture }) => {
  await app.open(`/groups/${await getGroupId('Balearics')}`, {
    member: await signInSampleMember(),
  });
  await waitForText(page, 'Crossing from Mallorca');
  await capture('feed');

  const rejection = { code: 'not_group_member', message: '', fieldErrors: [], details: null };
  await page.route(/\/groups\/\d+\/posts$/, (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({
          status: 403,
          json: rejection,
          headers: { 'Access-Control-Allow-Origin': '*' },
        })
      : route.fallback(),
  );
  await sendGroupPost(page, 'The water tap on the town quay works again.');
  await waitForText(page, 'Join the group to post in it.');
  await app.goOffline();
  await sendGroupPost(page, 'Anyone for sundowners on the beach?');
  await waitForText(page, 'Waiting to send');
  await capture('feed-offline-pending');
  await page.getByRole('button', { name: 'Edit' }).click();
  await waitForText(page, 'Edit post');
  await capture('post-edit');
});

test('group feed for a guest and a non-member', async ({ app, page, capture }) => {
  await app.open(`/groups/${await getGroupId('Ionian Islands')}`);
  await waitForText(page, 'Beach barbecue');
  await capture('feed-guest');
  await app.open(`/groups/${await getGroupId('Mainland Spain & Gibraltar')}`, {
    member: await signInSampleMember(),
  });
  await waitForText(page, 'No news yet');
  await capture('feed-empty');
});

test('category and thread', async ({ app, page, capture }) => {
  await app.open('/forum/anchoring', { member: await signInSampleMember() });
  await waitForText(page, THREAD_TITLE);
  await capture('category');
  await page.getByText(THREAD_TITLE).click();
  await waitForText(page, 'Four to one');
  await capture('thread');
  await app.restart('/forum/crew');
  await waitForText(page, 'No threads yet');
  await capture('category-empty');
  await app.restart('/threads/999999');
  await waitForText(page, 'This thread is not available');
  await capture('thread-not-found');
});

test('new thread', async ({ app, page, capture }) => {
  await app.open('/threads/new', { member: await signInSampleMember() });
  await page.getByRole('button', { name: 'Publish' }).click();
  await waitForText(page, 'Choose a category.');
  await capture('new-thread-errors');
  await page.getByRole('combobox', { name: 'Category' }).selectOption('maintenance');
  await fillThreadForm(page, 'Cleaning a fouled log impeller', 'Ours stops every two weeks.');
  await capture('new-thread');
  await app.goOffline();
  await page.getByRole('button', { name: 'Publish' }).click();
  await sendReply(page, 'It is a paddle wheel type, if that matters.');
  await capture('thread-pending');
});

test('loading, error and offline', async ({ app, page, capture }) => {
  await app.stallRequests(/^\/groups$/);
  await app.open('/community');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('groups-loading');
  await app.restoreRequests();
  await app.failRequests(/^\/threads$/);
  await app.restart('/forum/passages');
  await waitForText(page, 'This could not be loaded');
  await capture('category-error');
  await app.goOffline();
  await app.restart('/threads/1');
  await waitForText(page, 'No connection');
  await capture('thread-offline');
});

test('long names', async ({ app, page, capture }) => {
  const member = await createMember({ displayName: 'Maximiliane von Hohenzollern-Sigmaringen' });
  await member.api.PATCH('/me', { body: { boatName: 'Spirit of the Northern Trade Winds II' } });
  const title = 'Wintering ashore between Preveza and Messolonghi: which yard takes a catamaran?';
  const text = 'Prices: https://example.com/boatyards/ionian/hardstanding_and_haul_out_prices.pdf';
  await member.api.POST('/threads', { body: { category: 'general', title, text } });

  await app.open('/forum/general');
  await waitForText(page, title);
  await capture('category-long-names');
  await page.getByText(title).click();
  await waitForText(page, 'No replies yet');
  await capture('thread-long-names');
});
