import { listenToApp, sendToApp } from '@/map-page/page/bridge';
import { MapPage } from '@/map-page/page/MapPage';

let page: MapPage | undefined;

listenToApp((message) => {
  if (message.type === 'init') page ??= new MapPage(message);
  else page?.handleMessage(message);
});
sendToApp({ type: 'ready' });
