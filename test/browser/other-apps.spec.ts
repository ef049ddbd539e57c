import { createZip } from '../support/archives';
import { buildDaylioCsv, buildDayOneEntry, buildDayOneJson } from '../support/other-apps';
import { drawPhoto } from '../support/photos';
import { expect, test } from './support';
import {
  getHeading,
  readStoredEntries,
  selectBackupFile,
  selectOtherAppFile,
} from './support/backup-flow';
import { button, noteBox, radio, text } from './support/controls';

const CUSTOM_MOOD_CSV = Buffer.from(
  buildDaylioCsv(['2024-03-05,5 March,Tuesday,20:15,serene,swim | family,,Lake']),
);

async function mergeAndClose(page) {
  await button(page, 'Merge').click();
  await button(page, 'Done').click();
}

test.beforeEach(({ app }) => app.open());

test('the summary lists what cannot be imported before anything changes', async ({ app, page }) => {
  const entry = buildDayOneEntry(1, { videos: [{}] }, ['a', 'missing']);
  const archive = await createZip({
    'Journal.json': buildDayOneJson([entry]),
    'photos/a.jpeg': await drawPhoto(),
  });

  await selectOtherAppFile(app, archive);

  await expect(text(page, '1 video')).toBeVisible();
  await expect(text(page, '1 photo that is missing from the file')).toBeVisible();
  await expect(button(page, 'Replace')).toBeHidden();
  expect(await readStoredEntries(page)).toEqual([]);
});

test('"Import backup" also accepts the export of another app', async ({ app, page }) => {
  await selectBackupFile(
    app,
    await createZip({ 'Journal.json': buildDayOneJson([buildDayOneEntry(1)]) }),
  );
  await mergeAndClose(page);
  await expect(button(page, '5 March 2024, Entry 1')).toBeVisible();
});

test('a custom mood must be mapped before the import continues', async ({ app, page }) => {
  await selectOtherAppFile(app, CUSTOM_MOOD_CSV);
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('1 word still needs a face.');
});

test('search finds an imported activity, on an entry with the mapped mood', async ({
  app,
  page,
}) => {
  await selectOtherAppFile(app, CUSTOM_MOOD_CSV);
  await radio(page, 'Great').click();
  await button(page, 'Continue').click();
  await mergeAndClose(page);

  await button(page, 'Search').click();
  await page.getByRole('textbox').fill('family');

  await expect(button(page, '5 March 2024, Great, swim · family')).toBeVisible();
});

test('a long note without a photo or a mood can be edited and saved whole', async ({
  app,
  page,
}) => {
  const longNote = 'A long day. '.repeat(60).trim();
  await selectOtherAppFile(
    app,
    Buffer.from(buildDayOneJson([buildDayOneEntry(1, { text: longNote })])),
  );
  await mergeAndClose(page);

  await button(page, /^5 March 2024/).click();
  await button(page, 'Edit').click();
  await noteBox(page).fill(`${longNote} The end.`);
  await button(page, 'Save').click();

  await expect(button(page, 'Edit')).toBeVisible();
  expect(await readStoredEntries(page)).toMatchObject([
    { note: `${longNote} The end.`, mood: null, photoPath: null },
  ]);
});

test('an ambiguous date is rejected with its row and value', async ({ app, page }) => {
  await selectOtherAppFile(app, Buffer.from(buildDaylioCsv(['01/02/2024,,,20:15,good,,,'])));
  await expect(getHeading(page, 'This file cannot be imported as it is')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(
    '“01/02/2024” in row 2 could have the day or the month first',
  );
});

test('an unsupported file leads back to the export guide', async ({ app, page }) => {
  await selectOtherAppFile(app, await drawPhoto());
  await expect(page.getByRole('alert')).toContainText('not one of these exports');
  await expect(text(page, 'Export as JSON')).toBeVisible();
});
