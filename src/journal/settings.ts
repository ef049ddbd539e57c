import { mapValues } from 'es-toolkit/object/mapValues';
import type { Updateable } from 'kysely';

import type { Settings } from '@/domain/settings';

import type { Journal } from './journal';
import type { Schema } from './storage/schema';

export async function readSettings({ db }: Pick<Journal, 'db'>): Promise<Settings> {
  const { id, ...row } = await db.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
  return {
    ...row,
    lockEnabled: Boolean(row.lockEnabled),
    autoLocation: Boolean(row.autoLocation),
    autoWeather: Boolean(row.autoWeather),
    memoriesEnabled: Boolean(row.memoriesEnabled),
    reminderEnabled: Boolean(row.reminderEnabled),
  };
}

export async function updateSettings(journal: Journal, changes: Partial<Settings>): Promise<void> {
  const row = mapValues(changes, (value) => (typeof value === 'boolean' ? Number(value) : value));
  await journal.write(['settings'], () =>
    journal.db
      .updateTable('settings')
      .set(row as Updateable<Schema['settings']>)
      .execute(),
  );
}
