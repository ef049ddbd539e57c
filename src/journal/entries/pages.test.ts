import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, monthOf } from '@/domain/days';

import { allEntries, newJournal, seedEntries } from '../../../test/support/journal';
import { readMonths } from './months';
import { fromEndOf, readPage } from './pages';

test('from any month, paging both ways meets every entry once and in order', async () => {
  const journal = await newJournal();
  const offsets = fc.array(fc.oneof(fc.nat(3), fc.nat(400)), {
    minLength: 1,
    maxLength: 150,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(offsets, fc.nat(), async (days, choice) => {
      await journal.db.deleteFrom('entries').execute();
      await seedEntries(
        journal,
        days.map((day) => ({ dayKey: addDays('2025-12-30', day), photoPath: null })),
      );
      const newestFirst = (await allEntries(journal)).reverse();
      const months = await readMonths(journal);
      expect(months).toEqual([...new Set(newestFirst.map((entry) => monthOf(entry.dayKey)))]);

      const month = months[choice % months.length];
      const pages = [await readPage(journal, fromEndOf(month))];
      expect(pages[0].entries[0]).toEqual(
        newestFirst.find((entry) => monthOf(entry.dayKey) === month),
      );

      while (pages[0].newer) pages.unshift(await readPage(journal, pages[0].newer));
      while (pages.at(-1).older) pages.push(await readPage(journal, pages.at(-1).older));
      expect(pages.flatMap((page) => page.entries)).toEqual(newestFirst);

      // After a write, the list reads its pages again from the top one down.
      const again = [pages[0]];
      while (again.at(-1).older) again.push(await readPage(journal, again.at(-1).older));
      expect(again.flatMap((page) => page.entries)).toEqual(newestFirst);
    }),
    { numRuns: 40 },
  );
});
