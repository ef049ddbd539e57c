import type { Device } from '@/device/device';
import type { Path } from '@/device/files';

import { blameFullStorage } from './errors';
import { today } from './journal';
import { removeQuietly } from './media/photos';
import { JOURNAL_FOLDER, newWorkFolder, SET_ASIDE_FOLDER } from './storage/paths';

// What can still be done for a journal that does not open.

/** The database goes along with the photos, as a repair tool may still get the notes out of it. */
export async function savePhotosOut(device: Device): Promise<'saved' | 'cancelled'> {
  const folder = newWorkFolder(device);
  const archive: Path = `${folder}/journal-rescue-${today(device).replaceAll('-', '')}.zip`;
  try {
    await device.archiver.pack([JOURNAL_FOLDER], archive);
    return await device.documents.saveToFolder(archive);
  } catch (error) {
    return await blameFullStorage(device.files, error);
  } finally {
    await removeQuietly(device, [folder]);
  }
}

export const setJournalAside = (device: Device): Promise<void> =>
  device.files.move(JOURNAL_FOLDER, `${SET_ASIDE_FOLDER}/${device.system.newId()}`);
