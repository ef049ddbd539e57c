import { drawPhoto, inspectPhoto, UPRIGHT_CORNERS } from '../support/photos';
import { expect, test, type AppDriver } from './support';
import { button, cameraButton, noteBox, rows, startEntry, text } from './support/controls';

async function draftPicture(app: AppDriver, kind: 'photos' | 'thumbs') {
  const [name] = await app.files(`data/journal/drafts/${kind}`);
  return inspectPhoto(await app.readFile(`data/journal/drafts/${kind}/${name}`));
}

test('a large, turned photo with a position is stored small, upright and without it', async ({
  app,
}) => {
  await app.open();
  await startEntry(app, await drawPhoto({ width: 3000, height: 4000, orientation: 7, gps: true }));
  const clean = { corners: UPRIGHT_CORNERS, hasMetadata: false };
  expect(await draftPicture(app, 'photos')).toMatchObject({ ...clean, height: 2048 });
  expect(await draftPicture(app, 'thumbs')).toMatchObject({ ...clean, height: 400 });
});

test('a cancelled camera and an unreadable file can both be tried again', async ({ app, page }) => {
  await app.open();
  await app.cancelPicker(cameraButton(page));
  await app.pickPhoto(button(page, 'Choose from gallery'), Buffer.from('not a picture'));
  await expect(text(page, 'That photo cannot be read').first()).toBeVisible();
  await app.pickPhoto(button(page, 'Take photo'));
  await expect(noteBox(page)).toBeVisible();
});

test('a refused camera is explained, with ways to the settings and the gallery', async ({
  app,
  page,
}) => {
  await app.open({ standIns: { camera: 'refused' } });
  await cameraButton(page).click();
  await expect(text(page, 'Camera access is off')).toBeVisible();
  await button(page, 'Open settings').click();
  await expect.poll(() => app.observed()).toMatchObject({ settingsOpened: 1 });
  await app.pickPhoto(button(page, 'Choose from gallery'));
  await expect(noteBox(page)).toBeVisible();
});

test('a camera that fails to launch is explained, and the gallery works', async ({ app, page }) => {
  await app.open({ standIns: { camera: 'broken' } });
  await cameraButton(page).click();
  await expect(text(page, 'could not be opened').first()).toBeVisible();
  await app.pickPhoto(button(page, 'Choose from gallery'));
  await expect(noteBox(page)).toBeVisible();
});

test('a long press on the camera button goes straight to the gallery', async ({ app, page }) => {
  await app.open({ standIns: { camera: 'refused' } });
  await app.pickPhoto(() => cameraButton(page).click({ delay: 1200 }));
  await expect(noteBox(page)).toBeVisible();
});

test('the camera button opens today’s entry, and after midnight the camera again', async ({
  app,
  page,
}) => {
  await app.seed([{ dayKey: '2026-06-01' }], { now: '2026-06-01T23:50+02:00' });
  await cameraButton(page).click();
  await expect(page.getByRole('heading', { name: 'Monday 1 June' })).toBeVisible();
  await expect(button(page, 'Add another moment')).toBeVisible();
  await button(page, 'Back').click();

  await page.clock.fastForward('11:00');
  await expect(rows(page)).toContainText('Yesterday');
  await startEntry(app);
  await expect(button(page, 'Today, 2 June')).toBeVisible();
});

test('a day with ten moments takes no more', async ({ app, page }) => {
  await app.seed(Array(10).fill({ dayKey: '2026-06-03' }));
  await cameraButton(page).click();
  await button(page, 'Add another moment').click();
  await expect(text(page, 'That day is full')).toBeVisible();
  await expect(button(page, 'Take photo')).toBeHidden();
});

test('a photo taken while the app was stopped opens in Compose, for its day', async ({
  app,
  page,
}) => {
  await app.seed([{ dayKey: '2026-06-02' }]);
  await rows(page).click();
  await app.killBehindCamera(button(page, 'Add another moment'));
  await expect(button(page, 'Yesterday, 2 June')).toBeVisible();
  await expect(page.getByAltText('Your photo')).toHaveJSProperty('naturalWidth', 640);
});

test('with no such photo, the Timeline works as usual', async ({ app, page }) => {
  await app.open();
  await app.killBehindCamera(cameraButton(page), null);
  await startEntry(app);
  await expect(button(page, 'Today, 3 June')).toBeVisible();
});

for (const path of ['/entry/unknown', '/photo/unknown', '/compose', '/nowhere']) {
  test(`a link to ${path} leads to the Timeline`, async ({ app, page }) => {
    await app.open({ path });
    await expect(text(page, 'Your first moment starts here')).toBeVisible();
  });
}
