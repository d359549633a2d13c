import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';
import { metrics } from './metrics';

export interface Theme {
  /** Also the keyboard's appearance. */
  scheme: 'dark' | 'light';
  statusBarStyle: 'dark' | 'light';
  colors: Colors;
}

const themes = {
  dark: { scheme: 'dark', statusBarStyle: 'light', colors: darkColors },
  light: { scheme: 'light', statusBarStyle: 'dark', colors: lightColors },
} satisfies Record<string, Theme>;

const ThemeContext = createContext<Theme>(themes.dark);

interface ThemeProviderProps {
  preference: 'system' | Theme['scheme'];
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return (
    <ThemeContext value={themes[preference === 'system' ? systemScheme : preference]}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(define(themes.dark)),
    light: StyleSheet.create(define(themes.light)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= metrics.wideBreakpoint;
}
