import { chunk } from 'es-toolkit/array/chunk';
import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';

import { WrongPasswordError, type ArchiveMember } from '@/device/archiver';
import type { Files, Path } from '@/device/files';

import { JournalError } from '../errors';
import { eachInTurn, needRoom, partOf, stopIfCancelled, type Job } from './job';
import { LIMITS, MEGABYTE } from './limits';
import type { ImportJob } from './prepared';
import { ImportRefusal } from './refusal';

export interface Member extends ArchiveMember {
  /** The name with forward slashes and no leading one. A wrapping folder is still part of it. */
  path: string;
}

/** A ZIP of any origin, with passwords, limits and damage dealt with. */
export interface Archive {
  /** Without the clutter that computers add. */
  members: readonly Member[];
  /** Gives the file of each member that came out whole. Ask for all at once: each call is slow. */
  unpack(members: readonly Member[], progress?: Job): Promise<Map<Member, Path>>;
  /** Refuses the import if the member is damaged. */
  unpackOne(member: Member): Promise<Path>;
  /** Also refuses text that is too large or not UTF-8. */
  readText(member: Member): Promise<string>;
}

const CLUTTER_OR_OUTSIDE = /(^|\/)(__MACOSX\/|\._|\.DS_Store$|\.\.(\/|$))/;

/** The archiver compares each name that it is given with each member. */
const NAMES_PER_CALL = 200;

/** Each costs a pass over the archive's directory, so past this the whole counts as damaged. */
const MAX_BROKEN_MEMBERS = 200;

/**
 * Returns the archiver's `only` option for `batch`. A large batch is selected by directory, which
 * still skips an export's videos. Undefined extracts the whole archive.
 */
function getExtractionFilter(batch: readonly Member[]): string[] | undefined {
  const names = batch.map(({ name }) => name);
  if (names.length <= NAMES_PER_CALL) return names;
  const directories = uniq(names.map((name) => name.replace(/([^/])\/[^/]*$/, '$1/')));
  return directories.length <= NAMES_PER_CALL ? directories : undefined;
}

export async function startsAsZip(files: Files, file: Path): Promise<boolean> {
  return String.fromCharCode(...(await files.readRange(file, 0, 2))) === 'PK';
}

export function checkSize({ path, size }: Pick<Member, 'path' | 'size'>, megabytes: number): void {
  if (size > megabytes * MEGABYTE)
    throw new ImportRefusal('fileTooLarge', { name: path, limit: megabytes });
}

export async function openArchive(job: ImportJob, file: Path): Promise<Archive> {
  const { journal, signal } = job;
  const { archiver, files, system } = journal.device;
  const folder: Path = `${job.folder}/${system.newId()}`;

  // The archiver takes one job at a time, so each call waits its turn among the writes.
  const listed = await journal.write([], () => archiver.list(file).catch(() => null));
  if (!listed) throw new ImportRefusal('damaged');
  if (listed.length > LIMITS.files)
    throw new ImportRefusal('tooManyFiles', { limit: LIMITS.files });
  const members = listed
    .map((each) => ({ ...each, path: each.name.replaceAll('\\', '/').replace(/^(\.?\/)+/, '') }))
    .filter(({ path }) => !CLUTTER_OR_OUTSIDE.test(path));

  let password: string | undefined;
  let passwordProven = false;

  /** Returns whether every member of `batch` was extracted. */
  async function tryUnpack(batch: readonly Member[], { onProgress }: Job = {}): Promise<boolean> {
    const only = getExtractionFilter(batch);
    try {
      await journal.write([], () =>
        archiver.unpack(file, folder, { only, password, signal, onProgress }),
      );
      passwordProven ||= batch.some(({ encrypted }) => encrypted);
      return true;
    } catch (error) {
      stopIfCancelled(job);
      if (error instanceof JournalError) throw error;
      if (!(error instanceof WrongPasswordError) || passwordProven) return false;
      password = await job.askPassword(password !== undefined);
      return tryUnpack(batch, { onProgress });
    }
  }

  /** Android takes a backslash for a separator, and iOS for part of the name. */
  async function fileOf({ name, path }: Member): Promise<Path> {
    const literal: Path = `${folder}/${name}`;
    const kept = name.includes('\\') && (await files.size(literal).catch(() => null)) !== null;
    return kept ? literal : `${folder}/${path}`;
  }

  /** The archiver goes in order and stops at a broken member: the last that it began, or the next. */
  async function unpackAround(batch: readonly Member[], broken: Set<Member>, progress?: Job) {
    if (batch.length === 0 || (await tryUnpack(batch, progress))) return;
    if (batch.length === 1) {
      batch.forEach((member) => broken.add(member));
      if (broken.size > MAX_BROKEN_MEMBERS) throw new ImportRefusal('damaged');
      return;
    }
    let begun = 0;
    for (const member of batch) {
      if ((await files.size(await fileOf(member))) === null) break;
      begun++;
    }
    const rest = batch.slice(Math.max(begun - 1, 0));
    const retryBatches = [...chunk(rest.slice(0, 2), 1), ...chunk(rest.slice(2), NAMES_PER_CALL)];
    const remainingProgress = partOf(progress ?? {}, begun / batch.length, 1);
    await eachInTurn(remainingProgress, retryBatches, (retryBatch) =>
      unpackAround(retryBatch, broken),
    );
  }

  const unpack: Archive['unpack'] = async (wanted, progress) => {
    const names = new Set(wanted.map(({ name }) => name));
    const batch = members.filter(({ name }) => names.has(name));
    const prefixes = getExtractionFilter(batch) ?? [''];
    const extractedMembers = listed.filter(({ name }) =>
      prefixes.some((prefix) => name.startsWith(prefix)),
    );
    await needRoom(
      files,
      sumBy(extractedMembers, ({ size }) => size),
    );

    const broken = new Set<Member>();
    await unpackAround(batch, broken, progress);
    const unpacked = new Map<Member, Path>();
    for (const member of batch) if (!broken.has(member)) unpacked.set(member, await fileOf(member));
    return unpacked;
  };

  async function unpackOne(member: Member) {
    const unpacked = (await unpack([member])).get(member);
    if (!unpacked || (await files.size(unpacked)) !== member.size)
      throw new ImportRefusal('damaged');
    return unpacked;
  }

  async function readText(member: Member) {
    checkSize(member, LIMITS.textMegabytes);
    return readTextFile(files, await unpackOne(member), member.path);
  }

  return { members, unpack, unpackOne, readText };
}

/** Rejects a file that exceeds `LIMITS.textMegabytes` or is not UTF-8. `name` is for the message. */
export async function readTextFile(files: Files, file: Path, name: string): Promise<string> {
  const size = (await files.size(file)) ?? 0;
  checkSize({ path: name, size }, LIMITS.textMegabytes);
  const text = await files.readText(file);
  if (wasMisread(text, size)) throw new ImportRefusal('notUtf8', { name });
  return text;
}

/** A U+FFFD that the decoder put in makes the text longer than its file, byte-order mark aside. */
const wasMisread = (text: string, fileBytes: number) =>
  text.includes('\uFFFD') && ![0, 3].includes(fileBytes - new TextEncoder().encode(text).length);
