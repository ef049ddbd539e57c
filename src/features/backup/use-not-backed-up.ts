import { countNotBackedUp } from '@/journal/backup/status';
import { useJournalQuery } from '@/state/journal';

/** How many entries are in no backup as they are now. */
export const useNotBackedUp = () => useJournalQuery(['entries', 'notBackedUp'], countNotBackedUp);
