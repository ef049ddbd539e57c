import { expect, test } from 'vitest';

import { newJournal, seedEntries } from '../../../test/support/journal';
import { readMemories } from './memories';

test.each([
  ['an empty journal has none', '2026-06-03', [], []],
  [
    'a young journal looks a month back',
    '2026-06-03',
    ['2026-05-03', '2026-06-03'],
    ['0 2026-05-03'],
  ],
  [
    'an older one has one for each year, nearest first',
    '2026-06-03',
    ['2019-06-03', '2025-06-03', '2025-06-03', '2025-06-04', '2026-05-03'],
    ['1 2025-06-03', '7 2019-06-03'],
  ],
  ['29 February comes round on the 28th', '2025-02-28', ['2024-02-29'], ['1 2024-02-29']],
  [
    'and on its own day in a leap year',
    '2028-02-29',
    ['2024-02-28', '2024-02-29'],
    ['4 2024-02-29'],
  ],
  ['an entry in the future is no memory', '2026-06-03', ['2028-06-03'], []],
])('%s', async (_, today, days, expected) => {
  const journal = await newJournal();
  await seedEntries(
    journal,
    days.map((dayKey) => ({ dayKey })),
  );
  const memories = await readMemories(journal, today);
  expect(memories.map(({ yearsAgo, entry }) => `${yearsAgo} ${entry.dayKey}`)).toEqual(expected);
});
