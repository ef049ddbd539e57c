import { expect, test, vi } from 'vitest';

import { loadAdapter } from './phone';

async function load(os) {
  // Android breaks its base64 into lines.
  const compress = vi.fn(async () => '/9j/\n4AEC\n');
  const views = { clearMemoryCache: vi.fn(), clearDiskCache: vi.fn() };
  const phone = await loadAdapter('images', os, {
    'react-native-compressor': { Image: { compress } },
    'expo-image': { Image: views },
  });
  phone.put('Caches/temp/photo', 'HEIC');
  const convert = () => phone.images.toJpeg('temp/photo', { longEdge: 2048, quality: 0.8 });
  return { ...phone, compress, views, convert };
}

test('Android gets bytes, never a file or the source back', async () => {
  const { convert, compress } = await load('android');
  expect([...(await convert())]).toEqual([0xff, 0xd8, 0xff, 0xe0, 1, 2]);
  expect(compress.mock.lastCall[1]).toEqual({
    compressionMethod: 'auto',
    maxWidth: 2048,
    maxHeight: 2048,
    quality: 0.8,
    output: 'jpg',
    returnableOutputType: 'base64',
  });
  for (const result of ['', 'file:///photo']) {
    compress.mockResolvedValue(result);
    await expect(convert()).rejects.toThrow('no JPEG');
  }
});

test('iOS keeps a file that it cannot decode away from the compressor', async () => {
  const { convert, compress, swift } = await load('ios');
  swift.inspectPicture.mockRejectedValue(new Error('not a readable picture'));
  await expect(convert()).rejects.toThrow('not a readable picture');
  expect(compress).not.toHaveBeenCalled();
});

test.each([
  ['a large photo on its side', 4032, 3024, 8, false, 'manual', 2048],
  ['a small photo', 480, 640, 8, true, 'manual', 640],
  ['a deep-colour screenshot', 1179, 2556, 16, true, 'manual', 2048],
  ['a deep-colour photo on its side', 4032, 3024, 10, false, 'auto', 2048],
  ['a line', 9000, 2, 8, true, 'auto', 2048],
])('iOS fits %s', async (_, width, height, bitsPerComponent, upright, method, edge) => {
  const { convert, compress, swift } = await load('ios');
  swift.inspectPicture.mockResolvedValue({ width, height, bitsPerComponent, upright });
  await convert();
  expect(compress.mock.lastCall).toMatchObject([
    btoa('HEIC'),
    { input: 'base64', compressionMethod: method, maxWidth: edge, maxHeight: edge },
  ]);
});

test("clearing caches also drops the pickers' copies", async () => {
  const { images, views, put, has } = await load('ios');
  const paths = ['Caches/ImagePicker/a.heic', 'tmp/com.example.app-Inbox/a.zip', 'tmp/other/a'];
  for (const path of paths) put(path);
  await images.clearCaches();
  expect(paths.map(has)).toEqual([false, false, true]);
  expect(views.clearMemoryCache).toHaveBeenCalled();
  expect(views.clearDiskCache).toHaveBeenCalled();
});
