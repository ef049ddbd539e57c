import {
  ERR_ENCRYPTED,
  ERR_INVALID_PASSWORD,
  Reader,
  ZipReader,
  ZipWriter,
  configure,
} from '@zip.js/zip.js';
import { sumBy } from 'es-toolkit';
import { WrongPasswordError, type ArchiveJob, type Archiver } from '@/device/archiver';
import type { Files, Path } from '@/device/files';

/** What streaming needs from a file system besides the app's own interface. */
export interface StreamingFiles extends Files {
  isFolder(path: Path): Promise<boolean>;
  /** Creates or replaces a file, with its missing parent folders. */
  openWritable(path: Path): Promise<WritableStream<Uint8Array>>;
}

const CHUNK_BYTES = 1024 * 1024;

class RangeReader extends Reader<Path> {
  constructor(
    private readonly files: Files,
    private readonly path: Path,
    size: number,
  ) {
    super(path);
    this.size = size;
  }

  override readUint8Array(offset: number, length: number) {
    return this.files.readRange(this.path, offset, length);
  }
}

const escapesDirectory = (name: string) =>
  /^(\\|[a-z]:)/i.test(name) || name.split(/[/\\]/).includes('..');

const isPasswordFault = (error: unknown) =>
  [ERR_ENCRYPTED, ERR_INVALID_PASSWORD].includes((error as Error | undefined)?.message ?? '');

/** Works through members in turn, turning each one's progress in bytes into the job's fraction. */
async function eachMember<Member extends { size: number }>(
  members: readonly Member[],
  { onProgress, signal }: ArchiveJob,
  work: (member: Member, onprogress: (bytes: number) => undefined) => Promise<unknown>,
) {
  const total = sumBy(members, ({ size }) => size) || 1;
  let done = 0;
  for (const member of members) {
    if (signal?.aborted) break;
    await work(member, (bytes) => void onProgress?.((done + Math.min(bytes, member.size)) / total));
    done += member.size;
  }
  if (signal?.aborted) throw new Error('The archive job was cancelled');
}

export function createZipArchiver(files: StreamingFiles): Archiver {
  configure({ useWebWorkers: false, chunkSize: CHUNK_BYTES });

  async function sizeOf(path: Path) {
    const size = await files.size(path);
    if (size === null) throw new Error(`No such file: ${path}`);
    return size;
  }

  async function membersOf(sources: readonly Path[]) {
    const members: { name: string; path: Path; size: number }[] = [];
    async function add(path: Path, parts: string[]) {
      if (await files.isFolder(path)) {
        for (const name of await files.list(path)) await add(`${path}/${name}`, [...parts, name]);
      } else {
        const name = parts.join('/') || path.slice(path.lastIndexOf('/') + 1);
        members.push({ name, path, size: await sizeOf(path) });
      }
    }
    for (const source of sources) await add(source, []);
    return members;
  }

  async function entriesOf(archive: Path) {
    const zip = new ZipReader(new RangeReader(files, archive, await sizeOf(archive)));
    // `list` reports names as they are written; `unpack` judges them.
    const entries = await zip.getEntries({ filenameValidation: 'tolerant' });
    return entries
      .filter((entry) => !entry.directory)
      .map((entry) => ({ entry, name: entry.filename, size: entry.uncompressedSize }));
  }

  /** Closes the file even on failure, so that partial output stays and nothing holds it open. */
  async function writeTo(path: Path, fill: (output: WritableStream) => Promise<unknown>) {
    const file = (await files.openWritable(path)).getWriter();
    try {
      await fill(new WritableStream({ write: (chunk) => file.write(chunk) }));
    } catch (error) {
      await file.close().catch(() => {});
      throw error;
    }
    await file.close();
  }

  return {
    async pack(sources, target, job = {}) {
      const members = await membersOf(sources);
      await writeTo(target, async (output) => {
        const { password, signal } = job;
        const zip = new ZipWriter(output, { level: 0, password, encryptionStrength: 3, signal });
        await eachMember(members, job, ({ name, path, size }, onprogress) =>
          zip.add(name, new RangeReader(files, path, size), { onprogress }),
        );
        await zip.close();
      });
    },

    async list(archive) {
      const members = await entriesOf(archive);
      return members.map(({ entry, name, size }) => ({ name, size, encrypted: entry.encrypted }));
    },

    async unpack(archive, folder, job = {}) {
      const { only, password, signal } = job;
      const members = (await entriesOf(archive)).filter(
        ({ name }) =>
          only?.some((want) => (want.endsWith('/') ? name.startsWith(want) : name === want)) ??
          true,
      );
      const stray = members.find(({ name }) => escapesDirectory(name));
      if (stray) throw new Error(`An archive member points outside its folder: ${stray.name}`);

      await files.makeFolder(folder);
      try {
        await eachMember(members, job, ({ entry, name }, onprogress) =>
          writeTo(`${folder}/${name.replace(/^\/+/, '')}`, (output) =>
            entry.getData(output, { password, signal, onprogress, checkCrc32: true }),
          ),
        );
      } catch (error) {
        throw isPasswordFault(error) ? new WrongPasswordError('Wrong password') : error;
      }
    },
  };
}
