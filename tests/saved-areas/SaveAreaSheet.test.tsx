import { fireEvent, screen } from '@testing-library/react-native';

import { SaveAreaSheet } from '@/saved-areas/components/SaveAreaSheet';
import { areaState } from '@/saved-areas/store';

import { createErrorResponse } from '../../dev/memory-server/errors';
import { tileInventory } from '../../dev/memory-server/routes/tiles';
import { fakeAdapters } from '../support/fakeAdapters';
import { overrideRoute } from '../support/network';
import { storePlaceIndex } from '../support/places';
import { renderWithProviders } from '../support/render';
import { countBundleRequests, MEGANISI } from './support';

const renderSheet = () =>
  renderWithProviders(<SaveAreaSheet bounds={MEGANISI} isOpen onClose={jest.fn()} />);

test('the size is shown before anything is downloaded', async () => {
  await renderSheet();

  expect(await screen.findByRole('button', { name: 'Download · about 5 kB' })).toBeOnTheScreen();
  expect(screen.getByText('3 places')).toBeOnTheScreen();
  expect(countBundleRequests()).toBe(0);
});

test('the default name comes from the most popular place', async () => {
  await renderSheet();

  await storePlaceIndex();

  expect(await screen.findByDisplayValue('Around Abelike Bay')).toBeOnTheScreen();
});

test('fine imagery is saved when it is ticked', async () => {
  tileInventory.push({ key: 'imagery-ionian/14/1/1', byteCount: 2_000_000 });
  await renderSheet();

  fireEvent.press(await screen.findByRole('checkbox', { name: /Include fine imagery/ }));
  fireEvent.press(screen.getByRole('button', { name: /^Download/ }));

  expect(areaState.areas).toMatchObject([{ includesImagery: true }]);
  await screen.findByRole('button', { name: 'Done' });
});

test('an area over the limit states the limit', async () => {
  overrideRoute('GET /areas/inventory', () => createErrorResponse(422, 'area_too_large'));

  await renderSheet();

  expect(await screen.findByText(/up to 1,000 places/)).toBeOnTheScreen();
});

test('too little free space disables the download', async () => {
  jest.spyOn(fakeAdapters.fileStore, 'getFreeBytes').mockResolvedValue(1_000_000);

  await renderSheet();

  expect(await screen.findByText(/Your phone is too full. Free 19 MB/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Download/ })).toBeDisabled();
});
