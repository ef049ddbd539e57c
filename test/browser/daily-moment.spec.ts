import { expect, test } from './support';
import {
  button,
  cameraButton,
  finishEntry,
  noteBox,
  radio,
  rows,
  startEntry,
  streak,
  text,
} from './support/controls';

const PHOTOS = 'data/journal/media/photos';
const THUMBS = 'data/journal/media/thumbs';

test('a fresh install shows the empty Timeline and a streak of 0', async ({ app, page }) => {
  await app.open();
  await expect(text(page, 'Your first moment starts here')).toBeVisible();
  await expect(cameraButton(page)).toBeVisible();
  await expect(streak(page, 0)).toBeVisible();
});

test('camera, mood and Save make an entry with its place and temperature', async ({
  app,
  page,
}) => {
  await app.open();
  await startEntry(app);
  await finishEntry(page, 'Harbour walk\nThen home');
  await expect(text(page, 'Moment saved')).toBeVisible();
  await expect(rows(page)).toHaveText([/^TodayHarbour walkArezzo ·17°$/]);

  await app.reload();
  await expect(rows(page)).toHaveAccessibleName(
    'Today, Good, Harbour walk, Arezzo, 17°C · Partly cloudy',
  );
  await expect(rows(page).locator('img')).toHaveJSProperty('naturalWidth', 400);
  await expect(streak(page, 1)).toBeVisible();
});

test('Save without a mood is blocked and highlights the mood row', async ({ app, page }) => {
  await app.open();
  await startEntry(app);
  const moodRow = page.getByRole('radiogroup', { name: 'How was it?' });

  await button(page, 'Save').click();
  await expect(moodRow).toHaveCSS('border-color', 'rgb(180, 69, 31)');
  await expect(page.getByRole('alert')).toHaveText('Choose a mood to save this moment.');
  expect(await app.files(PHOTOS)).toEqual([]);

  await radio(page, 'Okay').click();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('an entry saved offline gets its weather when the app is next opened', async ({
  app,
  page,
  context,
}) => {
  await app.open();
  await context.setOffline(true);
  await startEntry(app);
  await expect(text(page, 'Weather unavailable')).toBeVisible();
  await finishEntry(page);
  await expect(rows(page)).toContainText('Arezzo ·Weather pending');

  await context.setOffline(false);
  await app.reload();
  await expect(rows(page)).toContainText('Arezzo ·17°');
});

test('with location refused, the entry saves with "No location" and no dialog', async ({
  app,
  page,
}) => {
  await app.open({ standIns: { location: 'refused' } });
  await startEntry(app);
  await expect(text(page, 'No location')).toBeVisible();
  await finishEntry(page);
  await expect(page.getByRole('dialog').or(page.getByRole('alert'))).toHaveCount(0);

  await rows(page).click();
  await expect(text(page, 'No location')).toBeVisible();
});

test('"Continue draft" restores the photo, mood and note after a force-quit', async ({
  app,
  page,
}) => {
  await app.open();
  await startEntry(app);
  await radio(page, 'Bad').click();
  await noteBox(page).fill('Half a thought');
  await expect.poll(() => app.storedDraftNotes()).toEqual(['Half a thought']);

  await app.open();
  await button(page, 'Continue draft').click();
  await expect(noteBox(page)).toHaveValue('Half a thought');
  await expect(radio(page, 'Bad')).toBeChecked();
  await expect(page.getByAltText('Your photo')).toHaveJSProperty('naturalWidth', 640);
});

test('a long press and "+" add a second moment to the day, and the streak stays', async ({
  app,
  page,
}) => {
  await app.seed([{ dayKey: '2026-06-03', note: 'Morning' }]);
  await rows(page).locator('img').click({ delay: 900 });
  await app.pickPhoto(button(page, 'Add another moment'));
  await expect(button(page, 'Today, 3 June')).toBeVisible();
  await finishEntry(page, 'Evening');
  await expect(rows(page)).toHaveText([/^TodayEvening/, /^TodayMorning/]);
  await expect(streak(page, 1)).toBeVisible();
});

test('the streak lasts through an empty day and breaks at its end', async ({ app, page }) => {
  await app.seed([{ dayKey: '2026-06-01' }, { dayKey: '2026-06-02' }]);
  await expect(streak(page, 2)).toBeVisible();
  await page.clock.fastForward('10:01:00');
  await expect(streak(page, 0)).toBeVisible();
});

test('deleting the only entry, once confirmed, empties the Timeline and removes its photo', async ({
  app,
  page,
}) => {
  await app.seed([{ dayKey: '2026-06-03' }]);
  await rows(page).click();
  await button(page, 'Delete').click();
  await button(page, 'Cancel').click();
  expect(await app.files(PHOTOS)).toHaveLength(1);

  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(text(page, 'Your first moment starts here')).toBeVisible();
  await expect(streak(page, 0)).toBeVisible();
  expect([...(await app.files(PHOTOS)), ...(await app.files(THUMBS))]).toEqual([]);
});

test('a double tap on Save, with an autosave pending, makes one entry and leaves no draft', async ({
  app,
  page,
}) => {
  await app.open();
  await startEntry(app);
  await radio(page, 'Good').click();
  await noteBox(page).pressSequentially('Quick');
  await button(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect(rows(page)).toHaveText([/Quick/]);

  await app.reload();
  await expect(rows(page)).toHaveCount(1);
  await expect(button(page, 'Continue draft')).toBeHidden();
  expect(await app.files(PHOTOS)).toHaveLength(1);
  expect(await app.files(THUMBS)).toHaveLength(1);
  expect(await app.files('data/journal/drafts/photos')).toEqual([]);
});
