import { sql } from 'kysely';

import type { DayKey, DayRange } from '@/domain/days';

import type { Journal } from '../journal';

export interface DaySummary {
  dayKey: DayKey;
  entryCount: number;
  /** The number of entries that have a mood. */
  moodCount: number;
  moodSum: number;
  average: number | null;
  /** The day's first entry with a photo, or its first entry if none has one. */
  coverEntryId: string;
  thumbPath: string | null;
}

export type MoodDay = DaySummary & { average: number };

export const hasMood = (day: DaySummary): day is MoodDay => day.average !== null;

/** Returns one row for each day in `range` that has entries, in ascending order. */
export async function readDaySummaries({ db }: Journal, range: DayRange): Promise<DaySummary[]> {
  // With exactly one min() aggregate, SQLite takes `id` and `thumbPath` from the minimum's row.
  const { rows } = await sql<DaySummary>`
    select dayKey, count(*) as entryCount,
      count(mood) as moodCount, total(mood) as moodSum, avg(mood) as average,
      id as coverEntryId, thumbPath, min(sequence + (thumbPath is null) * 1e12) as coverRank
    from entries where dayKey between ${range.first} and ${range.last}
    group by dayKey order by dayKey`.execute(db);
  return rows;
}
