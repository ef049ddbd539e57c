import { keepPreviousData } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Journal, Topic } from '@/journal/journal';
import { useJournalQuery } from '@/state/journal';

/**
 * `useJournalQuery` for a tab, which stays mounted when unfocused. It refetches only while focused,
 * and returns the previous result while a new `key` loads.
 */
export function useTabQuery<T>(
  key: readonly [Topic, ...unknown[]],
  readData: (journal: Journal) => Promise<T>,
): T | undefined {
  return useJournalQuery(key, readData, {
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}
