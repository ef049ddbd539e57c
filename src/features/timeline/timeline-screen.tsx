import { router, useLocalSearchParams, useScrollToTop } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { monthOf, type DayKey, type MonthKey } from '@/domain/days';
import { useIsEmpty, useMonths } from '@/state/queries';
import { useToday } from '@/state/today';
import { IconButton } from '@/ui/button';
import { MonthPicker } from '@/ui/month-picker';
import { MonthTitleBar } from '@/ui/month-title-bar';
import { Screen } from '@/ui/screen';

import { DraftBanner } from './draft-banner';
import { EmptyTimeline } from './empty-timeline';
import { StreakBadge } from './streak-badge';
import { TimelineList } from './timeline-list';
import type { Jump } from './use-timeline';

export function TimelineScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const isEmpty = useIsEmpty();
  const [jump, setJump] = useState<Jump>({ to: null, count: 0 });
  const [monthInView, setMonthInView] = useState<MonthKey | null>(null);
  const [choosingMonth, setChoosingMonth] = useState(false);
  const months = useMonths({ enabled: choosingMonth });

  function jumpTo(to: Jump['to']) {
    setJump(({ count }) => ({ to, count: count + 1 }));
    setMonthInView(to && monthOf(to));
  }
  useScrollToTop(useRef({ scrollToTop: () => jumpTo(null) }));

  // After a save, the route names the day to bring into view.
  const { show } = useLocalSearchParams<{ show?: DayKey }>();
  const [shown, setShown] = useState<DayKey>();
  if (show !== shown) {
    setShown(show);
    if (show) jumpTo(show === today ? null : show);
  }
  useEffect(() => {
    if (show) router.setParams({ show: undefined });
  }, [show]);

  const month = (!isEmpty && monthInView) || monthOf(today);
  return (
    <Screen
      layout="fixed"
      aboveTabBar
      header={
        <MonthTitleBar month={month} onOpenPicker={() => setChoosingMonth(true)}>
          <IconButton
            label={t('search.title')}
            icon={Search}
            onPress={() => router.navigate('/search')}
          />
          <StreakBadge />
        </MonthTitleBar>
      }
    >
      <DraftBanner />
      {isEmpty ? (
        <EmptyTimeline />
      ) : (
        <TimelineList key={jump.count} jump={jump} onMonthInView={setMonthInView} />
      )}
      {choosingMonth && months && (
        <MonthPicker
          current={month}
          months={months}
          onChoose={jumpTo}
          onClose={() => setChoosingMonth(false)}
        />
      )}
    </Screen>
  );
}
