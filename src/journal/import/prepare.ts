import type { Device } from '@/device/device';
import type { Path } from '@/device/files';

import { readBackup } from '../backup/read-backup';
import { blameFullStorage } from '../errors';
import type { Journal } from '../journal';
import { removeQuietly } from '../media/photos';
import { readExportArchive, readExportFile } from '../other-apps/read-export';
import { newWorkFolder } from '../storage/paths';
import { openArchive, startsAsZip, type Archive } from './archive';
import { entrySchema, parseEntries } from './entry-rules';
import { stopIfCancelled } from './job';
import { LIMITS } from './limits';
import type { ImportContent, ImportJob, ImportRequest, PreparedImport } from './prepared';
import { ImportRefusal } from './refusal';

/** Goes by content alone, as names and types do not survive mail and cloud drives. */
async function recognise(job: ImportJob, file: Path, wrappings = 0): Promise<ImportContent> {
  const { device } = job.journal;
  const content = (await startsAsZip(device.files, file))
    ? await readZip(job, await openArchive(job, file), wrappings)
    : await readExportFile(job, file);
  if (!content) throw new ImportRefusal('notZip');
  await removeQuietly(device, [file]);
  return content;
}

async function readKnownFormat(job: ImportJob, archive: Archive): Promise<ImportContent | null> {
  try {
    return (await readBackup(job, archive)) ?? (await readExportArchive(job, archive));
  } catch (error) {
    // A Day One journal named "Manifest" is exported as Manifest.json.
    const isForeignManifest = error instanceof ImportRefusal && error.reason === 'foreignManifest';
    const content = isForeignManifest ? await readExportArchive(job, archive) : null;
    if (!content) throw error;
    return content;
  }
}

async function readZip(job: ImportJob, archive: Archive, wrappings: number) {
  const content = await readKnownFormat(job, archive);
  if (content) return content;

  const [inner, another] = archive.members.filter(({ path }) => /\.(zip|daylio)$/i.test(path));
  if (!inner) throw new ImportRefusal('noManifest');
  if (another) throw new ImportRefusal('severalBackups');
  if (wrappings === LIMITS.wrappings) throw new ImportRefusal('nestedTooDeep');
  return recognise(job, await archive.unpackOne(inner), wrappings + 1);
}

/** Lets the user pick a file, then reads and checks all of it. Null if none was picked. */
export async function prepareImport(
  journal: Journal,
  request: ImportRequest,
): Promise<PreparedImport | null> {
  const { device } = journal;
  const folder = newWorkFolder(device);
  const file: Path = `${folder}/picked`;
  try {
    const pickedFile = await device.documents.pick(file);
    if (!pickedFile) return null;
    stopIfCancelled(request);
    request.onProgress?.(0);
    const content = await recognise(
      { ...request, journal, folder, fileName: pickedFile.name },
      file,
    );
    if (content.entries.length === 0 && !content.damage)
      throw new ImportRefusal(
        content.omissionCounts?.unreadableEntry ? 'exportDamaged' : 'noEntries',
      );
    if (content.source !== 'backup') parseEntries(entrySchema, content.entries);
    stopIfCancelled(request);
    return { ...content, folder };
  } catch (error) {
    // Blamed first, because removing the files makes room again.
    const failure =
      error instanceof ImportRefusal
        ? Promise.reject(error)
        : blameFullStorage(device.files, error);
    return failure.finally(() => discardImport(device, { folder }));
  }
}

export const discardImport = (device: Device, { folder }: Pick<PreparedImport, 'folder'>) =>
  removeQuietly(device, [folder]);
