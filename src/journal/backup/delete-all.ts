import { noop } from 'es-toolkit/function/noop';
import { sql } from 'kysely';

import { isEmpty } from '../entries/entries';
import { JournalError } from '../errors';
import type { Journal } from '../journal';
import { removeQuietly } from '../media/photos';
import { sweepMedia } from '../media/sweep';
import { purgeDeletedText } from '../storage/checkpoint';
import {
  CAPTURE_FOLDER,
  DRAFTS_FOLDER,
  JOURNAL_FOLDER,
  MEDIA_FOLDER,
  SET_ASIDE_FOLDER,
  WORK_FOLDER,
} from '../storage/paths';
import { capBackupReminder } from './status';

/** Exists from before the rows are deleted until the last trace of them is gone. */
const MARKER = `${JOURNAL_FOLDER}/deleting`;

async function eraseTraces(journal: Journal): Promise<void> {
  const { db, device } = journal;
  await sweepMedia(journal);
  await sql`vacuum`.execute(db);
  await purgeDeletedText(db);
  await device.images.clearCaches();
  await device.files.remove(MARKER);
}

/** Deletes everything but the settings. */
export function deleteAllData(journal: Journal): Promise<void> {
  const { db, device } = journal;
  const mark = () => device.files.makeFolder(MARKER);

  return journal.write(['entries', 'drafts', 'settings'], async () => {
    // On a full disk even the marker can fail, and deleting must work then above all.
    await mark().catch(noop);
    try {
      await db.transaction().execute(async (tx) => {
        for (const table of ['drafts', 'entries', 'capture'] as const)
          await tx.deleteFrom(table).execute();
        await capBackupReminder(tx);
      });
    } catch (error) {
      await removeQuietly(device, [MARKER]);
      throw error;
    }
    try {
      for (const folder of [
        MEDIA_FOLDER,
        DRAFTS_FOLDER,
        SET_ASIDE_FOLDER,
        WORK_FOLDER,
        CAPTURE_FOLDER,
      ] as const)
        await device.files.remove(folder);
      await eraseTraces(journal);
    } catch (cause) {
      await mark().catch(noop);
      throw new JournalError('tracesLeft', { cause });
    }
  });
}

/** Finishes a deletion that was stopped halfway. It never deletes an entry. */
export function finishDeletingAll(journal: Journal): Promise<void> {
  const { files } = journal.device;
  return journal.write([], async () => {
    if ((await files.size(MARKER)) === null) return;
    if (await isEmpty(journal)) await files.remove(SET_ASIDE_FOLDER);
    await eraseTraces(journal);
  });
}
