import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { WelcomeScreen } from '@/notice/screens/WelcomeScreen';
import { useIsNoticeAccepted } from '@/notice/store';
import { AppTheme } from '@/shell/components/AppTheme';
import { ToastHost } from '@/ui';
import { fontAssets } from '@/ui/theme/fonts';

/**
 * The welcome screen replaces the navigator instead of being a route. The router keeps the initial
 * URL until the navigator mounts, so a deep link survives and no permission prompt covers the notice.
 */
export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isNoticeAccepted = useIsNoticeAccepted();
  // After a font error the system font is used.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      void hideAsync();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <AppTheme>
      {isNoticeAccepted ? <Stack screenOptions={{ headerShown: false }} /> : <WelcomeScreen />}
      <ToastHost />
    </AppTheme>
  );
}
