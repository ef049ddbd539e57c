import { constants, existsSync, readdirSync, statSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { sumBy } from 'es-toolkit';
import type { Path } from '@/device/files';
import type { StreamingFiles } from '../../../dev/stand-ins/zip-archiver';
import type { Controls } from './controls';

function sizeOf(file: string): number {
  const stats = statSync(file);
  if (!stats.isDirectory()) return stats.size;
  return sumBy(readdirSync(file), (name) => sizeOf(join(file, name)));
}

export function createNodeFiles(
  resolve: (path: Path) => string,
  controls: Controls,
): StreamingFiles {
  async function withParent(path: Path) {
    await fs.mkdir(dirname(resolve(path)), { recursive: true });
    return resolve(path);
  }

  async function withRoom(path: Path) {
    if (!controls.storageFull) return withParent(path);
    throw Object.assign(new Error('ENOSPC: no space left on device'), { code: 'ENOSPC' });
  }

  return {
    // A plain array, as on a phone: a Buffer's `slice` would share memory.
    read: async (path) => new Uint8Array(await fs.readFile(resolve(path))),
    readText: async (path) => (await fs.readFile(resolve(path), 'utf8')).replace(/^\uFEFF/, ''),
    async readRange(path, offset, length) {
      const file = await fs.open(resolve(path));
      try {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await file.close();
      }
    },
    write: async (path, content) => fs.writeFile(await withRoom(path), content),
    copy: async (from, to) =>
      fs.copyFile(resolve(from), await withRoom(to), constants.COPYFILE_EXCL),
    async move(from, to) {
      if (existsSync(resolve(to))) throw new Error(`${to} already exists`);
      await fs.rename(resolve(from), await withParent(to));
    },
    remove: async (path) => fs.rm(resolve(path), { recursive: true, force: true }),
    makeFolder: async (path) => void (await fs.mkdir(resolve(path), { recursive: true })),
    list: async (folder) => (existsSync(resolve(folder)) ? readdirSync(resolve(folder)) : []),
    size: async (path) => (existsSync(resolve(path)) ? sizeOf(resolve(path)) : null),
    freeBytes: async () => (controls.storageFull ? 0 : controls.freeBytes),
    uri: (path) => pathToFileURL(resolve(path)).href,
    isFolder: async (path) => statSync(resolve(path)).isDirectory(),
    async openWritable(path) {
      const file = await fs.open(await withRoom(path), 'w');
      return new WritableStream({
        write: (chunk) => file.writeFile(chunk),
        close: () => file.close(),
      });
    },
  };
}
