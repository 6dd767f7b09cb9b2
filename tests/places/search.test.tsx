import { screen } from '@testing-library/react-native';

import { searchPlaces } from '@/places/search/searchPlaces';
import { usePlaceSearch } from '@/places/search/usePlaceSearch';
import { compareByName } from '@/places/sorting';
import { Text } from '@/ui';

import { createPlace, places } from '../../dev/memory-server/placeFixtures';
import { neverRespond, overrideRoute } from '../support/network';
import { storePlaceIndex } from '../support/places';
import { renderWithProviders } from '../support/render';

const NAMES = ['Cala d’Or', 'Göcek', 'Kızılada', '100% Bay', '100 Palms', 'Vathi Marina', 'Πόρος'];

function searchNames(names: string[], text: string): string[] {
  const namedPlaces = names.map((name) => createPlace({ id: name, name }));
  return searchPlaces(namedPlaces, text).map(({ name }) => name);
}

function SearchResults({ text }: { text: string }) {
  return usePlaceSearch(text).places.map(({ id, name }) => <Text key={id}>{name}</Text>);
}

test.each([
  ["cala d'or", ['Cala d’Or']],
  ['gocek', ['Göcek']],
  ['kizilada', ['Kızılada']],
  ['poros', ['Πόρος']],
  ['marina vathi', ['Vathi Marina']],
  ['100%', ['100% Bay']],
  ['%', []],
  ['.*', []],
])('the offline search for %s finds %j', (text, expected) => {
  expect(searchNames(NAMES, text)).toEqual(expected);
});

test('an exact name ranks above a word prefix above a substring', () => {
  expect(searchNames(['Sporos', 'Nea Poros Bay', 'Poros'], 'poros')).toEqual([
    'Poros',
    'Nea Poros Bay',
    'Sporos',
  ]);
});

test('stored matches do not wait for the server', async () => {
  overrideRoute('GET /places', neverRespond);
  await renderWithProviders(<SearchResults text="vathi" />);

  await storePlaceIndex();

  expect(await screen.findByText('Vathi Marina')).toBeOnTheScreen();
});

test('the server adds the matches for a typo', async () => {
  overrideRoute('GET /places', () => Response.json({ items: [places[1]], isTruncated: false }));

  await renderWithProviders(<SearchResults text="vathy" />);

  expect(await screen.findByText('Vathi Marina')).toBeOnTheScreen();
});

test('names sort without regard to case and accents', () => {
  const namedItems = ['Île Rousse', 'Zlarin', 'ibiza'].map((name) => ({ name }));

  expect(namedItems.sort(compareByName).map(({ name }) => name)).toEqual([
    'ibiza',
    'Île Rousse',
    'Zlarin',
  ]);
});
