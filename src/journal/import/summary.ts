import type { DayRange } from '@/domain/days';

import { hasPendingEdit } from '../drafts/edits';
import type { Journal } from '../journal';
import type { ImportContent } from './prepared';

export interface ImportSummary {
  entries: number;
  photos: number;
  /** Null if there are no entries. */
  days: DayRange | null;
  /** Entries that the journal has already, which Merge skips. */
  known: number;
  /** Present entries that the file lacks, which Replace deletes. */
  lostByReplace: number;
  /** Local entries with saved or unsaved changes, or a photo, that Replace would discard. */
  revertedByReplace: number;
}

async function readPendingEditIds(journal: Journal): Promise<Set<string>> {
  const edits = await journal.db
    .selectFrom('drafts')
    .select('id')
    .where('kind', '=', 'edit')
    .execute();
  const ids = new Set<string>();
  for (const { id } of edits) {
    if (await hasPendingEdit(journal, id)) ids.add(id);
  }
  return ids;
}

export async function summariseImport(
  journal: Journal,
  { entries }: ImportContent,
): Promise<ImportSummary> {
  const localEntries = await journal.db
    .selectFrom('entries')
    .select(['id', 'updatedAt', 'photoPath'])
    .execute();
  const pendingEditIds = await readPendingEditIds(journal);
  const incomingById = new Map(entries.map((entry) => [entry.id, entry]));
  const sharedEntries = localEntries.filter(({ id }) => incomingById.has(id));
  const changedEntries = sharedEntries.filter(({ id, updatedAt, photoPath }) => {
    const incoming = incomingById.get(id);
    const wouldLosePhoto = photoPath !== null && !incoming?.staged?.photo;
    return incoming?.updatedAt !== updatedAt || wouldLosePhoto || pendingEditIds.has(id);
  });

  const days = entries.map(({ dayKey }) => dayKey).sort();
  const [first, last] = [days[0], days.at(-1)];
  return {
    entries: entries.length,
    photos: entries.filter(({ staged }) => staged?.photo).length,
    days: first && last ? { first, last } : null,
    known: sharedEntries.length,
    lostByReplace: localEntries.length - sharedEntries.length,
    revertedByReplace: changedEntries.length,
  };
}
