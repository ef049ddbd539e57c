import { memoize } from 'es-toolkit/function/memoize';
import type { TFunction } from 'i18next';

import type { Region } from '@/device/system';
import {
  addDays,
  dayToDate,
  firstDayOf,
  MINUTE_MS,
  yearOf,
  type DayKey,
  type MonthKey,
} from '@/domain/days';
import type { Context } from '@/domain/entry';
import { MOOD_NAMES, type Mood } from '@/domain/mood';
import { wholeDegrees, type TempUnit } from '@/domain/temperature';
import { skyOf } from '@/domain/weather';

type Styles = Record<string, Intl.DateTimeFormatOptions>;

const DAY_STYLES = {
  /** 3 Jun */
  brief: { day: 'numeric', month: 'short' },
  /** Wed 3 Jun */
  briefWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 3 June */
  plain: { day: 'numeric', month: 'long' },
  /** 3 June 2026 */
  withYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Wed 3 June */
  shortWeekday: { weekday: 'short', day: 'numeric', month: 'long' },
  /** Wednesday 3 June */
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Styles;

const MONTH_STYLES = {
  narrow: { month: 'narrow' },
  short: { month: 'short' },
  shortWithYear: { month: 'short', year: 'numeric' },
  withYear: { month: 'long', year: 'numeric' },
} satisfies Styles;

const WEEKDAY_STYLES = {
  narrow: { weekday: 'narrow' },
  short: { weekday: 'short' },
  long: { weekday: 'long' },
} satisfies Styles;

const BYTES_IN = { kB: 1e3, MB: 1e6, GB: 1e9 };

const A_SUNDAY = '2023-01-01';

/** Puts the journal's values into words, in the app's language and the phone's conventions. */
export function createFormat(locale: string, region: Region, t: TFunction) {
  // Formatters are slow to build. All are in UTC, where day keys and wall-clock minutes live.
  const formatter = memoize(
    (style: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale, { ...style, calendar: 'gregory', timeZone: 'UTC' }),
  );
  const numberFormatter = memoize(
    (decimals: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      }),
  );
  const uses24HourClock =
    region.uses24HourClock ?? !formatter({ hour: 'numeric' }).resolvedOptions().hour12;
  const timeStyle: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

  const day = (key: DayKey, style: keyof typeof DAY_STYLES) =>
    formatter(DAY_STYLES[style]).format(dayToDate(key));

  const sky = (weatherCode: string | null) => t(`context.sky.${skyOf(weatherCode)}`);
  const temperature = (tempC: number, unit: TempUnit) => `${wholeDegrees(tempC, unit)}°${unit}`;

  /** "Today" or "Yesterday", if the day is either. */
  function nearDay(key: DayKey, today: DayKey): string | null {
    if (key === today) return t('common.today');
    return key === addDays(today, -1) ? t('common.yesterday') : null;
  }

  const distantDay = (key: DayKey, today: DayKey) =>
    day(key, yearOf(key) === yearOf(today) ? 'shortWeekday' : 'withYear');

  return {
    firstWeekday: region.firstWeekday,
    /** The week in the region's order; 0 is Sunday. */
    weekdays: Array.from({ length: 7 }, (_, index) => (region.firstWeekday + index) % 7),
    defaultTempUnit: region.tempUnit,
    uses24HourClock,

    day,
    /** The shortest name that leaves no doubt which day is meant. */
    relativeDay: (key: DayKey, today: DayKey) => nearDay(key, today) ?? distantDay(key, today),
    /** The same, but always with a date: "Today, 3 June". */
    namedDay(key: DayKey, today: DayKey) {
      const name = nearDay(key, today);
      return name
        ? t('common.namedDay', { name, date: day(key, 'plain') })
        : distantDay(key, today);
    },
    dayRange: (first: DayKey, last: DayKey) =>
      first === last
        ? day(first, 'withYear')
        : t('common.dayRange', { first: day(first, 'withYear'), last: day(last, 'withYear') }),
    month: (key: MonthKey, style: keyof typeof MONTH_STYLES) =>
      formatter(MONTH_STYLES[style]).format(dayToDate(firstDayOf(key))),
    weekday: (weekday: number, style: keyof typeof WEEKDAY_STYLES) =>
      formatter(WEEKDAY_STYLES[style]).format(dayToDate(addDays(A_SUNDAY, weekday))),
    time: (minuteOfDay: number) => formatter(timeStyle).format(minuteOfDay * MINUTE_MS),
    number: (value: number, decimals = 0) => numberFormatter(decimals).format(value),
    bytes(bytes: number) {
      const unit = bytes >= BYTES_IN.GB ? 'GB' : bytes >= BYTES_IN.MB ? 'MB' : 'kB';
      const size = bytes / BYTES_IN[unit];
      return t(`common.size.${unit}`, { size: numberFormatter(size < 10 ? 1 : 0).format(size) });
    },

    mood: (mood: Mood) => t(`common.mood.${MOOD_NAMES[mood]}`),
    sky,
    degrees: (tempC: number, unit: TempUnit) => `${wholeDegrees(tempC, unit)}°`,
    temperature,
    /** "19°C · Partly cloudy", or as much of it as is known. */
    weather: ({ tempC, weatherCode }: Context, unit: TempUnit) =>
      [tempC !== null && temperature(tempC, unit), weatherCode !== null && sky(weatherCode)]
        .filter(Boolean)
        .join(' · ') || null,
    /** Far from any town, the coordinates stand in for a name. */
    place: ({ placeName, lat, lon }: Context) =>
      placeName ?? (lat === null || lon === null ? null : `${lat.toFixed(2)}, ${lon.toFixed(2)}`),
  };
}

export type Format = ReturnType<typeof createFormat>;
