import fc from 'fast-check';
import { expect, test } from 'vitest';

import { HOUR_MS } from '@/domain/days';

import { newJournal, seedEntries, writeEntry } from '../../../test/support/journal';
import { today } from '../journal';
import { deleteEntry } from './entries';
import { readStreaks } from './streaks';

test.each([
  ['2026-06-02', 2],
  ['2026-06-03', 2],
  ['2026-06-04', 0],
  ['2026-06-01', 1],
])('with entries on 1 and 2 June, the streak on %s is %d', async (day, current) => {
  const journal = await newJournal();
  await seedEntries(journal, [
    { dayKey: '2026-06-01' },
    { dayKey: '2026-06-02' },
    { dayKey: '2026-06-02' },
  ]);
  expect((await readStreaks(journal, day)).current).toBe(current);
});

test.each([
  [['2026-03-28T23:50+01:00', '2026-03-29T23:50+02:00', '2026-03-30T00:10+02:00']],
  [['2026-10-24T00:10+02:00', '2026-10-25T23:50+01:00', '2026-10-26T00:10+01:00']],
])('a change of the clocks in Berlin keeps the streak: %j', async (times) => {
  const journal = await newJournal();
  for (const time of times) {
    Object.assign(journal.device.controls, { now: Date.parse(time), timeZone: 'Europe/Berlin' });
    await writeEntry(journal);
  }
  expect(await readStreaks(journal, today(journal.device))).toEqual({ current: 3, longest: 3 });
});

test('deleting the only entry of a day splits the streak', async () => {
  const journal = await newJournal();
  const entries = await seedEntries(
    journal,
    ['05-31', '06-01', '06-02', '06-03'].map((day) => ({ dayKey: `2026-${day}` })),
  );
  await deleteEntry(journal, entries[2].id);
  expect(await readStreaks(journal, '2026-06-03')).toEqual({ current: 1, longest: 2 });
});

test('on any journey through time zones, the streaks are those of a wall calendar', async () => {
  const journal = await newJournal();
  const { controls } = journal.device;
  const zones = fc.constantFrom(
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Europe/Berlin',
    'Asia/Kathmandu',
    'America/Santiago',
    'Australia/Lord_Howe',
  );
  const stops = fc.array(fc.record({ hours: fc.nat(40), timeZone: zones, writes: fc.nat(4) }), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  });
  const dayBefore = (day: string) => new Date(Date.parse(day) - 1).toISOString().slice(0, 10);

  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2027, 0) }),
      stops,
      async (start, journey) => {
        await journal.db.deleteFrom('entries').execute();
        controls.now = start;
        const entries = [];
        const crossedOff = new Set<string>();
        let date = '';
        for (const { hours, timeZone, writes } of journey) {
          Object.assign(controls, { now: controls.now + hours * HOUR_MS, timeZone });
          date = new Date(controls.now).toLocaleDateString('sv', { timeZone });
          if (!writes) continue;
          crossedOff.add(date);
          entries.push({ dayKey: today(journal.device), photoPath: null });
        }
        await seedEntries(journal, entries);

        const runEndingOn = (day: string) =>
          crossedOff.has(day) ? 1 + runEndingOn(dayBefore(day)) : 0;
        expect(await readStreaks(journal, today(journal.device))).toEqual({
          current: runEndingOn(date) || runEndingOn(dayBefore(date)),
          longest: Math.max(0, ...[...crossedOff].filter((day) => day <= date).map(runEndingOn)),
        });
      },
    ),
  );
});
