import { act } from '@testing-library/react-native';

import type { PageMessage } from '@/map-page/pageMessages';
import type { AppMessage, Viewport } from '@/map-page/protocol';

import { fakeAdapters } from './fakeAdapters';

type MessageOfType<Type> = Extract<AppMessage, { type: Type }>;

export function sendFromMapPage(message: PageMessage): Promise<void> {
  return act(async () => fakeAdapters.webView.sendMessage(JSON.stringify(message)));
}

export function listMapMessages<Type extends AppMessage['type']>(
  type: Type,
): MessageOfType<Type>[] {
  return fakeAdapters.webView.postedMessages
    .map((text): AppMessage => JSON.parse(text))
    .filter((message): message is MessageOfType<Type> => message.type === type);
}

export function getLastMapMessage<Type extends AppMessage['type']>(type: Type) {
  return listMapMessages(type).at(-1);
}

export function getMapPinNames(): string[] {
  return getLastMapMessage('pins')?.columns.names ?? [];
}

/** Acts as a page that has loaded. By default it reports 0.1° around the initial camera. */
export async function loadMapPage(viewport?: Viewport): Promise<void> {
  await sendFromMapPage({ type: 'ready' });
  const { lat, lon, zoom } = getLastMapMessage('init')!.camera;
  const bounds = { west: lon - 0.1, south: lat - 0.1, east: lon + 0.1, north: lat + 0.1 };
  await sendFromMapPage({ type: 'viewport', viewport: viewport ?? { lat, lon, zoom, bounds } });
}
