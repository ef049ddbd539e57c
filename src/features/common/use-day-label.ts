import { useTranslation } from 'react-i18next';

import { roundToMood } from '@/domain/mood';
import { useFormat } from '@/i18n/locale';
import type { DaySummary } from '@/journal/entries/day-summaries';

/** Returns a formatter for accessibility labels such as "3 June 2026, Good, 2 moments". */
export function useDayLabel() {
  const { t } = useTranslation();
  const format = useFormat();
  return function formatDayLabel({ dayKey, average, entryCount }: DaySummary): string {
    const date = format.day(dayKey, 'withYear');
    const mood = average === null ? null : format.mood(roundToMood(average));
    return [date, mood, t('calendar.moments', { count: entryCount })].filter(Boolean).join(', ');
  };
}
