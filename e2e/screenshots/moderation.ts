import { getButton, scrollPlaceTo } from '../support/contributions';
import { expect, test } from '../support/screenshots';
import { createApiClient, signInSampleMember } from '../support/server';

const signInModerator = () => signInSampleMember('moderator@example.com');

async function findPlaceId(name: string): Promise<string> {
  const { data } = await createApiClient().GET('/places', { params: { query: { q: name } } });
  return data!.items.find((place) => place.name === name)!.id;
}

test('queue, log and suspensions', async ({ app, page, capture }) => {
  await app.open('/moderation', { member: await signInModerator() });
  await expect(page.getByRole('img', { name: 'Reported photo' })).toBeVisible();
  await capture('queue');
  await getButton(page, 'Hide').first().scrollIntoViewIfNeeded();
  await capture('queue-review');
  await getButton(page, 'Hide').last().scrollIntoViewIfNeeded();
  await capture('queue-place');
  await getButton(page, 'More options').last().click();
  await capture('queue-menu');
  await page.getByRole('button', { name: /^Suspend / }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('suspend');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('tab', { name: 'Suspended' }).click();
  await expect(getButton(page, /^Reinstate/)).toBeVisible();
  await capture('suspensions');
  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(page.getByText('Hidden by reports')).toBeVisible();
  await capture('log');
  await page.getByText('Hidden by reports').click();
  await capture('log-item');
});

test('without content', async ({ app, page, capture }) => {
  await app.stubRequests(/^\/moderation\//, { items: [], totalCount: 0, nextCursor: null });
  await app.open('/moderation', { member: await signInModerator() });
  for (const [tab, text] of [
    ['Queue', 'Nothing to review'],
    ['Log', 'No actions yet'],
    ['Suspended', 'Nobody is suspended'],
  ]) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByText(text)).toBeVisible();
    await capture(`${tab.toLowerCase()}-empty`);
  }
  await app.stallRequests(/^\/moderation\//);
  await app.restart();
  await capture('queue-loading');
  await app.failRequests(/^\/moderation\//);
  await app.restart();
  await expect(page.getByText('This could not be loaded')).toBeVisible({ timeout: 20_000 });
  await capture('queue-error');
  await app.goOffline();
  await app.restart();
  await expect(page.getByText('No connection')).toBeVisible();
  await capture('queue-offline');
});

test('merge and revert', async ({ app, page, capture }) => {
  const duplicateId = await findPlaceId('Ormos Spilia (sample)');
  await app.open(`/moderation/merge/${duplicateId}`, { member: await signInModerator() });
  await expect(page.getByText('Spilia Bay (sample)')).toBeVisible();
  await capture('merge-candidates');
  await page.getByText('Spilia Bay (sample)').click();
  await expect(page.getByText('Stays', { exact: true })).toBeVisible();
  await capture('merge-comparison');
  await page.getByText(/leaves the map/).scrollIntoViewIfNeeded();
  await capture('merge-effects');
  await getButton(page, 'Merge places').click();
  await capture('merge-confirmation');

  await app.restart(`/places/${await findPlaceId('Abelike Bay (sample)')}/history`);
  await expect(getButton(page, 'Revert this edit').first()).toBeVisible();
  await capture('revert');
});

test('member', async ({ app, page, capture }) => {
  await app.open('/moderation', { member: await signInSampleMember() });
  await expect(page.getByText('For moderators only')).toBeVisible();
  await capture('not-a-moderator');

  await app.restart(`/places/${await findPlaceId('Abelike Bay (sample)')}`);
  await scrollPlaceTo(page, getButton(page, 'More options').first());
  await getButton(page, 'More options').first().click();
  await capture('content-menu');
  await getButton(page, 'Report').click();
  await expect(getButton(page, 'Send report')).toBeVisible();
  await capture('report');
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Choose a reason.').last()).toBeVisible();
  await capture('report-invalid');
});
