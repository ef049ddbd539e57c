import { sumBy } from 'es-toolkit/math/sumBy';
import { sql } from 'kysely';

import type { Device } from '@/device/device';
import type { Path } from '@/device/files';
import type { Entry } from '@/domain/entry';

import { selectEntries, toEntry } from '../entries/rows';
import { blameFullStorage, JournalError } from '../errors';
import { needRoom, stopIfCancelled, type Job } from '../import/job';
import { timestamp, today, type Journal } from '../journal';
import { removeQuietly } from '../media/photos';
import { sweepMedia } from '../media/sweep';
import { MEDIA_FOLDER, mediaFile, PHOTO_SUBFOLDERS, WORK_FOLDER } from '../storage/paths';
import { MANIFEST_NAME, writeManifest } from './manifest';
import { repairPhoto } from './repair-media';

const EXPORTS_FOLDER = `${WORK_FOLDER}/exports`;

/** Generous, for a member's two headers. */
const ZIP_BYTES_PER_FILE = 500;

interface ExportRequest extends Job {
  password?: string;
  /** Makes `index.html` from the entries, oldest first. */
  renderAlbum: (entries: readonly Entry[]) => string;
}

/** A finished archive that is still inside the app. */
export interface Backup {
  folder: Path;
  file: Path;
  bytes: number;
  exportedAt: string;
  entries: number;
  /** Entries whose photo file has gone, and that went without. */
  lostPhotos: number;
  /** The entries that no earlier backup holds, as they were when exported. */
  newlyHeld: Pick<Entry, 'id' | 'updatedAt'>[];
  shared: boolean;
}

/** Other archivers disagree on how to encode anything else, and 7-Zip takes 99 characters at most. */
export const isPortablePassword = (password: string): boolean => /^[ -~]{1,99}$/.test(password);

async function listMedia({ files }: Device): Promise<Set<string>> {
  const media = new Set<string>();
  for (const subfolder of PHOTO_SUBFOLDERS) {
    await files.makeFolder(mediaFile(subfolder));
    for (const name of await files.list(mediaFile(subfolder))) media.add(`${subfolder}/${name}`);
  }
  return media;
}

/** iOS ignores failed writes while it zips, so only reading the archive back proves anything. */
async function readBack(
  { archiver, files }: Device,
  file: Path,
  media: Set<string>,
  bytes: number,
) {
  const members = await archiver.list(file).catch(() => []);
  const fileBytes = (await files.size(file)) ?? 0;
  const mediaMembers = members.filter(({ name }) => media.has(name));
  const whole =
    mediaMembers.length === media.size &&
    sumBy(members, ({ size }) => size) === bytes &&
    fileBytes > bytes;
  if (!whole) throw new JournalError('exportIncomplete', { cause: { fileBytes, bytes } });
  return { fileBytes, mediaMembers };
}

async function build(journal: Journal, folder: Path, request: ExportRequest): Promise<Backup> {
  const { db, device } = journal;
  const { files } = device;
  const media = await listMedia(device);
  const ifStored = (path: string | null) => (path !== null && media.has(path) ? path : null);
  const rows = await selectEntries(db).orderBy('dayKey').orderBy('sequence').execute();
  const entries = rows.map((row) => ({
    ...toEntry(row),
    photoPath: ifStored(row.photoPath),
    thumbPath: ifStored(row.thumbPath),
  }));

  const exportedAt = timestamp(device);
  const manifest: Path = `${folder}/${MANIFEST_NAME}`;
  const album: Path = `${folder}/index.html`;
  await files.write(manifest, writeManifest(entries, exportedAt));
  await files.write(album, request.renderAlbum(entries));

  const sources = [manifest, album, MEDIA_FOLDER] as const;
  const bytes = sumBy(await Promise.all(sources.map((path) => files.size(path))), Number);
  await needRoom(files, bytes + media.size * ZIP_BYTES_PER_FILE);
  const file: Path = `${folder}/journal-backup-${today(device).replaceAll('-', '')}.zip`;
  const { password, signal, onProgress } = request;
  await device.archiver.pack(sources, file, { password, signal, onProgress });

  const { fileBytes, mediaMembers } = await readBack(device, file, media, bytes);
  const newlyHeld = await db
    .selectFrom('entries')
    .select(['id', 'updatedAt', 'photoPath'])
    .where('backedUp', '=', sql.lit(0))
    .execute();

  // The other photos were checked by an earlier export or import.
  const uncheckedPhotos = new Set(newlyHeld.map(({ photoPath }) => photoPath));
  let repairedCount = 0;
  for (const member of mediaMembers) {
    const needsCheck = member.size === 0 || uncheckedPhotos.has(member.name);
    if (needsCheck && (await repairPhoto(files, member))) repairedCount++;
  }
  if (repairedCount > 0) {
    await files.remove(file);
    return build(journal, folder, request);
  }

  const lostPhotos = rows.filter(({ photoPath }) => photoPath !== ifStored(photoPath)).length;
  stopIfCancelled(request);
  return {
    folder,
    file,
    bytes: fileBytes,
    exportedAt,
    entries: entries.length,
    lostPhotos,
    newlyHeld,
    shared: false,
  };
}

/** Zips the photos where they lie. It runs as a write, so that nothing changes under it. */
export function exportBackup(journal: Journal, request: ExportRequest): Promise<Backup> {
  const { device } = journal;
  const folder: Path = `${EXPORTS_FOLDER}/${device.system.newId()}`;
  return journal.write([], async () => {
    await device.files.remove(EXPORTS_FOLDER);
    await sweepMedia(journal);
    return build(journal, folder, request).catch((error: unknown) =>
      // Blamed first, because removing the files makes room again.
      blameFullStorage(device.files, error).finally(() => removeQuietly(device, [folder])),
    );
  });
}
