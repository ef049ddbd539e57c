import type { Mood } from '@/domain/mood';

import type { MatchedEntry } from './match-entries';

export interface CustomMood {
  name: string;
  newEntryCount: number;
  /** The mood that an earlier import mapped `name` to. */
  previousMood: Mood | null;
}

/** Keyed by `CustomMood.name`. */
export type MoodMapping = ReadonlyMap<string, Mood>;

/** Returns the custom moods that new entries use, most frequent first. */
export function listCustomMoods(matchedEntries: readonly MatchedEntry[]): CustomMood[] {
  const moodsByName = new Map<string, CustomMood>();
  for (const { entry, existingPrimary } of matchedEntries) {
    const name = entry.customMood;
    if (name === undefined) continue;
    const customMood = moodsByName.get(name) ?? { name, newEntryCount: 0, previousMood: null };
    if (existingPrimary) customMood.previousMood = existingPrimary.mood;
    else customMood.newEntryCount++;
    moodsByName.set(name, customMood);
  }
  return [...moodsByName.values()]
    .filter((customMood) => customMood.newEntryCount > 0)
    .sort((left, right) => right.newEntryCount - left.newEntryCount);
}
