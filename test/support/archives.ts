import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';

export type FileContent = Uint8Array | string;

const createReader = (content: FileContent) =>
  new Uint8ArrayReader(new Uint8Array(Buffer.from(content)));

/** `members` maps each member name to its content. */
export async function createZip(
  members: Record<string, FileContent>,
  options: { password?: string; level?: number } = {},
) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), {
    level: 0,
    useWebWorkers: false,
    ...options,
  });
  for (const [name, content] of Object.entries(members))
    await writer.add(name, createReader(content));
  return Buffer.from(await writer.close());
}

export async function readZipMembers(archive: Uint8Array, password?: string) {
  const reader = new ZipReader(createReader(archive), { password, useWebWorkers: false });
  const members: Record<string, Buffer> = {};
  for (const entry of await reader.getEntries()) {
    if (!entry.directory) members[entry.filename] = Buffer.from(await entry.arrayBuffer());
  }
  return members;
}

export const readManifest = (members: Record<string, FileContent>) =>
  JSON.parse(String(members['manifest.json']));
