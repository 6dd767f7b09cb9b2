import { fireEvent, screen } from 'expo-router/testing-library';
import type { ComponentProps } from 'react';

import { ContentMenu } from '@/reports/components/ContentMenu';
import { reportWrite } from '@/reports/writes';
import { getQueuedWrites } from '@/sync/hooks/useQueue';

import { type Account, MEMBER, MODERATOR, OTHER_MEMBER } from '../../dev/memory-server/accounts';
import {
  blocks,
  createReportedItem,
  reportedItems,
} from '../../dev/memory-server/routes/moderation';
import { fillFields, pressButton } from '../support/auth';
import { fakeAdapters } from '../support/fakeAdapters';
import { goOffline, sentRequests } from '../support/network';
import { advanceTime, renderWithProviders } from '../support/render';

beforeEach(() => jest.useFakeTimers());

async function openMenu(user: Account, props?: Partial<ComponentProps<typeof ContentMenu>>) {
  await renderWithProviders(
    <ContentMenu
      targetType="review"
      targetId="7"
      author={OTHER_MEMBER}
      onEdit={jest.fn()}
      onDelete={jest.fn()}
      {...props}
    />,
    { user },
  );
  await pressButton('More options');
}

async function chooseAction(name: string) {
  await pressButton(name);
  await advanceTime(500);
}

async function fillReport() {
  await chooseAction('Report');
  fireEvent.press(screen.getByRole('radio', { name: 'Spam or advertising' }));
  await fillFields({ Details: 'Sells charters' });
}

const REPORT = {
  targetType: 'review',
  targetId: '7',
  reason: 'Spam or advertising: Sells charters',
};

test.each([
  ['another member', MEMBER, ['Report', 'Block Ben Sample']],
  ['the author', OTHER_MEMBER, ['Edit', 'Delete']],
  ['a moderator', MODERATOR, ['Report', 'Block Ben Sample', 'Hide', 'Delete']],
])('offers %s their own actions', async (_, user, expectedLabels) => {
  await openMenu(user);

  const labels = ['Edit', 'Report', 'Block Ben Sample', 'Hide', 'Delete'];
  expect(labels.filter((name) => screen.queryByRole('button', { name }))).toEqual(expectedLabels);
});

test('sends a report with its reason and details', async () => {
  await openMenu(MEMBER);
  await fillReport();

  await pressButton('Send report');

  expect(sentRequests.find(({ path }) => path === '/reports')?.body).toEqual(REPORT);
});

test('queues a report while offline', async () => {
  await openMenu(MEMBER);
  await fillReport();
  await goOffline();

  await pressButton('Send report');

  expect(getQueuedWrites(reportWrite).map(({ payload }) => payload)).toEqual([REPORT]);
});

test('requires a reason', async () => {
  await openMenu(MEMBER);
  await chooseAction('Report');

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('blocks the author', async () => {
  await openMenu(MEMBER);

  await chooseAction('Block Ben Sample');

  expect(blocks).toEqual([{ userId: MEMBER.id, blockedUserId: OTHER_MEMBER.id }]);
});

test('lets a moderator hide an item that nobody reported', async () => {
  const item = createReportedItem({ targetId: '7', reports: [] });
  reportedItems.push(item);
  await openMenu(MODERATOR);

  await chooseAction('Hide');

  expect(item.isHidden).toBe(true);
});

test('warns that deleting a thread deletes its replies', async () => {
  await openMenu(OTHER_MEMBER, { targetType: 'thread' });

  await chooseAction('Delete');

  expect(fakeAdapters.confirm.mock.calls[0][0].message).toMatch(/replies are deleted too/);
});
