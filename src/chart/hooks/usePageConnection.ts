import { useCallback, useEffect, useRef, useState } from 'react';

import type { AppMessage, InitMessage } from '@/map-page/protocol';
import type { WebViewHandle } from '@/platform/types';

type PageConnection = {
  postText(text: string): void;
  /** 0 until the page is first ready. It rises each time the WebView loads the page again. */
  loadCount: number;
};

export function usePageConnection() {
  const webViewRef = useRef<WebViewHandle>(null);
  const [loadCount, setLoadCount] = useState(0);

  const postText = useCallback((text: string) => webViewRef.current?.postMessage(text), []);
  const sendToPage = useCallback(
    (message: AppMessage) => postText(serializeMessage(message)),
    [postText],
  );

  function initializePage(message: InitMessage): void {
    sendToPage(message);
    setLoadCount((count) => count + 1);
  }

  return { webViewRef, sendToPage, initializePage, connection: { postText, loadCount } };
}

export function serializeMessage(message: AppMessage): string {
  return JSON.stringify(message);
}

/** Posts a serialized message when it changes, and again each time the page has loaded. */
export function usePageState({ postText, loadCount }: PageConnection, text: string): void {
  useEffect(() => {
    if (loadCount > 0) postText(text);
  }, [postText, loadCount, text]);
}
