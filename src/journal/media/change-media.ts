import type { Path } from '@/device/files';

import type { Journal } from '../journal';
import { UNFINISHED_FOLDER } from '../storage/paths';
import { removeQuietly } from './photos';
import { sweepMedia } from './sweep';

/**
 * The one way to change entries together with their files; call it inside a write. `change` adds
 * files under new names, commits its rows in one transaction, and returns the files that this has
 * made obsolete. Wherever it stops, every entry has its photo and a marker leads the sweep to the rest.
 */
export async function changeMedia(journal: Journal, change: () => Promise<Path[]>): Promise<void> {
  const { device } = journal;
  const marker: Path = `${UNFINISHED_FOLDER}/${device.system.newId()}`;
  // On a full disk even the marker can fail, and deleting must work then above all.
  await device.files.makeFolder(marker).catch(() => {});

  const obsolete = await change().catch(async (error: unknown) => {
    await sweepMedia(journal).catch(() => {});
    throw error;
  });
  if (await removeQuietly(device, obsolete)) await removeQuietly(device, [marker]);
}
