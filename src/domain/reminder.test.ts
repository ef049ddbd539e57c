import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from './days';
import { getReminderTimes } from './reminder';
import { dayIn } from './zones';

/** Defaults to 20:00 in Berlin. Returns UTC times to the minute. */
function getUtcTimes(now: string, options = {}) {
  const defaults = { timeZone: 'Europe/Berlin', minuteOfDay: 20 * 60, loggedDays: [] };
  const times = getReminderTimes({ now: Date.parse(now), ...defaults, ...options });
  return times.map((time) => new Date(time).toISOString().slice(0, 16));
}

test('the first reminder is today when its time is still ahead', () => {
  expect(getUtcTimes('2026-06-03T17:59Z')[0]).toBe('2026-06-03T18:00');
});

test('the first reminder is tomorrow once its time has passed', () => {
  expect(getUtcTimes('2026-06-03T18:00Z')[0]).toBe('2026-06-04T18:00');
});

test('a day that has an entry is skipped', () => {
  expect(getUtcTimes('2026-06-03T08:00Z', { loggedDays: ['2026-06-03'] })[0]).toBe(
    '2026-06-04T18:00',
  );
});

test.each([
  ['skips', '2026-03-28T12:00Z', ['2026-03-29T01:30', '2026-03-30T00:30']],
  ['repeats', '2026-10-24T12:00Z', ['2026-10-25T00:30', '2026-10-26T01:30']],
])('a time that daylight saving %s is scheduled once', (_, now, expected) => {
  expect(getUtcTimes(now, { minuteOfDay: 150 }).slice(0, 2)).toEqual(expected);
});

test('in any time zone, each upcoming day without an entry has one reminder at the local time', () => {
  const scenario = fc.record({
    now: fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2030-01-01') }),
    timeZone: fc.constantFrom(
      'Europe/Berlin',
      'America/Los_Angeles',
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
    ),
    // Daylight saving transitions happen before 04:00 in these zones.
    minuteOfDay: fc.integer({ min: 240, max: 1439 }),
    loggedIndexes: fc.subarray([0, 1, 2]),
  });
  const property = fc.property(scenario, ({ now, timeZone, minuteOfDay, loggedIndexes }) => {
    // Swedish formats as "YYYY-MM-DD HH:MM".
    const { format } = new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const timeOfDay = new Date(minuteOfDay * 60_000).toISOString().slice(11, 16);
    const days = Array.from({ length: 60 }, (_, index) => addDays(dayIn(timeZone, now), index));
    const loggedDays = loggedIndexes.map((index) => days[index]);
    const expected = days
      .filter((day) => !loggedDays.includes(day))
      .map((day) => `${day} ${timeOfDay}`)
      .filter((localTime) => localTime > format(now));

    expect(getReminderTimes({ now, timeZone, minuteOfDay, loggedDays }).map(format)).toEqual(
      expected,
    );
  });
  fc.assert(property, { numRuns: 50 });
});
