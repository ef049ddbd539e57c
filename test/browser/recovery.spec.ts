import { expect, test } from './support';
import { button, rows, text } from './support/controls';

const PHOTOS = 'data/journal/media/photos';

test('a failed first read gives an error screen, and every entry is there afterwards', async ({
  app,
  page,
}) => {
  await app.seed({ days: 5 }, { standIns: { database: 'failsOnce' } });
  await expect(text(page, 'Your journal could not be opened')).toBeVisible();
  expect(await app.files(PHOTOS)).toHaveLength(5);
  await app.reload();
  await expect(rows(page)).toHaveCount(5);
});

test('a read that fails later is not drawn as an empty screen, and can be tried again', async ({
  app,
  page,
}) => {
  await app.seed({ days: 5 });
  await expect(rows(page)).toHaveCount(5);
  await app.standIns({ database: 'fails' });
  await button(page, 'Choose month').click();
  await expect(text(page, 'Your journal could not be opened')).toBeVisible();

  await app.standIns({ database: 'works' });
  await button(page, 'Try again').click();
  await expect(rows(page)).toHaveCount(5);
});

test('with the database gone, only the owner can save the photos out and start afresh', async ({
  app,
  page,
}) => {
  await app.seed({ days: 5 });
  await app.removeFile('data/journal/journal.db');
  await app.open({ standIns: { authResult: 'failure' } });
  await expect(text(page, 'database is missing')).toBeVisible();
  await button(page, 'Save my photos').click();
  await expect(page.getByRole('alert')).toContainText('could not confirm');

  await app.standIns({ authResult: 'success' });
  expect((await app.download(button(page, 'Save my photos'))).name).toBe(
    'journal-rescue-20260603.zip',
  );
  await button(page, 'Start afresh').click();
  await button(page.getByRole('dialog'), 'Start afresh').click();

  await expect(text(page, 'Your first moment starts here')).toBeVisible();
  const [setAside] = await app.files('data/set-aside');
  expect(await app.files(`data/set-aside/${setAside}/media/photos`)).toHaveLength(5);
});
