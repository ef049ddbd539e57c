// op-sqlite keeps web databases in a small pool of its own, outside the app's folders. The file at
// a database's path only names one of them, so that moving or removing it acts as on a phone.
import { openAsync, type DB } from '@op-engineering/op-sqlite';
import { delay } from 'es-toolkit';
import type { Database, SqlValue } from '@/device/database';
import type { Path } from '@/device/files';
import { store } from './files';
import * as opfs from './opfs';
import { standIns } from './state';

const POOLED_NAME = /^pooled-\d+$/;
const APP_FOLDERS = ['data', 'temp'];

const ERASE = [
  'PRAGMA journal_mode = DELETE',
  'PRAGMA writable_schema = ON',
  'DELETE FROM sqlite_schema',
  'PRAGMA writable_schema = RESET',
  'PRAGMA user_version = 0',
  'VACUUM',
];

async function storedFiles(where: 'app' | 'elsewhere') {
  const tops = await opfs.childrenOf(await opfs.folderAt(''));
  const chosen = tops.filter(({ name }) => APP_FOLDERS.includes(name) === (where === 'app'));
  return (await Promise.all(chosen.map(opfs.filesBelow))).flat();
}

const nameIn = (pointer: File) => pointer.slice(0, 32).text();

/** The pool cannot delete a database, so one that nothing points to is used again. */
async function unusedName() {
  const pointers = (await storedFiles('app')).filter(({ name }) => !name.endsWith('.jpg'));
  const used = await Promise.all(pointers.map((handle) => handle.getFile().then(nameIn)));
  let index = 0;
  while (used.includes(`pooled-${index}`)) index++;
  return `pooled-${index}`;
}

async function connect(name: string) {
  const db = await openAsync({ name });
  // The pool has no shared memory, and WAL does without it only in this mode.
  await db.execute('PRAGMA locking_mode = EXCLUSIVE');
  return db;
}

async function openOrCreate(path: Path): Promise<DB> {
  const known = await opfs.fileAt(path).then(nameIn, opfs.nullOn('NotFoundError'));
  if (known && !POOLED_NAME.test(known)) throw new Error('file is not a database');
  if (known) return connect(known);

  const name = await unusedName();
  const db = await connect(name);
  for (const sql of ERASE) await db.execute(sql);
  await db.closeAsync();
  await store(path, name);
  return connect(name);
}

async function applyFaults(sql: string) {
  const { database, storage } = standIns.get();
  if (database === 'failsOnce') standIns.set({ database: 'works' });
  if (database === 'failsOnce' || database === 'fails') throw new Error('disk I/O error');
  if (database === 'slow' && /^\s*(select|with)\b/i.test(sql)) await delay(500);
  if (storage === 'full' && /^\s*(insert|replace|update)\b/i.test(sql)) {
    throw new Error('database or disk is full');
  }
}

let lastOpened: DB | undefined;

/** Lets a test read what the app has stored. The pool allows no second connection. */
export const query = async (sql: string) => (await lastOpened?.execute(sql))?.rows ?? [];

export const database: Database = {
  async open(path) {
    const db = (lastOpened = await openOrCreate(path));
    return {
      async execute(sql, parameters = []) {
        await applyFaults(sql);
        const { rows } = await db.execute(sql, parameters.length ? [...parameters] : undefined);
        return rows as Record<string, SqlValue>[];
      },
      close: () => db.closeAsync(),
    };
  },
};

/**
 * After a reload, the last page's worker can hold the pool's files a moment longer. SQLite would
 * then fail to start, and delete the pool.
 */
export async function waitForPool() {
  const poolFiles = await storedFiles('elsewhere');
  if (poolFiles.length === 0) return;
  const worker = new Worker('/unlocked-files-worker.js');
  await new Promise((resolve, reject) => {
    worker.onmessage = resolve;
    worker.onerror = () => reject(new Error('A script did not load. Reload the page.'));
    worker.postMessage(poolFiles);
  });
  worker.terminate();
}
