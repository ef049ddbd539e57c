import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { join, relative } from 'node:path';

import { NO_CONTEXT, type Entry } from '@/domain/entry';
import { capturePhoto } from '@/journal/drafts/capture';
import type { Writing } from '@/journal/drafts/draft';
import { saveDraft } from '@/journal/drafts/save';
import { readEntry } from '@/journal/entries/entries';
import { insertEntries, selectEntries, toEntry } from '@/journal/entries/rows';
import type { Journal } from '@/journal/journal';
import { openJournal } from '@/journal/open';
import { filesOf, MEDIA_FOLDER } from '@/journal/storage/paths';

import { createNodeDevice, type NodeDevice } from './node-device';
import { drawPhoto } from './photos';

export type TestJournal = Journal & { device: NodeDevice };

export const newJournal = (device = createNodeDevice()) =>
  openJournal(device) as Promise<TestJournal>;

/** Closes the app and starts it again on the same phone. */
export async function relaunch(journal: TestJournal) {
  await journal.close();
  return newJournal(journal.device);
}

export async function startDraft(journal: Journal, dayKey?: string) {
  const result = await capturePhoto(journal, 'camera', { dayKey });
  if (typeof result === 'string') throw new Error(`No draft: ${result}`);
  return result.draftId;
}

/** Goes through capture and save, as the user does. */
export async function writeEntry(
  journal: Journal,
  { dayKey, ...writing }: Partial<Writing> & { dayKey?: string } = {},
) {
  const id = await startDraft(journal, dayKey);
  await saveDraft(journal, id, { mood: 4, note: '', ...writing });
  return (await readEntry(journal, id))!;
}

/** Puts entries straight in, as an import does. Each has a photo unless `photoPath` is null. */
export async function seedEntries(
  journal: Journal,
  wanted: (Partial<Entry> & { dayKey: string })[],
) {
  const lastSequence = new Map<string, number>();
  const entries = wanted.map((fields): Entry => {
    const id = randomUUID();
    const sequence = (lastSequence.get(fields.dayKey) ?? 0) + 1;
    lastSequence.set(fields.dayKey, sequence);
    return {
      ...NO_CONTEXT,
      id,
      sequence,
      createdAt: `${fields.dayKey}T12:00:00.000Z`,
      updatedAt: `${fields.dayKey}T12:00:00.000Z`,
      utcOffsetMin: 0,
      backfilled: false,
      photoPath: `photos/${id}.jpg`,
      thumbPath: fields.photoPath === null ? null : `thumbs/${id}.jpg`,
      mood: 3,
      note: '',
      ...fields,
    };
  });
  const picture = await drawPhoto({ width: 32, height: 24 });
  for (const file of entries.flatMap((entry) => filesOf(MEDIA_FOLDER, entry))) {
    await journal.device.files.write(file, picture);
  }
  await journal.write(['entries'], () =>
    journal.db.transaction().execute((tx) => insertEntries(tx, entries)),
  );
  return entries;
}

/** Oldest first. */
export async function allEntries({ db }: Journal) {
  return (await selectEntries(db).orderBy('dayKey').orderBy('sequence').execute()).map(toEntry);
}

/** Every file on the phone but the database's own, sorted. */
export function storedFiles({ root }: NodeDevice) {
  if (!existsSync(root)) return [];
  return readdirSync(root, { recursive: true, withFileTypes: true })
    .filter((item) => item.isFile() && !item.name.startsWith('journal.db'))
    .map((item) => relative(root, join(item.parentPath, item.name)))
    .sort();
}
