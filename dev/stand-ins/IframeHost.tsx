import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import type { WebViewHostProps } from '@/platform/types';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;

/** The sandbox leaves the page with no origin, as inline HTML has none in a WebView. */
export function IframeHost({
  ref,
  html,
  onMessage,
  accessibilityLabel,
  style,
  testID,
}: WebViewHostProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, '*'),
    }),
    [],
  );

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
  });

  useEffect(() => {
    const listener = (event: MessageEvent<string>) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <View style={[{ flex: 1 }, style]} testID={testID}>
      <iframe
        ref={iframeRef}
        title={accessibilityLabel}
        sandbox="allow-scripts"
        srcDoc={html.replace(/<script/, `${BRIDGE_SCRIPT}<script`)}
        style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
      />
    </View>
  );
}
