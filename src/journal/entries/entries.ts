import { noop } from 'es-toolkit/function/noop';

import type { DayKey } from '@/domain/days';
import { MAX_ENTRIES_PER_DAY, type Entry } from '@/domain/entry';

import { JournalError } from '../errors';
import type { Journal } from '../journal';
import { changeMedia } from '../media/change-media';
import { purgeDeletedText } from '../storage/checkpoint';
import { DRAFTS_FOLDER, filesOf, MEDIA_FOLDER } from '../storage/paths';
import { selectEntries, toEntry } from './rows';

export async function readEntry({ db }: Journal, id: string): Promise<Entry | null> {
  const row = await selectEntries(db).where('id', '=', id).executeTakeFirst();
  return row ? toEntry(row) : null;
}

export async function isEmpty({ db }: Journal): Promise<boolean> {
  return !(await db.selectFrom('entries').select('id').limit(1).executeTakeFirst());
}

/** A day's entries, earliest first. */
export async function readDay({ db }: Journal, day: DayKey): Promise<Entry[]> {
  const rows = await selectEntries(db).where('dayKey', '=', day).orderBy('sequence').execute();
  return rows.map(toEntry);
}

/** The sequence for a day's next entry. Rejects if the day has no room for one. */
export async function nextSequence(journal: Journal, day: DayKey): Promise<number> {
  const entries = await readDay(journal, day);
  if (entries.length >= MAX_ENTRIES_PER_DAY) throw new JournalError('dayFull');
  return (entries.at(-1)?.sequence ?? 0) + 1;
}

/** Also removes the entry's photo and its pending edit. */
export function deleteEntry(journal: Journal, id: string): Promise<void> {
  const { db } = journal;
  const photo = ['photoPath', 'thumbPath'] as const;
  return journal.write(['entries', 'drafts'], async () => {
    await changeMedia(journal, async () => {
      const edits = await db.selectFrom('drafts').select(photo).where('id', '=', id).execute();
      const deleted = await db
        .deleteFrom('entries')
        .where('id', '=', id)
        .returning(photo)
        .execute();
      return [
        ...deleted.flatMap((entry) => filesOf(MEDIA_FOLDER, entry)),
        ...edits.flatMap((edit) => filesOf(DRAFTS_FOLDER, edit)),
      ];
    });
    // The deletion has committed, and `sweepAfterStart` retries a failed purge.
    await purgeDeletedText(db).catch(noop);
  });
}
