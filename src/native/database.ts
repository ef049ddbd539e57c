import { open } from '@op-engineering/op-sqlite';

import type { Database, SqlValue } from '@/device/database';

import { ensureFolder, nameOf, parentOf, plainPathOf } from './paths';

export const database: Database = {
  async open(path) {
    const folder = parentOf(path);
    ensureFolder(folder);
    const db = open({ name: nameOf(path), location: plainPathOf(folder) });
    // Up to Android 12 SQLite finds no folder for temporary files, so VACUUM and large sorts fail.
    let latest = db.execute('PRAGMA temp_store = MEMORY');
    await latest;

    return {
      async execute(sql, parameters = []) {
        latest = db.execute(sql, [...parameters]);
        return (await latest).rows as Record<string, SqlValue>[];
      },
      async close() {
        // Closing interrupts running statements. They run in order, so the latest ends last.
        await Promise.allSettled([latest]);
        db.close();
      },
    };
  },
};
