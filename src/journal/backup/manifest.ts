import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';

import type { Entry } from '@/domain/entry';

import { entrySchema, parseEntries } from '../import/entry-rules';
import { ImportRefusal } from '../import/refusal';

export const MANIFEST_NAME = 'manifest.json';
const FORMAT_VERSION = 1;

const LEAVES_ARCHIVE = /^\/|:|(^|\/)\.\.(\/|$)/;

/** A path from the manifest's folder. A bare name lies in `folder`. */
const pathIn = (folder: string) =>
  z
    .string()
    .min(1)
    .transform((path) => path.replaceAll('\\', '/').replace(/^\.\//, ''))
    .refine((path) => !LEAVES_ARCHIVE.test(path))
    .transform((path) => (path.includes('/') ? path : `${folder}/${path}`))
    .nullable();

const manifestEntrySchema = entrySchema.extend({
  photoPath: pathIn('photos'),
  thumbPath: pathIn('thumbs').default(null),
});

const versionSchema = z.object({ formatVersion: z.int() });
const listSchema = z.object({ entryCount: z.int(), entries: z.array(z.unknown()) });

/** Gives entries whose photo paths lead into the archive. */
export function parseManifest(text: string): Entry[] {
  const [notJson, json] = attempt((): unknown => JSON.parse(text));
  if (notJson) throw new ImportRefusal('manifestUnreadable');

  const version = versionSchema.safeParse(json).data;
  if (version && version.formatVersion > FORMAT_VERSION) throw new ImportRefusal('newerFormat');
  const list = listSchema.safeParse(json).data;
  if (!version || !list) throw new ImportRefusal('foreignManifest');

  const { entryCount, entries } = list;
  if (entryCount !== entries.length)
    throw new ImportRefusal('wrongCount', { stated: entryCount, found: entries.length });
  return parseEntries(manifestEntrySchema, entries);
}

export const writeManifest = (entries: readonly Entry[], exportedAt: string): string =>
  JSON.stringify({
    formatVersion: FORMAT_VERSION,
    exportedAt,
    entryCount: entries.length,
    entries,
  });
