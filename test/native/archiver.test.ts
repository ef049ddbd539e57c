import { appendFileSync, readFileSync } from 'node:fs';
import { delay } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { coded } from './expo-file-system';
import { loadAdapter } from './phone';

async function load({ encrypted = false } = {}) {
  const library = {
    NO_COMPRESSION: 0,
    EncryptionMethods: { AES_256: 'AES-256' },
    ErrorCodes: { WRONG_PASSWORD: 'ERR_WRONG_PASSWORD', INVALID_ARGS: 'ERR_INVALID_ARGS' },
    // Android's adds to an existing file.
    zip: vi.fn(async ([source], target) => appendFileSync(target, readFileSync(source))),
    zipWithPassword: vi.fn(),
    unzip: vi.fn(),
    unzipWithPassword: vi.fn(),
    listContents: vi.fn(async () => []),
    isPasswordProtected: async () => encrypted,
    cancel: vi.fn(),
  };
  const phone = await loadAdapter('archiver', 'android', { 'react-native-zip-archive': library });
  return { ...phone, library };
}

/** Makes a call hang until the returned function is called. */
function hold(call) {
  let finish;
  call.mockReturnValue(new Promise((resolve) => (finish = resolve)));
  return finish;
}

test('a second export has no trace of the first', async () => {
  const { archiver, put, root } = await load();
  for (const content of ['deleted', 'kept']) {
    put('Documents/data/photo', content);
    await archiver.pack(['data/photo'], 'temp/out/a.zip');
  }
  expect(readFileSync(`${root}/Caches/temp/out/a.zip`, 'utf8')).toBe('kept');
});

test('a password means AES-256, and paths are plain', async () => {
  const { archiver, library, root } = await load();
  await archiver.pack(['data/a b'], 'temp/a.zip', { password: 'secret' });
  expect(library.zipWithPassword.mock.calls).toEqual([
    [[`${root}/Documents/data/a b`], `${root}/Caches/temp/a.zip`, 'secret', 'AES-256', 0],
  ]);
});

test('progress follows the size of the archive', async () => {
  const { archiver, library, put } = await load();
  const finish = hold(library.zip);
  const onProgress = vi.fn();
  put('Documents/data/media/photos/1', '1234');
  const job = archiver.pack(['data/media'], 'temp/a.zip', { onProgress });
  await vi.waitFor(() => expect(library.zip).toHaveBeenCalled(), 60_000);
  put('Caches/temp/a.zip', '1');
  await vi.waitFor(() => expect(onProgress).toHaveBeenCalledWith(0.25), 60_000);
  finish();
  await job;
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('an aborted job rejects only when native work has ended, even if that succeeded', async () => {
  const { archiver, library } = await load();
  const finish = hold(library.unzip);
  const controller = new AbortController();
  const rejected = vi.fn();
  const job = archiver.unpack('temp/a.zip', 'temp/out', controller).catch(rejected);
  await delay(0);
  controller.abort();
  await delay(0);
  expect(library.cancel).toHaveBeenCalledOnce();
  expect(rejected).not.toHaveBeenCalled();
  finish();
  await job;
  expect(rejected).toHaveBeenCalledOnce();
});

test('a listing leaves folders out, and an empty file is no archive', async () => {
  const { archiver, library, put } = await load();
  put('Caches/temp/a.zip', '');
  await expect(archiver.list('temp/a.zip')).rejects.toThrow('empty');
  put('Caches/temp/a.zip');
  library.listContents.mockResolvedValue([
    { path: 'photos/', size: 0, isDirectory: true, isEncrypted: false },
    { path: 'photos/1', size: 9, isDirectory: false, isEncrypted: true },
  ]);
  expect(await archiver.list('temp/a.zip')).toEqual([
    { name: 'photos/1', size: 9, encrypted: true },
  ]);
});

test('a needless password and a selection that matches nothing are no errors', async () => {
  const { archiver, library } = await load();
  library.unzip.mockRejectedValue(coded('ERR_INVALID_ARGS'));
  await archiver.unpack('temp/a.zip', 'temp/out', { password: 'secret', only: ['thumbs/'] });
  expect(library.unzip.mock.lastCall[2]).toEqual({ entries: ['thumbs/'] });
});

test.each([
  [undefined, '', 'WrongPasswordError'],
  ['wrong', 'Wrong Password', 'WrongPasswordError'],
  ['wrong', 'wrong password or failed to open encrypted zip entry', 'WrongPasswordError'],
  ['right', 'failed to read zip entry', 'Error'],
  ['right', 'failed to extract zip entry (wrong password or corrupt archive)', 'Error'],
])('with the password %s, "%s" becomes a %s', async (password, message, name) => {
  const { archiver, library } = await load({ encrypted: true });
  library.unzipWithPassword.mockRejectedValue(coded('ERR_WRONG_PASSWORD', message));
  const job = archiver.unpack('temp/a.zip', 'temp/out', { password });
  await expect(job).rejects.toMatchObject({ name });
});
