import { beforeEach, expect, test, vi } from 'vitest';

import { createZip } from '../../../test/support/archives';
import { mergeFile, prepareFile } from '../../../test/support/imports';
import {
  allEntries,
  newJournal,
  storedFiles,
  type TestJournal,
} from '../../../test/support/journal';
import {
  buildDaylioBackup,
  buildDaylioCsv,
  buildDaylioEntry,
  buildDayOneEntry,
  buildDayOneJson,
} from '../../../test/support/other-apps';
import { drawPhoto, inspectPhoto, UPRIGHT_CORNERS } from '../../../test/support/photos';
import { countNotBackedUp } from '../backup/status';
import { canReplace } from '../import/apply';
import { mediaFile } from '../storage/paths';

const PHOTO = await drawPhoto({ width: 32, height: 24 });
const DAY_ONE_JSON = buildDayOneJson([buildDayOneEntry(1, {}, ['a'])]);
const DAY_ONE_ZIP = await createZip({ 'Journal.json': DAY_ONE_JSON, 'photos/a.jpeg': PHOTO });
const DAYLIO_CSV = buildDaylioCsv(['2024-03-05,5 March,Tuesday,20:15,good,,,Café']);
const DAYLIO_BACKUP = buildDaylioBackup([buildDaylioEntry({ note: 'Café', assets: [1] })], {
  assets: [{ id: 1, type: 1, checksum: 'a' }],
});
const DAYLIO_MEMBERS = { 'backup.daylio': DAYLIO_BACKUP, '/assets/photos/2024/3/a': PHOTO };

let journal: TestJournal;

beforeEach(async () => {
  journal = await newJournal();
});

/** Has one entry for each photo. */
function createLargeExport(photoCount: number, otherMembers = {}) {
  const checksums = Array.from({ length: photoCount }, (_, index) => `p${index}`);
  return createZip({
    'Journal.json': buildDayOneJson(
      checksums.map((checksum, index) => buildDayOneEntry(index, {}, [checksum])),
    ),
    ...Object.fromEntries(checksums.map((checksum) => [`photos/${checksum}.jpeg`, PHOTO])),
    ...otherMembers,
  });
}

test.each([
  ['a Day One export', DAY_ONE_ZIP, ['Entry 1'], 1],
  [
    'two Day One journals zipped again on macOS',
    await createZip({
      '__MACOSX/Export/._日記.json': '\0\x05\x16\x07',
      'Export/日記.json': DAY_ONE_JSON,
      'Export/Travel.JSON': buildDayOneJson([buildDayOneEntry(1, {}, ['a']), buildDayOneEntry(2)]),
      'Export/settings.json': '{}',
      'Export/photos/A.jpg': PHOTO,
    }),
    ['Entry 1', 'Entry 2'],
    1,
  ],
  [
    'a Day One journal named Manifest',
    await createZip({ 'Manifest.json': DAY_ONE_JSON }),
    ['Entry 1'],
    0,
  ],
  ['an extracted Day One journal', `\ufeff${DAY_ONE_JSON}`, ['Entry 1'], 0],
  ['a Daylio backup with absolute member names', await createZip(DAYLIO_MEMBERS), ['Café'], 1],
  [
    'a Daylio backup inside a ZIP',
    await createZip({ 'backup.daylio': await createZip(DAYLIO_MEMBERS) }),
    ['Café'],
    1,
  ],
  ['an extracted backup.daylio', DAYLIO_BACKUP, ['Café'], 0],
  ['a CSV with a byte-order mark', `\ufeff${DAYLIO_CSV}`, ['Café'], 0],
  ['a CSV inside a ZIP', await createZip({ 'Downloads/daylio.csv': DAYLIO_CSV }), ['Café'], 0],
  [
    'a CSV zipped with its backup',
    await createZip({ 'daylio.csv': DAYLIO_CSV, ...DAYLIO_MEMBERS }),
    ['Café'],
    1,
  ],
])('detects and imports %s', async (_, content, expectedNotes, expectedPhotoCount) => {
  await mergeFile(journal, content);

  expect((await allEntries(journal)).map(({ note }) => note)).toEqual(expectedNotes);
  expect(storedFiles(journal.device)).toHaveLength(expectedPhotoCount * 2);
});

