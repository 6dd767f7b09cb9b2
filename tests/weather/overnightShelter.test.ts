import type { CompassPoint } from '@/geo';
import {
  formatCompassPoints,
  formatMissingVariables,
  formatOvernightWind,
  formatVerdict,
} from '@/weather/format';
import { assessOvernightShelter } from '@/weather/overnightShelter';
import { compareForTonight } from '@/weather/tonightOrder';
import type { ShelterPlace } from '@/weather/types';

import { createForecast, type ForecastOptions } from '../../dev/memory-server/weatherFixtures';

// The steps are at 17:00, 20:00, 23:00, 02:00, 05:00 and 08:00 (index 5), then after the period.
const NOW = Date.parse('2027-01-10T17:42:00+02:00');
const WESTERLY: CompassPoint[] = ['SW', 'W', 'NW'];
const PLACE: ShelterPlace = { id: '1', shelterFrom: WESTERLY, estimatedShelterFrom: [] };

function assessShelter(options: ForecastOptions = {}, place: Partial<ShelterPlace> = {}) {
  const forecast = createForecast({ now: NOW, ...options });
  return assessOvernightShelter({ ...PLACE, ...place }, forecast, NOW);
}

const getLabel = (...args: Parameters<typeof assessShelter>) =>
  formatVerdict(assessShelter(...args), false);

const atStep = (stepIndex: number, values: object): ForecastOptions => ({
  values: (index) => (index === stepIndex ? values : {}),
});

describe('the overnight shelter table', () => {
  test.each<[string, string, ForecastOptions]>([
    ['wind of 34 kn', 'Gale forecast', atStep(3, { windKn: 34 })],
    ['gusts of 34 kn', 'Gale forecast', atStep(5, { gustKn: 34 })],
    ['a gale in an old run', 'Gale forecast', { ...atStep(3, { gustKn: 40 }), runAgeHours: 30 }],
    ['a gale in a short run', 'Gale forecast', { ...atStep(1, { gustKn: 40 }), stepCount: 2 }],
    ['a run 24 h old', 'Tonight not known', { runAgeHours: 24 }],
    ['a run that ends before 08:00', 'Tonight not known', { stepCount: 5 }],
    ['a run that starts after now', 'Tonight not known', { now: NOW + 3 * 3_600_000 }],
    ['a step without wind', 'Tonight not known', atStep(2, { windKn: null, windDeg: null })],
    ['climatology only', 'Tonight not known', { stepCount: 0 }],
    ['10 kn from N', 'Open to N from 02:00', atStep(3, { windKn: 10, gustKn: 12, windDeg: 0 })],
    ['gusts of 15 kn from E', 'Open to E now', atStep(0, { windKn: 6, gustKn: 15, windDeg: 90 })],
    ['waves of 1 m from S', 'Open to S from 23:00', atStep(2, { waveM: 1, waveDeg: 180 })],
    ['strong wind from N', 'Open to N from 20:00', atStep(1, { windKn: 25, windDeg: 0 })],
    ['22 kn from a sheltered direction', 'Strong wind', atStep(2, { windKn: 22 })],
    ['gusts of 28 kn from a sheltered direction', 'Strong wind', atStep(2, { gustKn: 28 })],
    ['9 kn, gusts 14, from E', 'Light winds', { values: { windKn: 9, gustKn: 14, windDeg: 90 } }],
    ['21 kn, gusts 27, from NW', 'Sheltered', { values: { windKn: 21, gustKn: 27 } }],
    ['waves under 1 m from S', 'Sheltered', { values: { waveM: 0.9, waveDeg: 180 } }],
    ['a gale after 08:00', 'Sheltered', atStep(6, { windKn: 40 })],
  ])('%s gives "%s"', (_, expectedLabel, options) => {
    expect(getLabel(options)).toBe(expectedLabel);
  });

  test('a place without shelter directions is not known', () => {
    expect(getLabel({}, { shelterFrom: [] })).toBe('Shelter not known');
  });

  test('wind from 90° is sheltered by E', () => {
    expect(getLabel({ values: { windDeg: 90 } }, { shelterFrom: ['E'] })).toBe('Sheltered');
  });

  test('an older run that completes the night makes the result old', () => {
    const forecast = createForecast({ now: NOW });
    const [olderRun] = createForecast({ now: NOW, runAgeHours: 29 }).runs;
    forecast.runs.push({ ...olderRun, startTime: forecast.steps[4].time });

    expect(assessOvernightShelter(PLACE, forecast, NOW)).toMatchObject({ reason: 'oldForecast' });
  });
});

describe('estimated shelter', () => {
  test('gives "Likely sheltered"', () => {
    const place = { shelterFrom: [], estimatedShelterFrom: WESTERLY };

    expect(getLabel({}, place)).toBe('Likely sheltered');
  });

  test('is replaced by the directions that sailors entered', () => {
    expect(getLabel({}, { shelterFrom: ['S'], estimatedShelterFrom: WESTERLY })).toBe(
      'Open to NW now',
    );
  });
});

test.each([
  [{ gustKn: null, waveM: null }, 'No gust or wave forecast'],
  [{ waveDeg: null }, 'No wave direction forecast'],
  [{}, null],
])('the result names what it could not consider: %j', (values, expectedText) => {
  expect(formatMissingVariables(assessShelter(atStep(2, values)).wind!)).toBe(expectedText);
});

test('the summary gives the wind, the gusts, the model and its age', () => {
  expect(formatOvernightWind(assessShelter().wind!, NOW)).toBe(
    'Until 08:00: NW 14 kn, gusts 21. GFS, 5 h old.',
  );
});

test.each<[CompassPoint[], string]>([
  [['N', 'NE', 'W', 'NW'], 'W to NE'],
  [['N', 'NE', 'NW'], 'NW, N and NE'],
  [['W', 'N', 'NE', 'S'], 'N, NE, S and W'],
])('the directions %j read "%s"', (points, expectedText) => {
  expect(formatCompassPoints(points)).toBe(expectedText);
});

test('Tonight orders by prohibition, then shelter, then distance', () => {
  const [sheltered, open] = [assessShelter(), assessShelter({ values: { windDeg: 90 } })];
  const expectedOrder = [
    { shelter: sheltered, hasProhibition: false, distanceMeters: 3000 },
    { shelter: sheltered, hasProhibition: false, distanceMeters: 4000 },
    { shelter: open, hasProhibition: false, distanceMeters: 2000 },
    { shelter: sheltered, hasProhibition: true, distanceMeters: 1000 },
  ];

  expect([...expectedOrder].reverse().sort(compareForTonight)).toEqual(expectedOrder);
});
