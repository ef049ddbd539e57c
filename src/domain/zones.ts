import { memoize } from 'es-toolkit/function/memoize';

import { DAY_MS, dayAtOffset, dayToDate, MINUTE_MS, type DayKey } from './days';

const wallClockIn = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    }),
);

/** Minutes east of UTC. Throws a RangeError for an unknown zone. */
export function utcOffsetIn(timeZone: string, instant: number): number {
  const parts = wallClockIn(timeZone).formatToParts(instant);
  const part = (type: string) => Number(parts.find((each) => each.type === type)?.value);
  const wall = Date.UTC(
    part('year'),
    part('month') - 1,
    part('day'),
    part('hour') % 24,
    part('minute'),
  );
  return wall / MINUTE_MS - Math.floor(instant / MINUTE_MS);
}

export const dayIn = (timeZone: string, instant: number): DayKey =>
  dayAtOffset(instant, utcOffsetIn(timeZone, instant));

/**
 * When a zone's clocks show this minute of this day. A minute that comes twice gives its first
 * time; one that the clocks skip gives the same distance past the change.
 */
export function instantIn(timeZone: string, day: DayKey, minuteOfDay: number): number {
  const wall = dayToDate(day).getTime() + minuteOfDay * MINUTE_MS;
  const before = utcOffsetIn(timeZone, wall - DAY_MS);
  const after = utcOffsetIn(timeZone, wall + DAY_MS);
  const holds = (offset: number) => utcOffsetIn(timeZone, wall - offset * MINUTE_MS) === offset;
  const offset = before !== after && !holds(before) && holds(after) ? after : before;
  return wall - offset * MINUTE_MS;
}
