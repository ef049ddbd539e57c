import { sql } from 'kysely';

import type { Db } from './schema';

type Migration = readonly string[];

/** The statements that lead to each schema version. A released step never changes. */
export const MIGRATIONS: readonly Migration[] = [
  [
    `create table entries (
      id text primary key not null,
      dayKey text not null,
      sequence integer not null,
      createdAt text not null,
      updatedAt text not null,
      utcOffsetMin integer,
      backfilled integer not null,
      backedUp integer not null,
      photoPath text,
      thumbPath text,
      mood integer check (mood between 1 and 5),
      lat real,
      lon real,
      placeName text,
      tempC real,
      weatherCode text,
      contextStatus text not null check (contextStatus in ('pending', 'done', 'unavailable', 'removed')),
      note text not null,
      searchText text not null
    ) strict`,
    `create unique index entriesInOrder on entries (dayKey, sequence)`,
    `create index pendingEntries on entries (contextStatus) where contextStatus = 'pending'`,
    `create index entriesInNoBackup on entries (backedUp) where backedUp = 0`,
    `create table drafts (
      id text primary key not null,
      kind text not null check (kind in ('new', 'edit')),
      dayKey text not null,
      createdAt text not null,
      updatedAt text not null,
      utcOffsetMin integer,
      photoPath text,
      thumbPath text,
      mood integer check (mood between 1 and 5),
      lat real,
      lon real,
      placeName text,
      placeByHand integer not null,
      tempC real,
      weatherCode text,
      weatherByHand integer not null,
      contextStatus text not null,
      note text not null
    ) strict, without rowid`,
    `create unique index oneNewDraft on drafts (kind) where kind = 'new'`,
    `create trigger editGoesWithItsEntry after delete on entries
      begin delete from drafts where id = old.id; end`,
    `create table capture (
      id integer primary key check (id = 1),
      picturePath text not null,
      dayKey text,
      draftId text
    ) strict`,
    `create table settings (
      id integer primary key check (id = 1),
      lockEnabled integer not null default 0,
      lockGraceSec integer not null default 60,
      autoLocation integer not null default 1,
      autoWeather integer not null default 1,
      tempUnit text check (tempUnit in ('C', 'F')),
      lastBackupAt text,
      backupReminderAt integer not null default 1,
      memoriesEnabled integer not null default 1,
      reminderEnabled integer not null default 0,
      reminderMinute integer not null default 1200
    ) strict`,
    `insert into settings (id) values (1)`,
  ],
];

export async function schemaVersion(db: Db): Promise<number> {
  const [row] = (await sql<{ user_version: number }>`pragma user_version`.execute(db)).rows;
  if (!row) throw new Error('The database gave no version');
  return row.user_version;
}

/** Takes every step in one transaction, so an interrupted upgrade leaves the old version whole. */
export async function migrate(db: Db, version: number, migrations = MIGRATIONS): Promise<void> {
  if (version === migrations.length) return;
  const statements = [
    ...migrations.slice(version).flat(),
    `pragma user_version = ${migrations.length}`,
  ];
  await db.transaction().execute(async (tx) => {
    for (const statement of statements) await sql.raw(statement).execute(tx);
  });
}
