import { beforeEach, describe, expect, test } from 'vitest';

import { createBackupWith, saveBackup } from '../../../test/support/backups';
import { prepareFile } from '../../../test/support/imports';
import { newJournal, seedEntries, type TestJournal } from '../../../test/support/journal';
import { autosaveDraft } from '../drafts/drafts';
import { startEdit } from '../drafts/edits';
import { summariseImport } from './summary';

const dayKey = '2026-06-01';

let journal: TestJournal;

beforeEach(async () => {
  journal = await newJournal();
});

describe('summariseImport', () => {
  test('counts the entries that Replace would delete or revert', async () => {
    const unchanged = { id: 'unchanged', dayKey };
    const edited = { id: 'edited', dayKey };
    await seedEntries(journal, [
      unchanged,
      { ...edited, updatedAt: '2026-06-02T08:00:00.000Z' },
      { dayKey },
    ]);
    const archive = await createBackupWith([
      unchanged,
      edited,
      { dayKey: '2015-05-04', photoPath: null },
    ]);

    expect(await summariseImport(journal, await prepareFile(journal, archive))).toEqual({
      entries: 3,
      photos: 2,
      days: { first: '2015-05-04', last: dayKey },
      known: 2,
      lostByReplace: 1,
      revertedByReplace: 1,
    });
  });

  test('counts an unsaved edit as a change that would be lost', async () => {
    const [{ id }] = await seedEntries(journal, [{ dayKey }]);
    const archive = await saveBackup(journal);
    await startEdit(journal, id);
    await autosaveDraft(journal, id, { mood: 5, note: 'Not saved yet' });

    expect(await summariseImport(journal, await prepareFile(journal, archive))).toMatchObject({
      revertedByReplace: 1,
    });
  });

  test('counts a photo that the backup lacks as a change that would be lost', async () => {
    await seedEntries(journal, [{ id: 'a', dayKey }]);
    const archive = await createBackupWith([{ id: 'a', dayKey, photoPath: null }]);

    expect(await summariseImport(journal, await prepareFile(journal, archive))).toMatchObject({
      revertedByReplace: 1,
    });
  });
});
