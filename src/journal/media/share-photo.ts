import type { Path } from '@/device/files';
import type { DayKey } from '@/domain/days';

import type { Journal } from '../journal';
import { mediaFile, newWorkFolder } from '../storage/paths';

/** Offers a copy named after its day. The receiver may read it late, so it stays until the next start. */
export async function sharePhoto(
  journal: Journal,
  { photoPath, dayKey }: { photoPath: string; dayKey: DayKey },
) {
  const { device } = journal;
  const copy: Path = `${newWorkFolder(device)}/journal-${dayKey}.jpg`;
  await journal.write([], () => device.files.copy(mediaFile(photoPath), copy));
  await device.documents.share(copy, 'jpeg');
}
