// Paths over the browser's origin-private file system.

export type Handle = FileSystemFileHandle | FileSystemDirectoryHandle;

const namesOf = (path: string) => path.split('/').filter((name) => name !== '' && name !== '.');

/** A `catch` handler that turns the named kinds of failure into null. */
export const nullOn =
  (...names: string[]) =>
  (error: Error) => {
    if (names.includes(error.name)) return null;
    throw error;
  };

export async function folderAt(path: string, options?: { create: boolean }) {
  let folder = await navigator.storage.getDirectory();
  for (const name of namesOf(path)) folder = await folder.getDirectoryHandle(name, options);
  return folder;
}

async function parentOf(path: string, options?: { create: boolean }) {
  const names = namesOf(path);
  const name = names.pop() ?? '';
  return { folder: await folderAt(names.join('/'), options), name };
}

async function fileHandleAt(path: string, options?: { create: boolean }) {
  const { folder, name } = await parentOf(path, options);
  return folder.getFileHandle(name, options);
}

export const fileAt = async (path: string) => (await fileHandleAt(path)).getFile();

export const find = (path: string): Promise<Handle | null> =>
  fileHandleAt(path)
    .catch(nullOn('TypeMismatchError'))
    .then<Handle>((file) => file ?? folderAt(path))
    .catch(nullOn('NotFoundError', 'TypeMismatchError'));

export const childrenOf = (folder: FileSystemDirectoryHandle) =>
  Array.fromAsync(folder.values()) as Promise<Handle[]>;

export async function filesBelow(handle: Handle): Promise<FileSystemFileHandle[]> {
  if (handle.kind === 'file') return [handle];
  return (await Promise.all((await childrenOf(handle)).map(filesBelow))).flat();
}

export const writableAt = async (path: string) =>
  (await fileHandleAt(path, { create: true })).createWritable();

export async function writeAt(path: string, content: Blob | Uint8Array | string) {
  const output = await writableAt(path);
  await output.write(content as FileSystemWriteChunkType);
  await output.close();
}

export async function removeAt(path: string) {
  await parentOf(path)
    .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
    .catch(nullOn('NotFoundError'));
}

interface MovableFile extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

/** Browsers move only files, so a folder is rebuilt at `to` and its empty shell stays behind. */
export async function moveTo(handle: Handle, to: string) {
  const { folder, name } = await parentOf(to, { create: true });
  await moveInto(handle, folder, name);
}

async function moveInto(handle: Handle, parent: FileSystemDirectoryHandle, name: string) {
  if (handle.kind === 'file') return (handle as MovableFile).move(parent, name);
  const folder = await parent.getDirectoryHandle(name, { create: true });
  for (const child of await childrenOf(handle)) await moveInto(child, folder, child.name);
}
