import type { ArchiveMember } from '@/device/archiver';
import type { Files } from '@/device/files';
import { startsAsJpeg } from '@/domain/jpeg';

import { hasEndMarker, isWholeJpeg, JPEG_END_MARKER } from '../import/whole-jpeg';
import { mediaFile } from '../storage/paths';

/**
 * A power cut can leave a new photo empty or truncated, which would make import reject the backup.
 * Terminates a truncated JPEG so that it decodes, and removes a file that has no image data.
 * Returns whether the file changed.
 */
export async function repairPhoto(files: Files, { name, size }: ArchiveMember): Promise<boolean> {
  const path = mediaFile(name);
  if ((await hasEndMarker(files, path, size)) || (await isWholeJpeg(files, path))) return false;

  const bytes = await files.read(path);
  if (startsAsJpeg(bytes)) await files.write(path, Uint8Array.from([...bytes, ...JPEG_END_MARKER]));
  else await files.remove(path);
  return true;
}
