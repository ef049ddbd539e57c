import { QueryCache, QueryClient } from '@tanstack/react-query';

import type { Device } from '@/device/device';
import type { Journal, Topic } from '@/journal/journal';
import { openJournal } from '@/journal/open';
import { readSettings } from '@/journal/settings';

/** An open journal, with the cache of what the screens have read from it. */
export interface OpenedJournal {
  journal: Journal;
  queries: QueryClient;
  close: () => Promise<void>;
}

async function readAgain(queries: QueryClient, topic: Topic) {
  const queryKey = [topic];
  // What no screen shows is dropped, so that it cannot flash up later with outdated content.
  queries.removeQueries({ queryKey, predicate: (query) => query.getObserversCount() === 0 });
  // A first read that is under way would not be restarted by invalidation alone.
  await queries.cancelQueries({ queryKey });
  await queries.invalidateQueries({ queryKey });
}

export async function openWithCache(
  device: Device,
  onReadFailure: () => void,
): Promise<OpenedJournal> {
  const queries = new QueryClient({
    queryCache: new QueryCache({ onError: onReadFailure }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: 1, retryDelay: 200 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const journal = await openJournal(device, (topic) => void readAgain(queries, topic));
  await queries.prefetchQuery({ queryKey: ['settings'], queryFn: () => readSettings(journal) });
  const close = () => {
    queries.clear();
    return journal.close();
  };
  return { journal, queries, close };
}
