import { groupBy, meanBy, sortBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '@/domain/days';
import { MOODS } from '@/domain/mood';

import { newJournal, seedEntries } from '../../../test/support/journal';
import { readDaySummaries } from '../entries/day-summaries';
import { PERIODS, readInsights, readYearSummary } from './insights';

const TODAY = '2026-06-03';

const WEATHER_CATEGORY_BY_CODE = {
  fair_night: 'clearsky_day',
  clearsky_day: 'clearsky_day',
  lightrain: 'rain',
  rainshowers_day: 'rain',
  sandstorm: null,
};

const arbitraryEntries = fc.array(
  fc.record({
    dayKey: fc
      .oneof(fc.integer({ min: -32, max: 2 }), fc.constantFrom(-89, -90, -153, -154, -364, -365))
      .map((offset) => addDays(TODAY, offset)),
    mood: fc.option(fc.constantFrom(...MOODS)),
    placeName: fc.constantFrom('Oslo', 'Arezzo', '東京', null),
    weatherCode: fc.constantFrom(...Object.keys(WEATHER_CATEGORY_BY_CODE), null),
    photoPath: fc.constant(null),
  }),
  { maxLength: 120, size: 'max' },
);

/** Calls `check` with the insights of random journals and the entries that should be in them. */
function checkRandomInsights(check) {
  const property = fc.asyncProperty(
    arbitraryEntries,
    fc.constantFrom(...PERIODS),
    async (entries, period) => {
      const journal = await newJournal();
      await seedEntries(journal, entries);
      const periodEntries = entries.filter(
        ({ dayKey, mood }) => mood !== null && dayKey <= TODAY && dayKey > addDays(TODAY, -period),
      );
      check(await readInsights(journal, period, TODAY), periodEntries);
      await journal.close();
    },
  );
  return fc.assert(property, { numRuns: 25 });
}

function computeExpectedPattern(entries, getKey) {
  const keys = uniq(entries.map(getKey)).filter((key) => key !== null);
  const rows = keys.flatMap((key) => {
    const group = entries.filter((entry) => getKey(entry) === key);
    const dayCount = uniq(group.map((entry) => entry.dayKey)).length;
    if (group.length < 4 || dayCount < 2) return [];
    return [{ key, moodCount: group.length, average: meanBy(group, (entry) => entry.mood) }];
  });
  return rows.length < 2 ? [] : sortBy(rows, ['key']);
}

test('daily averages match a plain recomputation', () =>
  checkRandomInsights((insights, entries) => {
    const entriesByDay = groupBy(entries, (entry) => entry.dayKey);
    const expected = Object.keys(entriesByDay)
      .sort()
      .map((dayKey) => ({ dayKey, average: meanBy(entriesByDay[dayKey], (entry) => entry.mood) }));
    expect(insights.days).toMatchObject(expected);
  }));

test('mood counts match a plain recomputation', () =>
  checkRandomInsights((insights, entries) => {
    for (const mood of MOODS)
      expect(insights.moodCounts[mood]).toBe(entries.filter((entry) => entry.mood === mood).length);
  }));

test.each([
  ['weekday', (entry) => new Date(entry.dayKey).getUTCDay()],
  ['weather', (entry) => WEATHER_CATEGORY_BY_CODE[entry.weatherCode] ?? null],
  ['place', (entry) => entry.placeName],
])('the %s pattern matches a plain recomputation', (kind, getKey) =>
  checkRandomInsights((insights, entries) => {
    expect(sortBy(insights.patterns[kind], ['key'])).toEqual(
      computeExpectedPattern(entries, getKey),
    );
  }),
);

test('a year summary has the days of that year up to today', async () => {
  const journal = await newJournal();
  const days = ['2025-12-31', '2026-01-01', TODAY, '2026-06-04'];
  await seedEntries(
    journal,
    days.map((dayKey) => ({ dayKey })),
  );

  const summary = await readYearSummary(journal, 2026, TODAY);

  expect(summary.days.map((day) => day.dayKey)).toEqual(['2026-01-01', TODAY]);
});

test("a day's cover is its first entry with a photo", async () => {
  const journal = await newJournal();
  const [, expected] = await seedEntries(journal, [
    { dayKey: TODAY, photoPath: null },
    { dayKey: TODAY },
    { dayKey: TODAY },
  ]);

  const [summary] = await readDaySummaries(journal, { first: TODAY, last: TODAY });

  expect(summary).toMatchObject({ coverEntryId: expected.id, thumbPath: expected.thumbPath });
});
