import { sql } from 'kysely';

import type { Device } from '@/device/device';

import type { Journal } from '../journal';
import { updateSettings } from '../settings';
import { JOURNAL_FOLDER, SET_ASIDE_FOLDER } from '../storage/paths';
import type { Db } from '../storage/schema';

/** The Timeline's reminder comes back after this many more entries. */
export const REMINDER_STEP = 14;

export async function countNotBackedUp({ db }: Journal): Promise<number> {
  const { count } = await db
    .selectFrom('entries')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('backedUp', '=', sql.lit(0))
    .executeTakeFirstOrThrow();
  return count;
}

export async function postponeBackupReminder(journal: Journal): Promise<void> {
  const backupReminderAt = (await countNotBackedUp(journal)) + REMINDER_STEP;
  await updateSettings(journal, { backupReminderAt });
}

/** For when all entries go: a reminder that was put off for them must not wait for as many again. */
export const capBackupReminder = (tx: Db) =>
  tx
    .updateTable('settings')
    .set({ backupReminderAt: REMINDER_STEP })
    .where('backupReminderAt', '>', REMINDER_STEP)
    .execute();

export async function bytesUsed({ files }: Device): Promise<number> {
  return ((await files.size(JOURNAL_FOLDER)) ?? 0) + ((await files.size(SET_ASIDE_FOLDER)) ?? 0);
}
