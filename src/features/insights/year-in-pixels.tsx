import { countBy } from 'es-toolkit/array/countBy';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { yearOf } from '@/domain/days';
import { roundToMood } from '@/domain/mood';
import { useTabQuery } from '@/features/common/use-tab-query';
import { hasMood } from '@/journal/entries/day-summaries';
import { readYearSummary } from '@/journal/insights/insights';
import { useMonths } from '@/state/queries';
import { useToday } from '@/state/today';
import { Card } from '@/ui/card';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

import { MoodCounts } from './mood-counts';
import { PixelGrid } from './pixel-grid';

export function YearInPixels() {
  const { t } = useTranslation();
  const today = useToday();
  const loggedMonths = useMonths({ subscribed: useIsFocused() }) ?? [];
  // Null tracks `currentYear` across New Year.
  const [selectedYear, setSelectedYear] = useState<number | null>(null);
  const currentYear = yearOf(today);
  const year = selectedYear ?? currentYear;
  const summary = useTabQuery(['entries', 'year', year, today], (journal) =>
    readYearSummary(journal, year, today),
  );

  function selectYear(targetYear: number) {
    setSelectedYear(targetYear === currentYear ? null : targetYear);
    AccessibilityInfo.announceForAccessibility(t('insights.pixels.title', { year: targetYear }));
  }

  if (!summary) return null;
  const descendingYears = [
    currentYear,
    ...loggedMonths.map(yearOf).filter((other) => other < currentYear),
  ];
  const previousYear = descendingYears.find((other) => other < year);
  const nextYear = descendingYears.findLast((other) => other > year);
  const moodDays = summary.days.filter(hasMood);
  const noMoodDayCount = summary.days.length - moodDays.length;
  return (
    <Card>
      <View style={styles.header}>
        <Text variant="label" role="heading">
          {t('insights.pixels.title', { year: summary.year })}
        </Text>
        <Stepper
          unit="year"
          onPrevious={previousYear ? () => selectYear(previousYear) : undefined}
          onNext={nextYear ? () => selectYear(nextYear) : undefined}
        />
      </View>
      <PixelGrid year={summary.year} days={summary.days} />
      <MoodCounts unit="days" counts={countBy(moodDays, (day) => roundToMood(day.average))} />
      {noMoodDayCount > 0 && (
        <Text variant="caption" color="muted">
          {t('insights.pixels.withoutMood', { count: noMoodDayCount })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -10,
    marginRight: -space.lg,
  },
});
