import type { TempUnit } from './temperature';

export interface Settings {
  lockEnabled: boolean;
  lockGraceSec: number;
  autoLocation: boolean;
  autoWeather: boolean;
  /** Null follows the phone's region. */
  tempUnit: TempUnit | null;
  lastBackupAt: string | null;
  /** How many entries must be in no backup before the Timeline mentions it. */
  backupReminderAt: number;
  memoriesEnabled: boolean;
  reminderEnabled: boolean;
  /** Minutes after midnight. */
  reminderMinute: number;
}
