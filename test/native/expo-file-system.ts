/** expo-file-system on a real folder, with the habits of its Kotlin and Swift source. */
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { sumBy } from 'es-toolkit';
import { vi } from 'vitest';

export const coded = (code, message = code) => Object.assign(new Error(message), { code });

const statOf = (path) => fs.statSync(path, { throwIfNoEntry: false });

export function createExpoFileSystem(os, root) {
  class Item {
    constructor(base, name = '') {
      const uri = base.uri ?? base;
      if (os === 'android' && /[ [\]|]/.test(uri)) throw new Error('Illegal character in path');
      this.path = join(fileURLToPath(uri), name);
      this.name = basename(this.path);
      this.uri = uri + name;
    }
    target(to, { overwrite = false } = {}) {
      const path = to instanceof Directory && to.exists ? join(to.path, this.name) : to.path;
      if (statOf(path) && !overwrite) {
        throw coded(os === 'android' ? 'ERR_DESTINATION_ALREADY_EXISTS' : 'ERR_UNEXPECTED');
      }
      return path;
    }
    async copy(to, options) {
      fs.copyFileSync(this.path, this.target(to, options));
    }
    async move(to, options) {
      fs.renameSync(this.path, this.target(to, options));
    }
    delete() {
      fs.rmSync(this.path, { recursive: true });
    }
  }

  class File extends Item {
    get exists() {
      return statOf(this.path)?.isFile() ?? false;
    }
    get size() {
      return statOf(this.path)?.size;
    }
    get lastModified() {
      return statOf(this.path)?.mtimeMs;
    }
    async bytes() {
      return new Uint8Array(fs.readFileSync(this.path));
    }
    async base64() {
      return fs.readFileSync(this.path, 'base64');
    }
    async text() {
      const decoder = new TextDecoder('utf-8', { fatal: os === 'ios', ignoreBOM: true });
      return decoder.decode(await this.bytes());
    }
    write(content) {
      fs.writeFileSync(this.path, content);
    }
    open() {
      const content = fs.readFileSync(this.path);
      return {
        readBytes(length) {
          return content.subarray(this.offset, this.offset + length);
        },
        close() {},
      };
    }
  }

  class Directory extends Item {
    static pickDirectoryAsync = vi.fn();
    get exists() {
      return statOf(this.path)?.isDirectory() ?? false;
    }
    get parentDirectory() {
      return folderAt(dirname(this.path));
    }
    create({ intermediates, idempotent }) {
      if (!(idempotent && this.exists)) fs.mkdirSync(this.path, { recursive: intermediates });
    }
    list() {
      return fs
        .readdirSync(this.path, { withFileTypes: true })
        .map((item) => new (item.isFile() ? File : Directory)(folderAt(this.path), item.name));
    }
  }

  const folderAt = (path) => new Directory(`${pathToFileURL(path).href}/`);

  const legacy = {
    copyAsync: vi.fn(),
    deleteAsync: async (uri, { idempotent }) =>
      fs.rmSync(fileURLToPath(uri), { recursive: true, force: idempotent }),
    getFreeDiskStorageAsync: () => Promise.reject(coded('ERR_CANNOT_DETERMINE_DISK_CAPACITY')),
    readDirectoryAsync: async (uri) => fs.readdirSync(fileURLToPath(uri)),
    async getInfoAsync(uri) {
      const sizeOf = (item) => (item instanceof File ? item.size : sumBy(item.list(), sizeOf));
      const item = [new File(uri), new Directory(uri)].find(({ exists }) => exists);
      return item ? { exists: true, size: sizeOf(item) } : { exists: false };
    },
  };

  const Paths = { document: folderAt(`${root}/Documents`), cache: folderAt(`${root}/Caches`) };
  return { modern: { Directory, File, FileMode: { ReadOnly: 'r' }, Paths }, legacy, folderAt };
}
