import { readFileSync, rmSync } from 'node:fs';

import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { deleteAllData, finishDeletingAll } from '@/journal/backup/delete-all';
import { capturePhoto, recoverCapture } from '@/journal/drafts/capture';
import { startEdit } from '@/journal/drafts/edits';
import { saveDraft } from '@/journal/drafts/save';
import { deleteEntry } from '@/journal/entries/entries';
import { mergeImport } from '@/journal/import/apply';
import { sweepAfterStart } from '@/journal/media/sweep';
import { readSettings } from '@/journal/settings';
import { DRAFTS_FOLDER, filesOf, MEDIA_FOLDER, SET_ASIDE_FOLDER } from '@/journal/storage/paths';

import { createZip, readZipMembers } from '../support/archives';
import { hasTextInDatabaseFiles, saveBackup, snapshotTable } from '../support/backups';
import { prepareFile, replaceWithFile } from '../support/imports';
import {
  newJournal,
  seedEntries,
  startDraft,
  storedFiles,
  type TestJournal,
} from '../support/journal';
import { createNodeDevice } from '../support/node-device';
import { copyStorage, createFaultyDevice } from './fault-injection';

const SECRET_NOTE = 'a note that deletion must erase';
const RECOVERY_FILE = `${SET_ASIDE_FOLDER}/old/photo.jpg`;
const dayKey = '2026-06-01';

let fixtureDirectory: string;
let backupArchive: Buffer;
let draftId: string;

// The journal has a draft and a pending edit. The backup has an existing entry, a photo to restore,
// a sequence collision and a missing thumbnail, so that every import branch runs.
beforeAll(async () => {
  const sourceJournal = await newJournal();
  const [newEntry] = await seedEntries(
    sourceJournal,
    ['new', 'existing', 'no-photo'].map((id) => ({ id, dayKey })),
  );
  const members = await readZipMembers(await saveBackup(sourceJournal));
  delete members[newEntry.thumbPath];
  backupArchive = await createZip(members);

  const journal = await newJournal();
  await seedEntries(journal, [
    { id: 'local', dayKey, note: SECRET_NOTE },
    { id: 'existing', dayKey },
    { id: 'no-photo', dayKey, photoPath: null },
  ]);
  draftId = await startDraft(journal);
  await startEdit(journal, 'local');
  await capturePhoto(journal, 'camera', { draftId: 'local' });
  await journal.device.files.write(RECOVERY_FILE, 'photo');
  await journal.close();
  fixtureDirectory = journal.device.root;
});

const OPERATIONS: Record<string, (journal: TestJournal) => Promise<unknown>> = {
  Save: (journal) => saveDraft(journal, draftId, { mood: 5, note: 'new' }),
  Edit: (journal) => saveDraft(journal, 'local', { mood: 1, note: 'edited' }),
  Delete: (journal) => deleteEntry(journal, 'local'),
  async Export(journal) {
    const members = await readZipMembers(await saveBackup(journal)).catch(() => ({}));
    // A thrown assertion would be mistaken for the injected fault.
    expect.soft(Object.keys(members)).toHaveLength(6);
  },
  async Merge(journal) {
    const prepared = await prepareFile(journal, backupArchive);
    if (prepared.damage) throw new Error('A damaged backup is merged only after confirmation');
    await mergeImport(journal, prepared);
  },
  Replace: (journal) => replaceWithFile(journal, backupArchive),
  'Delete all': deleteAllData,
};

/** Images are compared by hash, so a missing or truncated file changes the snapshot. */
const snapshotJournal = async (journal: TestJournal) => ({
  entries: await snapshotTable(journal),
  drafts: await snapshotTable(journal, 'drafts'),
  settings: await readSettings(journal),
});

async function listReferencedFiles({ db }: TestJournal) {
  const entries = await db.selectFrom('entries').selectAll().execute();
  const drafts = await db.selectFrom('drafts').selectAll().execute();
  return [
    ...entries.flatMap((row) => filesOf(MEDIA_FOLDER, row)),
    ...drafts.flatMap((row) => filesOf(DRAFTS_FOLDER, row)),
  ];
}

/** Runs the app's startup tasks on `rootDirectory`, returns the result, and deletes the directory. */
async function snapshotAfterRelaunch(rootDirectory: string) {
  const journal = await newJournal(createNodeDevice({ root: rootDirectory }));
  await Promise.all([
    recoverCapture(journal),
    sweepAfterStart(journal),
    finishDeletingAll(journal),
  ]);

  const files = storedFiles(journal.device);
  const expectedFiles = [RECOVERY_FILE, ...(await listReferencedFiles(journal))];
  const snapshot = {
    journal: await snapshotJournal(journal),
    orphanedFiles: files.filter((path) => !expectedFiles.includes(path)),
    hasRecoveryFile: files.includes(RECOVERY_FILE),
    hasSecretNote: hasTextInDatabaseFiles(journal.device, SECRET_NOTE),
  };
  await journal.close();
  rmSync(rootDirectory, { recursive: true });
  return snapshot;
}

/** Runs an operation on a copy of the fixture and fails the device call at `faultIndex`. */
async function runOperation(name: string, faultIndex: number) {
  const { device, injector } = createFaultyDevice(copyStorage(fixtureDirectory));
  const journal = await newJournal(device);
  injector.remainingCalls = faultIndex;
  // `tracesLeft` tells the user that the data is deleted and that cleanup resumes at next launch.
  const reportedSuccess = await OPERATIONS[name](journal).then(
    () => true,
    (error) => error.problem === 'tracesLeft',
  );
  injector.remainingCalls = Infinity;
  const snapshot = await snapshotJournal(journal);
  await journal.close();
  return { reportedSuccess, fault: injector.fault, snapshot, rootDirectory: device.root };
}

/** Yields one run for each device call that the operation makes. */
async function* sweepFaults(name: string) {
  for (let faultIndex = 0; ; faultIndex++) {
    const run = await runOperation(name, faultIndex);
    if (!run.fault) return;
    yield { ...run, label: `call ${faultIndex}: ${run.fault.call}` };
  }
}

describe.each(Object.keys(OPERATIONS))('%s', (name) => {
  let before, after;

  beforeEach(async () => {
    before = await snapshotAfterRelaunch(copyStorage(fixtureDirectory));
    after = await snapshotAfterRelaunch((await runOperation(name, Infinity)).rootDirectory);
  });

  test('without a fault changes the journal and leaves no orphaned file', () => {
    expect(after.journal).not.toEqual(before.journal);
    expect([...before.orphanedFiles, ...after.orphanedFiles]).toEqual([]);
  });

  test('is atomic, and reports its outcome correctly, when any call throws', async () => {
    for await (const { reportedSuccess, snapshot, rootDirectory, label } of sweepFaults(name)) {
      const expected = reportedSuccess ? after : before;
      expect(snapshot, label).toEqual(expected.journal);
      expect(await snapshotAfterRelaunch(rootDirectory), label).toEqual(expected);
    }
  });

  test('is atomic when the process dies at any of the documented fault points', async () => {
    let faultPointCount = 0;
    for await (const { fault, label } of sweepFaults(name)) {
      expect([before, after], label).toContainEqual(
        await snapshotAfterRelaunch(fault.crashDirectory),
      );
      faultPointCount++;
    }
    expect(readFileSync('docs/architecture.md', 'utf8')).toMatch(
      new RegExp(`\\| ${name} +\\| +${faultPointCount} `),
    );
  });
});
