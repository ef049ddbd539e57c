import { addMonths, daysOfMonth, lastDayOf, monthOf, type DayKey } from './days';

/**
 * The same date some months earlier. The last day of a month also stands for the days that it
 * lacks, which is how 29 February comes round every year.
 */
export function sameDateMonthsAgo(today: DayKey, months: number): DayKey[] {
  const date = today.slice(8);
  const endsMonth = today === lastDayOf(monthOf(today));
  return daysOfMonth(addMonths(monthOf(today), -months)).filter((day) =>
    endsMonth ? day.slice(8) >= date : day.slice(8) === date,
  );
}
