import { act, waitFor } from '@testing-library/react-native';

import { type PlaceView, usePlace } from '@/places/hooks/usePlace';
import { placeIndexState } from '@/places/index/state';
import { createPlaceWrite, editPlaceWrite, type PlaceFields } from '@/places/writes';
import { enqueueWrite } from '@/sync/actions';

import { MEMBER } from '../../dev/memory-server/accounts';
import { createErrorResponse } from '../../dev/memory-server/errors';
import { createPlace, places } from '../../dev/memory-server/placeFixtures';
import { goOffline, goOnline, overrideRoute, sentRequests } from '../support/network';
import { storePlaceIndex } from '../support/places';
import { renderWithProviders } from '../support/render';
import { signInAs } from '../support/session';

function Probe({ placeId, onView }: { placeId: string; onView(view: PlaceView): void }) {
  onView(usePlace(placeId));
  return null;
}

/** Stores the index, runs `beforeOpening`, then renders the hook. */
async function openPlace(placeId: string, beforeOpening = () => {}) {
  const onView = jest.fn();
  const { rerender } = await renderWithProviders(<></>, { user: MEMBER });
  await storePlaceIndex();
  await act(async () => beforeOpening());
  rerender(<Probe placeId={placeId} onView={onView} />);
  return (expected: object) =>
    waitFor(() => expect(onView.mock.lastCall[0]).toMatchObject(expected));
}

function enqueueEdit(changes: Partial<PlaceFields>) {
  const payload = { placeId: '1', placeName: 'Abelike Bay', baseVersion: 2, allowDuplicate: false };
  return act(() => enqueueWrite(editPlaceWrite, { ...payload, changes }));
}

test('a place never opened falls back to its index row offline', async () => {
  const expectView = await openPlace('2', goOffline);

  await expectView({ status: 'partial', reason: 'offline', place: { name: 'Vathi Marina' } });
});

test('a merged id gives its target', async () => {
  Object.assign(places[2], { status: 'merged', mergedInto: '1' });

  const expectView = await openPlace('3');

  await expectView({ status: 'data', place: { id: '1' } });
});

test('a place that the server has hidden is not found and loses its pin', async () => {
  overrideRoute('GET /places/2', () => createErrorResponse(404, 'place_not_found'));

  const expectView = await openPlace('2', () => void (places[1].status = 'hidden'));

  await expectView({ status: 'notFound' });
  await waitFor(() => expect(placeIndexState.content.places).toHaveLength(3));
});

test('an unsent place opens by its UUID, and by the same UUID once sent', async () => {
  await signInAs(MEMBER);
  const fields = createPlace({ id: '', name: 'Kapali Cove' });
  goOffline();
  const entryId = await enqueueWrite(createPlaceWrite, { fields, allowDuplicate: false });
  const expectView = await openPlace(entryId);
  await expectView({ status: 'data', place: { name: 'Kapali Cove', isPending: true } });

  await act(async () => goOnline());

  await expectView({ status: 'data', place: { name: 'Kapali Cove', id: '1001' } });
});

test('a queued edit shows on the place', async () => {
  const expectView = await openPlace('1');
  await expectView({ status: 'data' });
  await act(async () => goOffline());

  await enqueueEdit({ seabed: 'weed' });

  await expectView({ hasPendingEdit: true, place: { seabed: 'weed', depthMinM: 5 } });
});

test('queued edits of one place are sent as one', async () => {
  await openPlace('1', goOffline);
  await enqueueEdit({ seabed: 'weed', vhfChannel: '9' });
  await enqueueEdit({ seabed: 'mud' });

  await act(async () => goOnline());

  await waitFor(() => expect(places[0].version).toBe(3));
  expect(sentRequests.filter(({ method }) => method === 'PATCH').map(({ body }) => body)).toEqual([
    { seabed: 'mud', vhfChannel: '9', baseVersion: 2, allowDuplicate: false },
  ]);
});
