import { type ReactElement, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebViewHostProps } from '@/platform/types';

/** The URL that both platforms give to inline HTML. */
const INLINE_PAGE_URL = 'about:blank';

export function NativeWebViewHost({
  ref,
  html,
  onMessage,
  accessibilityLabel,
  style,
  testID,
}: WebViewHostProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [processCount, setProcessCount] = useState(0);
  const source = useMemo(() => ({ html }), [html]);
  const remountWebView = () => setProcessCount((count) => count + 1);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }),
    [],
  );

  return (
    <WebView
      key={processCount}
      ref={webViewRef}
      source={source}
      // A URL outside the list would open in the browser, so every URL goes to the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_PAGE_URL}
      setSupportMultipleWindows={false}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      allowsLinkPreview={false}
      textInteractionEnabled={false}
      setBuiltInZoomControls={false}
      textZoom={100}
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      accessibilityLabel={accessibilityLabel}
      containerStyle={style}
      style={styles.webView}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
