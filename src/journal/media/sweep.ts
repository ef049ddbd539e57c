import type { Path } from '@/device/files';

import type { Journal } from '../journal';
import { purgeDeletedText } from '../storage/checkpoint';
import { DRAFTS_FOLDER, MEDIA_FOLDER, PHOTO_SUBFOLDERS, UNFINISHED_FOLDER } from '../storage/paths';

async function removeStrays({ db, device }: Journal, table: 'entries' | 'drafts', folder: Path) {
  // After a failed rollback, `begin` throws here, so uncommitted rows never decide what is removed.
  const rows = await db
    .transaction()
    .execute((tx) => tx.selectFrom(table).select(['photoPath', 'thumbPath']).execute());
  const inUse = new Set(rows.flatMap((row) => [row.photoPath, row.thumbPath]));
  for (const subfolder of PHOTO_SUBFOLDERS) {
    for (const name of await device.files.list(`${folder}/${subfolder}`)) {
      const path = `${subfolder}/${name}`;
      if (!inUse.has(path)) await device.files.remove(`${folder}/${path}`);
    }
  }
}

/** Removes the media files that no entry refers to. Call it inside a write. */
export async function sweepMedia(journal: Journal): Promise<void> {
  await removeStrays(journal, 'entries', MEDIA_FOLDER);
  await journal.device.files.remove(UNFINISHED_FOLDER);
}

/**
 * Removes what interrupted changes left behind. Listing ten years of photos is slow, so the media
 * folder is swept only when a marker shows that there is something to find.
 */
export function sweepAfterStart(journal: Journal): Promise<void> {
  return journal.write([], async () => {
    await removeStrays(journal, 'drafts', DRAFTS_FOLDER);
    if ((await journal.device.files.list(UNFINISHED_FOLDER)).length > 0) await sweepMedia(journal);
    await purgeDeletedText(journal.db);
  });
}
