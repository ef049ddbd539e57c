import type { Entry } from '@/domain/entry';

import type { Journal } from '../journal';
import { readDay, readEntry } from './entries';
import { selectBeside, type Cursor } from './pages';
import { toEntry } from './rows';

export interface PlacedEntry {
  entry: Entry;
  /** The whole of its day, earliest first. */
  day: Entry[];
  older: Entry | null;
  newer: Entry | null;
}

async function readNeighbour(journal: Journal, entry: Entry, side: Cursor['side']) {
  const row = await selectBeside(journal, { side, than: entry }).limit(1).executeTakeFirst();
  return row ? toEntry(row) : null;
}

/** An entry with those around it. */
export async function readPlacedEntry(journal: Journal, id: string): Promise<PlacedEntry | null> {
  const entry = await readEntry(journal, id);
  if (!entry) return null;
  const [day, older, newer] = await Promise.all([
    readDay(journal, entry.dayKey),
    readNeighbour(journal, entry, 'older'),
    readNeighbour(journal, entry, 'newer'),
  ]);
  return { entry, day, older, newer };
}
