import sharp from 'sharp';

import { expect, test, type AppDriver } from '../browser/support';
import { finishEntry, startEntry } from '../browser/support/controls';
import { inspectPhoto } from '../support/photos';
import { getSamplePath } from './samples-dir';

const CAMERA = getSamplePath('photos/camera');

/** Gives the stored photo and thumbnail. */
async function saveWith(app: AppDriver, name: string) {
  await app.open();
  await startEntry(app, `${CAMERA}/${name}`);
  await finishEntry(app.page);
  return Promise.all(
    ['photos', 'thumbs'].map(async (kind) => {
      const [file] = await app.files(`data/journal/media/${kind}`);
      return app.readFile(`data/journal/media/${kind}/${file}`);
    }),
  );
}

const outline = (picture: string | Buffer) =>
  sharp(picture).resize(12, 8).greyscale().raw().toBuffer();

for (const orientation of [1, 2, 3, 4, 5, 6, 7, 8]) {
  test(`orientation ${orientation} is stored upright`, async ({ app }) => {
    const [photo, thumb] = await saveWith(app, `Landscape_${orientation}.jpg`);
    expect(await inspectPhoto(photo)).toMatchObject({
      width: 1800,
      height: 1200,
      hasMetadata: false,
    });

    const upright = await outline(`${CAMERA}/Landscape_1.jpg`);
    for (const stored of [await outline(photo), await outline(thumb)]) {
      const difference = stored.reduce(
        (sum, value, index) => sum + Math.abs(value - upright[index]),
        0,
      );
      expect(difference / stored.length).toBeLessThan(5);
    }
  });
}

for (const [name, longEdge] of [
  ['iphone_hdr_NO.jpg', 2048],
  ['HMD_Nokia_8.3_5G.jpg', 2048],
  ['DSCN0027.jpg', 640],
] as const) {
  test(`${name} is stored at ${longEdge} px without its position`, async ({ app }) => {
    const stored = await Promise.all((await saveWith(app, name)).map(inspectPhoto));
    expect(
      stored.map(({ width, height, hasMetadata }) => [Math.max(width, height), hasMetadata]),
    ).toEqual([
      [longEdge, false],
      [400, false],
    ]);
  });
}
