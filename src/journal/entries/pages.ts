import { sql } from 'kysely';

import type { Entry } from '@/domain/entry';

import type { Journal } from '../journal';
import { selectEntries, toEntry } from './rows';

/** A point in the journal's order. No entry need stand there. */
type Position = Pick<Entry, 'dayKey' | 'sequence'>;

/** The entries on one side of a position, which is itself left out. */
export interface Cursor {
  side: 'older' | 'newer';
  than: Position;
}

export interface Page {
  /** Newest first. */
  entries: Entry[];
  older: Cursor | null;
  newer: Cursor | null;
}

export const PAGE_SIZE = 30;

/** Starts at the last entry of a day or month, or at the nearest one before it. */
export const fromEndOf = (dayOrMonth: string): Cursor => ({
  side: 'older',
  // The tilde sorts after every digit and dash.
  than: { dayKey: `${dayOrMonth}~`, sequence: 0 },
});

export const FROM_NEWEST = fromEndOf('');

/** The entries beside a position, nearest first. */
export function selectBeside({ db }: Journal, { side, than }: Cursor) {
  const order = side === 'older' ? 'desc' : 'asc';
  return selectEntries(db)
    .where(
      sql`(dayKey, sequence)`,
      side === 'older' ? '<' : '>',
      sql`(${than.dayKey}, ${than.sequence})`,
    )
    .orderBy('dayKey', order)
    .orderBy('sequence', order);
}

/** Everything that a cursor leaves out. */
function complement({ side, than: { dayKey, sequence } }: Cursor): Cursor {
  return side === 'older'
    ? { side: 'newer', than: { dayKey, sequence: sequence - 1 } }
    : { side: 'older', than: { dayKey, sequence: sequence + 1 } };
}

/** One page of a `selectBeside` query, and the cursor for the next if there is one. */
export async function readOnward(query: ReturnType<typeof selectBeside>, { side }: Cursor) {
  const rows = await query.limit(PAGE_SIZE + 1).execute();
  const entries = rows.slice(0, PAGE_SIZE).map(toEntry);
  const last = rows.length > PAGE_SIZE ? entries.at(-1) : undefined;
  const next: Cursor | null = last
    ? { side, than: { dayKey: last.dayKey, sequence: last.sequence } }
    : null;
  return { entries, next };
}

/** Costs the same wherever in the journal the cursor stands, and however long the journal is. */
export async function readPage(journal: Journal, cursor: Cursor): Promise<Page> {
  const back = complement(cursor);
  const [{ entries, next }, rowBehind] = await Promise.all([
    readOnward(selectBeside(journal, cursor), cursor),
    selectBeside(journal, back).limit(1).executeTakeFirst(),
  ]);
  const behind = rowBehind ? back : null;
  return cursor.side === 'older'
    ? { entries, older: next, newer: behind }
    : { entries: entries.reverse(), older: behind, newer: next };
}
