import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Entry } from '@/domain/entry';
import { renderAlbum } from '@/features/backup/album/album';
import { createFormat } from '@/i18n/format';
import { createTranslator } from '@/i18n/translator';
import { exportBackup } from '@/journal/backup/export';
import { saveBackupToFolder } from '@/journal/backup/hand-over';
import type { Job } from '@/journal/import/job';
import { DRAFTS_FOLDER, filesOf, JOURNAL_FOLDER, MEDIA_FOLDER } from '@/journal/storage/paths';

import { newJournal, seedEntries, type TestJournal } from './journal';
import type { NodeDevice } from './node-device';
import { drawPhoto } from './photos';

export function renderTestAlbum(entries: readonly Entry[], locale = 'en-GB') {
  const { t, language } = createTranslator(locale);
  const region = {
    locales: [locale],
    firstWeekday: 1,
    uses24HourClock: null,
    tempUnit: 'C',
  } as const;
  const format = createFormat(locale, region, t);
  return renderAlbum(entries, { t, language, format, tempUnit: 'C', timeZone: 'UTC' });
}

export const createBackup = (journal: TestJournal, options: Job & { password?: string } = {}) =>
  exportBackup(journal, { ...options, renderAlbum: renderTestAlbum });

/** Exports, saves the archive outside the app, and returns its bytes. */
export async function saveBackup(journal: TestJournal, password?: string) {
  await saveBackupToFolder(journal, await createBackup(journal, { password }));
  return readFileSync(journal.device.controls.savedFiles.at(-1)!);
}

/** Returns the rows of `table` with each image path replaced by its file's hash. */
export async function snapshotTable(
  { db, device }: TestJournal,
  table: 'entries' | 'drafts' = 'entries',
) {
  const directory = table === 'entries' ? MEDIA_FOLDER : DRAFTS_FOLDER;
  function hashFile(path: string | null) {
    if (path === null) return null;
    const content = readFileSync(device.resolve(`${directory}/${path}`));
    return createHash('sha256').update(content).digest('hex');
  }
  const rows = await db.selectFrom(table).selectAll().orderBy('id').execute();
  return rows.map((row) => ({
    ...row,
    photoPath: hashFile(row.photoPath),
    thumbPath: hashFile(row.thumbPath),
  }));
}

/** Searches the raw bytes of the database file and its write-ahead log. */
export function hasTextInDatabaseFiles(device: NodeDevice, text: string) {
  const directory = device.resolve(JOURNAL_FOLDER);
  return readdirSync(directory)
    .filter((name) => name.startsWith('journal.db'))
    .some((name) => readFileSync(join(directory, name)).includes(text));
}

/** Returns a job that aborts itself on its first non-zero progress report. */
export function createSelfCancellingJob(): Job {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress(fraction) {
      if (fraction > 0) controller.abort();
    },
  };
}

/** Gives every image different bytes, so that a snapshot detects swapped files. */
export async function createJournalWith(entryFields) {
  const seededJournal = await newJournal();
  const entries = await seedEntries(seededJournal, entryFields);
  const imagePaths = entries.flatMap((entry) => filesOf(MEDIA_FOLDER, entry));
  for (const [index, path] of imagePaths.entries())
    await seededJournal.device.files.write(path, await drawPhoto({ width: 8 + index, height: 8 }));
  return seededJournal;
}

export const createBackupWith = async (entryFields) =>
  saveBackup(await createJournalWith(entryFields));
