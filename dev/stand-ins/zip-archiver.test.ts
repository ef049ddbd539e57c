import { expect, test } from 'vitest';
import { WrongPasswordError } from '@/device/archiver';
import { createNodeDevice } from '../../test/support/node-device';

async function packed(job?) {
  const { archiver, files } = createNodeDevice();
  await files.write('temp/stage/manifest.json', '{}');
  await files.write('data/media/photos/a.jpg', 'first photo');
  await files.write('data/media/xx/b.jpg', new Uint8Array(3_000_000).fill(7));
  await archiver.pack(['temp/stage/manifest.json', 'data/media'], 'temp/out/a.zip', job);

  async function alter(from: string, to: string) {
    const text = Buffer.from(await files.read('temp/out/a.zip')).toString('latin1');
    await files.write('temp/out/a.zip', Buffer.from(text.replaceAll(from, to), 'latin1'));
  }
  const unpack = (options?) => archiver.unpack('temp/out/a.zip', 'temp/in', options);
  return { archiver, files, alter, unpack };
}

test('packs files and folder contents at the root, and unpacks the chosen ones', async () => {
  const progress: number[] = [];
  const { archiver, files, unpack } = await packed({ onProgress: (at) => progress.push(at) });
  expect(progress.at(-1)).toBe(1);
  expect(await archiver.list('temp/out/a.zip')).toEqual([
    { name: 'manifest.json', size: 2, encrypted: false },
    { name: 'photos/a.jpg', size: 11, encrypted: false },
    { name: 'xx/b.jpg', size: 3_000_000, encrypted: false },
  ]);

  await unpack({ only: ['manifest.json', 'photos/'] });
  expect((await files.list('temp/in')).sort()).toEqual(['manifest.json', 'photos']);
  expect(await files.readText('temp/in/photos/a.jpg')).toBe('first photo');
});

test('an encrypted archive opens only with its password', async () => {
  const { files, unpack } = await packed({ password: 'sésame' });
  await expect(unpack()).rejects.toThrow(WrongPasswordError);
  await expect(unpack({ password: 'other' })).rejects.toThrow(WrongPasswordError);
  await unpack({ password: 'sésame' });
  expect(await files.readText('temp/in/photos/a.jpg')).toBe('first photo');
});

test('refuses a damaged member', async () => {
  const { alter, unpack } = await packed();
  await alter('first photo', 'first phot0');
  await expect(unpack()).rejects.toThrow(/crc/i);
});

test('lists a member that points outside the folder, but unpacks nothing', async () => {
  const { archiver, files, alter, unpack } = await packed();
  await alter('xx/b.jpg', '../b.jpg');
  expect((await archiver.list('temp/out/a.zip')).at(-1)?.name).toBe('../b.jpg');
  await expect(unpack()).rejects.toThrow('outside its folder');
  expect((await files.list('temp/')).sort()).toEqual(['out', 'stage']);
});

test('an aborted job rejects', async () => {
  const stop = new AbortController();
  await expect(packed({ signal: stop.signal, onProgress: () => stop.abort() })).rejects.toThrow();
});
