import { sql } from 'kysely';

import type { Journal } from '../journal';
import { removeQuietly } from '../media/photos';
import type { Backup } from './export';
import { REMINDER_STEP } from './status';

/** Records that a backup is safe outside the app. An entry edited since the export is not in it. */
export function markBackupSaved(journal: Journal, backup: Backup): Promise<void> {
  const versions = JSON.stringify(backup.newlyHeld);
  return journal.write(['settings', 'entries'], () =>
    journal.db.transaction().execute(async (tx) => {
      await sql`update entries set backedUp = 1 where (id, updatedAt) in
        (select value ->> 'id', value ->> 'updatedAt' from json_each(${versions}))`.execute(tx);
      await tx
        .updateTable('settings')
        .set({ lastBackupAt: backup.exportedAt, backupReminderAt: REMINDER_STEP })
        .execute();
    }),
  );
}

/** False if the user cancelled. */
export async function saveBackupToFolder(journal: Journal, backup: Backup): Promise<boolean> {
  const saved = (await journal.device.documents.saveToFolder(backup.file)) === 'saved';
  if (saved) await markBackupSaved(journal, backup);
  return saved;
}

/** Marks nothing as saved, because the share sheet cannot tell a save from a cancel. */
export function shareBackup({ device }: Journal, backup: Backup): Promise<void> {
  backup.shared = true;
  return device.documents.share(backup.file, 'zip');
}

/** A shared one may still be being read, so it stays until the next start or export. */
export async function discardBackup({ device }: Journal, backup: Backup): Promise<void> {
  if (!backup.shared) await removeQuietly(device, [backup.folder]);
}
