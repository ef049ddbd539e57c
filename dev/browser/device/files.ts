import { chunk, sumBy } from 'es-toolkit';
import type { Path } from '@/device/files';
import type { StreamingFiles } from '../../stand-ins/zip-archiver';
import * as opfs from './opfs';
import { standIns } from './state';

const isFull = () => standIns.get().storage === 'full';

function needRoom() {
  if (isFull()) throw new DOMException('ENOSPC: no space left on device', 'QuotaExceededError');
}

async function needVacant(path: Path) {
  if (await opfs.find(path)) throw new Error(`${path} already exists`);
}

export async function store(path: Path, content: Blob | Uint8Array | string) {
  needRoom();
  await opfs.writeAt(path, content);
}

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

export const files: StreamingFiles = {
  read: async (path) => bytesOf(await opfs.fileAt(path)),
  readText: async (path) => new TextDecoder().decode(await files.read(path)),
  readRange: async (path, offset, length) =>
    bytesOf((await opfs.fileAt(path)).slice(offset, offset + length)),
  write: store,
  async copy(from, to) {
    await needVacant(to);
    await store(to, await opfs.fileAt(from));
  },
  async move(from, to) {
    await needVacant(to);
    const source = await opfs.find(from);
    if (!source) throw new Error(`${from} does not exist`);
    await opfs.moveTo(source, to);
    if (source.kind === 'directory') await opfs.removeAt(from);
  },
  remove: opfs.removeAt,
  makeFolder: async (path) => void (await opfs.folderAt(path, { create: true })),
  async list(path) {
    const folder = await opfs.folderAt(path).catch(opfs.nullOn('NotFoundError'));
    const names = folder ? await Array.fromAsync(folder.keys()) : [];
    // Chromium shows its own scratch file while a write is under way.
    return names.filter((name) => !name.endsWith('.crswap'));
  },
  async size(path) {
    const handle = await opfs.find(path);
    if (!handle) return null;
    let total = 0;
    for (const batch of chunk(await opfs.filesBelow(handle), 64)) {
      const reads = batch.map((file) => file.getFile().catch(opfs.nullOn('NotFoundError')));
      total += sumBy(await Promise.all(reads), (file) => file?.size ?? 0);
    }
    return total;
  },
  async freeBytes() {
    if (isFull()) return 0;
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
  uri: (path) => `${location.origin}/stored/${path.split('/').map(encodeURIComponent).join('/')}`,
  isFolder: async (path) => (await opfs.find(path))?.kind === 'directory',
  async openWritable(path) {
    needRoom();
    return opfs.writableAt(path);
  },
};
