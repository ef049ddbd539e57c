import { sql } from 'kysely';

import type { Device } from '@/device/device';

import { createJournal, type Journal, type Topic } from './journal';
import { readSettings } from './settings';
import { connect } from './storage/connect';
import { migrate, MIGRATIONS, schemaVersion } from './storage/migrations';
import { DATABASE_FILE, DRAFTS_FOLDER, MEDIA_FOLDER, WORK_FOLDER } from './storage/paths';
import type { Db } from './storage/schema';

export type OpenProblem = 'unreadable' | 'newer' | 'missing';

export class OpenError extends Error {
  override name = 'OpenError';
  readonly problem: OpenProblem;

  constructor(problem: OpenProblem) {
    super(problem);
    this.problem = problem;
  }
}

async function holdsPhotos({ files }: Device): Promise<boolean> {
  return Boolean((await files.size(MEDIA_FOLDER)) || (await files.size(DRAFTS_FOLDER)));
}

async function prepare(device: Device, db: Db): Promise<void> {
  const version = await schemaVersion(db);
  if (version > MIGRATIONS.length) throw new OpenError('newer');
  if (version === 0 && (await holdsPhotos(device))) throw new OpenError('missing');

  await sql`pragma journal_mode = wal`.execute(db);
  await sql`pragma synchronous = full`.execute(db);
  await sql`pragma secure_delete = on`.execute(db);
  await migrate(db, version);
  await readSettings({ db });
}

/** Rejects, having changed nothing, unless the database reads as this version's journal. */
export async function openJournal(
  device: Device,
  onChange: (topic: Topic) => void = () => {},
): Promise<Journal> {
  const sqlite = await device.database.open(DATABASE_FILE);
  const db = connect(sqlite);
  try {
    await prepare(device, db);
  } catch (error) {
    await sqlite.close();
    throw error;
  }
  // Leftovers are no reason to keep the owner out: the next start tries again.
  await device.files.remove(WORK_FOLDER).catch(() => {});
  return createJournal(device, db, onChange);
}
