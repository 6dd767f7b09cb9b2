import { act, screen, waitFor } from 'expo-router/testing-library';

import { createPlaceWrite } from '@/places/writes';
import { useCountPlaceView } from '@/statistics/hooks/useCountPlaceView';
import { enqueueWrite } from '@/sync/actions';

import { MEMBER } from '../../dev/memory-server/accounts';
import { createErrorResponse } from '../../dev/memory-server/errors';
import { publishEvent } from '../../dev/memory-server/events';
import { places } from '../../dev/memory-server/placeFixtures';
import { goOffline, overrideRoute, sentRequests } from '../support/network';
import { advanceTime, renderApp, renderWithProviders } from '../support/render';

async function renderMyPlaces() {
  await renderApp('/my-places', { user: MEMBER });
  await screen.findByText('Abelike Bay');
}

function ViewCounter({ placeId }: { placeId: string }) {
  useCountPlaceView(placeId);
  return null;
}

test('a stream event updates the counts', async () => {
  await renderMyPlaces();
  await screen.findByText('Live');

  places[0].favouriteCount = 21;
  publishEvent(`statistics:${MEMBER.id}`, 'changed');

  expect(await screen.findByText('21')).toBeOnTheScreen();
});

test('without the stream, the counts are polled every 10 s', async () => {
  overrideRoute('GET /me/places/stats/stream', () => createErrorResponse(503, 'unavailable'));
  await renderMyPlaces();

  places[0].favouriteCount = 21;
  await advanceTime(10_500);

  expect(screen.getByText('21')).toBeOnTheScreen();
  expect(screen.queryByText('Live')).toBeNull();
});

test('an unsent place is listed as waiting', async () => {
  await renderMyPlaces();
  await act(async () => goOffline());

  const fields = { ...places[0], name: 'Kapali Cove' };
  await act(() => enqueueWrite(createPlaceWrite, { fields, allowDuplicate: false }));

  expect(await screen.findByText('Kapali Cove')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

test('a view is reported for a sent place and not for an unsent one', async () => {
  await renderWithProviders(
    <>
      <ViewCounter placeId="2" />
      <ViewCounter placeId="7c9e6679-7425-40de-944b-e07fc1f90ae7" />
    </>,
  );

  const listViewPaths = () =>
    sentRequests.map(({ path }) => path).filter((path) => path.endsWith('/views'));
  await waitFor(() => expect(listViewPaths()).toEqual(['/places/2/views']));
});
