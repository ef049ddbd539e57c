import { sql } from 'kysely';

import { dayNumber, type DayKey } from '@/domain/days';
import { countStreaks, type Streaks } from '@/domain/streak';

import type { Journal } from '../journal';

export async function readStreaks({ db }: Journal, today: DayKey): Promise<Streaks> {
  // One JSON array crosses into JavaScript far faster than a row for each day.
  const { rows } = await sql<{ days: string }>`
    select json_group_array(unixepoch(dayKey) / 86400) as days
    from (select distinct dayKey from entries order by dayKey)`.execute(db);
  return countStreaks(JSON.parse(rows[0]?.days ?? '[]') as number[], dayNumber(today));
}
