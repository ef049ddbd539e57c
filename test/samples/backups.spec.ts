import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '../browser/support';
import {
  deleteAllData,
  exportJournal,
  getHeading,
  readStoredEntries,
  selectBackupFile,
} from '../browser/support/backup-flow';
import { button, finishEntry, startEntry } from '../browser/support/controls';
import { tempFolder } from '../support/temp-folder';
import { getSamplePath, SAMPLES_DIR } from './samples-dir';

const MESSAGE_BY_CAUSE = {
  'no manifest': 'no manifest.json',
  'not a ZIP': 'not a ZIP',
  'damaged or incomplete': 'damaged or incomplete',
  'unreadable manifest': 'manifest is unreadable',
  'not a journal manifest': 'not a journal manifest',
  'made by a newer version': 'made by a newer version',
  '1 photo missing': '1 photo is missing',
  '1 photo unreadable': '1 photo is unreadable',
  'entry count': 'entry count is wrong',
  'repeated id': 'repeated id',
  mood: 'mood that is not a number from 1 to 5',
  date: 'invalid date',
  'photo path': 'photo path',
};

/** Runs the independent backup checker. Throws if it exits with a non-zero status. */
const runChecker = (...args: string[]) =>
  execFileSync('python3', [join(SAMPLES_DIR, 'tools/backups.py'), ...args], {
    encoding: 'utf8',
  }).trim();

function createCases(prefix: 'accept' | 'refuse') {
  const outputDirectory = tempFolder();
  runChecker('cases', outputDirectory);
  const expectations = JSON.parse(readFileSync(join(outputDirectory, 'expected.json'), 'utf8'));
  return Object.keys(expectations)
    .filter((name) => name.startsWith(prefix))
    .map((name) => ({ name, path: join(outputDirectory, name), ...expectations[name] }));
}

test('every valid archive imports', async ({ app, page }) => {
  const cases = createCases('accept');
  expect(cases).toHaveLength(11);
  for (const { name, path, entries: expectedCount } of cases) {
    await app.open();
    await selectBackupFile(app, path);
    await button(page, 'Merge').click();
    await expect(getHeading(page, `${expectedCount} entries added`), name).toBeVisible();
    expect(await app.files('data/journal/media/thumbs'), name).toHaveLength(expectedCount);
    await button(page, 'Done').click();
    await deleteAllData(page);
  }
});

test('every invalid archive names its cause and changes nothing', async ({ app, page }) => {
  const cases = createCases('refuse');
  expect(cases).toHaveLength(14);
  await app.seed({ days: 3 });
  const expected = await readStoredEntries(page);
  for (const { name, path, cause } of cases) {
    await selectBackupFile(app, path);
    await expect(getHeading(page, 'Not a valid journal backup'), name).toBeVisible();
    await expect(page.getByRole('alert'), name).toContainText(MESSAGE_BY_CAUSE[cause]);
    await button(page, 'Close').click();
    expect(await readStoredEntries(page), name).toEqual(expected);
  }
});

test('an export of a camera photo passes the checker', async ({ app, page }) => {
  await app.open();
  await startEntry(app, getSamplePath('photos/camera/iphone_hdr_NO.jpg'));
  await finishEntry(page, 'Café 🌿');

  expect(runChecker('check', (await exportJournal(app)).path)).toBe('0 problems');
});

test("the checker's journal is unchanged by import and export", async ({ app, page }) => {
  const originalPath = join(tempFolder(), 'original.zip');
  runChecker('make', originalPath, '--days', '40', '--per-day', '2', '--gaps', '0.2');
  await app.open();
  await selectBackupFile(app, originalPath);
  await button(page, 'Replace').click();
  await button(page, 'Done').click();

  const { path } = await exportJournal(app);

  expect(runChecker('check', path)).toBe('0 problems');
  expect(runChecker('same', originalPath, path)).toBe('0 problems');
});
