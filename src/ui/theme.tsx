import { memoize } from 'es-toolkit/function/memoize';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK, LIGHT, type Colors } from './palette';

export { MOOD_COLORS, type Colors } from './palette';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 28 } as const;
export const radius = { sm: 12, md: 18, lg: 24, pill: 999 } as const;

/** The smallest thing that a thumb can hit. */
export const TARGET = 44;

const ThemeContext = createContext(LIGHT);

/** Follows the phone unless `scheme` is given. */
export function Theme({ scheme, children }: { scheme?: 'dark'; children: ReactNode }) {
  const phoneScheme = useColorScheme();
  return (
    <ThemeContext value={(scheme ?? phoneScheme) === 'dark' ? DARK : LIGHT}>
      {children}
    </ThemeContext>
  );
}

export const useColors = (): Colors => use(ThemeContext);

/** Makes a hook that gives these styles in the present scheme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T) {
  const stylesFor = memoize((colors: Colors) => StyleSheet.create(build(colors)));
  return function useStyles(): T {
    return stylesFor(useColors());
  };
}
