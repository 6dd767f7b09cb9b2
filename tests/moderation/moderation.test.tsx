import { fireEvent, screen } from 'expo-router/testing-library';

import { accounts, MEMBER, MODERATOR, OTHER_MEMBER } from '../../dev/memory-server/accounts';
import { createErrorResponse } from '../../dev/memory-server/errors';
import { places } from '../../dev/memory-server/placeFixtures';
import { createReportedItem, reportedItems } from '../../dev/memory-server/routes/moderation';
import { pressButton } from '../support/auth';
import { fakeAdapters } from '../support/fakeAdapters';
import { goOffline, overrideRoute, sentRequests } from '../support/network';
import { renderApp } from '../support/render';

async function renderQueue(fields?: Parameters<typeof createReportedItem>[0]) {
  const item = createReportedItem(fields);
  reportedItems.push(item);
  await renderApp('/moderation', { user: MODERATOR });
  await screen.findByText(item.text);
  return item;
}

const openTab = (name: string) => fireEvent.press(screen.getByRole('tab', { name }));
const findSentBody = (path: string) => sentRequests.find((request) => request.path === path)?.body;

describe('queue', () => {
  test('tells a member that it is for moderators', async () => {
    await renderApp('/moderation', { user: MEMBER });

    expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
  });

  test.each([
    ['Hide', false, 'hide'],
    ['Dismiss', false, 'dismiss'],
    ['Keep hidden', true, 'hide'],
    ['Restore', true, 'restore'],
  ])('"%s" sends its decision and empties the queue', async (label, isHidden, decision) => {
    const { targetType, targetId } = await renderQueue({ isHidden });

    await pressButton(label);

    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
    expect(findSentBody('/moderation/decisions')).toEqual({ targetType, targetId, decision });
  });

  test('says when another moderator decided first', async () => {
    await renderQueue();
    overrideRoute('POST /moderation/decisions', () => createErrorResponse(409, 'already_decided'));

    await pressButton('Dismiss');

    expect(await screen.findByText(/Another moderator has already/)).toBeOnTheScreen();
  });

  test('keeps the item when a decision fails offline', async () => {
    const item = await renderQueue();
    await goOffline();

    await pressButton('Hide');

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByText(item.text)).toBeOnTheScreen();
  });

  test('opens the item in its context', async () => {
    await renderQueue();

    await pressButton('More options');
    await pressButton('Open Abelike Bay');

    await screen.findByTestId('place-detail');
    expect(screen).toHavePathname('/places/1');
  });

  test('suspends the author', async () => {
    await renderQueue();

    await pressButton('More options');
    await pressButton('Suspend Ben Sample');

    expect(await screen.findByText('Author suspended')).toBeOnTheScreen();
  });
});

test('the log restores a hidden item', async () => {
  const item = await renderQueue();
  await pressButton('Hide');
  openTab('Log');

  await pressButton(/Still hidden/);
  await pressButton('Restore');

  expect(await screen.findByText('Restored')).toBeOnTheScreen();
  expect(item.isHidden).toBe(false);
});

test('a suspended member can be reinstated', async () => {
  accounts.find(({ id }) => id === OTHER_MEMBER.id)!.isSuspended = true;
  await renderQueue();
  openTab('Suspended');

  await pressButton('Reinstate Ben Sample');

  expect(await screen.findByText('Nobody is suspended')).toBeOnTheScreen();
});

describe('merge', () => {
  async function renderComparison() {
    await renderApp('/moderation/merge/3', { user: MODERATOR });
    await pressButton(/Abelike Bay/);
    await screen.findByText('Stays');
  }

  test('keeps the chosen place and opens it', async () => {
    await renderComparison();

    await pressButton('Merge places');

    expect(findSentBody('/moderation/merges')).toEqual({ sourcePlaceId: '3', targetPlaceId: '1' });
    expect(screen).toHavePathname('/places/1');
  });

  test('keeps the other place after a swap', async () => {
    await renderComparison();

    await pressButton('Keep the other one');
    await pressButton('Merge places');

    expect(findSentBody('/moderation/merges')).toEqual({ sourcePlaceId: '1', targetPlaceId: '3' });
  });

  test('sends nothing when the confirmation is cancelled', async () => {
    await renderComparison();
    fakeAdapters.confirm.mockResolvedValue(false);

    await pressButton('Merge places');

    expect(findSentBody('/moderation/merges')).toBeUndefined();
  });
});

describe('place history', () => {
  test('a moderator reverts an edit', async () => {
    await renderApp('/places/1/history', { user: MODERATOR });

    await pressButton('Revert this edit');

    expect(await screen.findByText('Reverted')).toBeOnTheScreen();
    expect(places[0].depthMinM).toBe(3);
  });

  test('a member has no revert button', async () => {
    await renderApp('/places/1/history', { user: MEMBER });

    await screen.findByText('Ben Sample');

    expect(screen.queryByText('Revert this edit')).toBeNull();
  });
});
