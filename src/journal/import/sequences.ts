import { groupBy } from 'es-toolkit/array/groupBy';

import type { Entry } from '@/domain/entry';

type Placed = Pick<Entry, 'id' | 'dayKey' | 'sequence' | 'createdAt'>;

const byTime = (a: Placed, b: Placed) =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt) || a.sequence - b.sequence;

/** Renumbers by time each day on which two entries share a sequence. Gives the changes, by id. */
export function settleSequences(entries: readonly Placed[]): Map<string, number> {
  const changes = new Map<string, number>();
  for (const day of Object.values(groupBy(entries, ({ dayKey }) => dayKey))) {
    if (new Set(day.map(({ sequence }) => sequence)).size === day.length) continue;
    day.sort(byTime).forEach(({ id, sequence }, index) => {
      if (sequence !== index + 1) changes.set(id, index + 1);
    });
  }
  return changes;
}
