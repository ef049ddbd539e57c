import fc from 'fast-check';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { addDays } from '@/domain/days';
import { CONTEXT_STATUSES } from '@/domain/entry';
import { MOODS } from '@/domain/mood';

import {
  createBackupWith,
  createJournalWith,
  createSelfCancellingJob,
  saveBackup,
  snapshotTable,
} from '../../../test/support/backups';
import { mergeFile, prepareFile, replaceWithFile } from '../../../test/support/imports';
import {
  allEntries,
  newJournal,
  relaunch,
  seedEntries,
  startDraft,
  storedFiles,
  type TestJournal,
} from '../../../test/support/journal';
import { readSettings, updateSettings } from '../settings';
import { DATABASE_FILE, filesOf, MEDIA_FOLDER, mediaFile } from '../storage/paths';
import { replaceWithImport } from './apply';

const dayKey = '2026-06-01';

const buildEntryAtHour = (hour: number) => ({
  dayKey,
  note: String(hour),
  createdAt: `${dayKey}T${hour}:00:00.000Z`,
});

let journal: TestJournal;

beforeEach(async () => {
  journal = await newJournal();
});

const readRowsAndFiles = async (journal: TestJournal) => ({
  rows: await snapshotTable(journal),
  files: storedFiles(journal.device),
});

describe('Merge', () => {
  test('renumbers a day by time when sequences collide, beyond the daily cap', async () => {
    await seedEntries(journal, [10, 12, 14, 16, 18, 20].map(buildEntryAtHour));
    const archive = await createBackupWith([11, 13, 15, 17, 19, 21].map(buildEntryAtHour));

    expect(await mergeFile(journal, archive)).toMatchObject({ added: 6, skipped: 0 });
    expect(await mergeFile(journal, archive)).toMatchObject({ added: 0, skipped: 6 });

    const expected = Array.from({ length: 12 }, (_, index) => ({
      sequence: index + 1,
      note: String(index + 10),
    }));
    expect(await allEntries(journal)).toMatchObject(expected);
  });

  test('keeps sequences that do not collide', async () => {
    await seedEntries(journal, [{ ...buildEntryAtHour(20), sequence: 2 }]);

    await mergeFile(journal, await createBackupWith([{ ...buildEntryAtHour(10), sequence: 5 }]));

    expect(await allEntries(journal)).toMatchObject([
      { sequence: 2, note: '20' },
      { sequence: 5, note: '10' },
    ]);
  });

  test('keeps the local version of an existing entry', async () => {
    const expected = await seedEntries(journal, [{ id: 'a', dayKey, note: 'local' }]);

    await mergeFile(journal, await createBackupWith([{ id: 'a', dayKey, note: 'backup' }]));

    expect(await allEntries(journal)).toEqual(expected);
  });

  test("restores an existing entry's missing photo", async () => {
    const [localEntry] = await seedEntries(journal, [{ id: 'a', dayKey }]);
    await journal.device.files.remove(mediaFile(localEntry.photoPath));

    const result = await mergeFile(journal, await createBackupWith([{ id: 'a', dayKey }]));

    const [restoredEntry] = await allEntries(journal);
    expect(result).toEqual({ added: 0, skipped: 1, photosRestored: 1 });
    expect(storedFiles(journal.device)).toEqual(filesOf(MEDIA_FOLDER, restoredEntry));
  });

  test('never reuses a file name from the archive', async () => {
    await mergeFile(
      journal,
      await createBackupWith([{ dayKey, photoPath: 'photos/original.jpg' }]),
    );
    expect((await allEntries(journal))[0].photoPath).toMatch(/^photos\/[\da-f-]{36}\.jpg$/);
  });
});

