import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Database, SqlValue } from '@/device/database';
import type { Path } from '@/device/files';

/** The phone binds a whole number as an INTEGER; better-sqlite3 does so only for a BigInt. */
const asBound = (value: SqlValue) => (Number.isSafeInteger(value) ? BigInt(value!) : value);

export function createNodeDatabase(resolve: (path: Path) => string): Database {
  return {
    async open(path) {
      mkdirSync(dirname(resolve(path)), { recursive: true });
      const sqlite = new Sqlite(resolve(path), { timeout: 0 });
      // better-sqlite3 turns this on by itself, and the phone's SQLite does not.
      sqlite.pragma('foreign_keys = OFF');
      return {
        async execute(sql, parameters = []) {
          const statement = sqlite.prepare<unknown[], Record<string, SqlValue>>(sql);
          const values = parameters.map(asBound);
          if (statement.reader) return statement.all(...values);
          statement.run(...values);
          return [];
        },
        close: async () => void sqlite.close(),
      };
    },
  };
}
