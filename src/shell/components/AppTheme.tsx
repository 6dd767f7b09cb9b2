import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';

import { getAdapters } from '@/platform/adapters';
import { useSettings } from '@/settings/store';
import { ThemeProvider, useTheme } from '@/ui';

/** Applies the theme setting to the components, the navigators and the system's bars and dialogs. */
export function AppTheme({ children }: { children: ReactNode }) {
  const { theme } = useSettings();

  useEffect(() => {
    getAdapters().setColorScheme(theme);
  }, [theme]);

  return (
    <ThemeProvider preference={theme}>
      <SystemTheme>{children}</SystemTheme>
    </ThemeProvider>
  );
}

function SystemTheme({ children }: { children: ReactNode }) {
  const { scheme, colors } = useTheme();

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </NavigationThemeProvider>
  );
}
