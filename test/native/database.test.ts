import Sqlite from 'better-sqlite3';
import { delay } from 'es-toolkit';
import { expect, test } from 'vitest';

import { databaseContract } from '../../dev/contracts/database';
import { loadAdapter } from './phone';

/** Like op-sqlite, it decodes no path, works in the background, and closes at once. */
function open({ location, name }) {
  const sqlite = new Sqlite(location + name);
  return {
    async execute(sql, parameters = []) {
      await delay(1);
      const statement = sqlite.prepare(sql).bind(parameters);
      if (!statement.reader) statement.run();
      return { rows: statement.reader ? statement.all() : [] };
    },
    close: () => sqlite.close(),
  };
}

const load = () => loadAdapter('database', 'ios', { '@op-engineering/op-sqlite': { open } });

test.each(Object.entries(databaseContract))('%s', async (_, check) => {
  const { database } = await load();
  const { files } = await import('@/native/files');
  await check({ database, files }, (name) => `temp/${name}`);
});

test('opening keeps the folder out of backups, and temporary tables off the disk', async () => {
  const { database, swift } = await load();
  const db = await database.open('data/journal/journal.db');
  expect(swift.excludeFromBackup).toHaveBeenCalledOnce();
  expect(await db.execute('PRAGMA temp_store')).toEqual([{ temp_store: 2 }]);
});

test('closing lets a running statement finish', async () => {
  const db = await (await load()).database.open('data/journal/journal.db');
  const [rows] = await Promise.all([db.execute('SELECT 1 AS n'), db.close()]);
  expect(rows).toEqual([{ n: 1 }]);
});
