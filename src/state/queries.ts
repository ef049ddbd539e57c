import { keepPreviousData } from '@tanstack/react-query';
import { pick } from 'es-toolkit/object/pick';

import { readNewDraft } from '@/journal/drafts/drafts';
import { isEmpty } from '@/journal/entries/entries';
import { readMonths } from '@/journal/entries/months';
import { readStreaks } from '@/journal/entries/streaks';

import { useJournalQuery } from './journal';
import { useToday } from './today';

// The reads that several features share.

export function useStreaks() {
  const today = useToday();
  return useJournalQuery(['entries', 'streaks', today], (journal) => readStreaks(journal, today), {
    placeholderData: keepPreviousData,
  });
}

export const useIsEmpty = () => useJournalQuery(['entries', 'isEmpty'], isEmpty);

export const useMonths = (options?: { enabled?: boolean; subscribed?: boolean }) =>
  useJournalQuery(['entries', 'months'], readMonths, options);

/** Leaves out the writing, so that typing in Compose redraws nothing behind it. */
export const useNewDraft = () =>
  useJournalQuery(['drafts', 'new'], async (journal) => {
    const draft = await readNewDraft(journal);
    return draft && pick(draft, ['id', 'dayKey', 'thumb']);
  });
