import sharp from 'sharp';
import { expect, test } from 'vitest';

import { drawPhoto } from '../../test/support/photos';
import { stripMetadata } from './jpeg';

const pixels = (jpeg: Uint8Array) => sharp(jpeg).raw().toBuffer();
const segment = (marker: number, text: string) =>
  Buffer.from([0xff, marker, 0, text.length + 2, ...Buffer.from(text)]);

test.each([false, true])(
  'pixels and colour profile stay and EXIF goes (progressive: %s)',
  async (progressive) => {
    const original = await sharp(await drawPhoto({ gps: true }))
      .keepExif()
      .withIccProfile('p3')
      .jpeg({ progressive })
      .toBuffer();
    const before = await sharp(original).metadata();

    const stripped = stripMetadata(original);

    const after = await sharp(stripped).metadata();
    expect(before.exif).toBeDefined();
    expect(after.exif).toBeUndefined();
    expect(after.icc).toEqual(before.icc);
    expect((await pixels(stripped)).equals(await pixels(original))).toBe(true);
  },
);

test('XMP, IPTC, comments, vendor segments and trailing data go too', async () => {
  const plain = await drawPhoto();
  const marked = Buffer.concat([
    plain.subarray(0, 2),
    ...[0xe0, 0xe1, 0xe2, 0xe4, 0xed, 0xfe].map((marker) => segment(marker, 'lat 43.4628')),
    plain.subarray(2),
    Buffer.from('lat 43.4628'),
  ]);
  expect(stripMetadata(marked)).toEqual(plain);
});

test('anything but a whole JPEG is refused', async () => {
  const png = await drawPhoto({ format: 'png' });
  const jpeg = await drawPhoto();
  expect(() => stripMetadata(png)).toThrow('Not a JPEG');
  expect(() => stripMetadata(new Uint8Array())).toThrow('Not a JPEG');
  expect(() => stripMetadata(jpeg.subarray(0, -20))).toThrow('Incomplete JPEG');
});
