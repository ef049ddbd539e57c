import { sql } from 'kysely';

import type { MonthKey } from '@/domain/days';

import type { Journal } from '../journal';

/** The months that have entries, newest first, found with one index look-up each. */
export async function readMonths({ db }: Journal): Promise<MonthKey[]> {
  const { rows } = await sql<{ month: MonthKey }>`
    with recursive months(month) as (
      select substr(max(dayKey), 1, 7) from entries
      union all
      select (select substr(max(dayKey), 1, 7) from entries where dayKey < month)
      from months where month is not null
    )
    select month from months where month is not null`.execute(db);
  return rows.map((row) => row.month);
}
