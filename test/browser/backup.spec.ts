import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { pathToFileURL } from 'node:url';

import { createZip, readZipMembers } from '../support/archives';
import { expect, test } from './support';
import {
  deleteAllData,
  exportJournal,
  getHeading,
  openExportScreen,
  readStoredEntries,
  saveExport,
  selectBackupFile,
  submitDeleteAll,
} from './support/backup-flow';
import { button, finishEntry, rows, startEntry, streak, tab, text } from './support/controls';

const ENTRIES = ['05-29', '05-30', '05-31', '06-01', '06-02'].map((monthAndDay, index) => ({
  dayKey: `2026-${monthAndDay}`,
  mood: index + 1,
  note: `Note ${index + 1}`,
  placeName: 'Oslo',
  tempC: index,
  weatherCode: 'rain',
}));

test('Export backup is disabled for an empty journal', async ({ app, page }) => {
  await app.open({ path: '/settings' });
  await expect(button(page, 'Export backup')).toBeDisabled();
});

test.describe('with five entries', () => {
  test.beforeEach(({ app }) => app.seed(ENTRIES));

  test('export, Delete all and Replace restore every entry', async ({ app, page }) => {
    const backup = await exportJournal(app);
    const expected = await readStoredEntries(page);
    await deleteAllData(page);
    await tab(page, 'Timeline').click();

    await app.pickFile(button(page, 'Restore a backup'), backup.bytes);
    await expect(getHeading(page, '5 entries')).toBeVisible();
    await expect(text(page, '29 May 2026 – 2 June 2026')).toBeVisible();
    await button(page, 'Replace').click();
    await button(page, 'Done').click();

    await expect(button(page, 'Yesterday, Great, Note 5, Oslo, 4°C · Rain')).toBeVisible();
    await expect(streak(page, 5)).toBeVisible();
    expect(await readStoredEntries(page)).toEqual(expected);
  });

  test('Calendar and Insights update after an import', async ({ app, page }) => {
    const backup = await exportJournal(app);
    await deleteAllData(page);
    await tab(page, 'Calendar').click();
    await expect(button(page, '2 June 2026, add a moment')).toBeVisible();
    await tab(page, 'Insights').click();
    await expect(text(page, 'Log a few days to see patterns')).toBeVisible();

    await selectBackupFile(app, backup.bytes);
    await button(page, 'Merge').click();
    await button(page, 'Done').click();

    await tab(page, 'Calendar').click();
    await expect(button(page, '1 June 2026, Good, 1 moment')).toBeVisible();
    await tab(page, 'Insights').click();
    await expect(page.getByRole('img', { name: '5 days have a mood' })).toBeVisible();
  });

  test('an unrelated ZIP is rejected and changes nothing', async ({ app, page }) => {
    const expected = await readStoredEntries(page);

    await selectBackupFile(app, await createZip({ 'notes.txt': 'Shopping list' }));

    await expect(getHeading(page, 'Not a valid journal backup')).toBeVisible();
    await expect(page.getByRole('alert')).toContainText('no manifest.json');
    expect(await readStoredEntries(page)).toEqual(expected);
  });

  test('Merge reports the entries that it skipped', async ({ app, page }) => {
    await selectBackupFile(app, (await exportJournal(app)).bytes);
    await button(page, 'Merge').click();
    await expect(text(page, '5 entries were here already and were skipped.')).toBeVisible();
  });

  test('Replace first says how many entries will be lost', async ({ app, page }) => {
    const backup = await exportJournal(app);
    await startEntry(app);
    await finishEntry(page, 'Not in the backup');

    await selectBackupFile(app, backup.bytes);
    await button(page, 'Replace').click();
    await expect(
      text(page, '1 entry on this phone is not in the backup and will be lost.'),
    ).toBeVisible();
    await button(page, 'Replace my journal').click();
    await button(page, 'Done').click();

    await expect(rows(page)).toHaveCount(5);
  });

  test('a backup with a missing photo offers to merge its intact entries', async ({
    app,
    page,
  }) => {
    const members = await readZipMembers((await exportJournal(app)).bytes);
    delete members[Object.keys(members).find((name) => name.startsWith('photos/'))];
    await deleteAllData(page);

    await selectBackupFile(app, await createZip(members));
    await expect(text(page, '1 photo is missing.')).toBeVisible();
    await button(page, 'Merge 4 intact entries').click();

    await expect(getHeading(page, '4 entries added')).toBeVisible();
  });

  test('a wrong password can be corrected', async ({ app, page }) => {
    const passwordField = page.getByLabel('Password', { exact: true });
    await openExportScreen(page);
    await page.getByRole('switch', { name: 'Protect with a password' }).click();
    await passwordField.fill('open sesame');
    await page.getByLabel('Type it again').fill('open sesame');
    await selectBackupFile(app, (await saveExport(app)).bytes);

    await passwordField.fill('open barley');
    await button(page, 'Open').click();
    await expect(text(page, 'That password is not right')).toBeVisible();
    await passwordField.fill('open sesame');
    await button(page, 'Open').click();

    await expect(getHeading(page, '5 entries')).toBeVisible();
  });

  test('mismatched passwords block the export', async ({ page }) => {
    await openExportScreen(page);
    await page.getByRole('switch', { name: 'Protect with a password' }).click();
    await page.getByLabel('Password', { exact: true }).fill('open sesame');
    await button(page, 'Export backup').click();
    await expect(page.getByRole('alert')).toHaveText('The two passwords differ.');
  });

  test('a running export keeps the screen awake until it is cancelled', async ({ app, page }) => {
    await page.evaluate(() => {
      window.phone.device.archiver.pack = (_sources, _target, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    });
    await openExportScreen(page);
    await button(page, 'Export backup').click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await expect.poll(() => app.files('temp/work/exports')).toHaveLength(1);
    expect((await app.observed()).keptAwake).toBe(true);

    await button(page, 'Cancel').click();

    await expect(getHeading(page, 'Back up your journal')).toBeVisible();
    expect((await app.observed()).keptAwake).toBe(false);
  });

  test('closing an unsaved backup asks for confirmation', async ({ app, page }) => {
    await openExportScreen(page);
    await button(page, 'Export backup').click();
    await expect(getHeading(page, 'Your backup is ready')).toBeVisible();

    await button(page, 'Close').click();
    await button(page, 'Leave').click();

    await expect(tab(page, 'Settings')).toBeVisible();
    await expect.poll(() => app.files('temp/work/exports')).toEqual([]);
  });

  test('a shared backup counts once the user confirms it', async ({ app, page }) => {
    await button(page, 'Back up now').click();
    await button(page, 'Export backup').click();
    const { name } = await app.download(button(page, 'Share'));
    await button(page, 'I saved it').click();

    expect(name).toBe('journal-backup-20260603.zip');
    await expect(rows(page)).toHaveCount(5);
    await expect(text(page, 'Keep a copy somewhere safe')).toBeHidden();
  });

  test('"Later" hides the Timeline reminder', async ({ page }) => {
    await button(page, 'Later').click();
    await expect(text(page, 'Keep a copy somewhere safe')).toBeHidden();
  });

  test('Settings shows the last backup, the newer entries and the space used', async ({
    app,
    page,
  }) => {
    await exportJournal(app);
    await startEntry(app);
    await finishEntry(page);
    await tab(page, 'Settings').click();

    await expect(text(page, /^Last backup1 entry is in no backup\.Today$/)).toBeVisible();
    await expect(text(page, /^Space used[\d.]+ [kM]B$/)).toBeVisible();
  });

  test('Delete all data requires typing DELETE', async ({ page }) => {
    await tab(page, 'Settings').click();
    await button(page, 'Delete all data').click();
    await page.getByLabel('Type DELETE to confirm').fill('DELET');
    await expect(button(page, 'Delete everything')).toBeDisabled();
  });

  test('index.html shows the journal from disk, without scripts or network', async ({
    app,
    browser,
  }, testInfo) => {
    const members = await readZipMembers((await exportJournal(app)).bytes);
    for (const [name, content] of Object.entries(members)) {
      mkdirSync(dirname(testInfo.outputPath(name)), { recursive: true });
      writeFileSync(testInfo.outputPath(name), content);
    }
    const albumPage = await browser.newPage({ javaScriptEnabled: false, offline: true });

    await albumPage.goto(pathToFileURL(testInfo.outputPath('index.html')).href);

    await expect(albumPage.getByRole('heading', { level: 2 })).toHaveText([
      'May 2026',
      'June 2026',
    ]);
    await expect(albumPage.locator('article')).toHaveCount(5);
    await expect(albumPage.locator('img').first()).toHaveJSProperty('naturalWidth', 400);
    await albumPage.close();
  });
});

test.describe('with the lock on, a failed prompt blocks', () => {
  async function expectPromptFailure(app) {
    await expect(text(app.page, 'could not confirm')).toBeVisible();
    expect(await readStoredEntries(app.page)).toHaveLength(5);
  }

  test.beforeEach(async ({ app, page }) => {
    await app.seed(ENTRIES, { settings: { lockEnabled: true } });
    await expect(rows(page)).toHaveCount(5);
  });

  test('Export', async ({ app, page }) => {
    await app.standIns({ authResult: 'failure' });
    await openExportScreen(page);
    await button(page, 'Export backup').click();
    await expectPromptFailure(app);
    expect(await app.files('temp/work/exports')).toEqual([]);
  });

  test('Replace', async ({ app, page }) => {
    await selectBackupFile(app, (await exportJournal(app)).bytes);
    await app.standIns({ authResult: 'failure' });
    await button(page, 'Replace').click();
    await expectPromptFailure(app);
    await expect(button(page, 'Replace')).toBeVisible();
  });

  test('Delete all', async ({ app, page }) => {
    await app.standIns({ authResult: 'failure' });
    await submitDeleteAll(page);
    await expectPromptFailure(app);
  });
});
