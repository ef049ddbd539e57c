import type { SqlConnection } from '@/device/database';

import { assertEqual, assertRejects, AWKWARD_NAME, type Contract } from './contract';

const withTable =
  (check: (db: SqlConnection) => Promise<void>): Contract[string] =>
  async ({ database }, at) => {
    const db = await database.open(at(`${AWKWARD_NAME}/test.db`));
    try {
      await db.execute('CREATE TABLE IF NOT EXISTS t (id INTEGER PRIMARY KEY, value)');
      await check(db);
    } finally {
      await db.close();
    }
  };

const valuesIn = async (db: SqlConnection) =>
  (await db.execute('SELECT value FROM t ORDER BY id')).map((row) => row.value);

export const databaseContract: Contract = {
  'gives back what was bound': withTable(async (db) => {
    const values = [null, 0, -1.25, 1_780_000_000_000, '', '007', `'"; -- 日記 👨‍👩‍👧`];
    for (const value of values) await db.execute('INSERT INTO t (value) VALUES (?)', [value]);
    assertEqual(await valuesIn(db), values);
  }),

  'gives the rows of PRAGMA, WITH and RETURNING': withTable(async (db) => {
    assertEqual(await db.execute('PRAGMA user_version = 7'), []);
    assertEqual(await db.execute('PRAGMA user_version'), [{ user_version: 7 }]);
    assertEqual(await db.execute('WITH w AS (SELECT 2 AS n) SELECT n FROM w'), [{ n: 2 }]);
    assertEqual(await db.execute('INSERT INTO t VALUES (5, 1) RETURNING id'), [{ id: 5 }]);
  }),

  'lets a statement join the open transaction, and rolls it back': withTable(async (db) => {
    await db.execute('BEGIN');
    await db.execute('INSERT INTO t VALUES (1, 10)');
    await assertRejects(db.execute('INSERT INTO t VALUES (1, 20)'));
    assertEqual(await valuesIn(db), [10]);
    await db.execute('ROLLBACK');
    assertEqual(await valuesIn(db), []);
  }),

  'vacuums more than fits in its cache': withTable(async (db) => {
    await db.execute(`WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n LIMIT 4000)
      INSERT INTO t SELECT i, hex(randomblob(500)) FROM n`);
    await db.execute('VACUUM');
    assertEqual(await db.execute('SELECT count(*) AS n FROM t'), [{ n: 4000 }]);
  }),

  'says so when it is full': withTable(async (db) => {
    await db.execute('PRAGMA max_page_count = 4');
    const error = await assertRejects(db.execute('INSERT INTO t VALUES (1, zeroblob(1000000))'));
    assertEqual(/disk is full/.test(error.message) || error.message, true);
  }),

  async 'keeps only what was committed after closing'(device, at) {
    await withTable(async (db) => {
      await db.execute("INSERT INTO t VALUES (1, 'kept')");
      await db.execute('BEGIN');
      await db.execute("INSERT INTO t VALUES (2, 'lost')");
    })(device, at);
    await withTable(async (db) => assertEqual(await valuesIn(db), ['kept']))(device, at);
  },

  async 'is a file at its path'(device, at) {
    await withTable(async () => {})(device, at);
    assertEqual(await device.files.list(at(AWKWARD_NAME)), ['test.db']);
  },
};
