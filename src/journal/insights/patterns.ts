import { orderBy } from 'es-toolkit/array/orderBy';
import { sql } from 'kysely';

import { weekdayOf, type DayRange } from '@/domain/days';
import { findPattern, type MoodGroup, type PatternRow } from '@/domain/patterns';
import { getCommonWeatherCode } from '@/domain/weather';

import type { MoodDay } from '../entries/day-summaries';
import type { Journal } from '../journal';

const MAX_PLACE_COUNT = 6;

export interface Patterns {
  /** Keyed by weekday, where 0 is Sunday. */
  weekday: PatternRow<number>[];
  /** Keyed by common weather code, most frequent first. */
  weather: PatternRow<string>[];
  /** Keyed by place name, most frequent first. */
  place: PatternRow<string>[];
}

async function readMoodGroups(
  { db }: Journal,
  column: 'weatherCode' | 'placeName',
  range: DayRange,
) {
  const { rows } = await sql<MoodGroup<string>>`
    select ${sql.ref(column)} as key, count(*) as moodCount, sum(mood) as moodSum,
      min(dayKey) as firstDay, max(dayKey) as lastDay
    from entries
    where dayKey between ${range.first} and ${range.last} and mood is not null and key <> ''
    group by key`.execute(db);
  return rows;
}

const sortByFrequency = (rows: PatternRow<string>[]) =>
  orderBy(rows, ['moodCount', 'key'], ['desc', 'asc']);

/** `days` must be the summaries of `range`. */
export async function readPatterns(
  journal: Journal,
  range: DayRange,
  days: readonly MoodDay[],
): Promise<Patterns> {
  const placeGroups = await readMoodGroups(journal, 'placeName', range);
  const codeGroups = await readMoodGroups(journal, 'weatherCode', range);
  const weatherGroups = codeGroups.map((group) => ({
    ...group,
    key: getCommonWeatherCode(group.key),
  }));
  const weekdayGroups = days.map(({ dayKey, moodCount, moodSum }) => ({
    key: weekdayOf(dayKey),
    moodCount,
    moodSum,
    firstDay: dayKey,
    lastDay: dayKey,
  }));
  return {
    weekday: findPattern(weekdayGroups),
    weather: sortByFrequency(findPattern(weatherGroups)),
    place: sortByFrequency(findPattern(placeGroups)).slice(0, MAX_PLACE_COUNT),
  };
}
