import type { Device } from '@/device/device';
import type { Path } from '@/device/files';
import { stripMetadata } from '@/domain/jpeg';

import { JournalError } from '../errors';
import { filesOf, newPhotoPaths } from '../storage/paths';

const PHOTO_EDGE = 2048;
const THUMB_EDGE = 400;
const QUALITY = 0.8;

async function encode(device: Device, source: Path, longEdge: number): Promise<Uint8Array> {
  try {
    return stripMetadata(await device.images.toJpeg(source, { longEdge, quality: QUALITY }));
  } catch (cause) {
    throw new JournalError('photoUnreadable', { cause });
  }
}

export async function writeThumbnail(device: Device, photo: Path, target: Path): Promise<void> {
  await device.files.write(target, await encode(device, photo, THUMB_EDGE));
}

/** Says whether all are gone. One that stays fails nothing: a later sweep takes it. */
export async function removeQuietly({ files }: Device, paths: readonly Path[]): Promise<boolean> {
  let allGone = true;
  for (const path of paths) await files.remove(path).catch(() => (allGone = false));
  return allGone;
}

/** Writes a picture into `folder` as a photo and a thumbnail, upright and without metadata. */
export async function storePhoto(device: Device, source: Path, folder: Path) {
  const paths = newPhotoPaths(device);
  const photo: Path = `${folder}/${paths.photoPath}`;
  try {
    await device.files.write(photo, await encode(device, source, PHOTO_EDGE));
    await writeThumbnail(device, photo, `${folder}/${paths.thumbPath}`);
  } catch (error) {
    await removeQuietly(device, filesOf(folder, paths));
    throw error;
  }
  return paths;
}
