import type { Device } from '@/device/device';
import type { Path } from '@/device/files';

export const JOURNAL_FOLDER = 'data/journal';
export const DATABASE_FILE = `${JOURNAL_FOLDER}/journal.db`;

/** Holds saved entries' `photos/` and `thumbs/` and nothing else, so that it can be zipped as is. */
export const MEDIA_FOLDER = `${JOURNAL_FOLDER}/media`;
export const DRAFTS_FOLDER = `${JOURNAL_FOLDER}/drafts`;
export const PHOTO_SUBFOLDERS = ['photos', 'thumbs'] as const;

/** Holds a marker for each change to the media folder that has not finished. */
export const UNFINISHED_FOLDER = `${JOURNAL_FOLDER}/unfinished`;

/** Journals that could not be opened. */
export const SET_ASIDE_FOLDER = 'data/set-aside';

/** Emptied at each start. */
export const WORK_FOLDER = 'temp/work';

/** The camera's picture, until it is in a draft. It outlasts a restart. */
export const CAPTURE_FOLDER = 'temp/capture';

export interface PhotoPaths {
  photoPath: string | null;
  thumbPath: string | null;
}

/** Where an entry's `photoPath` or `thumbPath` is stored. */
export const mediaFile = (relativePath: string): Path => `${MEDIA_FOLDER}/${relativePath}`;

export const filesOf = (folder: Path, { photoPath, thumbPath }: PhotoPaths): Path[] =>
  [photoPath, thumbPath].flatMap((path) => (path === null ? [] : [`${folder}/${path}` as const]));

export function newPhotoPaths(device: Device) {
  const name = `${device.system.newId()}.jpg`;
  return { photoPath: `photos/${name}`, thumbPath: `thumbs/${name}` };
}

export const newWorkFolder = (device: Device): Path => `${WORK_FOLDER}/${device.system.newId()}`;
