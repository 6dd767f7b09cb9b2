import type { FrameLocator, Page, Route } from '@playwright/test';

import { BLANK_PAGE_PATH } from '../../dev/stack/preview';
import {
  DEVICE_SETTINGS_KEY,
  type DeviceLog,
  type DeviceSettings,
  TOKEN_KEY,
} from '../../dev/stand-ins/deviceSettings';
import type { Member } from './server';
import { getStack } from './stack';

type Boat = { lat: number; lon: number; headingDeg?: number | null; accuracyM?: number };

export type OpenOptions = {
  member?: Member;
  boat?: Boat;
  device?: Partial<DeviceSettings>;
  isFirstRun?: boolean;
};

const BAY_OF_PALMA = { lat: 39.5, lon: 2.6 };

const toBoatPosition = (boat: Boat) => ({ headingDeg: 245, accuracyM: 12, ...boat });
const serializeState = (value: object) => JSON.stringify({ version: 1, value });

function createStorageItems({ member, boat, device, isFirstRun }: OpenOptions) {
  const settings = {
    apiUrl: getStack().apiUrl,
    boat: toBoatPosition(boat ?? BAY_OF_PALMA),
    ...device,
  };
  return {
    [DEVICE_SETTINGS_KEY]: JSON.stringify(settings),
    ...(!isFirstRun && { 'state:notice': serializeState({ isAccepted: true }) }),
    ...(member && {
      [TOKEN_KEY]: member.token,
      'state:session': serializeState({ user: member.user, expiredUserId: null }),
    }),
  };
}

/** A phone keeps its app code with no signal, so the preview's files bypass the offline switch. */
async function serveWhileOffline(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}

/** One simulated phone that runs the preview. */
export class PreviewApp {
  /** The page inside the WebView. */
  readonly map: FrameLocator;

  constructor(
    readonly page: Page,
    private readonly fontScale = 1,
  ) {
    this.map = page.frameLocator('iframe:visible');
  }

  /** Launches the app at `path`. A later call keeps what the app has stored. */
  async open(path = '/', options: OpenOptions = {}): Promise<void> {
    const { previewUrl } = getStack();
    await this.page.goto(previewUrl + BLANK_PAGE_PATH);
    await this.page.evaluate(
      (items) => Object.entries(items).forEach(([key, value]) => localStorage.setItem(key, value)),
      createStorageItems({ ...options, device: { fontScale: this.fontScale, ...options.device } }),
    );
    await this.page.goto(previewUrl + path);
  }

  /** Quits and launches the app, at `path` or else on the current screen. */
  async restart(path?: string): Promise<void> {
    await (path ? this.page.goto(getStack().previewUrl + path) : this.page.reload());
  }

  async goOffline(): Promise<void> {
    await this.page.context().route(`${getStack().previewUrl}/**`, serveWhileOffline);
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  async updateDevice(changes: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate((values) => window.device.update(values), changes);
  }

  setBoat(boat: Boat): Promise<void> {
    return this.updateDevice({ boat: toBoatPosition(boat) });
  }

  getDeviceLog(): Promise<DeviceLog> {
    return this.page.evaluate(() => window.device.log);
  }

  /** Leaves the API requests whose path matches unanswered, for a loading state. */
  stallRequests(pathPattern: RegExp): Promise<void> {
    return this.interceptRequests(pathPattern, () => {});
  }

  /** Answers the API requests whose path matches with `json`, for an empty or error state. */
  stubRequests(pathPattern: RegExp, json: unknown, status = 200): Promise<void> {
    const headers = { 'Access-Control-Allow-Origin': getStack().previewUrl };
    return this.interceptRequests(pathPattern, (route) => route.fulfill({ status, json, headers }));
  }

  failRequests(pathPattern: RegExp): Promise<void> {
    const body = { code: 'unavailable', message: 'Stubbed', fieldErrors: [], details: null };
    return this.stubRequests(pathPattern, body, 503);
  }

  /** Undoes `stallRequests`, `stubRequests` and `failRequests`. */
  restoreRequests(): Promise<void> {
    return this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  private async interceptRequests(pathPattern: RegExp, handle: (route: Route) => unknown) {
    const { apiUrl } = getStack();
    await this.page.route((url) => url.origin === apiUrl && pathPattern.test(url.pathname), handle);
  }
}
