import { attempt } from 'es-toolkit/util/attempt';

import type { Files, Path } from '@/device/files';
import { startsAsJpeg, stripMetadata } from '@/domain/jpeg';

const MARKER_BYTES = 2;

/** False for a file that is missing, empty, cut short or something else. Decodes nothing. */
export async function isWholeJpeg(files: Files, file: Path): Promise<boolean> {
  const size = await files.size(file);
  if (!size || !startsAsJpeg(await files.readRange(file, 0, MARKER_BYTES + 1))) return false;
  const end = await files.readRange(file, size - MARKER_BYTES, MARKER_BYTES);
  if (end[0] === 0xff && end[1] === 0xd9) return true;

  // Some cameras put more after the picture. Only a walk through it tells that from a cut.
  const bytes = await files.read(file);
  const [incomplete] = attempt(() => stripMetadata(bytes));
  return !incomplete;
}
