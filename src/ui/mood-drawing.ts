import type { Mood } from '@/domain/mood';

import { MOOD_INK } from './palette';

const EYES =
  'M16 19a1.2 1.2 0 1 0 2.4 0a1.2 1.2 0 1 0-2.4 0M29.6 19a1.2 1.2 0 1 0 2.4 0a1.2 1.2 0 1 0-2.4 0';

/** On a 48-unit square. */
const EXPRESSIONS: Record<Mood, string> = {
  1: 'M15.5 35q8.5-11 17 0M12.5 14.5l6-2.5M35.5 14.5l-6-2.5',
  2: 'M16.5 33q7.5-6 15 0',
  3: 'M17 31h14',
  4: 'M16 29q8 8 16 0',
  5: 'M15.5 27.5h17c-1 11.5-16 11.5-17 0z',
};

export const moodDrawing = (mood: Mood) => ({
  d: EYES + EXPRESSIONS[mood],
  fill: mood === 5 ? MOOD_INK : 'none',
  stroke: MOOD_INK,
  strokeWidth: 2.8,
});
