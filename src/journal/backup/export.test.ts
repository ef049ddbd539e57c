import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { omit } from 'es-toolkit';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { createZip, readManifest, readZipMembers } from '../../../test/support/archives';
import { createBackup, createSelfCancellingJob, saveBackup } from '../../../test/support/backups';
import { mergeFile, replaceWithFile } from '../../../test/support/imports';
import {
  allEntries,
  newJournal,
  seedEntries,
  startDraft,
  storedFiles,
  writeEntry,
  type TestJournal,
} from '../../../test/support/journal';
import { drawPhoto, inspectPhoto } from '../../../test/support/photos';
import { removeContext, setPlace } from '../context/by-hand';
import { lookUpContext } from '../context/look-up';
import { startEdit } from '../drafts/edits';
import { saveDraft } from '../drafts/save';
import { deleteEntry } from '../entries/entries';
import { readSettings } from '../settings';
import { mediaFile } from '../storage/paths';
import { isPortablePassword } from './export';
import { discardBackup, markBackupSaved, saveBackupToFolder, shareBackup } from './hand-over';
import { countNotBackedUp, postponeBackupReminder } from './status';

let journal: TestJournal;
let entries;

const listTempFiles = () => storedFiles(journal.device).filter((path) => path.startsWith('temp/'));

const readBackupStatus = async () => ({
  lastBackupAt: (await readSettings(journal)).lastBackupAt,
  notBackedUpCount: await countNotBackedUp(journal),
});

beforeEach(async () => {
  journal = await newJournal();
  entries = await seedEntries(journal, [
    { dayKey: '2026-05-31', note: 'Harbour at dusk' },
    { dayKey: '2026-06-01', note: 'Wisteria' },
  ]);
});

describe('the archive', () => {
  test('is named after the current day', async () => {
    expect(basename((await createBackup(journal)).file)).toBe('journal-backup-20260603.zip');
  });

  test('contains the manifest, the album and the images, but no draft or orphaned file', async () => {
    await startDraft(journal);
    await journal.device.files.write(mediaFile('photos/orphan.jpg'), 'orphan');

    const members = await readZipMembers(await saveBackup(journal));

    const imagePaths = entries.flatMap((entry) => [entry.photoPath, entry.thumbPath]);
    expect(Object.keys(members).sort()).toEqual(
      ['index.html', 'manifest.json', ...imagePaths].sort(),
    );
  });

  test('lists every entry in its manifest', async () => {
    const manifest = readManifest(await readZipMembers(await saveBackup(journal)));
    expect(manifest).toEqual({
      formatVersion: 1,
      exportedAt: '2026-06-03T12:00:00.000Z',
      entryCount: 2,
      entries,
    });
  });

  test.each(['read', 'copy', 'move'])('is built without calling files.%s', async (method) => {
    const spy = vi.spyOn(journal.device.files, method);
    await createBackup(journal);
    expect(spy).not.toHaveBeenCalled();
  });

  test('has nothing of an entry that was deleted after an earlier export on the same day', async () => {
    await shareBackup(journal, await createBackup(journal));
    await deleteEntry(journal, entries[0].id);

    const archive = await saveBackup(journal);

    expect(archive.includes('Wisteria')).toBe(true);
    expect(archive.includes('Harbour')).toBe(false);
    expect(archive.includes(entries[0].id)).toBe(false);
  });

  test('has no coordinates from a GPS-tagged photo whose context was removed', async () => {
    journal.device.controls.photo = await drawPhoto({ gps: true });
    const id = await startDraft(journal);
    await lookUpContext(journal, id);
    await removeContext(journal, id);
    await saveDraft(journal, id, { mood: 4, note: '' });

    const members = await readZipMembers(await saveBackup(journal));

    const entry = readManifest(members).entries.at(-1);
    expect(entry).toMatchObject({ id, lat: null, lon: null, placeName: null });
    expect(String(members['index.html'])).not.toMatch(/Arezzo|43\.4/);
    for (const path of [entry.photoPath, entry.thumbPath])
      expect((await inspectPhoto(members[path])).hasMetadata).toBe(false);
  });

  test.each([
    ['missing', (path) => journal.device.files.remove(path)],
    ['empty', (path) => journal.device.files.write(path, '')],
  ])('omits and reports a photo file that is %s, and still restores', async (_, corruptFile) => {
    await corruptFile(mediaFile(entries[0].photoPath));
    const restoredJournal = await newJournal();

    const backup = await createBackup(journal);
    await replaceWithFile(restoredJournal, await journal.device.files.read(backup.file));

    expect(backup).toMatchObject({ entries: 2, lostPhotos: 1 });
    expect(await allEntries(restoredJournal)).toMatchObject([
      { note: 'Harbour at dusk', photoPath: null, thumbPath: expect.any(String) },
      { photoPath: expect.any(String) },
    ]);
  });

  test('has no coordinates for an entry whose place name was cleared', async () => {
    const id = await startDraft(journal);
    await lookUpContext(journal, id);
    await setPlace(journal, id, ' ');
    await saveDraft(journal, id, { mood: 4, note: '' });

    const manifest = readManifest(await readZipMembers(await saveBackup(journal)));

    expect(manifest.entries.at(-1)).toMatchObject({ lat: null, lon: null, tempC: 17.4 });
  });

  test('keeps a truncated photo and can still replace a journal', async () => {
    const { files } = journal.device;
    const path = mediaFile(entries[0].photoPath);
    await files.write(path, (await files.read(path)).slice(0, -20));
    const restoredJournal = await newJournal();

    await replaceWithFile(restoredJournal, await saveBackup(journal));

    expect(storedFiles(restoredJournal.device)).toHaveLength(4);
  });

  test('with a password is readable only with that password', async () => {
    const archive = await saveBackup(journal, 'open sesame');

    expect(archive.includes('Wisteria')).toBe(false);
    await expect(readZipMembers(archive, 'open barley')).rejects.toThrow();
    expect(readManifest(await readZipMembers(archive, 'open sesame')).entries).toEqual(entries);
  });
});

