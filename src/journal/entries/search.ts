import { sql } from 'kysely';

import type { Mood } from '@/domain/mood';

import type { Journal } from '../journal';
import { readOnward, selectBeside, type Cursor } from './pages';

export interface Search {
  /** From `searchTerms`. */
  terms: readonly string[];
  /** None means any. */
  moods: readonly Mood[];
}

/** A page of matches, in the cursor's direction. */
export function searchEntries(journal: Journal, { terms, moods }: Search, cursor: Cursor) {
  let matches = selectBeside(journal, cursor);
  if (moods.length > 0) matches = matches.where('mood', 'in', moods);
  for (const term of terms) {
    const pattern = `%${term.replace(/[%_\\]/g, '\\$&')}%`;
    matches = matches.where(sql<boolean>`searchText like ${pattern} escape '\\'`);
  }
  return readOnward(matches, cursor);
}