test.each([
  ['a CSV in Latin-1', 'notUtf8', Buffer.from(DAYLIO_CSV, 'latin1')],
  ['a CSV in UTF-16', 'notUtf8', Buffer.from(`\ufeff${DAYLIO_CSV}`, 'utf16le')],
  ['a journal with only invalid entries', 'exportDamaged', buildDayOneJson([{ text: 'No date' }])],
  ['a CSV without rows', 'noEntries', buildDaylioCsv([])],
  ['a workbook', 'workbook', await createZip({ 'xl/workbook.xml': '<workbook/>' })],
  [
    'one truncated journal of two',
    'exportDamaged',
    await createZip({ 'a.json': DAY_ONE_JSON, 'b.json': DAY_ONE_JSON.slice(0, -9) }),
  ],
  ['an unrelated CSV', 'notZip', 'date,amount\n2024-03-05,12'],
  ['unrelated JSON', 'noManifest', await createZip({ 'log.json': '{"entries":[{"url":"a"}]}' })],
])('rejects %s with %s and leaves no file', async (_, reason, content) => {
  await expect(prepareFile(journal, content)).rejects.toMatchObject({ reason });
  expect(storedFiles(journal.device)).toEqual([]);
});

test('an entry with several photos becomes several moments, and the first has the note', async () => {
  const entry = buildDayOneEntry(1, { location: { localityName: 'Oslo' } }, ['a', 'b']);
  const png = await drawPhoto({ format: 'png' });

  await mergeFile(
    journal,
    await createZip({
      'Journal.json': buildDayOneJson([entry]),
      'photos/a.jpeg': PHOTO,
      'photos/b.png': png,
    }),
  );

  expect(await allEntries(journal)).toMatchObject([
    { sequence: 1, note: 'Entry 1', placeName: 'Oslo', photoPath: expect.any(String) },
    { sequence: 2, note: '', placeName: 'Oslo', photoPath: expect.any(String) },
  ]);
});

test('a photo is resized, rotated upright and stripped of metadata', async () => {
  const photo = await drawPhoto({ width: 3000, height: 1500, orientation: 6, gps: true });

  await mergeFile(
    journal,
    await createZip({ 'Journal.json': DAY_ONE_JSON, 'photos/a.jpeg': photo }),
  );

  const [{ photoPath }] = await allEntries(journal);
  const storedPhoto = await inspectPhoto(await journal.device.files.read(mediaFile(photoPath)));
  expect(storedPhoto).toMatchObject({ width: 2048, corners: UPRIGHT_CORNERS, hasMetadata: false });
});

test('missing and unreadable photos are counted before the journal changes', async () => {
  const archive = await createZip({
    'Journal.json': buildDayOneJson([
      buildDayOneEntry(1, { videos: [{}] }, ['missing', 'empty', 'invalid', 'a']),
    ]),
    'photos/empty.jpeg': '',
    'photos/invalid.jpeg': new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0, 2, 0xff, 0xd9]),
    'photos/a.jpeg': PHOTO,
  });

  const prepared = await prepareFile(journal, archive);

  expect(prepared.omissionCounts).toEqual({ missingPhoto: 1, unreadablePhoto: 2, video: 1 });
  expect(await allEntries(journal)).toEqual([]);
});

test("another app's export cannot replace the journal", async () => {
  expect(canReplace(await prepareFile(journal, DAY_ONE_ZIP))).toBe(false);
});

test('imported entries do not count as backed up', async () => {
  await mergeFile(journal, DAY_ONE_ZIP);
  expect(await countNotBackedUp(journal)).toBe(1);
});

test('photos are converted one at a time', async () => {
  const { images } = journal.device;
  const { toJpeg } = images;
  let activeCount = 0;
  let maxActiveCount = 0;
  images.toJpeg = (...args) => {
    activeCount++;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    return toJpeg(...args).finally(() => activeCount--);
  };

  await mergeFile(journal, await createLargeExport(10));

  expect(maxActiveCount).toBe(1);
});

test('a large export needs no free space for its videos', async () => {
  // 2 MB more than the 50 MB that an import leaves free.
  journal.device.controls.freeBytes = 52_000_000;
  const archive = await createLargeExport(201, { 'videos/long.mp4': new Uint8Array(3_000_000) });

  expect(await mergeFile(journal, archive)).toMatchObject({ added: 201 });
});

test('a write error fails the import instead of omitting the photo', async () => {
  vi.spyOn(journal.device.files, 'write').mockRejectedValue(new Error('EIO'));

  await expect(mergeFile(journal, DAY_ONE_ZIP)).rejects.toThrow('EIO');
  expect(storedFiles(journal.device)).toEqual([]);
});
