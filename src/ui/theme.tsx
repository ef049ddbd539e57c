import { memoize } from 'es-toolkit/function/memoize';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import type { Mood } from '@/domain/mood';

const LIGHT = {
  background: '#FAF6F0',
  card: '#FFFFFF',
  text: '#2A211B',
  muted: '#6E6258',
  line: '#E8E0D5',
  accent: '#B4451F',
  accentSoft: '#F8E9E0',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  scrim: '#17131080',
};

export type Colors = typeof LIGHT;

const DARK: Colors = {
  background: '#171310',
  card: '#241E1A',
  text: '#F4EDE4',
  muted: '#AFA296',
  line: '#3A312A',
  accent: '#F0916A',
  accentSoft: '#38251C',
  onAccent: '#171310',
  danger: '#FF9C92',
  scrim: '#000000B3',
};

export const MOOD_COLORS: Record<Mood, string> = {
  1: '#8E7CC3',
  2: '#6FA3D6',
  3: '#C9BFAE',
  4: '#86C28B',
  5: '#F4BE45',
};

/** Draws on a mood's colour, in both schemes. */
export const MOOD_INK = LIGHT.text;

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
