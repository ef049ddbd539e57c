import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Journal, Topic } from '@/journal/journal';

export const JournalContext = createContext<Journal | null>(null);

export function useJournal(): Journal {
  const journal = use(JournalContext);
  if (!journal) throw new Error('The journal is not open');
  return journal;
}

/**
 * Reads from the journal, and again after each write to the key's topic. Undefined while loading.
 * A failed read never comes back here: it replaces every screen with the recovery screen.
 */
export function useJournalQuery<T>(
  key: readonly [Topic, ...unknown[]],
  read: (journal: Journal) => Promise<T>,
  options?: Pick<UseQueryOptions<T>, 'enabled' | 'gcTime' | 'placeholderData' | 'subscribed'>,
): T | undefined {
  const journal = useJournal();
  return useQuery<T>({ ...options, queryKey: key, queryFn: () => read(journal) }).data;
}
