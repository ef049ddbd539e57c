import { drawPhoto } from '../support/photos';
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

test.beforeEach(async ({ app }) => {
  await app.seed([{ dayKey: '2026-06-01', note: 'Earlier' }], { now: '2026-06-03T00:10+02:00' });
  await startEntry(app);
});

test('continuous typing is stored within a second', async ({ app, page }) => {
  await page.clock.pauseAt('2026-06-03T00:30+02:00');
  await noteBox(page).focus();
  for (const letter of 'abcdefghijkl') {
    await page.keyboard.type(letter);
    await page.clock.runFor(100);
  }
  await expect.poll(() => app.storedDraftNotes()).toEqual([expect.stringMatching(/^abc/)]);
});

test('going to the background stores the note at once', async ({ app, page }) => {
  await page.clock.pauseAt('2026-06-03T00:30+02:00');
  await noteBox(page).focus();
  await page.keyboard.type('abc');
  await page.clock.runFor(100);
  await app.setAppState('background');
  await expect.poll(() => app.storedDraftNotes()).toEqual(['abc']);
});

test('leaving before the draft has loaded does not blank it', async ({ app, page }) => {
  await noteBox(page).pressSequentially('hello');
  await button(page, 'Close').click();
  await expect(button(page, 'Continue draft')).toBeVisible();

  await app.standIns({ database: 'slow' });
  await button(page, 'Continue draft').click();
  await page.waitForURL(/compose/);
  await page.goBack();

  await app.standIns({ database: 'works' });
  await button(page, 'Continue draft').click();
  await expect(noteBox(page)).toHaveValue('hello');
});

test('a new capture asks about the draft, which can be left, continued or discarded', async ({
  app,
  page,
}) => {
  await noteBox(page).fill('hello');
  await button(page, 'Close').click();

  await cameraButton(page).click();
  await expect(text(page, 'You have an unfinished moment')).toBeVisible();
  await expect(page.getByAltText('Your photo')).toBeVisible();
  await button(page, 'Close').click();

  await cameraButton(page).click();
  await expect(button(page, 'Discard')).toBeVisible();
  await button(page, 'Continue draft').click();
  await expect(noteBox(page)).toHaveValue('hello');
  await button(page, 'Close').click();

  await cameraButton(page).click();
  await app.pickPhoto(button(page, 'Discard'));
  await expect(noteBox(page)).toHaveValue('');
  expect(await app.files('data/journal/drafts/photos')).toHaveLength(1);
});

test('the draft can be discarded from Compose', async ({ app, page }) => {
  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();
  await expect(cameraButton(page)).toBeVisible();
  await expect(button(page, 'Continue draft')).toBeHidden();
  expect(await app.files('data/journal/drafts/photos')).toEqual([]);
});

test('the photo can be replaced without losing the note', async ({ app, page }) => {
  await noteBox(page).fill('hello');
  await app.pickPhoto(button(page, 'Choose from gallery'), await drawPhoto({ width: 500 }));
  await expect(page.getByAltText('Your photo')).toHaveJSProperty('naturalWidth', 500);
  await expect(noteBox(page)).toHaveValue('hello');
});

test('an overlong paste is kept, and Save explains', async ({ page }) => {
  const note = '👨‍👩‍👧‍👦'.repeat(281);
  await radio(page, 'Good').click();
  await noteBox(page).fill(note);
  await expect(text(page, '281/280')).toHaveCSS('color', 'rgb(179, 38, 30)');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('over 280 characters');
  await expect(noteBox(page)).toHaveValue(note);
});

test('full storage is reported, and nothing typed is lost without a question', async ({
  app,
  page,
}) => {
  await expect(button(page, /^17°C/)).toBeVisible();
  await app.standIns({ storage: 'full' });
  await radio(page, 'Good').click();
  await noteBox(page).fill('Worth keeping');
  await button(page, 'Save').click();
  await expect(page.locator('.toaster')).toContainText('Not enough storage');

  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toContainText('Leave without your latest changes?');
  await button(page, 'Cancel').click();

  await app.standIns({ storage: 'free' });
  await button(page, 'Save').click();
  await expect(rows(page)).toHaveText([/Worth keeping/, /Earlier/]);
});

test('just after midnight the moment can go to yesterday, with no place and no time', async ({
  page,
}) => {
  await button(page, 'Today, 3 June').click();
  await expect(button(page, '4 June 2026')).toBeDisabled();
  await button(page, '2 June 2026').click();
  await expect(button(page, 'No location')).toBeVisible();
  await finishEntry(page, 'Late');

  await expect(streak(page, 2)).toBeVisible();
  await button(page, 'Yesterday, Good, Late').click();
  await expect(text(page, /^2026 · Good$/)).toBeVisible();
});
