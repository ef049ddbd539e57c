import { sql } from 'kysely';

import type { Db } from './schema';

/** Deleted text stays in the database file and its write-ahead log until this checkpoint runs. */
export async function purgeDeletedText(db: Db): Promise<void> {
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
