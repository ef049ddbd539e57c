import fc from 'fast-check';
import { validate as isUuid } from 'uuid';
import { beforeEach, expect, test, vi } from 'vitest';

import { createZip } from '../../../test/support/archives';
import { saveBackup, snapshotTable } from '../../../test/support/backups';
import { mergeFile, replaceWithFile } from '../../../test/support/imports';
import { allEntries, newJournal, type TestJournal } from '../../../test/support/journal';
import {
  buildDaylioBackup,
  buildDaylioCsv,
  buildDaylioEntry,
  buildDayOneEntry,
  buildDayOneJson,
} from '../../../test/support/other-apps';
import { drawPhoto, inspectPhoto } from '../../../test/support/photos';
import { countNotBackedUp } from '../backup/status';
import { mediaFile } from '../storage/paths';

// Each checksum is also its photo's width, which identifies the photo after the import.
const CHECKSUMS = ['10', '20', '30', '40'];
const PHOTO_MEMBERS = {};
for (const checksum of CHECKSUMS)
  PHOTO_MEMBERS[`photos/${checksum}.jpeg`] = await drawPhoto({
    width: Number(checksum),
    height: 8,
  });

let journal: TestJournal;

beforeEach(async () => {
  journal = await newJournal();
});

const createDayOneZip = (checksums: string[], fields = {}) =>
  createZip({
    'Journal.json': buildDayOneJson([buildDayOneEntry(1, fields, checksums)]),
    ...PHOTO_MEMBERS,
  });

async function readMoments(journal: TestJournal) {
  const moments = [];
  for (const { note, mood, photoPath } of await allEntries(journal)) {
    const photo =
      photoPath && (await inspectPhoto(await journal.device.files.read(mediaFile(photoPath))));
    moments.push({ note, mood, checksum: photo && String(photo.width) });
  }
  return moments;
}

test('importing the same file again changes nothing', async () => {
  const archive = await createDayOneZip(['10', '20', '10']);
  await mergeFile(journal, archive);
  const expected = await allEntries(journal);

  expect(await mergeFile(journal, archive)).toEqual({ added: 0, skipped: 3, photosRestored: 0 });
  expect(await allEntries(journal)).toEqual(expected);
});

test('importing the same file again converts no photo', async () => {
  const archive = await createDayOneZip(['10', '20']);
  await mergeFile(journal, archive);
  const toJpeg = vi.spyOn(journal.device.images, 'toJpeg');

  await mergeFile(journal, archive);

  expect(toJpeg).not.toHaveBeenCalled();
});

test('as photos are added, removed and reordered, the note and each photo are imported once', async () => {
  const versions = fc.array(fc.shuffledSubarray([...CHECKSUMS, 'missing']), {
    minLength: 2,
    maxLength: 4,
  });
  const property = fc.asyncProperty(versions, async (checksumLists) => {
    const journal = await newJournal();
    for (const [version, checksums] of checksumLists.entries())
      await mergeFile(journal, await createDayOneZip(checksums, { text: `Version ${version}` }));

    const moments = await readMoments(journal);
    const expectedChecksums = CHECKSUMS.filter((checksum) =>
      checksumLists.flat().includes(checksum),
    );
    expect(moments.map(({ note }) => note).filter(Boolean)).toEqual(['Version 0']);
    expect(moments.flatMap(({ checksum }) => checksum ?? []).sort()).toEqual(expectedChecksums);
    await journal.close();
  });
  await fc.assert(property, { numRuns: 30 });
});

test('a photo that is missing from the journal is restored', async () => {
  await mergeFile(journal, await createDayOneZip(['10', '20']));
  await journal.device.files.remove(mediaFile((await allEntries(journal))[0].photoPath));

  expect(await mergeFile(journal, await createDayOneZip(['20', '10']))).toMatchObject({
    photosRestored: 1,
  });
  expect(await readMoments(journal)).toMatchObject([{ checksum: '10' }, { checksum: '20' }]);
});

