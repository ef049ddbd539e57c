import { readdirSync, readFileSync } from 'node:fs';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  allEntries,
  newJournal,
  relaunch,
  seedEntries,
  startDraft,
  storedFiles,
  writeEntry,
  type TestJournal,
} from '../../../test/support/journal';
import { deleteEntry, readEntry } from '../entries/entries';
import { readStreaks } from '../entries/streaks';
import { filesOf, JOURNAL_FOLDER, MEDIA_FOLDER } from '../storage/paths';
import { capturePhoto } from './capture';
import { autosaveDraft, discardDraft, readDraft, readNewDraft, setDraftDay } from './drafts';
import { hasPendingEdit, startEdit } from './edits';
import { saveDraft } from './save';

const WRITING = { mood: 4, note: 'Harbour walk' } as const;

let journal: TestJournal;
beforeEach(async () => {
  journal = await newJournal();
});

describe('a new entry', () => {
  test('a double tap among autosaves gives one entry, one photo, one thumbnail and no draft', async () => {
    const id = await startDraft(journal);
    await Promise.all([
      autosaveDraft(journal, id, { mood: 4, note: 'Harb' }),
      saveDraft(journal, id, WRITING),
      saveDraft(journal, id, WRITING),
      autosaveDraft(journal, id, { mood: 4, note: 'Harbour' }),
    ]);

    const entries = await allEntries(journal);
    expect(entries).toMatchObject([WRITING]);
    expect(storedFiles(journal.device)).toEqual(filesOf(MEDIA_FOLDER, entries[0]));
    expect(await readNewDraft(journal)).toBeNull();
  });

  test('needs a mood and at most 280 characters, an emoji being one', async () => {
    const id = await startDraft(journal);
    await expect(saveDraft(journal, id, { mood: null, note: '' })).rejects.toThrow('moodMissing');
    await expect(saveDraft(journal, id, { mood: 3, note: 'a'.repeat(281) })).rejects.toThrow(
      'noteTooLong',
    );
    await saveDraft(journal, id, { mood: 3, note: '👨‍👩‍👧‍👦'.repeat(280) });
    expect((await readEntry(journal, id)).note).toBe('👨‍👩‍👧‍👦'.repeat(280));
  });

  test('follows the highest sequence of its day', async () => {
    await seedEntries(journal, [{ dayKey: '2026-06-03', sequence: 7 }]);
    expect((await writeEntry(journal)).sequence).toBe(8);
  });

  test('is refused, and kept as a draft, if its day has filled up meanwhile', async () => {
    const id = await startDraft(journal);
    await seedEntries(journal, Array(10).fill({ dayKey: '2026-06-03' }));
    await expect(saveDraft(journal, id, WRITING)).rejects.toThrow('dayFull');
    expect(await readNewDraft(journal)).toMatchObject({ id });
  });

  test('stays a draft while storage is full, and saves once there is room', async () => {
    const id = await startDraft(journal);
    const draftFiles = storedFiles(journal.device);
    Object.assign(journal.device.controls, { storageFull: true, freeBytes: 0 });
    await expect(saveDraft(journal, id, WRITING)).rejects.toThrow('storageFull');
    expect(storedFiles(journal.device)).toEqual(draftFiles);

    journal.device.controls.storageFull = false;
    await saveDraft(journal, id, WRITING);
    expect(await allEntries(journal)).toMatchObject([WRITING]);
  });

  test('written at 00:10 for yesterday keeps the streak, and cannot go into the future', async () => {
    await seedEntries(journal, [{ dayKey: '2026-06-01' }]);
    journal.device.controls.now = Date.parse('2026-06-03T00:10Z');
    const id = await startDraft(journal);

    await expect(setDraftDay(journal, id, '2026-06-04')).rejects.toThrow('futureDay');
    await setDraftDay(journal, id, '2026-06-02');
    await saveDraft(journal, id, WRITING);

    expect(await readEntry(journal, id)).toMatchObject({ dayKey: '2026-06-02', backfilled: true });
    expect((await readStreaks(journal, '2026-06-03')).current).toBe(2);
  });

  test('saved days later keeps the day and time of its photo', async () => {
    const id = await startDraft(journal);
    journal.device.controls.now = Date.parse('2026-06-06T08:00Z');
    await saveDraft(journal, id, WRITING);
    expect(await readEntry(journal, id)).toMatchObject({
      dayKey: '2026-06-03',
      createdAt: '2026-06-03T12:00:00.000Z',
      backfilled: false,
    });
  });
});

describe('an edit', () => {
  test('waits beside the draft, across a relaunch, and leaves the entry untouched until saved', async () => {
    const entry = await writeEntry(journal, WRITING);
    const draftId = await startDraft(journal);
    await startEdit(journal, entry.id);
    expect(await hasPendingEdit(journal, entry.id)).toBe(false);
    await autosaveDraft(journal, entry.id, { mood: 5, note: 'Better' });

    journal = await relaunch(journal);
    await startEdit(journal, entry.id);
    expect(await hasPendingEdit(journal, entry.id)).toBe(true);
    expect(await readEntry(journal, entry.id)).toEqual(entry);

    journal.device.controls.now = Date.parse('2026-06-09T08:00Z');
    await setDraftDay(journal, entry.id, '2026-06-01');
    await saveDraft(journal, entry.id, await readDraft(journal, entry.id));
    expect(await readEntry(journal, entry.id)).toEqual({
      ...entry,
      mood: 5,
      note: 'Better',
      updatedAt: '2026-06-09T08:00:00.000Z',
    });
    expect(await readNewDraft(journal)).toMatchObject({ id: draftId });
  });

  test.each([
    ['saved', (id: string) => saveDraft(journal, id, WRITING), true],
    ['discarded', (id: string) => discardDraft(journal, id), false],
  ])('with a new photo leaves one photo when %s', async (_, finish, replaced) => {
    const before = await writeEntry(journal);
    await startEdit(journal, before.id);
    await capturePhoto(journal, 'gallery', { draftId: before.id });

    await finish(before.id);

    const after = await readEntry(journal, before.id);
    expect(after.photoPath !== before.photoPath).toBe(replaced);
    expect(storedFiles(journal.device)).toEqual(filesOf(MEDIA_FOLDER, after));
  });

  test('of an imported entry forces no photo, no mood and no cut', async () => {
    const note = 'A long day. '.repeat(100);
    const [{ id }] = await seedEntries(journal, [
      { dayKey: '2020-01-01', photoPath: null, mood: null, note },
    ]);
    await startEdit(journal, id);
    await saveDraft(journal, id, { mood: null, note: `${note}And more.` });
    expect(await readEntry(journal, id)).toMatchObject({
      photoPath: null,
      mood: null,
      note: `${note}And more.`,
    });
  });
});

test('deleting an entry takes its photo, its pending edit and its text off the disk', async () => {
  const { id } = await writeEntry(journal, { note: 'a secret worth keeping' });
  await startEdit(journal, id);
  await capturePhoto(journal, 'gallery', { draftId: id });
  const folder = journal.device.resolve(JOURNAL_FOLDER);
  const isOnDisk = () =>
    readdirSync(folder).some(
      (name) => name.includes('.db') && readFileSync(`${folder}/${name}`).includes('a secret'),
    );
  expect(isOnDisk()).toBe(true);

  await deleteEntry(journal, id);

  expect(await readDraft(journal, id)).toBeNull();
  expect(storedFiles(journal.device)).toEqual([]);
  expect(isOnDisk()).toBe(false);
});
