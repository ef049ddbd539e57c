import { partition } from 'es-toolkit/array/partition';
import { noop } from 'es-toolkit/function/noop';

import type { Device } from '@/device/device';
import type { Entry } from '@/domain/entry';

import { capBackupReminder } from '../backup/status';
import { insertEntries } from '../entries/rows';
import type { Journal } from '../journal';
import { changeMedia } from '../media/change-media';
import { purgeDeletedText } from '../storage/checkpoint';
import { DRAFTS_FOLDER, filesOf, MEDIA_FOLDER, mediaFile, newPhotoPaths } from '../storage/paths';
import type { Db } from '../storage/schema';
import { eachInTurn, type Job } from './job';
import { discardImport } from './prepare';
import type { IncomingEntry, PreparedImport } from './prepared';
import { settleSequences } from './sequences';
import { isWholeJpeg } from './whole-jpeg';

export interface ImportResult {
  added: number;
  skipped: number;
  /** Skipped entries that had lost their photo and got it back. */
  photosRestored: number;
}

const PHOTO_COLUMNS = ['photoPath', 'thumbPath'] as const;

/** Moves an entry's files into the journal, under new names. */
async function moveIn(device: Device, { staged, ...entry }: IncomingEntry): Promise<Entry> {
  if (!staged) return { ...entry, photoPath: null, thumbPath: null };
  const paths = newPhotoPaths(device);
  await device.files.move(staged.thumb, mediaFile(paths.thumbPath));
  if (!staged.photo) return { ...entry, ...paths, photoPath: null };
  await device.files.move(staged.photo, mediaFile(paths.photoPath));
  return { ...entry, ...paths };
}

/** Adds entries beside those that are there, renumbering the days on which they clash. */
async function addEntries(tx: Db, added: Entry[], { source }: PreparedImport) {
  const present = await tx
    .selectFrom('entries')
    .select(['id', 'dayKey', 'sequence', 'createdAt'])
    .execute();
  const sequences = settleSequences([...present, ...added]);
  // By way of negative numbers, as no two entries of a day may share one even for a moment.
  for (const sign of [-1, 1]) {
    for (const { id } of present) {
      const sequence = sign * (sequences.get(id) ?? 0);
      if (sequence)
        await tx.updateTable('entries').set({ sequence }).where('id', '=', id).execute();
    }
  }
  for (const entry of added) entry.sequence = sequences.get(entry.id) ?? entry.sequence;
  await insertEntries(tx, added, { backedUp: source === 'backup' });
}

/** An import's files are used up by one attempt, whether or not it succeeds. */
const consume = (
  journal: Journal,
  prepared: PreparedImport,
  change: Parameters<typeof changeMedia>[1],
) =>
  journal
    .write(['entries', 'drafts', 'settings'], () => changeMedia(journal, change))
    .finally(() => discardImport(journal.device, prepared));

/** Adds the entries whose ids are new, all or none. */
export async function mergeImport(
  journal: Journal,
  prepared: PreparedImport,
  job: Job = {},
): Promise<ImportResult> {
  const { db, device } = journal;
  const result = { added: 0, skipped: 0, photosRestored: 0 };
  await consume(journal, prepared, async () => {
    const rows = await db
      .selectFrom('entries')
      .select(['id', ...PHOTO_COLUMNS])
      .execute();
    const present = new Map(rows.map((row) => [row.id, row]));
    const hasPhoto = async (path: string | null) =>
      path !== null && isWholeJpeg(device.files, mediaFile(path));

    const arrived: Entry[] = [];
    await eachInTurn(job, prepared.entries, async (entry) => {
      const local = present.get(entry.id);
      if (!local || (entry.staged?.photo && !(await hasPhoto(local.photoPath))))
        arrived.push(await moveIn(device, entry));
    });

    const [healed, added] = partition(arrived, ({ id }) => present.has(id));
    const backupStatus = prepared.source === 'backup' ? {} : { backedUp: 0 };
    await db.transaction().execute(async (tx) => {
      for (const { id, photoPath, thumbPath } of healed)
        await tx
          .updateTable('entries')
          .set({ photoPath, thumbPath, ...backupStatus })
          .where('id', '=', id)
          .execute();
      await addEntries(tx, added, prepared);
    });
    result.added = added.length;
    result.skipped = prepared.entries.length - added.length;
    result.photosRestored = healed.length;
    return healed
      .flatMap(({ id }) => present.get(id) ?? [])
      .flatMap((row) => filesOf(MEDIA_FOLDER, row));
  });
  return result;
}

export const canReplace = ({ source, entries, damage }: PreparedImport): boolean =>
  source === 'backup' && entries.length > 0 && !damage;

/** Swaps all entries for a whole backup's. The settings and the draft stay. */
export async function replaceWithImport(
  journal: Journal,
  prepared: PreparedImport,
  job: Job = {},
): Promise<ImportResult> {
  const { db, device } = journal;
  await consume(journal, prepared, async () => {
    if (!canReplace(prepared)) throw new Error('Only a whole backup can replace the journal');
    const added: Entry[] = [];
    await eachInTurn(job, prepared.entries, async (entry) =>
      added.push(await moveIn(device, entry)),
    );

    return db.transaction().execute(async (tx) => {
      const edits = await tx
        .deleteFrom('drafts')
        .where('kind', '=', 'edit')
        .returning(PHOTO_COLUMNS)
        .execute();
      const old = await tx.deleteFrom('entries').returning(PHOTO_COLUMNS).execute();
      await addEntries(tx, added, prepared);
      await capBackupReminder(tx);
      return [
        ...edits.flatMap((edit) => filesOf(DRAFTS_FOLDER, edit)),
        ...old.flatMap((entry) => filesOf(MEDIA_FOLDER, entry)),
      ];
    });
  });
  await purgeDeletedText(db).catch(noop);
  return { added: prepared.entries.length, skipped: 0, photosRestored: 0 };
}
