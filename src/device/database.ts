import type { Path } from './files';

export type SqlValue = string | number | null;

/**
 * One SQLite connection with no pragmas set. It has no queue: a statement joins whichever
 * transaction is open.
 */
export interface SqlConnection {
  /** Runs one statement and gives its rows, those of `PRAGMA`, `WITH` and `RETURNING` included. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<Record<string, SqlValue>[]>;
  close(): Promise<void>;
}

export interface Database {
  /** Creates an empty database, and its folder, if there is none at `path`. */
  open(path: Path): Promise<SqlConnection>;
}
