import { expect, test } from 'vitest';
import { createNodeDevice } from './node-device';
import { UPRIGHT_CORNERS, drawPhoto, inspectPhoto } from './photos';

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a photo with orientation %i is encoded upright and keeps its tags, as on a phone',
  async (orientation) => {
    const { files, images } = createNodeDevice();
    await files.write('temp/photo', await drawPhoto({ orientation, gps: true }));
    const jpeg = await images.toJpeg('temp/photo', { longEdge: 320, quality: 0.8 });
    expect(await inspectPhoto(jpeg)).toMatchObject({
      width: 320,
      height: 240,
      corners: UPRIGHT_CORNERS,
    });
    expect(Buffer.from(jpeg).includes('Test Camera')).toBe(true);
  },
);
