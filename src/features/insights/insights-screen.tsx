import { useScrollToTop } from 'expo-router';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { useTabQuery } from '@/features/common/use-tab-query';
import {
  MIN_CHART_DAY_COUNT,
  PERIODS,
  readInsights,
  type Period,
} from '@/journal/insights/insights';
import { useToday } from '@/state/today';
import { Card } from '@/ui/card';
import { Emblem, EmptyState } from '@/ui/empty-state';
import { TitleBar } from '@/ui/headers';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';

import { MoodChart } from './mood-chart';
import { MoodCounts } from './mood-counts';
import { PatternCards } from './pattern-cards';
import { StreakCards } from './streak-cards';
import { YearInPixels } from './year-in-pixels';

export function InsightsScreen() {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <Screen
      aboveTabBar
      scrollRef={scrollRef}
      header={<TitleBar title={t('common.tabs.insights')} />}
    >
      <StreakCards />
      <MoodInsights />
    </Screen>
  );
}

function MoodInsights() {
  const { t } = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState<Period>(30);
  const insights = useTabQuery(['entries', 'insights', period, today], (journal) =>
    readInsights(journal, period, today),
  );
  if (!insights) return null;
  if (insights.isNewJournal) return <EmptyInsights message={t('insights.emptyMessage')} />;

  const hasChart = insights.days.length >= MIN_CHART_DAY_COUNT;
  return (
    <>
      <Segmented
        label={t('insights.period')}
        options={PERIODS.map((value) => ({ value, label: t(`insights.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <Card>
        {hasChart ? (
          <>
            <MoodChart period={insights.period} range={insights.range} days={insights.days} />
            <MoodCounts unit="moments" counts={insights.moodCounts} />
          </>
        ) : (
          <EmptyInsights message={t('insights.emptyPeriod')} />
        )}
      </Card>
      <YearInPixels />
      {hasChart && <PatternCards period={insights.period} patterns={insights.patterns} />}
    </>
  );
}

function EmptyInsights({ message }: { message: string }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      picture={<Emblem icon={ChartSpline} />}
      title={t('insights.emptyTitle')}
      message={message}
    />
  );
}
