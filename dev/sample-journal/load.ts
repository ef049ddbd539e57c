import { chunk } from 'es-toolkit/array';
import type { Device } from '@/device/device';
import type { DayKey } from '@/domain/days';
import { NO_CONTEXT, type Entry } from '@/domain/entry';
import { instantIn, utcOffsetIn } from '@/domain/zones';
import { insertEntries } from '@/journal/entries/rows';
import { today, type Journal } from '@/journal/journal';
import { changeMedia } from '@/journal/media/change-media';
import { mediaFile, newPhotoPaths } from '@/journal/storage/paths';
import { generateEntries, type SampleEntry, type SampleOptions } from './generate';
import { PICTURES } from './pictures';

/** Chosen entries, or a generated journal that ends today by default and fills only empty days. */
export type Sample = readonly SampleEntry[] | (Omit<SampleOptions, 'end'> & { end?: DayKey });

/** Turns an SVG picture into a JPEG. Each platform hands in its own. */
export type Painter = (svg: string, longEdge: number) => Promise<Uint8Array>;

/** Older entries get smaller pictures, so that the largest journals fit in a browser. */
function edgesFor(newerEntries: number) {
  if (newerEntries < 400) return { photo: 1200, thumb: 400 };
  return newerEntries < 4000 ? { photo: 400, thumb: 400 } : { photo: 120, thumb: 120 };
}

function complete(device: Device, { picture, ...given }: SampleEntry, sequence: number): Entry {
  const zone = () => device.clock.timeZone();
  const createdAt =
    given.createdAt ??
    new Date(instantIn(zone(), given.dayKey, 9 * 60 + sequence - 1)).toISOString();
  return {
    id: device.system.newId(),
    sequence,
    createdAt,
    updatedAt: createdAt,
    utcOffsetMin: given.utcOffsetMin ?? utcOffsetIn(zone(), Date.parse(createdAt)),
    backfilled: false,
    mood: 4,
    note: '',
    ...NO_CONTEXT,
    ...(given.placeName || given.weatherCode ? { contextStatus: 'done' } : {}),
    ...(given.photoPath === null ? { photoPath: null, thumbPath: null } : newPhotoPaths(device)),
    ...given,
  };
}

async function plan({ db, device }: Journal, sample: Sample) {
  const rows = await db
    .selectFrom('entries')
    .select(['dayKey', 'sequence'])
    .orderBy('sequence')
    .execute();
  const lastSequence = new Map(rows.map((row) => [row.dayKey, row.sequence]));
  const wanted =
    'days' in sample
      ? generateEntries({ end: today(device), ...sample }).filter(
          ({ dayKey }) => !lastSequence.has(dayKey),
        )
      : sample;

  return wanted.map((given, index) => {
    const last = lastSequence.get(given.dayKey) ?? 0;
    const entry = complete(device, given, given.sequence ?? last + 1);
    lastSequence.set(entry.dayKey, Math.max(last, entry.sequence));
    // A stride of 5 gives neighbours different scenes.
    const picture = given.picture ?? (index * 5) % PICTURES.length;
    return { entry, picture, edges: edgesFor(wanted.length - 1 - index) };
  });
}

/** Adds a sample to a journal, all or nothing, and gives the entries that it added. */
export async function loadSample(
  journal: Journal,
  sample: Sample,
  paint: Painter,
  onProgress?: (fraction: number) => void,
): Promise<Entry[]> {
  const painted = new Map<string, Promise<Uint8Array>>();

  async function writePicture(path: string | null, picture: number, longEdge: number) {
    if (path === null) return;
    const key = `${picture} ${longEdge}`;
    const jpeg = painted.get(key) ?? paint(PICTURES[picture]!.svg(), longEdge);
    painted.set(key, jpeg);
    await journal.device.files.write(mediaFile(path), await jpeg);
  }

  return journal.write(['entries'], async () => {
    const planned = await plan(journal, sample);
    const entries = planned.map(({ entry }) => entry);
    await changeMedia(journal, async () => {
      const batches = chunk(planned, 16);
      for (const [index, batch] of batches.entries()) {
        onProgress?.(index / batches.length);
        await Promise.all(
          batch.flatMap(({ entry, picture, edges }) => [
            writePicture(entry.photoPath, picture, edges.photo),
            writePicture(entry.thumbPath, picture, edges.thumb),
          ]),
        );
      }
      await journal.db.transaction().execute((tx) => insertEntries(tx, entries));
      return [];
    });
    return entries;
  });
}