test("a Daylio backup adds its photos to the entries imported from Daylio's CSV", async () => {
  const csv = buildDaylioCsv(['2024-03-05,5 March,Tuesday,8:15 pm,good,,,First words']);
  const assets = [10, 20].map((id) => ({ id, type: 1, checksum: String(id) }));
  const entry = buildDaylioEntry({ note: 'Edited', timeZoneOffset: 0, assets: [10, 20] });
  const backup = await createZip({
    'backup.daylio': buildDaylioBackup([entry], { assets }),
    ...PHOTO_MEMBERS,
  });

  for (const content of [csv, backup, backup, csv]) await mergeFile(journal, content);

  expect(await readMoments(journal)).toEqual([
    { note: 'First words', mood: 4, checksum: '10' },
    { note: '', mood: null, checksum: '20' },
  ]);
});

test('an entry that gains a photo from another app needs a new backup', async () => {
  await mergeFile(journal, buildDaylioCsv(['2024-03-05,5 March,Tuesday,20:15,good,,,']));
  await saveBackup(journal);
  const backup = buildDaylioBackup([buildDaylioEntry({ assets: [1] })], {
    assets: [{ id: 1, type: 1, checksum: '10' }],
  });

  await mergeFile(journal, await createZip({ 'backup.daylio': backup, ...PHOTO_MEMBERS }));

  expect(await countNotBackedUp(journal)).toBe(1);
});

test("a later CSV requests a mapping only for its new entries' custom moods", async () => {
  const buildCsv = (names: string[]) =>
    buildDaylioCsv(names.map((name, index) => `2024-03-1${index},,,9:00,${name},,,`).reverse());
  const requestMoodMapping = vi.fn(
    async () => new Map(Object.entries({ calm: 4, tense: 2, flat: 3 })),
  );
  await mergeFile(journal, buildCsv(['calm', 'tense', 'rad']), { requestMoodMapping });

  await mergeFile(journal, buildCsv(['calm', 'tense', 'rad', 'calm', 'flat', 'flat']), {
    requestMoodMapping,
  });

  expect(requestMoodMapping).toHaveBeenLastCalledWith([
    { name: 'flat', newEntryCount: 2, previousMood: null },
    { name: 'calm', newEntryCount: 1, previousMood: 4 },
  ]);
  expect((await readMoments(journal)).map(({ mood }) => mood)).toEqual([4, 2, 5, 4, 3, 3]);
});

test('importing a CSV again in another time zone adds nothing', async () => {
  const csv = buildDaylioCsv(['2024-03-05,5 March,Tuesday,23:30,good,,,']);
  await mergeFile(journal, csv);
  journal.device.controls.timeZone = 'Asia/Tokyo';

  expect(await mergeFile(journal, csv)).toMatchObject({ added: 0 });
});

test('imported entries survive a backup and restore', async () => {
  await mergeFile(
    journal,
    await createDayOneZip(['10', '20'], { text: 'A long note. '.repeat(100) }),
  );
  await mergeFile(journal, buildDaylioBackup([buildDaylioEntry()]));
  const restoredJournal = await newJournal();

  await replaceWithFile(restoredJournal, await saveBackup(journal));

  expect(await snapshotTable(restoredJournal)).toEqual(await snapshotTable(journal));
});

test('ids are stable UUIDs, because existing journals depend on them', async () => {
  await mergeFile(journal, await createDayOneZip(['10', '20']));
  await mergeFile(journal, buildDaylioBackup([buildDaylioEntry()]));

  const ids = (await allEntries(journal)).map(({ id }) => id);

  expect(ids.every(isUuid)).toBe(true);
  expect(ids).toEqual([
    '57a4c034-7fc3-55da-8123-e05495cf57d4',
    '57a4c034-7fc3-55da-918f-1d0140fa26fb',
    '8b5bd160-81a4-527a-8000-000000000000',
  ]);
});
