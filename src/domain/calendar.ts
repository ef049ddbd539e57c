import { union } from 'es-toolkit/array/union';
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import { monthsOfYear, yearOf, type MonthKey } from './days';

const MIN_PAST_YEARS = 10;
/** Keeps one imported entry with an implausible date from adding thousands of empty years. */
const MAX_PAST_YEARS = 100;

/** Returns `loggedMonths` plus the past months that can be backfilled. Both are newest first. */
export function getSelectableMonths(
  loggedMonths: readonly MonthKey[],
  currentMonth: MonthKey,
): MonthKey[] {
  const currentYear = yearOf(currentMonth);
  const oldestYear = yearOf(loggedMonths.at(-1) ?? currentMonth);
  const pastYearCount = clamp(currentYear - oldestYear, MIN_PAST_YEARS, MAX_PAST_YEARS);
  const pastMonths = range(currentYear - pastYearCount, currentYear + 1)
    .flatMap(monthsOfYear)
    .filter((month) => month <= currentMonth);
  return union(pastMonths, loggedMonths).sort().reverse();
}
