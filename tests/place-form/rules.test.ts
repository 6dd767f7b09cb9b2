import { readFileSync } from 'node:fs';

import coverage from '@/assets/coverage.json';
import { isCovered } from '@/place-form/coverage';
import { parsePhone, parseVhfChannel } from '@/place-form/parsing';
import { createPlaceFormSchema } from '@/place-form/schema';
import { createEditValues, getChanges, toPlaceFields } from '@/place-form/values';

import { places } from '../../dev/memory-server/placeFixtures';

const createValues = (depthUnit: 'm' | 'ft' = 'm') => createEditValues(places[0], {}, depthUnit);

test('the bundled coverage equals the server’s', () => {
  expect(coverage).toEqual(JSON.parse(readFileSync('server/data/coverage.geojson', 'utf8')));
});

test.each([
  ['Palma', 39.56, 2.63, true],
  ['Barbados', 13.1, -59.63, true],
  ['the North Sea', 54.5, 4, false],
  ['the middle of Sicily', 37.55, 14.2, false],
])('coverage of %s', (_, lat, lon, expected) => {
  expect(isCovered({ lat, lon })).toBe(expected);
});

test.each([
  ['+33 (0)4 12 34 56 78', 'FR', { value: '+33412345678' }],
  ['0033 4 12 34 56 78', 'VG', { value: '+33412345678' }],
  ['0596 74 00 00', 'MQ', { value: '+596596740000' }],
  ['Tel: 020/123-456', 'HR', { value: '+38520123456' }],
  ['0596 74 00 00', undefined, { value: '0596 74 00 00' }],
  [' ', 'FR', { value: null }],
  ['12', 'FR', { errorCode: 'invalid_phone' }],
  ['12', undefined, { errorCode: 'invalid_phone' }],
  ['+33412345678 +33612345678', 'FR', { errorCode: 'multiple_phones' }],
])('the phone number %j in %s gives %j', (text, countryCode, expected) => {
  expect(parsePhone(text, countryCode)).toMatchObject(expected);
});

test.each([
  ['Ch. 09', { value: '9' }],
  ['vhf 22a', { value: '22A' }],
  ['16/68', { errorCode: 'multiple_vhf_channels' }],
  ['0', { errorCode: 'invalid_vhf_channel' }],
  ['89', { errorCode: 'invalid_vhf_channel' }],
])('the VHF channel %j gives %j', (text, expected) => {
  expect(parseVhfChannel(text)).toMatchObject(expected);
});

test('a depth takes a decimal comma, and a blank depth is null', () => {
  const fields = toPlaceFields({ ...createValues(), depthMinM: '2,5', depthMaxM: '' });

  expect(fields).toMatchObject({ depthMinM: 2.5, depthMaxM: null });
});

test('a depth in feet is sent in metres, and its rounded neighbour is not sent', () => {
  expect(getChanges({ ...createValues('ft'), depthMinM: '10' })).toEqual({ depthMinM: 3.05 });
});

test.each([
  [{ name: ' A ' }, 'name'],
  [{ depthMinM: '13' }, 'depthMaxM'],
  [{ depthMaxM: '101' }, 'depthMaxM'],
  [{ depthMinM: 'deep' }, 'depthMinM'],
  [{ coordinates: 'near Vathi' }, 'coordinates'],
  [{ description: 'x'.repeat(4001) }, 'description'],
])('invalid value %# is reported on its field', (changes, expectedField) => {
  const { error } = createPlaceFormSchema('GR').safeParse({ ...createValues(), ...changes });

  expect(error?.issues.map(({ path }) => path[0])).toEqual([expectedField]);
});
