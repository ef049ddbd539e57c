import { Directory, File, FileMode } from 'expo-file-system';
// The newer calls walk a folder on the JavaScript thread, and misjudge free space: they count
// Android's reserved blocks, and leave out what iOS would purge.
import {
  deleteAsync,
  getFreeDiskStorageAsync,
  getInfoAsync,
  readDirectoryAsync,
} from 'expo-file-system/legacy';

import type { Files, Path } from '@/device/files';

import { ensureFolder, prepare, uriOf } from './paths';

const fileAt = (path: Path) => new File(uriOf(path));
const folderAt = (path: Path) => new Directory(uriOf(path));

export const files: Files = {
  read: async (path) => fileAt(path).bytes(),

  async readText(path) {
    const file = fileAt(path);
    // iOS rejects bytes that are not UTF-8. The slower decoder marks them with U+FFFD, like Android.
    const text = await file.text().catch(async () => new TextDecoder().decode(await file.bytes()));
    return text.replace(/^\uFEFF/, '');
  },

  async readRange(path, offset, length) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async write(path, content) {
    const file = new File(prepare(path));
    file.write(content);
    // Android writes bytes with one system call, and overlooks a full disk cutting it short.
    if (typeof content !== 'string' && file.size !== content.byteLength) {
      throw new Error(`ENOSPC: no space left on device for all of ${path}`);
    }
  },

  copy: async (from, to) => fileAt(from).copy(new File(prepare(to))),

  async move(from, to) {
    const folder = folderAt(from);
    if (!folder.exists) return fileAt(from).move(new File(prepare(to)));
    // The library would put the one folder inside the other.
    if (folderAt(to).exists) throw new Error(`${to} exists already`);
    return folder.move(new Directory(prepare(to)));
  },

  remove: async (path) => deleteAsync(uriOf(path), { idempotent: true }),

  makeFolder: async (path) => ensureFolder(path),

  list: async (folder) => (folderAt(folder).exists ? readDirectoryAsync(uriOf(folder)) : []),

  async size(path) {
    const info = await getInfoAsync(uriOf(path));
    return info.exists ? info.size : null;
  },

  freeBytes: () => getFreeDiskStorageAsync().catch(() => null),

  uri: uriOf,
};
