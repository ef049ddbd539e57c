import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
} from 'kysely';

import type { SqlConnection, SqlValue } from '@/device/database';

import type { Db } from './schema';

function driverFor(sqlite: SqlConnection): Driver {
  const run = async (statement: string) => {
    await sqlite.execute(statement);
  };
  const connection: DatabaseConnection = {
    executeQuery: async ({ sql, parameters }) => ({
      rows: (await sqlite.execute(sql, parameters as SqlValue[])) as never[],
    }),
    streamQuery() {
      throw new Error('The device has no streaming queries');
    },
  };
  return {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // On a full disk SQLite has rolled back already, and its complaint would hide the real cause.
    rollbackTransaction: () => run('rollback').catch(() => {}),
    destroy: () => sqlite.close(),
  };
}

/**
 * Kysely lends the one connection to one query or transaction at a time, so nothing can join a
 * transaction by accident. Inside one, a query on the outer handle would wait for ever.
 */
export function connect(sqlite: SqlConnection): Db {
  return new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => driverFor(sqlite),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
