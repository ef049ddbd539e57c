import { readFileSync } from 'node:fs';
import { UPRIGHT_CORNERS, drawPhoto, inspectPhoto } from '../support/photos';
import { expect, test } from './support';

const query = (page, path: string, ...statements: string[]) =>
  page.evaluate(
    async ([path, statements]) => {
      const connection = await window.phone.device.database.open(path);
      let rows;
      for (const sql of statements) rows = await connection.execute(sql);
      await connection.close();
      return rows;
    },
    [path, statements],
  );

const widthOnScreen = (page, path: string) =>
  page.evaluate(async (path) => {
    const image = Object.assign(new Image(), { src: window.phone.device.files.uri(path) });
    await image.decode();
    return image.naturalWidth;
  }, path);

test('the stand-ins pass the device contracts', async ({ app, page }) => {
  await app.open({ now: null });
  const results = await page.evaluate(() => window.phone.runContracts());
  expect(results.length).toBeGreaterThan(0);
  expect(results.filter(({ failure }) => failure)).toEqual([]);
});

test('a database outlasts reloads, moves with its folder and goes with it', async ({
  app,
  page,
}) => {
  await app.open();
  expect(await query(page, 'data/a/test.db', 'PRAGMA journal_mode = WAL')).toEqual([
    { journal_mode: 'wal' },
  ]);
  await query(page, 'data/a/test.db', 'CREATE TABLE t AS SELECT 7 AS n', 'VACUUM');

  for (let time = 0; time < 3; time++) await app.reload();
  await page.evaluate(() => window.phone.device.files.move('data/a', 'data/b'));
  expect(await query(page, 'data/b/test.db', 'SELECT n FROM t')).toEqual([{ n: 7 }]);

  for (let time = 0; time < 8; time++) {
    await app.removeFile('data/b');
    expect(await query(page, 'data/b/test.db', 'PRAGMA user_version')).toEqual([
      { user_version: 0 },
    ]);
    await query(
      page,
      'data/b/test.db',
      'PRAGMA journal_mode = WAL',
      'CREATE TABLE t (n)',
      'PRAGMA user_version = 3',
    );
  }
});

test('stored photos load after a hard reload, and offline', async ({ app, page, context }) => {
  await app.open();
  await app.writeFile('data/test/a b.jpg', await drawPhoto());
  expect(await widthOnScreen(page, 'data/test/a b.jpg')).toBe(640);

  const devTools = await context.newCDPSession(page);
  await Promise.all([
    page.waitForEvent('load'),
    devTools.send('Page.reload', { ignoreCache: true }),
  ]);
  await app.launched();
  await context.setOffline(true);
  await app.writeFile('data/test/c.jpg', await drawPhoto({ width: 200 }));
  expect(await widthOnScreen(page, 'data/test/c.jpg')).toBe(200);
});

test('a second tab says so, and starts once the first has closed', async ({
  app,
  page,
  context,
}) => {
  await app.open();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByRole('heading').first()).toBeVisible();
});

test('the camera gives an upright photo, a cancel or a refusal', async ({ app, page }) => {
  await app.open();
  let answer;
  const pick = async () => {
    answer = page
      .evaluate(() => window.phone.device.camera.pick('camera', 'data/test/p'))
      .catch(String);
  };

  await app.pickPhoto(pick, await drawPhoto({ orientation: 6 }));
  expect(await answer).toBe('picked');
  const jpeg = await page.evaluate(() =>
    window.phone.device.images.toJpeg('data/test/p', { longEdge: 320, quality: 0.8 }),
  );
  expect(await inspectPhoto(jpeg)).toMatchObject({
    width: 320,
    height: 240,
    corners: UPRIGHT_CORNERS,
  });

  await app.cancelPicker(pick);
  expect(await answer).toBe('cancelled');

  await app.standIns({ camera: 'refused' });
  await app.reload();
  await pick();
  expect(await answer).toBe('denied');
});

test('an encrypted archive leaves as a download and comes back whole', async ({ app, page }) => {
  await app.open();
  await app.writeFile('data/test/notes/a.txt', 'a private note');
  const saved = await app.download(() =>
    page.evaluate(async () => {
      const { archiver, documents, files } = window.phone.device;
      await archiver.pack(['data/test'], 'data/out/a.zip', { password: 'secret' });
      await documents.saveToFolder('data/out/a.zip');
      await files.remove('data/out');
    }),
  );
  expect(saved.name).toBe('a.zip');
  expect(readFileSync(saved.path).includes('a private note')).toBe(false);

  let unpacked;
  await app.pickFile(async () => {
    unpacked = page.evaluate(async () => {
      const { archiver, documents, files } = window.phone.device;
      await documents.pick('data/in/a.zip');
      await archiver.unpack('data/in/a.zip', 'data/in/files', { password: 'secret' });
      return files.readText('data/in/files/notes/a.txt');
    });
  }, saved.path);
  expect(await unpacked).toBe('a private note');
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US', geolocation: { latitude: 40.7, longitude: -74 } });

  test('the region and a granted position follow the browser', async ({ app, page, context }) => {
    await app.open();
    const position = () => page.evaluate(() => window.phone.device.location.currentPosition());
    expect(await page.evaluate(() => window.phone.device.system.region())).toMatchObject({
      firstWeekday: 0,
      tempUnit: 'F',
    });
    expect((await position()).lat).toBeCloseTo(43.46);
    await context.grantPermissions(['geolocation']);
    expect(await position()).toEqual({ lat: 40.7, lon: -74 });
  });
});
