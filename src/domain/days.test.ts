import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sameDateMonthsAgo } from './anniversaries';
import { addDays, addMonths, isDayKey, lastDayOf, weeksOfMonth } from './days';
import { dayIn, instantIn, utcOffsetIn } from './zones';

test('days and months step across year ends and leap days', () => {
  expect(addDays('2024-02-28', 1)).toBe('2024-02-29');
  expect(addDays('2026-01-01', -1)).toBe('2025-12-31');
  expect(addMonths('2026-01', -13)).toBe('2024-12');
  expect(lastDayOf('2100-02')).toBe('2100-02-28');
});

test.each(['2026-02-30', '2026-13-01', '2026-6-3', '٢٠٢٦-٠٦-٠٣', '', undefined])(
  '%j is no day',
  (value) => {
    expect(isDayKey(value)).toBe(false);
  },
);

test('1 February 2026 stands in the last column where weeks start on Monday, and the first where on Sunday', () => {
  expect(weeksOfMonth('2026-02', 1)[0].indexOf('2026-02-01')).toBe(6);
  expect(weeksOfMonth('2026-02', 0)[0].indexOf('2026-02-01')).toBe(0);
});

test('the day in any zone is the one on its clocks', () => {
  const instants = fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2050, 0) });
  fc.assert(
    fc.property(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      instants,
      (timeZone, instant) => {
        expect(dayIn(timeZone, instant)).toBe(
          new Date(instant).toLocaleDateString('sv', { timeZone }),
        );
      },
    ),
  );
});

test('offsets include half and quarter hours', () => {
  const instant = Date.parse('2026-01-15T00:00:59Z');
  expect(utcOffsetIn('Asia/Kathmandu', instant)).toBe(345);
  expect(utcOffsetIn('America/St_Johns', instant)).toBe(-210);
});

test.each([
  ['an ordinary evening', '2026-03-29', 20 * 60, '2026-03-29T18:00Z'],
  ['a skipped half hour', '2026-03-29', 150, '2026-03-29T01:30Z'],
  ['a repeated half hour', '2026-10-25', 150, '2026-10-25T00:30Z'],
])('%s in Berlin has one instant', (_, day, minute, expected) => {
  expect(instantIn('Europe/Berlin', day, minute)).toBe(Date.parse(expected));
});

test('the last day of a month remembers the days that it lacks', () => {
  expect(sameDateMonthsAgo('2025-02-28', 12)).toEqual(['2024-02-28', '2024-02-29']);
  expect(sameDateMonthsAgo('2028-02-28', 48)).toEqual(['2024-02-28']);
  expect(sameDateMonthsAgo('2026-04-30', 1)).toEqual(['2026-03-30', '2026-03-31']);
  expect(sameDateMonthsAgo('2026-03-30', 1)).toEqual([]);
});
