import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, COLORS, type Scheme } from '@/constants/colors';

export type ThemeMode = Scheme | 'system';

interface Theme {
  scheme: Scheme;
  colors: Colors;
}

const THEMES: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: COLORS.light },
  dark: { scheme: 'dark', colors: COLORS.dark },
};

// A plain context, because providers from create-context-hook take no props.
const ThemeContext = createContext(THEMES.light);

/** Nest one with `mode="dark"` to keep a waking screen dark in both themes. */
export function ThemeProvider({ mode, children }: { mode: ThemeMode; children: ReactNode }): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeContext value={THEMES[mode === 'system' ? system : mode]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for styles that depend on the colours. Each scheme's are built once, on first use. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets = new Map<Scheme, T>();

  function sheetFor(scheme: Scheme): T {
    const sheet = sheets.get(scheme) ?? StyleSheet.create(build(COLORS[scheme]));
    sheets.set(scheme, sheet);
    return sheet;
  }

  return function useStyles(): T {
    return sheetFor(useTheme().scheme);
  };
}
