import { sameDateMonthsAgo } from '@/domain/anniversaries';
import { addDays, yearOf, type DayKey } from '@/domain/days';
import type { Entry } from '@/domain/entry';

import type { Journal } from '../journal';
import { selectEntries, toEntry } from './rows';

export interface Memory {
  /** 0 is a month ago. */
  yearsAgo: number;
  entry: Entry;
}

/** The first entry of this date in each earlier year, or of a month ago in a journal's first year. */
export async function readMemories({ db }: Journal, today: DayKey): Promise<Memory[]> {
  const oldest = await db
    .selectFrom('entries')
    .select('dayKey')
    .orderBy('dayKey')
    .limit(1)
    .executeTakeFirst();
  if (!oldest) return [];

  const isYoung = oldest.dayKey > addDays(today, -365);
  const years = Array.from(
    { length: yearOf(today) - yearOf(oldest.dayKey) },
    (_, index) => index + 1,
  );
  const wanted = (isYoung ? [0] : years).map((yearsAgo) => ({
    yearsAgo,
    days: sameDateMonthsAgo(today, yearsAgo * 12 || 1),
  }));

  const rows = await selectEntries(db)
    .where(
      'dayKey',
      'in',
      wanted.flatMap(({ days }) => days),
    )
    .where('sequence', '=', (entry) =>
      entry
        .selectFrom('entries as sibling')
        .select((sibling) => sibling.fn.min('sibling.sequence').as('first'))
        .whereRef('sibling.dayKey', '=', 'entries.dayKey'),
    )
    .orderBy('dayKey', 'desc')
    .execute();
  return wanted.flatMap(({ yearsAgo, days }) =>
    rows
      .filter((row) => days.includes(row.dayKey))
      .map((row) => ({ yearsAgo, entry: toEntry(row) })),
  );
}
