import type { DayKey } from './days';

/** The shortest period, 30 days, contains every weekday at least four times. */
export const MIN_PATTERN_ENTRY_COUNT = 4;

/** An aggregate over the entries that have a mood and share `key`. */
export interface MoodGroup<Key> {
  key: Key;
  moodCount: number;
  moodSum: number;
  firstDay: DayKey;
  lastDay: DayKey;
}

export interface PatternRow<Key> {
  key: Key;
  moodCount: number;
  average: number;
}

/** Combines groups with equal keys, and drops those whose key is null. */
function mergeGroups<Key>(groups: readonly MoodGroup<Key | null>[]): MoodGroup<Key>[] {
  const groupsByKey = new Map<Key, MoodGroup<Key>>();
  for (const { key, moodCount, moodSum, firstDay, lastDay } of groups) {
    if (key === null) continue;
    const merged = groupsByKey.get(key) ?? { key, moodCount: 0, moodSum: 0, firstDay, lastDay };
    merged.moodCount += moodCount;
    merged.moodSum += moodSum;
    if (firstDay < merged.firstDay) merged.firstDay = firstDay;
    if (lastDay > merged.lastDay) merged.lastDay = lastDay;
    groupsByKey.set(key, merged);
  }
  return [...groupsByKey.values()];
}

/**
 * Returns the average mood of each key that has `MIN_PATTERN_ENTRY_COUNT` entries over more than
 * one day. Returns no rows unless at least two keys qualify, as one row allows no comparison.
 */
export function findPattern<Key>(groups: readonly MoodGroup<Key | null>[]): PatternRow<Key>[] {
  const rows = mergeGroups(groups)
    .filter(
      (group) => group.moodCount >= MIN_PATTERN_ENTRY_COUNT && group.firstDay !== group.lastDay,
    )
    .map(({ key, moodCount, moodSum }) => ({ key, moodCount, average: moodSum / moodCount }));
  return rows.length >= 2 ? rows : [];
}
