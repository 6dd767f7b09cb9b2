import { screen, waitFor } from 'expo-router/testing-library';

import { MEMBER } from '../../dev/memory-server/accounts';
import { createErrorResponse } from '../../dev/memory-server/errors';
import { places } from '../../dev/memory-server/placeFixtures';
import { overrideRoute } from '../support/network';
import { renderApp } from '../support/render';
import { fillField, getSentBodies, pressControl } from './actions';

const openForm = () => renderApp('/places/1/edit', { user: MEMBER });

async function expectLastEdit(expected: object): Promise<void> {
  await waitFor(() =>
    expect(getSentBodies('PATCH').pop()).toEqual({ allowDuplicate: false, ...expected }),
  );
}

async function saveConflictingEdit(): Promise<void> {
  const details = { fields: ['depthMinM'], place: { ...places[0], depthMinM: 2, version: 3 } };
  const restoreRoute = overrideRoute('PATCH /places/1', () =>
    createErrorResponse(409, 'edit_conflict', { details }),
  );
  await openForm();
  await fillField('Name', 'Ambelakia');
  await fillField('Minimum depth', '4');
  await pressControl('Save changes');
  await screen.findByText('2 m');
  restoreRoute();
}

test('an edit sends only the changed field and its base version', async () => {
  await openForm();
  await pressControl('Services', 'tab');
  await fillField('VHF channel', '12');

  await pressControl('Save changes');

  await expectLastEdit({ vhfChannel: '12', baseVersion: 2 });
});

test('a draft does not undo what someone else has changed since', async () => {
  const { unmount } = await openForm();
  await fillField('Name', 'Ambelakia');
  unmount();
  Object.assign(places[0], { depthMinM: 2, version: 3 });
  await openForm();
  await screen.findByDisplayValue('Ambelakia');

  await pressControl('Save changes');

  await expectLastEdit({ name: 'Ambelakia', baseVersion: 2 });
});

test('"Save mine" resends a conflicting edit on the current version', async () => {
  await saveConflictingEdit();

  await pressControl('Save mine');

  await expectLastEdit({ name: 'Ambelakia', depthMinM: 4, baseVersion: 3 });
});

test('"Keep theirs" resends only the other changes', async () => {
  await saveConflictingEdit();

  await pressControl('Keep theirs');

  await expectLastEdit({ name: 'Ambelakia', baseVersion: 3 });
});

test('a guest reads old and new values in the history', async () => {
  await renderApp('/places/1/history');

  for (const text of ['Ben Sample', 'Minimum depth', '3 m', '5 m', 'Not given', 'Sand']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
