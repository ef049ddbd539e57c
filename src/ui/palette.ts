// Free of React Native, because a backup's web page uses these too.
import type { Mood } from '@/domain/mood';

export const LIGHT = {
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

export const DARK: Colors = {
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
