import { fireEvent, screen } from '@testing-library/react-native';

import { filterPlaces, NO_FILTERS, type PlaceFilters } from '@/places/filters/filters';
import { FilterSheet } from '@/places/filters/FilterSheet';
import { applyFilters, filterState } from '@/places/filters/store';

import { places } from '../../dev/memory-server/placeFixtures';
import { storePlaceIndex } from '../support/places';
import { renderWithProviders } from '../support/render';

async function openSheet(): Promise<void> {
  await renderWithProviders(<FilterSheet isOpen onClose={jest.fn()} />);
  await storePlaceIndex();
}

test.each<[Partial<PlaceFilters>, string[]]>([
  [{ types: ['marina', 'port'] }, ['Vathi Marina', 'Clifton Harbour']],
  [{ services: ['water'] }, ['Vathi Marina', 'Clifton Harbour']],
  [{ services: ['fuel', 'water'] }, ['Clifton Harbour']],
  [{ amenities: ['grocery', 'restaurant'] }, ['Vathi Marina']],
  [{ shelterFrom: ['S', 'W'] }, ['Abelike Bay', 'Port Atheni']],
  [{ shelterFrom: ['NW'] }, ['Abelike Bay']],
  [{ minRating: 0.5 }, ['Abelike Bay']],
  [{ minRating: 5 }, []],
])('the filters %j keep %j', (filters, expected) => {
  const names = filterPlaces(places, { ...NO_FILTERS, ...filters }).map(({ name }) => name);

  expect(names).toEqual(expected);
});

test('the count follows a ticked chip before the filters apply', async () => {
  await openSheet();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Fuel' }));

  expect(screen.getByRole('button', { name: 'Apply · 1 place' })).toBeOnTheScreen();
  expect(filterState).toEqual(NO_FILTERS);
});

test('Apply saves the filters', async () => {
  await openSheet();
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Water' }));

  fireEvent.press(screen.getByRole('button', { name: 'Apply · 2 places' }));

  await screen.findByText('Filters');
  expect(filterState.services).toEqual(['water']);
});

test('Reset clears the saved filters at once', async () => {
  applyFilters({ ...NO_FILTERS, services: ['water'], minRating: 3 });
  await openSheet();

  fireEvent.press(await screen.findByRole('button', { name: 'Reset' }));

  expect(await screen.findByRole('button', { name: 'Apply · 4 places' })).toBeOnTheScreen();
  expect(filterState).toEqual(NO_FILTERS);
});