describe('Replace', () => {
  test('keeps the old photos when both the commit and the rollback fail', async () => {
    await seedEntries(journal, [{ dayKey }]);
    const expected = await snapshotTable(journal);
    const { database } = journal.device;
    const connection = await database.open(DATABASE_FILE);
    const execute = (sql, parameters) =>
      ['commit', 'rollback'].includes(sql)
        ? Promise.reject(new Error('EIO'))
        : connection.execute(sql, parameters);
    vi.spyOn(database, 'open').mockResolvedValueOnce({ ...connection, execute });
    const failingJournal = await relaunch(journal);

    await expect(
      replaceWithFile(failingJournal, await createBackupWith([{ dayKey }])),
    ).rejects.toThrow('EIO');

    expect(await snapshotTable(await relaunch(failingJournal))).toEqual(expected);
  });

  test('restores 3,650 entries without reading any photo into memory', async () => {
    const sourceJournal = await newJournal();
    await seedEntries(
      sourceJournal,
      Array.from({ length: 3650 }, (_, index) => ({ dayKey: addDays(dayKey, -index) })),
    );
    const readFile = vi.spyOn(journal.device.files, 'read');

    await replaceWithFile(journal, await saveBackup(sourceJournal));

    expect(await snapshotTable(journal)).toEqual(await snapshotTable(sourceJournal));
    expect(readFile).not.toHaveBeenCalled();
  });

  test('keeps the settings', async () => {
    await updateSettings(journal, { tempUnit: 'F' });
    const expected = await readSettings(journal);

    await replaceWithFile(journal, await createBackupWith([{ dayKey }]));

    expect(await readSettings(journal)).toEqual(expected);
  });

  test('keeps the draft', async () => {
    await startDraft(journal);
    const expected = await snapshotTable(journal, 'drafts');

    await replaceWithFile(journal, await createBackupWith([{ dayKey }]));

    expect(await snapshotTable(journal, 'drafts')).toEqual(expected);
  });

  function failExtraction(archive) {
    vi.spyOn(journal.device.archiver, 'unpack').mockRejectedValue(new Error('EIO'));
    return replaceWithFile(journal, archive);
  }

  function failThirdPhotoMove(archive) {
    const originalMove = journal.device.files.move;
    let photoCount = 0;
    vi.spyOn(journal.device.files, 'move').mockImplementation(async (source, target) => {
      if (target.includes('/photos/')) photoCount++;
      if (photoCount === 3) throw new Error('EIO');
      return originalMove(source, target);
    });
    return replaceWithFile(journal, archive);
  }

  test.each([
    ['extraction fails', failExtraction],
    ['moving the third photo fails', failThirdPhotoMove],
    ['reading is cancelled', (archive) => prepareFile(journal, archive, createSelfCancellingJob())],
    [
      'writing is cancelled',
      async (archive) =>
        replaceWithImport(journal, await prepareFile(journal, archive), createSelfCancellingJob()),
    ],
  ])('changes nothing and can be retried when %s', async (_, runFailingImport) => {
    await seedEntries(journal, [10, 11].map(buildEntryAtHour));
    const archive = await createBackupWith([12, 13, 14, 15].map(buildEntryAtHour));
    const expected = await readRowsAndFiles(journal);

    await expect(runFailingImport(archive)).rejects.toThrow();
    expect(await readRowsAndFiles(journal)).toEqual(expected);

    vi.restoreAllMocks();
    await replaceWithFile(journal, archive);
    expect(await snapshotTable(journal)).toHaveLength(4);
  });
});

describe('for any two journals', () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 400 }),
    fc.string({ unit: 'binary' }),
  );
  const isoTime = fc.integer({ min: -1e12, max: 4e12 }).map((time) => new Date(time).toISOString());
  // Adding 0 turns -0, which JSON cannot represent, into 0.
  const createBoundedNumber = (limit: number) =>
    fc.option(fc.double({ min: -limit, max: limit, noNaN: true }).map((value) => value + 0));
  const entry = fc
    .record({
      id: fc.oneof(fc.uuid(), fc.constantFrom('a', 'b', 'c')),
      dayKey: fc.oneof(
        fc.constant(dayKey),
        fc.integer({ min: -40_000, max: 400 }).map((offset) => addDays(dayKey, offset)),
      ),
      sequence: fc.integer({ min: 1, max: 4 }),
      createdAt: isoTime,
      updatedAt: isoTime,
      utcOffsetMin: fc.option(fc.integer({ min: -720, max: 840 })),
      backfilled: fc.boolean(),
      mood: fc.option(fc.constantFrom(...MOODS)),
      note: text,
      lat: createBoundedNumber(90),
      lon: createBoundedNumber(180),
      placeName: fc.option(text),
      tempC: createBoundedNumber(60),
      weatherCode: fc.option(text),
      contextStatus: fc.constantFrom(...CONTEXT_STATUSES),
      hasPhoto: fc.boolean(),
    })
    .map(({ hasPhoto, ...fields }) => (hasPhoto ? fields : { ...fields, photoPath: null }));
  const entries = fc.uniqueArray(entry, {
    minLength: 1,
    comparator: (left, right) =>
      left.id === right.id || (left.dayKey === right.dayKey && left.sequence === right.sequence),
  });

  function checkJournalPairs(check: (source: TestJournal, target: TestJournal) => Promise<void>) {
    const property = fc.asyncProperty(entries, entries, async (sourceEntries, targetEntries) =>
      check(await createJournalWith(sourceEntries), await createJournalWith(targetEntries)),
    );
    return fc.assert(property, { numRuns: 25 });
  }

  test('export followed by Replace reproduces the source', () =>
    checkJournalPairs(async (source, target) => {
      await replaceWithFile(target, await saveBackup(source));
      expect(await snapshotTable(target)).toEqual(await snapshotTable(source));
    }));

  test('merging twice equals merging once', () =>
    checkJournalPairs(async (source, target) => {
      const archive = await saveBackup(source);
      await mergeFile(target, archive);
      const expected = await readRowsAndFiles(target);

      await mergeFile(target, archive);

      expect(await readRowsAndFiles(target)).toEqual(expected);
    }));

  test('Merge keeps every id of both', () =>
    checkJournalPairs(async (source, target) => {
      const readIds = async (journal) => (await allEntries(journal)).map(({ id }) => id);
      const expected = new Set([...(await readIds(source)), ...(await readIds(target))]);

      await mergeFile(target, await saveBackup(source));

      expect(new Set(await readIds(target))).toEqual(expected);
    }));
});
