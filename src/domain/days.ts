// Days are calendar dates, reckoned in UTC: local Date getters would bring in daylight saving and
// the zone offset that Hermes caches across travel.

/** A Gregorian date, `YYYY-MM-DD`. Keys sort as their days do. */
export type DayKey = string;

/** `YYYY-MM`. */
export type MonthKey = string;

/** Inclusive at both ends. */
export interface DayRange {
  first: DayKey;
  last: DayKey;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Midnight UTC of a day, for formatters set to UTC. */
export const dayToDate = (day: DayKey): Date => new Date(`${day}T00:00:00Z`);

/** Days since 1970-01-01. */
export const dayNumber = (day: DayKey): number => dayToDate(day).getTime() / DAY_MS;

/** The day that a clock set to this offset shows at an instant. */
export const dayAtOffset = (instant: number, utcOffsetMin: number): DayKey =>
  new Date(instant + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 10);

export const addDays = (day: DayKey, count: number): DayKey =>
  dayAtOffset((dayNumber(day) + count) * DAY_MS, 0);

export function isDayKey(value: unknown): value is DayKey {
  if (typeof value !== 'string' || !/^\d{4}-\d{2}-\d{2}$/.test(value)) return false;
  return !Number.isNaN(dayNumber(value)) && addDays(value, 0) === value;
}

type DatePart = number | string;

/** `month` is one-based. Returns null unless the parts form a valid date with a four-digit year. */
export function buildDayKey(year: DatePart, month: DatePart, day: DatePart): DayKey | null {
  const dayKey = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return isDayKey(dayKey) ? dayKey : null;
}

/** 0 is Sunday. */
export const weekdayOf = (day: DayKey): number => dayToDate(day).getUTCDay();

export const getDayOfMonth = (day: DayKey): number => Number(day.slice(8));

export const monthOf = (day: DayKey): MonthKey => day.slice(0, 7);

export const yearOf = (dayOrMonth: DayKey | MonthKey): number => Number(dayOrMonth.slice(0, 4));

export const firstDayOf = (month: MonthKey): DayKey => `${month}-01`;

export const lastDayOf = (month: MonthKey): DayKey => addDays(firstDayOf(addMonths(month, 1)), -1);

export function addMonths(month: MonthKey, count: number): MonthKey {
  const date = dayToDate(firstDayOf(month));
  return monthOf(dayAtOffset(date.setUTCMonth(date.getUTCMonth() + count), 0));
}

export function monthsOfYear(year: number): MonthKey[] {
  const january = `${String(year).padStart(4, '0')}-01`;
  return Array.from({ length: 12 }, (_, index) => addMonths(january, index));
}

export function daysOfMonth(month: MonthKey): DayKey[] {
  const length = getDayOfMonth(lastDayOf(month));
  return Array.from({ length }, (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`);
}

/** A month as rows of seven, with null before its first day and after its last. */
export function weeksOfMonth(month: MonthKey, firstWeekday: number): (DayKey | null)[][] {
  const days = daysOfMonth(month);
  const lead = (weekdayOf(firstDayOf(month)) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, column) => days[week * 7 + column - lead] ?? null),
  );
}
