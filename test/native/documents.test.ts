import { expect, test, vi } from 'vitest';

import { coded } from './expo-file-system';
import { loadAdapter } from './phone';

async function load(os) {
  const getDocumentAsync = vi.fn(async () => ({ canceled: true, assets: null }));
  const libraries = { 'expo-document-picker': { getDocumentAsync }, 'expo-sharing': {} };
  return { ...(await loadAdapter('documents', os, libraries)), getDocumentAsync };
}

test("iOS takes over the system's copy of a picked file", async () => {
  const { documents, getDocumentAsync, put, has } = await load('ios');
  expect(await documents.pick('temp/work/in')).toBeNull();
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'a.zip', uri: put('tmp/x-Inbox/a') }] });
  expect(await documents.pick('temp/work/in')).toEqual({ name: 'a.zip' });
  expect([has('Caches/temp/work/in'), has('tmp/x-Inbox/a')]).toEqual([true, false]);
});

test("Android streams a copy of the user's own file", async () => {
  const { documents, getDocumentAsync, legacy, Paths } = await load('android');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'a.zip', uri: 'content://drive/7' }] });
  await documents.pick('temp/in');
  expect(legacy.copyAsync.mock.calls).toEqual([
    [{ from: 'content://drive/7', to: `${Paths.cache.uri}temp/in` }],
  ]);
});

test.each(['ios', 'android'])('%s numbers a saved file whose name is taken', async (os) => {
  const { documents, Directory, put, folderAt } = await load(os);
  put('chosen/backup.zip', 'morning');
  Directory.pickDirectoryAsync.mockResolvedValue(folderAt('chosen'));
  for (const content of ['noon', 'night']) {
    put('Caches/temp/backup.zip', content);
    expect(await documents.saveToFolder('temp/backup.zip')).toBe('saved');
  }
  const contentsOf = (folder) =>
    Promise.all(
      folderAt(folder)
        .list()
        .map(async (file) => `${file.name} ${await file.text()}`),
    );
  expect((await contentsOf('chosen')).sort()).toEqual([
    'backup-2.zip noon',
    'backup-3.zip night',
    'backup.zip morning',
  ]);
  expect(await contentsOf('Caches/temp')).toEqual(['backup.zip night']);
});

test.each([
  ['ios', 'ERR_FILE_PICKING_CANCELLED'],
  ['android', 'ERR_PICKER_CANCELLED'],
])('%s tells a cancelled save from a failed one', async (os, code) => {
  const { documents, Directory, folderAt } = await load(os);
  Directory.pickDirectoryAsync.mockRejectedValue(coded(code));
  expect(await documents.saveToFolder('temp/missing.zip')).toBe('cancelled');
  Directory.pickDirectoryAsync.mockResolvedValue(folderAt('tmp'));
  await expect(documents.saveToFolder('temp/missing.zip')).rejects.toThrow('ENOENT');
});
