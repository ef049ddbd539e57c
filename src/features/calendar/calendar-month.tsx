import { keyBy } from 'es-toolkit/array/keyBy';
import { useTranslation } from 'react-i18next';

import {
  daysOfMonth,
  firstDayOf,
  lastDayOf,
  monthOf,
  type DayKey,
  type MonthKey,
} from '@/domain/days';
import { useStartCapture } from '@/features/capture/use-start-capture';
import { useTabQuery } from '@/features/common/use-tab-query';
import { readDaySummaries, type DaySummary } from '@/journal/entries/day-summaries';
import { useToday } from '@/state/today';
import { MonthGrid } from '@/ui/month-grid';
import { Text } from '@/ui/text';

import { EmptyDay, FutureDay, LoggedDay } from './calendar-days';

export function CalendarMonth({ month }: { month: MonthKey }) {
  const today = useToday();
  const startCapture = useStartCapture();
  // The result includes its month, so the previous month stays consistent while the next loads.
  const monthSummary = useTabQuery(['entries', 'calendar', month], async (journal) => ({
    month,
    days: await readDaySummaries(journal, { first: firstDayOf(month), last: lastDayOf(month) }),
  }));
  if (!monthSummary) return null;

  const summariesByDay = keyBy(monthSummary.days, (summary) => summary.dayKey);
  const renderDay = (day: DayKey) => {
    const summary = summariesByDay[day];
    if (summary) return <LoggedDay summary={summary} isToday={day === today} />;
    if (day > today) return <FutureDay day={day} />;
    return (
      <EmptyDay
        day={day}
        isToday={day === today}
        onPress={() => startCapture({ dayKey: day, returnTo: 'calendar' })}
      />
    );
  };

  return (
    <>
      <MonthGrid month={monthSummary.month} renderDay={renderDay} />
      <MonthCaption {...monthSummary} />
    </>
  );
}

function MonthCaption({ month, days }: { month: MonthKey; days: readonly DaySummary[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const elapsedDayCount = daysOfMonth(month).filter((day) => day <= today).length;
  const loggedDayCount = days.filter(({ dayKey }) => dayKey <= today).length;

  function getCaption() {
    if (elapsedDayCount === 0) return t('calendar.notBegun');
    if (loggedDayCount < elapsedDayCount)
      return t('calendar.filled', { logged: loggedDayCount, count: elapsedDayCount });
    return t(month === monthOf(today) ? 'calendar.fullSoFar' : 'calendar.full');
  }

  return (
    <Text variant="caption" color="muted" centered>
      {getCaption()}
    </Text>
  );
}
