import { chunk } from 'es-toolkit/array/chunk';
import { CompiledQuery } from 'kysely';

import type { Entry } from '@/domain/entry';
import { searchTextOf } from '@/domain/search-text';

import type { Db, EntryRow, Schema } from '../storage/schema';

const ENTRY_COLUMNS = [
  'id',
  'dayKey',
  'sequence',
  'createdAt',
  'updatedAt',
  'utcOffsetMin',
  'backfilled',
  'photoPath',
  'thumbPath',
  'mood',
  'note',
  'lat',
  'lon',
  'placeName',
  'tempC',
  'weatherCode',
  'contextStatus',
] as const satisfies (keyof Entry)[];

const STORED_COLUMNS = [...ENTRY_COLUMNS, 'backedUp', 'searchText'] as const;
const ROW_PLACEHOLDERS = `(${STORED_COLUMNS.map(() => '?').join()})`;
const ROWS_PER_INSERT = 200;

/** The start of any query for whole entries; `toEntry` finishes each row. */
export const selectEntries = (db: Db) => db.selectFrom('entries').select(ENTRY_COLUMNS);

export const toEntry = (row: EntryRow): Entry => ({ ...row, backfilled: Boolean(row.backfilled) });

/** Adds entries as they are, with no rule of writing applied. Call it inside a transaction. */
export async function insertEntries(
  tx: Db,
  entries: readonly Entry[],
  { backedUp = false } = {},
): Promise<void> {
  for (const batch of chunk(entries, ROWS_PER_INSERT)) {
    const values = batch.flatMap((entry) => {
      const row: Schema['entries'] = {
        ...entry,
        backfilled: Number(entry.backfilled),
        backedUp: Number(backedUp),
        searchText: searchTextOf(entry),
      };
      return STORED_COLUMNS.map((column) => row[column]);
    });
    // The query builder would visit each of an import's values, at more cost than the insert.
    const statement = `insert into entries (${STORED_COLUMNS.join()}) values ${batch.map(() => ROW_PLACEHOLDERS).join()}`;
    await tx.executeQuery(CompiledQuery.raw(statement, values));
  }
}
