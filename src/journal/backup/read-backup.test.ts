import { mapKeys, omit } from 'es-toolkit';
import { beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { createZip, readManifest, readZipMembers } from '../../../test/support/archives';
import { saveBackup, snapshotTable } from '../../../test/support/backups';
import { mergeFile, prepareFile, replaceWithFile } from '../../../test/support/imports';
import {
  allEntries,
  newJournal,
  seedEntries,
  storedFiles,
  type TestJournal,
} from '../../../test/support/journal';
import { inspectPhoto } from '../../../test/support/photos';
import { LIMITS } from '../import/limits';
import { mediaFile } from '../storage/paths';

let journal: TestJournal;
let members, expectedSnapshot, firstEntry, lastEntry;

beforeAll(async () => {
  const sourceJournal = await newJournal();
  const days = ['2026-06-01', '2026-06-02', '2026-06-03'];
  // A literal U+FFFD must not be mistaken for a decoding error.
  [firstEntry, , lastEntry] = await seedEntries(
    sourceJournal,
    days.map((dayKey) => ({ dayKey, note: 'Café \uFFFD' })),
  );
  members = await readZipMembers(await saveBackup(sourceJournal));
  expectedSnapshot = await snapshotTable(sourceJournal);
});

beforeEach(async () => {
  journal = await newJournal();
});

const renameMembers = (getName) => mapKeys(members, (_, name) => getName(name));
const zipWithManifest = (content) => createZip({ ...members, 'manifest.json': content });
const zipWithManifestFields = (fields) =>
  zipWithManifest(JSON.stringify({ ...readManifest(members), ...fields }));
const zipWithFirstPhoto = (content) => createZip({ ...members, [firstEntry.photoPath]: content });
const zipWithoutFirstPhoto = () => createZip(omit(members, [firstEntry.photoPath]));

function zipWithEntryFields(fields) {
  const [entry, ...otherEntries] = readManifest(members).entries;
  return zipWithManifestFields({ entries: [{ ...entry, ...fields }, ...otherEntries] });
}

async function createNestedZip(depth: number) {
  if (depth === 0) return createZip(members);
  return createZip({ 'Downloads/backup.ZIP': await createNestedZip(depth - 1) });
}

describe('restores the same journal from an archive', () => {
  test.each([
    [
      'zipped again on macOS',
      () =>
        createZip(
          {
            ...renameMembers((name) => `Mi diário/${name}`),
            '__MACOSX/._manifest.json': '',
            '.DS_Store': '',
          },
          { level: 6 },
        ),
    ],
    [
      'with backslashes',
      () => createZip(renameMembers((name) => `backup/${name}`.replaceAll('/', '\\'))),
    ],
    ['with upper-case names', () => createZip(renameMembers((name) => name.toUpperCase()))],
    ['nested to the maximum depth', () => createNestedZip(LIMITS.wrappings)],
    [
      'with an unrelated manifest in a subdirectory',
      () => createZip({ 'site/manifest.json': '{}', ...members }),
    ],
    [
      'with a byte-order mark and CRLF',
      () =>
        zipWithManifest(
          `\uFEFF${JSON.stringify(readManifest(members), null, 2).replaceAll('\n', '\r\n')}`,
        ),
    ],
    [
      'with a photoPath that has no directory',
      () => zipWithEntryFields({ photoPath: firstEntry.photoPath.replace('photos/', '') }),
    ],
    ['with an unknown field', () => zipWithEntryFields({ favourite: true })],
    [
      'with a time in another UTC offset',
      () => zipWithEntryFields({ createdAt: '2026-06-01T21:00:00+09:00' }),
    ],
    [
      'in which two entries share a photo',
      () => zipWithEntryFields({ photoPath: lastEntry.photoPath }),
    ],
  ])('%s', async (_, createArchive) => {
    await mergeFile(journal, await createArchive());

    expect(await snapshotTable(journal)).toEqual(expectedSnapshot);
    expect(storedFiles(journal.device)).toHaveLength(6);
  });

  test('with a password, after two wrong attempts', async () => {
    const attempts = ['wrong', 'Secret', 'secret'];
    const askPassword = vi.fn(async () => attempts.shift());

    await mergeFile(journal, await createZip(members, { password: 'secret' }), { askPassword });

    expect(askPassword.mock.calls).toEqual([[false], [true], [true]]);
    expect(await snapshotTable(journal)).toEqual(expectedSnapshot);
  });
});

test.each([
  ['an empty file', 'notZip', () => ''],
  ['a JPEG', 'notZip', () => members[firstEntry.photoPath]],
  ['a truncated archive', 'damaged', async () => (await createZip(members)).subarray(0, 3000)],
  ['a missing manifest', 'noManifest', () => createZip(omit(members, ['manifest.json']))],
  [
    'two backups',
    'severalBackups',
    () =>
      createZip({
        ...renameMembers((name) => `a/${name}`),
        ...renameMembers((name) => `b/${name}`),
      }),
  ],
  ['excessive nesting', 'nestedTooDeep', () => createNestedZip(LIMITS.wrappings + 1)],
  [
    'names that differ only in case',
    'repeatedFile',
    () => createZip({ ...members, [firstEntry.photoPath.toUpperCase()]: 'other' }),
  ],
  [
    'a Latin-1 manifest',
    'notUtf8',
    () => zipWithManifest(Buffer.from(String(members['manifest.json']), 'latin1')),
  ],
  ['truncated JSON', 'manifestUnreadable', () => zipWithManifest('{"formatVersion": 1,')],
  ['a web app manifest', 'foreignManifest', () => zipWithManifest('{"name": "Site"}')],
  ['a null manifest', 'foreignManifest', () => zipWithManifest('null')],
  ['formatVersion 2', 'newerFormat', () => zipWithManifest('{"formatVersion": 2}')],
  ['zero entries', 'noEntries', () => zipWithManifestFields({ entries: [], entryCount: 0 })],
  ['a wrong entryCount', 'wrongCount', () => zipWithManifestFields({ entryCount: 4 })],
  ['a duplicate id', 'repeatedId', () => zipWithEntryFields({ id: lastEntry.id })],
  ['mood 9', 'badMood', () => zipWithEntryFields({ mood: 9 })],
  ['30 February', 'badDate', () => zipWithEntryFields({ dayKey: '2026-02-30' })],
  [
    'a time without an offset',
    'badDate',
    () => zipWithEntryFields({ createdAt: '2026-06-01T12:00:00' }),
  ],
  [
    'a parent directory path',
    'badPhotoPath',
    () => zipWithEntryFields({ photoPath: '../journal.db' }),
  ],
  ['an absolute path', 'badPhotoPath', () => zipWithEntryFields({ thumbPath: 'C:\\photo.jpg' })],
  ['latitude 91', 'badField', () => zipWithEntryFields({ lat: 91 })],
  ['a missing note', 'missingField', () => zipWithEntryFields({ note: undefined })],
  ['a null entry', 'missingField', () => zipWithManifestFields({ entries: [null], entryCount: 1 })],
  [
    'too many entries',
    'tooManyEntries',
    () =>
      zipWithManifestFields({
        entries: Array(LIMITS.entries + 1).fill(0),
        entryCount: LIMITS.entries + 1,
      }),
  ],
])('rejects %s with %s and leaves no file', async (_, reason, createContent) => {
  await expect(prepareFile(journal, await createContent())).rejects.toMatchObject({ reason });
  expect(storedFiles(journal.device)).toEqual([]);
});

const overrideSizes = (listing, namePrefix, size) =>
  listing.map((member) => (member.name.startsWith(namePrefix) ? { ...member, size } : member));

test.each([
  [
    'an oversized manifest',
    (listing) => overrideSizes(listing, 'manifest', 201e6),
    { reason: 'fileTooLarge' },
  ],
  [
    'an oversized photo',
    (listing) => overrideSizes(listing, 'photos/', 51e6),
    { reason: 'fileTooLarge' },
  ],
  [
    'more data than the free space',
    (listing) => overrideSizes(listing, 'photos/', 40e6),
    { problem: 'storageFull' },
  ],
  [
    'too many members',
    (listing) => Array(LIMITS.files + 1).fill(listing[0]),
    { reason: 'tooManyFiles' },
  ],
])('rejects %s before extracting any photo', async (_, transformListing, expectedError) => {
  const { archiver, controls } = journal.device;
  const originalList = archiver.list;
  archiver.list = async (path) => transformListing(await originalList(path));
  controls.freeBytes = 150e6;
  const unpack = vi.spyOn(archiver, 'unpack');

  await expect(prepareFile(journal, await createZip(members))).rejects.toMatchObject(expectedError);

  for (const [, , options] of unpack.mock.calls) expect(options.only).toEqual(['manifest.json']);
});

describe('damaged images', () => {
  test.each([
    ['absent', 'missing', zipWithoutFirstPhoto],
    ['empty', 'unreadable', () => zipWithFirstPhoto('')],
    ['not a JPEG', 'unreadable', () => zipWithFirstPhoto('plain text')],
    [
      'truncated',
      'unreadable',
      () => zipWithFirstPhoto(members[firstEntry.photoPath].subarray(0, -20)),
    ],
  ])('a photo that is %s is reported as %s', async (_, damageKind, createArchive) => {
    const { damage } = await prepareFile(journal, await createArchive());
    expect(damage).toMatchObject({
      missing: [],
      unreadable: [],
      [damageKind]: [{ id: firstEntry.id }],
    });
  });

  test('a backup with a missing photo cannot replace the journal', async () => {
    await expect(replaceWithFile(journal, await zipWithoutFirstPhoto())).rejects.toThrow();
  });

  test('the intact entries of such a backup can be merged', async () => {
    expect(await mergeFile(journal, await zipWithoutFirstPhoto())).toMatchObject({ added: 2 });
  });

  test('trailing data after a JPEG is accepted', async () => {
    const photo = Buffer.concat([members[firstEntry.photoPath], Buffer.from('motion photo video')]);
    expect((await prepareFile(journal, await zipWithFirstPhoto(photo))).damage).toBeUndefined();
  });

  test('a missing or corrupt thumbnail is rebuilt', async () => {
    await mergeFile(
      journal,
      await createZip({
        ...omit(members, [firstEntry.thumbPath]),
        [lastEntry.thumbPath]: 'corrupt',
      }),
    );

    const entries = await allEntries(journal);
    expect(entries).toHaveLength(3);
    for (const { thumbPath } of entries)
      expect(
        await inspectPhoto(await journal.device.files.read(mediaFile(thumbPath))),
      ).toMatchObject({ format: 'jpeg' });
  });

  test('in a large archive, a CRC error affects only its own entry', async () => {
    const sourceJournal = await newJournal();
    await seedEntries(sourceJournal, Array(230).fill({ dayKey: '2026-06-01' }));
    const archive = await saveBackup(sourceJournal);
    const largeMembers = await readZipMembers(archive);
    const photoNames = Object.keys(largeMembers).filter((name) => name.startsWith('photos/'));
    const corruptedNames = [0, 1, 100, 229].map((index) => photoNames[index]);
    for (const name of corruptedNames) {
      // The manifest and the album also contain `name`, so the search starts after them.
      const headerOffset = archive.indexOf(name, archive.indexOf('</html>'));
      archive[archive.indexOf(largeMembers[name], headerOffset) + 100] ^= 1;
    }

    const { entries, damage } = await prepareFile(journal, archive);

    expect(damage.unreadable.map(({ id }) => `photos/${id}.jpg`).sort()).toEqual(
      corruptedNames.sort(),
    );
    expect(entries).toHaveLength(226);
  });
});
