import { beforeEach, expect, test, vi } from 'vitest';

import { createBackup, hasTextInDatabaseFiles } from '../../../test/support/backups';
import {
  allEntries,
  newJournal,
  seedEntries,
  startDraft,
  storedFiles,
  writeEntry,
  type TestJournal,
} from '../../../test/support/journal';
import { autosaveDraft } from '../drafts/drafts';
import { readSettings, updateSettings } from '../settings';
import { CAPTURE_FOLDER, SET_ASIDE_FOLDER } from '../storage/paths';
import { deleteAllData, finishDeletingAll } from './delete-all';

let journal: TestJournal;

beforeEach(async () => {
  journal = await newJournal();
  // Long enough to use SQLite overflow pages.
  const note = 'a secret note '.repeat(700);
  await seedEntries(
    journal,
    Array(20).fill({ dayKey: '2026-06-01', note, placeName: 'secret cove' }),
  );
  await autosaveDraft(journal, await startDraft(journal), { mood: 2, note: 'a secret draft' });
});

test('empties every table except settings', async () => {
  const picturePath = `${CAPTURE_FOLDER}/picture.jpg`;
  await journal.db
    .insertInto('capture')
    .values({ id: 1, picturePath, dayKey: null, draftId: null })
    .execute();

  await deleteAllData(journal);

  for (const table of ['entries', 'drafts', 'capture'])
    expect(await journal.db.selectFrom(table).selectAll().execute()).toEqual([]);
});

test('keeps the settings', async () => {
  await updateSettings(journal, { lockEnabled: true, tempUnit: 'F' });
  const expected = await readSettings(journal);

  await deleteAllData(journal);

  expect(await readSettings(journal)).toEqual(expected);
});

test('removes photos, temporary files and journals kept by recovery', async () => {
  await journal.device.files.write(`${CAPTURE_FOLDER}/picture.jpg`, 'picture');
  await journal.device.files.write(`${SET_ASIDE_FOLDER}/old/media/photo.jpg`, 'photo');
  await createBackup(journal);

  await deleteAllData(journal);

  expect(storedFiles(journal.device)).toEqual([]);
});

test('leaves no deleted text in the database files', async () => {
  expect(hasTextInDatabaseFiles(journal.device, 'secret')).toBe(true);
  await deleteAllData(journal);
  expect(hasTextInDatabaseFiles(journal.device, 'secret')).toBe(false);
});

test('clears the image caches', async () => {
  const clearCaches = vi.spyOn(journal.device.images, 'clearCaches');
  await deleteAllData(journal);
  expect(clearCaches).toHaveBeenCalled();
});

test('a failed cleanup is resumed later without deleting newer entries', async () => {
  vi.spyOn(journal.device.files, 'remove').mockRejectedValueOnce(new Error('EIO'));
  await expect(deleteAllData(journal)).rejects.toMatchObject({ problem: 'tracesLeft' });
  const newEntry = await writeEntry(journal);

  await finishDeletingAll(journal);

  expect(await allEntries(journal)).toEqual([newEntry]);
  expect(storedFiles(journal.device).filter((path) => path.includes('/media/'))).toHaveLength(2);
  expect(hasTextInDatabaseFiles(journal.device, 'secret')).toBe(false);
});
