import { attempt } from 'es-toolkit/util/attempt';

import type { Files, Path } from '@/device/files';
import { startsAsJpeg, stripMetadata } from '@/domain/jpeg';

const MARKER_BYTES = 2;
export const JPEG_END_MARKER = [0xff, 0xd9];

export async function hasEndMarker(files: Files, file: Path, fileSize: number): Promise<boolean> {
  if (fileSize < MARKER_BYTES) return false;
  const lastBytes = await files.readRange(file, fileSize - MARKER_BYTES, MARKER_BYTES);
  return JPEG_END_MARKER.every((byte, index) => lastBytes[index] === byte);
}

/** False for a file that is missing, empty, cut short or something else. Decodes nothing. */
export async function isWholeJpeg(files: Files, file: Path): Promise<boolean> {
  const size = await files.size(file);
  if (!size || !startsAsJpeg(await files.readRange(file, 0, MARKER_BYTES + 1))) return false;
  if (await hasEndMarker(files, file, size)) return true;

  // Some cameras put more after the picture. Only a walk through it tells that from a cut.
  const bytes = await files.read(file);
  const [incomplete] = attempt(() => stripMetadata(bytes));
  return !incomplete;
}
