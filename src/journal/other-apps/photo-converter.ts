import { countBy } from 'es-toolkit/array/countBy';

import { JournalError } from '../errors';
import type { Archive, Member } from '../import/archive';
import { LIMITS, MEGABYTE } from '../import/limits';
import type { ImportJob, StagedPhoto } from '../import/prepared';
import { removeQuietly, storePhoto } from '../media/photos';

export type ConvertPhoto = (
  checksum: string,
) => Promise<StagedPhoto | 'missingPhoto' | 'unreadablePhoto'>;

/** Both apps name a photo file after its checksum, so the directory and extension are ignored. */
const getChecksum = ({ path }: Member) => path.replace(/^.*\/|\.[^./]*$/g, '').toLowerCase();

/**
 * Extracts the photos in `checksums` and returns a function to call once for each of them.
 * Conversion precedes the summary because only decoding shows whether a photo is readable.
 */
export async function createPhotoConverter(
  job: ImportJob,
  archive: Archive | null,
  checksums: readonly string[],
): Promise<ConvertPhoto> {
  const { device } = job.journal;
  const outputDirectory = job.folder;
  const memberByChecksum = new Map(archive?.members.map((member) => [getChecksum(member), member]));
  const requestedMembers = checksums.flatMap(
    (checksum) => memberByChecksum.get(checksum.toLowerCase()) ?? [],
  );
  const referenceCounts = countBy(requestedMembers, (member) => member.path);
  const extractedFiles = await archive?.unpack(
    requestedMembers.filter(({ size }) => size > 0 && size <= LIMITS.photoMegabytes * MEGABYTE),
    job,
  );

  return async function convertPhoto(checksum) {
    const member = memberByChecksum.get(checksum.toLowerCase());
    if (!member) return 'missingPhoto';
    const sourceFile = extractedFiles?.get(member);
    if (!sourceFile) return 'unreadablePhoto';
    try {
      const { photoPath, thumbPath } = await storePhoto(device, sourceFile, outputDirectory);
      return { photo: `${outputDirectory}/${photoPath}`, thumb: `${outputDirectory}/${thumbPath}` };
    } catch (error) {
      if (error instanceof JournalError) return 'unreadablePhoto';
      throw error;
    } finally {
      // Deleting each source file after its last use keeps the disk usage from growing.
      referenceCounts[member.path] = (referenceCounts[member.path] ?? 1) - 1;
      if (referenceCounts[member.path] === 0) await removeQuietly(device, [sourceFile]);
    }
  };
}
