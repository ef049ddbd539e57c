import { useInfiniteQuery } from '@tanstack/react-query';

import { monthOf, type DayKey, type MonthKey } from '@/domain/days';
import type { Entry } from '@/domain/entry';
import { FROM_NEWEST, fromEndOf, readPage, type Cursor, type Page } from '@/journal/entries/pages';
import { useJournal } from '@/state/journal';

/** Pages this far from the screen are let go, so a long scroll takes no more memory than a short one. */
const PAGES_KEPT = 6;

/** An entry, or with none the header of its month. */
export interface TimelineItem {
  month: MonthKey;
  entry?: Entry;
}

function withMonthHeaders({ pages }: { pages: Page[] }): TimelineItem[] {
  const items: TimelineItem[] = [];
  for (const entry of pages.flatMap((page) => page.entries)) {
    const month = monthOf(entry.dayKey);
    if (month !== items.at(-1)?.month) items.push({ month });
    items.push({ month, entry });
  }
  return items;
}

/** Where the list opens. Each jump is counted, so that a second one to the same place starts anew. */
export interface Jump {
  /** Null is the newest entry. */
  to: DayKey | MonthKey | null;
  count: number;
}

/** A window on the journal that slides either way. */
export function useTimeline(jump: Jump) {
  const journal = useJournal();
  const { data, hasPreviousPage, hasNextPage, fetchNextPage, fetchPreviousPage } = useInfiniteQuery(
    {
      queryKey: ['entries', 'timeline', jump],
      queryFn: ({ pageParam }) => readPage(journal, pageParam),
      initialPageParam: jump.to ? fromEndOf(jump.to) : FROM_NEWEST,
      getNextPageParam: (page) => page.older,
      getPreviousPageParam: (page) => page.newer,
      maxPages: PAGES_KEPT,
      gcTime: 0,
    },
  );
  // Cancelling a read that a write has set off would leave outdated pages in the list.
  const politely = { cancelRefetch: false };
  // Cards that appeared above prepended pages would push the jump's target down the screen.
  const hasPrependedPages =
    jump.to !== null && (data?.pageParams[0] as Cursor | undefined)?.side === 'newer';
  return {
    items: data && withMonthHeaders(data),
    showCards: !hasPreviousPage && !hasPrependedPages,
    loadOlder: () => void (hasNextPage && fetchNextPage(politely)),
    loadNewer: () => void (hasPreviousPage && fetchPreviousPage(politely)),
  };
}
