import type { DayKey } from '@/domain/days';

import type { Journal } from './journal';
import { trackPrompt } from './owner';
import { updateSettings } from './settings';

/** Returns the days on or after `firstDay` that have an entry. Travel can put one in the future. */
export async function readLoggedDays({ db }: Journal, firstDay: DayKey): Promise<DayKey[]> {
  const rows = await db
    .selectFrom('entries')
    .select('dayKey')
    .distinct()
    .where('dayKey', '>=', firstDay)
    .execute();
  return rows.map((row) => row.dayKey);
}

/** Returns false, and leaves the reminder disabled, if the notification permission is denied. */
export async function enableReminder(journal: Journal, channelName: string): Promise<boolean> {
  const isGranted = await trackPrompt(() =>
    journal.device.notifications.requestPermission(channelName),
  );
  if (isGranted) await updateSettings(journal, { reminderEnabled: true });
  return isGranted;
}
