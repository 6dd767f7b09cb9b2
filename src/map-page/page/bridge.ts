import type { PageMessage } from '@/map-page/pageMessages';
import type { AppMessage } from '@/map-page/protocol';

declare const ReactNativeWebView: { postMessage(text: string): void };

export function sendToApp(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function listenToApp(onMessage: (message: AppMessage) => void): void {
  const listener = (event: Event) => onMessage(JSON.parse((event as MessageEvent<string>).data));
  // iOS dispatches on `window`, and Android on `document`.
  window.addEventListener('message', listener);
  document.addEventListener('message', listener);
}
