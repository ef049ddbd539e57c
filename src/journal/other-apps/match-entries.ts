import { groupBy } from 'es-toolkit/array/groupBy';

import type { Entry } from '@/domain/entry';

import { isWholeJpeg } from '../import/whole-jpeg';
import type { Journal } from '../journal';
import { mediaFile } from '../storage/paths';
import type { ExternalEntry } from './external-entry';
import {
  hashEntryKey,
  hashPhotos,
  NO_PHOTO_HASH,
  parseMomentId,
  type MomentId,
} from './moment-ids';

type ExistingMoment = MomentId & Pick<Entry, 'photoPath' | 'mood'>;

interface MatchedPhoto {
  checksum: string;
  photoHash: string;
  existingMoment?: ExistingMoment;
  /** False if `existingMoment` already has an intact photo. */
  needsImport: boolean;
}

/** An external entry together with the moments that earlier imports created from it. */
export interface MatchedEntry {
  entry: ExternalEntry;
  entryHash: string;
  existingPrimary?: ExistingMoment;
  photos: MatchedPhoto[];
}

async function hasIntactPhoto({ device }: Journal, moment?: ExistingMoment): Promise<boolean> {
  return moment?.photoPath ? isWholeJpeg(device.files, mediaFile(moment.photoPath)) : false;
}

export async function matchEntries(
  journal: Journal,
  entries: readonly ExternalEntry[],
): Promise<MatchedEntry[]> {
  const rows = await journal.db.selectFrom('entries').select(['id', 'photoPath', 'mood']).execute();
  const allMoments = rows.map(({ id, ...row }): ExistingMoment => ({
    ...row,
    ...parseMomentId(id),
  }));
  const momentsByEntryHash = groupBy(allMoments, (moment) => moment.entryHash);

  const matchedEntries: MatchedEntry[] = [];
  for (const entry of entries) {
    const entryHash = hashEntryKey(entry.key);
    const existingMoments = momentsByEntryHash[entryHash] ?? [];
    const existingPrimary = existingMoments.find((moment) => moment.isPrimary);
    const wasImportedAsText =
      entry.hasTextOnlyExport && existingPrimary?.photoHash === NO_PHOTO_HASH;

    const photos: MatchedPhoto[] = [];
    for (const [index, photo] of hashPhotos(entry.photoChecksums).entries()) {
      let existingMoment = existingMoments.find((moment) => moment.photoHash === photo.photoHash);
      if (wasImportedAsText && index === 0) existingMoment ??= existingPrimary;
      photos.push({
        ...photo,
        existingMoment,
        needsImport: !(await hasIntactPhoto(journal, existingMoment)),
      });
    }
    matchedEntries.push({ entry, entryHash, existingPrimary, photos });
  }
  return matchedEntries;
}
