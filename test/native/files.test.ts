import { writeFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { filesContract } from '../../dev/contracts/files';
import { loadAdapter } from './phone';

describe.each(['ios', 'android'])('on %s', (os) => {
  test.each(Object.entries(filesContract))('%s', async (_, check) => {
    await check(await loadAdapter('files', os), (name) => `temp/${name}`);
  });
});

test('iOS marks the data folder as no part of a backup before it holds anything', async () => {
  const { files, swift, has, folderAt } = await loadAdapter('files', 'ios');
  swift.excludeFromBackup.mockImplementation(() => {
    expect([has('Documents/data'), has('Documents/data/a/photo')]).toEqual([true, false]);
  });
  await files.write('data/a/photo', 'x');
  await files.write('temp/a/photo', 'x');
  expect(swift.excludeFromBackup.mock.calls).toEqual([[folderAt('Documents/data').uri]]);
  expect([has('Documents/data/a/photo'), has('Caches/temp/a/photo')]).toEqual([true, true]);
});

test('a write that a full disk silently cuts short fails', async () => {
  const { files, File } = await loadAdapter('files', 'android');
  File.prototype.write = function (content) {
    writeFileSync(this.path, content.slice(0, 4096));
  };
  await expect(files.write('data/photo', new Uint8Array(5000))).rejects.toThrow('ENOSPC');
});

test('a path cannot climb out of its folder', async () => {
  const { files } = await loadAdapter('files', 'android');
  await files.write('data/photo', 'kept');
  await expect(files.remove('temp/../../Documents/data/photo')).rejects.toThrow('Not a path');
  expect(await files.readText('data/photo')).toBe('kept');
});
