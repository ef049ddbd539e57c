import { readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

import {
  allEntries,
  newJournal,
  startDraft,
  storedFiles,
  writeEntry,
  type TestJournal,
} from '../../test/support/journal';
import { createNodeDevice, type NodeDevice } from '../../test/support/node-device';
import { inspectPhoto } from '../../test/support/photos';
import { readNewDraft } from './drafts/drafts';
import { sweepAfterStart } from './media/sweep';
import { savePhotosOut, setJournalAside } from './rescue';
import { migrate, MIGRATIONS, schemaVersion } from './storage/migrations';
import { DATABASE_FILE, filesOf, MEDIA_FOLDER } from './storage/paths';

let journal: TestJournal;
let device: NodeDevice;

beforeEach(async () => {
  journal = await newJournal();
  device = journal.device;
  for (let count = 1; count <= 5; count++) await writeEntry(journal, { note: `Entry ${count}` });
  await startDraft(journal);
});

test('a failed first read changes nothing, and the next launch has every entry', async () => {
  await journal.close();
  const before = {
    files: storedFiles(device),
    database: readFileSync(device.resolve(DATABASE_FILE)),
  };
  const failing = createNodeDevice({ root: device.root });
  failing.database.open = async (path) => ({
    ...(await device.database.open(path)),
    execute: () => Promise.reject(new Error('disk I/O error')),
  });

  await expect(newJournal(failing)).rejects.toThrow('disk I/O error');

  expect(storedFiles(device)).toEqual(before.files);
  expect(readFileSync(device.resolve(DATABASE_FILE)).equals(before.database)).toBe(true);
  expect(await allEntries(await newJournal(device))).toHaveLength(5);
});

test('every photo opens after the data folder has moved', async () => {
  await journal.close();
  const moved = createNodeDevice();
  renameSync(`${device.root}/data`, `${moved.root}/data`);

  const reopened = await newJournal(moved);
  await sweepAfterStart(reopened);

  const draft = await readNewDraft(reopened);
  const photos = [
    ...(await allEntries(reopened)).flatMap((entry) => filesOf(MEDIA_FOLDER, entry)),
    draft.photo,
    draft.thumb,
  ];
  expect(photos).toHaveLength(12);
  for (const photo of photos)
    expect((await inspectPhoto(await moved.files.read(photo))).format).toBe('jpeg');
});

test('a database from a newer version is refused', async () => {
  await sql`pragma user_version = 99`.execute(journal.db);
  await journal.close();
  await expect(newJournal(device)).rejects.toMatchObject({ problem: 'newer' });
});

test('a missing database is never recreated beside photos, however often the app starts', async () => {
  await journal.close();
  rmSync(device.resolve(DATABASE_FILE));
  await expect(newJournal(device)).rejects.toMatchObject({ problem: 'missing' });
  await expect(newJournal(device)).rejects.toMatchObject({ problem: 'missing' });
  expect(storedFiles(device)).toHaveLength(12);
});

test('the photos of a damaged journal can be saved out, and outlast starting afresh', async () => {
  await journal.close();
  writeFileSync(device.resolve(DATABASE_FILE), 'not a database '.repeat(500));
  await expect(newJournal(device)).rejects.toThrow('not a database');

  expect(await savePhotosOut(device)).toBe('saved');
  await setJournalAside(device);
  const fresh = await newJournal(device);
  await sweepAfterStart(fresh);

  expect(await allEntries(fresh)).toEqual([]);
  expect(storedFiles(device).filter((file) => file.startsWith('data/set-aside/'))).toHaveLength(12);
  await device.files.write('temp/saved.zip', readFileSync(device.controls.savedFiles[0]));
  const members = await device.archiver.list('temp/saved.zip');
  expect(members.filter(({ name }) => name.endsWith('.jpg'))).toHaveLength(12);
});

test('an interrupted schema upgrade leaves every entry and the draft, and can be run again', async () => {
  const entries = await allEntries(journal);
  const version = MIGRATIONS.length;
  const step = ['alter table entries add column favourite integer'];
  const interrupted = [
    ...MIGRATIONS,
    step,
    ['delete from entries', 'drop table drafts', 'the power fails'],
  ];

  await expect(migrate(journal.db, version, interrupted)).rejects.toThrow('syntax error');
  expect(await schemaVersion(journal.db)).toBe(version);

  await migrate(journal.db, version, [...MIGRATIONS, step]);
  expect(await schemaVersion(journal.db)).toBe(version + 1);
  expect(await allEntries(journal)).toEqual(entries);
  expect(await readNewDraft(journal)).not.toBeNull();
});
