import type { Page } from '@playwright/test';

import { createApiClient, type Member } from './server';

export async function getGroupId(name: string): Promise<string> {
  const { data } = await createApiClient().GET('/groups');
  return data!.items.find((group) => group.name === name)!.id;
}

export async function joinGroup(member: Member, groupId: string): Promise<void> {
  await member.api.PUT('/groups/{group_id}/membership', {
    params: { path: { group_id: groupId } },
  });
}

export async function sendGroupPost(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Share local news' }).fill(text);
  await page.getByRole('button', { name: 'Post', exact: true }).click();
}

export async function sendReply(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Write a reply' }).fill(text);
  await page.getByRole('button', { name: 'Send reply' }).click();
}

export async function fillThreadForm(page: Page, title: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill(title);
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
}
