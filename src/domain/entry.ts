import { MINUTE_MS, type DayKey } from './days';
import type { Mood } from './mood';
import { utcOffsetIn } from './zones';

export const CONTEXT_STATUSES = ['pending', 'done', 'unavailable', 'removed'] as const;

/** A rule for writing only: an import can bring a fuller day. */
export const MAX_ENTRIES_PER_DAY = 10;

/** Where a moment happened, and under what sky. */
export interface Context {
  lat: number | null;
  lon: number | null;
  placeName: string | null;
  tempC: number | null;
  weatherCode: string | null;
  contextStatus: (typeof CONTEXT_STATUSES)[number];
}

export const NO_CONTEXT = {
  lat: null,
  lon: null,
  placeName: null,
  tempC: null,
  weatherCode: null,
  contextStatus: 'unavailable',
} as const satisfies Context;

export const CONTEXT_FIELDS = Object.keys(NO_CONTEXT) as (keyof Context)[];

export const hasWeather = (context: Context): boolean =>
  context.weatherCode !== null || context.tempC !== null;

export interface Entry extends Context {
  id: string;
  dayKey: DayKey;
  /** The order within its day, from 1. */
  sequence: number;
  createdAt: string;
  updatedAt: string;
  /** Minutes east of UTC at capture; null shows the time in the phone's zone. */
  utcOffsetMin: number | null;
  /** Added to a past day, so its time says nothing about the moment. */
  backfilled: boolean;
  /** `photos/….jpg`. Like the mood, it is null only in imported entries. */
  photoPath: string | null;
  /** `thumbs/….jpg`. */
  thumbPath: string | null;
  mood: Mood | null;
  note: string;
}

/** The minute of the day on the clock where an entry was made. A backfilled entry has none. */
export function minuteOfEntry(entry: Entry, phoneZone: string): number | null {
  if (entry.backfilled) return null;
  const instant = Date.parse(entry.createdAt);
  const wallClock = new Date(
    instant + (entry.utcOffsetMin ?? utcOffsetIn(phoneZone, instant)) * MINUTE_MS,
  );
  return wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
}
