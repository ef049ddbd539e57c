import { Directory, Paths } from 'expo-file-system';

import type { Path } from '@/device/files';

import { ios } from './ios';

const DOCUMENTS = Paths.document.uri;
const CACHE = Paths.cache.uri;

export function uriOf(path: Path) {
  const parts = path.split('/');
  if (parts.includes('..')) throw new Error(`Not a path in the app's storage: ${path}`);
  // Encoded here because the library's own joining leaves `[` and `|`, which Android refuses.
  return (parts[0] === 'data' ? DOCUMENTS : CACHE) + parts.map(encodeURIComponent).join('/');
}

/** For SQLite and the ZIP library, which decode nothing. */
export const plainPathOf = (path: Path) => decodeURIComponent(uriOf(path).replace('file://', ''));

export const parentOf = (path: Path) => path.slice(0, path.lastIndexOf('/') + 1) as Path;

export const nameOf = (path: Path) => path.slice(path.lastIndexOf('/') + 1);

/**
 * Every write and every opening of a database starts here, so `data/` is marked at each launch and
 * before it holds anything. On Android the manifest keeps it out of backups.
 */
export function ensureFolder(folder: Path) {
  new Directory(uriOf(folder)).create({ intermediates: true, idempotent: true });
  if (folder.startsWith('data/')) ios?.excludeFromBackup(uriOf('data/'));
}

/** The address for a new file or folder, once its parent exists. */
export function prepare(path: Path) {
  ensureFolder(parentOf(path));
  return uriOf(path);
}
