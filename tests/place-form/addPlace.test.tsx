import { act, screen, waitFor } from 'expo-router/testing-library';

import { getOwnEntries, queueState } from '@/sync/entries';

import { MEMBER } from '../../dev/memory-server/accounts';
import { createErrorResponse } from '../../dev/memory-server/errors';
import { places } from '../../dev/memory-server/placeFixtures';
import { goOffline, goOnline, overrideRoute } from '../support/network';
import { storePlaceIndex } from '../support/places';
import { renderApp } from '../support/render';
import { fillField, getSentBodies, pressControl } from './actions';

const openForm = (query = 'lat=38.72&lon=20.76') =>
  renderApp(`/places/new?${query}`, { user: MEMBER });

const rejectAsDuplicate = () =>
  overrideRoute('POST /places', () =>
    createErrorResponse(409, 'duplicate_place', { details: { place: places[0] } }),
  );

async function saveNamedPlace(): Promise<void> {
  await pressControl('Next');
  await fillField('Name', 'Kapali Cove');
  await pressControl('Save');
}

test('the three steps save every field and open the place', async () => {
  await openForm();
  await pressControl('Marina', 'radio');
  await pressControl('Next');
  await fillField('Name', 'Kapali Marina');
  await fillField('Minimum depth', '2,5');
  await pressControl('North', 'checkbox');
  await pressControl('Next');
  await pressControl('Water', 'checkbox');
  await fillField('Phone', '26450 51000');
  await fillField('VHF channel', 'Ch. 09');

  await pressControl('Save place');

  await waitFor(() => expect(screen).toHavePathname('/places/1001'));
  expect(getSentBodies('POST')).toMatchObject([
    {
      name: 'Kapali Marina',
      type: 'marina',
      lat: 38.72,
      depthMinM: 2.5,
      depthMaxM: null,
      shelterFrom: ['N'],
      services: ['water'],
      phone: '+302645051000',
      vhfChannel: '9',
    },
  ]);
});

test('a missing name stops the form at its step', async () => {
  await openForm();
  await pressControl('Next');

  await pressControl('Next');

  expect(await screen.findByText('Enter a name of 2 to 80 characters.')).toBeOnTheScreen();
});

test('pasted coordinates outside coverage block the form, even offline', async () => {
  goOffline();
  await openForm();

  await fillField('Position', '54.5, 4.0');

  expect(screen.getByText('Outside covered waters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('the stored index gives the duplicate warning offline', async () => {
  await openForm();
  await storePlaceIndex();
  await act(async () => goOffline());

  await fillField('Position', '38.6724, 20.7903');

  expect(screen.getByText('Abelike Bay is about 100 m from your pin.')).toBeOnTheScreen();
});

test('"Add anyway" resends a place that the server took for a duplicate', async () => {
  const restoreRoute = rejectAsDuplicate();
  await openForm();
  await saveNamedPlace();
  await screen.findByText('There is already an anchorage here');
  restoreRoute();

  await pressControl('Add anyway');

  await waitFor(() => expect(screen).toHavePathname('/places/1001'));
  expect(getSentBodies('POST')[1]).toMatchObject({ name: 'Kapali Cove', allowDuplicate: true });
});

test('a 422 opens the step of its field', async () => {
  const fieldErrors = [{ field: 'phone', code: 'invalid_phone', message: '' }];
  overrideRoute('POST /places', () => createErrorResponse(422, 'invalid_phone', { fieldErrors }));
  await openForm();

  await saveNamedPlace();

  expect(await screen.findByText(/doesn’t look like a phone number/)).toBeOnTheScreen();
});

test('the shelter estimate is used only when the member accepts it', async () => {
  overrideRoute('GET /position-check', () =>
    Response.json({ countryCode: 'GR', estimatedShelterFrom: ['S', 'W'], duplicate: null }),
  );
  await openForm();
  await pressControl('Next');
  expect(await screen.findByRole('checkbox', { name: 'South' })).not.toBeChecked();

  await pressControl('Use this estimate');

  expect(screen.getByRole('checkbox', { name: 'South' })).toBeChecked();
});

test('a draft returns after a restart', async () => {
  const { unmount } = await openForm();
  await pressControl('Next');
  await fillField('Name', 'Kapali Cove');
  unmount();

  await openForm('lat=39&lon=20');

  expect(await screen.findByText('This is the draft you left earlier.')).toBeOnTheScreen();
  await pressControl('Next');
  expect(await screen.findByDisplayValue('Kapali Cove')).toBeOnTheScreen();
});

test('a queued place that proves to be a duplicate can resolve to the existing one', async () => {
  goOffline();
  rejectAsDuplicate();
  const { unmount } = await openForm();
  await saveNamedPlace();
  await waitFor(() => expect(getOwnEntries()).toHaveLength(1));
  await act(async () => goOnline());
  await waitFor(() => expect(getOwnEntries()[0].failure).not.toBeNull());
  const entryId = getOwnEntries()[0].id;
  unmount();
  await openForm(`entryId=${entryId}`);

  await pressControl('Open the existing place');

  expect(screen).toHavePathname('/places/1');
  expect(queueState).toMatchObject({ entries: [], serverIds: { [entryId]: '1' } });
});
