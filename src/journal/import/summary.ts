import type { DayKey } from '@/domain/days';

import type { Journal } from '../journal';
import type { ImportContent } from './prepared';

export interface ImportSummary {
  entries: number;
  photos: number;
  /** Null if there are no entries. */
  days: { first: DayKey; last: DayKey } | null;
  /** Entries that the journal has already, which Merge skips. */
  known: number;
  /** Present entries that the file lacks, which Replace deletes. */
  lostByReplace: number;
  /** Present entries that differ from the file's, which Replace sets back. */
  revertedByReplace: number;
}

export async function summariseImport(
  { db }: Journal,
  { entries }: ImportContent,
): Promise<ImportSummary> {
  const present = await db.selectFrom('entries').select(['id', 'updatedAt']).execute();
  const versions = new Map(entries.map(({ id, updatedAt }) => [id, updatedAt]));
  const known = present.filter(({ id }) => versions.has(id));
  const days = entries.map(({ dayKey }) => dayKey).sort();
  const [first, last] = [days[0], days.at(-1)];
  return {
    entries: entries.length,
    photos: entries.filter(({ staged }) => staged).length,
    days: first && last ? { first, last } : null,
    known: known.length,
    lostByReplace: present.length - known.length,
    revertedByReplace: known.filter(({ id, updatedAt }) => versions.get(id) !== updatedAt).length,
  };
}
