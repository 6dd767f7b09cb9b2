import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import {
  createClimatologyForecast,
  createForecast,
  type ForecastOptions,
} from '../../dev/memory-server/weatherFixtures';
import type { PreviewApp } from '../support/PreviewApp';
import { expect, test } from '../support/screenshots';
import { createAnchorage, getPanel, GULF_OF_TRIESTE, waitUntilStored } from '../support/weather';

const HOUR_MS = 3_600_000;
const FORECAST_PATH = /\/forecast$/;
const BOTH_PATHS = /\/(forecast|tides)$/;
const SHELTERED: Partial<Schemas['PlaceCreate']> = { shelterFrom: ['SE', 'S', 'SW', 'W', 'NW'] };
const VLICHO = { lat: 38.685, lon: 20.705 };
const VILLEFRANCHE = { lat: 43.698, lon: 7.318 };
const HAVANA = { lat: 23.09, lon: -82.5 };

interface PanelState {
  name: string;
  panel: Parameters<typeof getPanel>[1];
  /** Text in the panel that shows that the state is reached. */
  text: RegExp;
  place?: Partial<Schemas['PlaceCreate']>;
  intercept?: (app: PreviewApp) => Promise<void>;
}

const stubForecast = (options: ForecastOptions) => (app: PreviewApp) =>
  app.stubRequests(FORECAST_PATH, createForecast(options));

const stubClimatology = (windDeg: number | null) => (app: PreviewApp) =>
  app.stubRequests(FORECAST_PATH, createClimatologyForecast(windDeg));

const failRequests = (app: PreviewApp) => app.failRequests(BOTH_PATHS);
const stallRequests = (app: PreviewApp) => app.stallRequests(BOTH_PATHS);
const stubWindOnly = stubForecast({
  values: { gustKn: null, waveM: null, waveDeg: null, wavePeriodS: null },
});
const stubVariedWind = stubForecast({
  values: (index) => {
    const windKn = 15 + 10 * Math.sin(index / 3);
    return { windKn, gustKn: windKn * 1.4, windDeg: (300 + index * 6) % 360, waveM: windKn / 25 };
  },
});
const stubVeeringWind = stubForecast({ values: (index) => ({ windDeg: index < 1 ? 315 : 0 }) });

// prettier-ignore
const STATES: PanelState[] = [
  { name: 'forecast', panel: 'Weather', text: /GFS run/, intercept: stubVariedWind },
  { name: 'forecast-sample', panel: 'Weather', text: /Sample data/ },
  { name: 'forecast-old-run', panel: 'Weather', text: /Old forecast/, intercept: stubForecast({ runAgeHours: 50 }) },
  { name: 'forecast-missing-variables', panel: 'Weather', text: /GFS run/, intercept: stubWindOnly },
  { name: 'climatology', panel: 'Weather', text: /Typical for/, intercept: stubClimatology(77) },
  { name: 'climatology-variable', panel: 'Weather', text: /Variable/, intercept: stubClimatology(null) },
  { name: 'panels-loading', panel: 'Weather', text: /Weather/, intercept: stallRequests },
  { name: 'panels-error', panel: 'Weather', text: /could not be loaded/, intercept: failRequests },
  { name: 'tide', panel: 'Tide', text: /Trieste/, place: GULF_OF_TRIESTE },
  { name: 'tide-subordinate', panel: 'Tide', text: /Derived from/, place: HAVANA },
  { name: 'tide-no-data', panel: 'Tide', text: /No tide data/ },
  { name: 'tonight-sheltered', panel: 'Shelter', text: /Sheltered tonight/, intercept: stubForecast({}) },
  { name: 'tonight-estimated', panel: 'Shelter', text: /Likely sheltered/, place: VILLEFRANCHE, intercept: stubForecast({}) },
  { name: 'tonight-all-round-sample', panel: 'Shelter', text: /all directions/, place: VLICHO },
  { name: 'tonight-open', panel: 'Shelter', text: /Open to N from/, intercept: stubVeeringWind },
  { name: 'tonight-waves', panel: 'Shelter', text: /Waves of 1 m/, intercept: stubForecast({ values: { waveM: 1.4, waveDeg: 45 } }) },
  { name: 'tonight-strong-wind', panel: 'Shelter', text: /Strong wind/, intercept: stubForecast({ values: { windKn: 24, gustKn: 31 } }) },
  { name: 'tonight-gale', panel: 'Shelter', text: /Gale forecast/, intercept: stubForecast({ values: { windKn: 31, gustKn: 42 } }) },
  { name: 'tonight-light-winds', panel: 'Shelter', text: /Light winds/, intercept: stubForecast({ values: { windKn: 5, gustKn: 8 } }) },
  { name: 'tonight-missing-variables', panel: 'Shelter', text: /No gust or wave/, intercept: stubWindOnly },
  { name: 'tonight-no-directions', panel: 'Shelter', text: /Until 08:00/, place: GULF_OF_TRIESTE },
  { name: 'tonight-no-forecast', panel: 'Shelter', text: /No forecast covers/, intercept: stubClimatology(77) },
  { name: 'tonight-old-run', panel: 'Shelter', text: /over 24 hours old/, intercept: stubForecast({ runAgeHours: 50 }) },
  { name: 'tonight-loading', panel: 'Shelter', text: /Checking tonight/, intercept: stallRequests },
];

async function showPanel(page: Page, name: PanelState['panel'], text: RegExp): Promise<void> {
  const panel = getPanel(page, name);
  await expect(panel.getByText(text).first()).toBeVisible();
  await panel.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

for (const { name, panel, text, place = SHELTERED, intercept } of STATES) {
  test(name, async ({ app, page, capture }) => {
    await intercept?.(app);
    await app.open(await createAnchorage(place));
    await showPanel(page, panel, text);
    await capture(name);
  });
}

test('offline with stored data', async ({ app, page, capture }) => {
  await page.clock.install();
  await app.open(await createAnchorage(GULF_OF_TRIESTE));
  await waitUntilStored(page, 'forecast');
  await waitUntilStored(page, 'tides');
  await app.goOffline();

  await page.clock.fastForward(4 * HOUR_MS);
  await showPanel(page, 'Weather', /Stale/);
  await capture('forecast-stale');
  await showPanel(page, 'Tide', /Fetched/);
  await capture('tide-stored');

  await page.clock.fastForward(15 * 24 * HOUR_MS);
  await showPanel(page, 'Tide', /run out/);
  await capture('panels-expired');
});

test('offline without stored data', async ({ app, page, capture }) => {
  await failRequests(app);
  await app.open(await createAnchorage(SHELTERED));
  await showPanel(page, 'Weather', /could not be loaded/);
  await app.restoreRequests();
  await app.goOffline();
  await app.restart();

  await showPanel(page, 'Weather', /Forecast unavailable offline/);
  await capture('panels-offline');
  await showPanel(page, 'Shelter', /not on your phone/);
  await capture('tonight-offline');
});
