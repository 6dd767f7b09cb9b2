import { createContext, type ReactNode, useContext } from 'react';
import { type StyleSheet, useColorScheme } from 'react-native';

import {
  type Colors,
  type ColorScheme,
  colorsByScheme,
  type Shadows,
  shadowsByScheme,
} from '@/ui/theme/tokens';

export type ThemeSetting = ColorScheme | 'system';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  shadows: Shadows;
}

const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: colorsByScheme.light, shadows: shadowsByScheme.light },
  dark: { scheme: 'dark', colors: colorsByScheme.dark, shadows: shadowsByScheme.dark },
};

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  preference: ThemeSetting;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles of the active theme. `buildStyles` runs once per scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = { light: buildStyles(themes.light), dark: buildStyles(themes.dark) };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
