export const MOODS = [1, 2, 3, 4, 5] as const;

export type Mood = (typeof MOODS)[number];

export const MOOD_NAMES = { 1: 'awful', 2: 'bad', 3: 'okay', 4: 'good', 5: 'great' } as const;

/** `average` must be between 1 and 5. It is first rounded to one decimal, as it is displayed. */
export const roundToMood = (average: number): Mood =>
  Math.round(Math.round(average * 10) / 10) as Mood;
