import { countBy } from 'es-toolkit';

import { expect, test } from '../browser/support';
import { readStoredEntries, selectOtherAppFile } from '../browser/support/backup-flow';
import { button, radio, text } from '../browser/support/controls';
import { getSamplePath } from './samples-dir';

async function selectSample(app, fileName: string) {
  await app.open();
  await selectOtherAppFile(app, getSamplePath(`other-apps/${fileName}`));
}

async function mergeAndReadEntries(page) {
  await button(page, 'Merge').click();
  await button(page, 'Done').click();
  return readStoredEntries(page);
}

test('day-one-mac.zip gives six moments with three photos', async ({ app, page }) => {
  await selectSample(app, 'day-one-mac.zip');
  await expect(text(page, '2 videos')).toBeVisible();
  await expect(text(page, '1 audio recording')).toBeVisible();

  const entries = await mergeAndReadEntries(page);

  expect(entries.map(({ dayKey }) => dayKey)).toEqual(
    [17, 18, 19, 19, 19, 21].map((day) => `2024-04-${day}`),
  );
  expect(entries.filter(({ photoPath }) => photoPath)).toHaveLength(3);
});

test('day-one-broken-photo.zip gives its entry and reports its photo', async ({ app, page }) => {
  await selectSample(app, 'day-one-broken-photo.zip');
  await expect(text(page, '1 photo that is unreadable')).toBeVisible();

  await mergeAndReadEntries(page);

  await expect(button(page, /^21 April 2018, .*London, 11°C/)).toBeVisible();
});

test('daylio-android.daylio gives each day its moods', async ({ app, page }) => {
  await selectSample(app, 'daylio-android.daylio');

  expect(await mergeAndReadEntries(page)).toMatchObject([
    { dayKey: '2015-05-16', mood: 2 },
    { dayKey: '2023-01-04', mood: 1 },
    { dayKey: '2023-01-11', mood: 3 },
    { dayKey: '2023-01-24', mood: 5 },
    { dayKey: '2023-01-24', mood: 1 },
  ]);
});

test('daylio-custom-moods.csv gives seven entries after four moods are mapped', async ({
  app,
  page,
}) => {
  await selectSample(app, 'daylio-custom-moods.csv');
  await expect(page.getByRole('radiogroup')).toHaveCount(4);
  for (const option of await radio(page, 'Okay').all()) await option.click();
  await button(page, 'Continue').click();

  expect(await mergeAndReadEntries(page)).toHaveLength(7);
});

test('daylio-12-hour.csv gives 32 entries with their moods', async ({ app, page }) => {
  await selectSample(app, 'daylio-12-hour.csv');

  const entries = await mergeAndReadEntries(page);

  expect(countBy(entries, ({ mood }) => mood)).toEqual({ 1: 2, 2: 2, 3: 4, 4: 5, 5: 19 });
});