test.each([
  ['two Words ~!', true],
  ['x'.repeat(99), true],
  ['x'.repeat(100), false],
  ['', false],
  ['mañana', false],
  ['合言葉', false],
])('isPortablePassword(%j) is %s', (password, expected) => {
  expect(isPortablePassword(password)).toBe(expected);
});

describe('the export fails and leaves no temporary file', () => {
  const rewriteZip = async (archive, transformMembers) =>
    createZip(transformMembers(await readZipMembers(archive)));

  test.each([
    [
      'omits the last photo',
      (archive) => rewriteZip(archive, (members) => omit(members, [entries[1].photoPath])),
    ],
    [
      'truncates a photo',
      (archive) =>
        rewriteZip(archive, (members) => ({ ...members, [entries[1].photoPath]: 'short' })),
    ],
    [
      'omits the manifest',
      (archive) => rewriteZip(archive, (members) => omit(members, ['manifest.json'])),
    ],
    ['truncates the archive', async (archive) => archive.subarray(0, 5000)],
  ])('when the archiver reports success but %s', async (_, corruptArchive) => {
    const { archiver, files, resolve } = journal.device;
    const originalPack = archiver.pack;
    archiver.pack = async (sources, target) => {
      await originalPack(sources, target);
      await files.write(target, await corruptArchive(readFileSync(resolve(target))));
    };

    await expect(saveBackup(journal)).rejects.toMatchObject({ problem: 'exportIncomplete' });
    expect(await readBackupStatus()).toEqual({ lastBackupAt: null, notBackedUpCount: 2 });
    expect(listTempFiles()).toEqual([]);
  });

  test('when there is not enough free space', async () => {
    journal.device.controls.freeBytes = 30_000_000;
    await expect(createBackup(journal)).rejects.toMatchObject({ problem: 'storageFull' });
    expect(listTempFiles()).toEqual([]);
  });

  test('when it is cancelled', async () => {
    await expect(createBackup(journal, createSelfCancellingJob())).rejects.toThrow();
    expect(listTempFiles()).toEqual([]);
  });
});

describe('the backup status', () => {
  test('is updated by saving the archive', async () => {
    await saveBackup(journal);
    expect(await readBackupStatus()).toEqual({
      lastBackupAt: '2026-06-03T12:00:00.000Z',
      notBackedUpCount: 0,
    });
  });

  test('is not updated by a cancelled save', async () => {
    journal.device.controls.saveCancelled = true;
    await saveBackupToFolder(journal, await createBackup(journal));
    expect(await readBackupStatus()).toEqual({ lastBackupAt: null, notBackedUpCount: 2 });
  });

  test('is not updated by sharing alone', async () => {
    await shareBackup(journal, await createBackup(journal));
    expect(await readBackupStatus()).toEqual({ lastBackupAt: null, notBackedUpCount: 2 });
  });

  test('excludes entries added or edited between the export and the save', async () => {
    const backup = await createBackup(journal);
    await writeEntry(journal);
    await startEdit(journal, entries[0].id);
    await saveDraft(journal, entries[0].id, { mood: 1, note: 'Changed' });

    await markBackupSaved(journal, backup);

    expect(await countNotBackedUp(journal)).toBe(2);
  });

  test('includes entries that were imported from a backup', async () => {
    const restoredJournal = await newJournal();
    await mergeFile(restoredJournal, await saveBackup(journal));
    expect(await countNotBackedUp(restoredJournal)).toBe(0);
  });
});

describe('the reminder threshold', () => {
  test('is 14 more entries after "Later"', async () => {
    await postponeBackupReminder(journal);
    expect((await readSettings(journal)).backupReminderAt).toBe(entries.length + 14);
  });

  test('is 14 entries after a backup', async () => {
    await saveBackup(journal);
    expect((await readSettings(journal)).backupReminderAt).toBe(14);
  });
});

describe('discardBackup', () => {
  test('removes the archive', async () => {
    await discardBackup(journal, await createBackup(journal));
    expect(listTempFiles()).toEqual([]);
  });

  test('keeps a shared archive, which the receiving app may still be reading', async () => {
    const backup = await createBackup(journal);
    await shareBackup(journal, backup);
    await discardBackup(journal, backup);
    expect(listTempFiles()).toContain(backup.file);
  });
});
