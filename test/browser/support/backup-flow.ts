import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './app-driver';
import { button, tab, text } from './controls';

export const getHeading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

export async function openExportScreen(page: Page) {
  await tab(page, 'Settings').click();
  await button(page, 'Export backup').click();
  await expect(getHeading(page, 'Back up your journal')).toBeVisible();
}

/** Starts on the export screen. Returns the saved file's name, path and bytes. */
export async function saveExport(app: AppDriver) {
  await button(app.page, 'Export backup').click();
  const download = await app.download(button(app.page, 'Save to folder'));
  await expect(tab(app.page, 'Settings')).toBeVisible();
  return { ...download, bytes: readFileSync(download.path) };
}

export async function exportJournal(app: AppDriver) {
  await openExportScreen(app.page);
  return saveExport(app);
}

/** `file` is a path or the file's bytes. */
export async function selectBackupFile(app: AppDriver, file: string | Uint8Array) {
  await tab(app.page, 'Settings').click();
  await app.pickFile(button(app.page, 'Import backup'), file);
}

export async function selectOtherAppFile(app: AppDriver, file: string | Uint8Array) {
  await tab(app.page, 'Settings').click();
  await button(app.page, 'Import from another app').click();
  await app.pickFile(button(app.page, 'Choose a file'), file, 'export');
}

export async function submitDeleteAll(page: Page) {
  await tab(page, 'Settings').click();
  await button(page, 'Delete all data').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete everything').click();
}

export async function deleteAllData(page: Page) {
  await submitDeleteAll(page);
  await expect(text(page, 'All data deleted')).toBeVisible();
}

/** Returns the stored entries in order, with each image path replaced by its file's size. */
export function readStoredEntries(page: Page) {
  return page.evaluate(async () => {
    const { query, device } = window.phone;
    const entries = await query('select * from entries order by dayKey, sequence');
    for (const entry of entries) {
      for (const column of ['photoPath', 'thumbPath'])
        entry[column] &&= await device.files.size(`data/journal/media/${entry[column]}`);
    }
    return entries;
  });
}
