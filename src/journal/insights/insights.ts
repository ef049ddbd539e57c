import { addDays, type DayKey, type DayRange } from '@/domain/days';
import { MOODS, type Mood } from '@/domain/mood';

import { hasMood, readDaySummaries, type DaySummary, type MoodDay } from '../entries/day-summaries';
import type { Journal } from '../journal';
import { readPatterns, type Patterns } from './patterns';

/** Lengths in days. A period ends today. */
export const PERIODS = [30, 90, 365] as const;

export type Period = (typeof PERIODS)[number];

export const MIN_CHART_DAY_COUNT = 2;

export interface Insights {
  period: Period;
  range: DayRange;
  /** In ascending order. */
  days: MoodDay[];
  /** The number of entries with each mood. */
  moodCounts: Record<Mood, number>;
  patterns: Patterns;
  /** True if the whole journal has fewer than `MIN_CHART_DAY_COUNT` days. */
  isNewJournal: boolean;
}

export interface YearSummary {
  year: number;
  /** In ascending order, up to today. */
  days: DaySummary[];
}

function countMoods({ db }: Journal, range: DayRange) {
  return db
    .selectFrom('entries')
    .select(({ fn }) =>
      MOODS.map((mood) => fn.countAll<number>().filterWhere('mood', '=', mood).as(`${mood}`)),
    )
    .where((entry) => entry.between('dayKey', range.first, range.last))
    .executeTakeFirstOrThrow();
}

async function isNewJournal({ db }: Journal, today: DayKey): Promise<boolean> {
  const days = await db
    .selectFrom('entries')
    .select('dayKey')
    .distinct()
    .where('dayKey', '<=', today)
    .limit(MIN_CHART_DAY_COUNT)
    .execute();
  return days.length < MIN_CHART_DAY_COUNT;
}

export async function readInsights(
  journal: Journal,
  period: Period,
  today: DayKey,
): Promise<Insights> {
  const range = { first: addDays(today, 1 - period), last: today };
  const days = (await readDaySummaries(journal, range)).filter(hasMood);
  return {
    period,
    range,
    days,
    moodCounts: await countMoods(journal, range),
    patterns: await readPatterns(journal, range, days),
    isNewJournal: await isNewJournal(journal, today),
  };
}

export async function readYearSummary(
  journal: Journal,
  year: number,
  today: DayKey,
): Promise<YearSummary> {
  const yearKey = String(year).padStart(4, '0');
  const days = await readDaySummaries(journal, {
    first: `${yearKey}-01-01`,
    last: `${yearKey}-12-31`,
  });
  return { year, days: days.filter(({ dayKey }) => dayKey <= today) };
}
