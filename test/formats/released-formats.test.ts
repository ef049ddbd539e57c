// Each directory here has a database and a backup of the same journal, as one release wrote them.
// They must never be regenerated: add a directory when a format changes.
import { readFileSync } from 'node:fs';
import { omit } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { readNewDraft } from '@/journal/drafts/drafts';
import { readSettings } from '@/journal/settings';
import { DATABASE_FILE } from '@/journal/storage/paths';

import { readManifest, readZipMembers } from '../support/archives';
import { replaceWithFile } from '../support/imports';
import { allEntries, newJournal, storedFiles } from '../support/journal';
import { createNodeDevice } from '../support/node-device';

describe.each(['v1'])('%s', async (version) => {
  const archive = readFileSync(`test/formats/${version}/backup.zip`);
  const expectedEntries = readManifest(await readZipMembers(archive)).entries;

  async function openDatabase() {
    const device = createNodeDevice();
    await device.files.write(DATABASE_FILE, readFileSync(`test/formats/${version}/journal.db`));
    return newJournal(device);
  }

  test('the database keeps its entries', async () => {
    expect(await allEntries(await openDatabase())).toMatchObject(expectedEntries);
  });

  test('the database keeps its draft', async () => {
    expect(await readNewDraft(await openDatabase())).toMatchObject({
      mood: 2,
      note: 'An unfinished note',
    });
  });

  test('the database keeps its settings', async () => {
    expect(await readSettings(await openDatabase())).toMatchObject({
      lockEnabled: true,
      tempUnit: 'F',
    });
  });

  test('the backup restores with its images', async () => {
    const journal = await newJournal();

    await replaceWithFile(journal, archive);

    expect(await allEntries(journal)).toMatchObject(
      expectedEntries.map((entry) => omit(entry, ['photoPath', 'thumbPath'])),
    );
    expect(storedFiles(journal.device)).toHaveLength(4);
  });
});
