import { useIsFocused, useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { getSelectableMonths } from '@/domain/calendar';
import { addMonths, monthOf, type MonthKey } from '@/domain/days';
import { useFormat } from '@/i18n/locale';
import { useMonths } from '@/state/queries';
import { useToday } from '@/state/today';
import { MonthPicker } from '@/ui/month-picker';
import { MonthTitleBar } from '@/ui/month-title-bar';
import { Screen } from '@/ui/screen';
import { Stepper } from '@/ui/stepper';
import { Swipeable } from '@/ui/swipeable';
import { space } from '@/ui/theme';

import { CalendarMonth } from './calendar-month';

export function CalendarScreen() {
  const format = useFormat();
  const currentMonth = monthOf(useToday());
  const loggedMonths = useMonths({ subscribed: useIsFocused() }) ?? [];
  // Null tracks `currentMonth` across a month boundary.
  const [selectedMonth, setSelectedMonth] = useState<MonthKey | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useScrollToTop(useRef({ scrollToTop: () => setSelectedMonth(null) }));

  function selectMonth(targetMonth: MonthKey) {
    setSelectedMonth(targetMonth === currentMonth ? null : targetMonth);
    AccessibilityInfo.announceForAccessibility(format.month(targetMonth, 'withYear'));
  }

  const month = selectedMonth ?? currentMonth;
  const newestLoggedMonth = loggedMonths[0] ?? currentMonth;
  const hasNextMonth = month < currentMonth || month < newestLoggedMonth;
  const pagingHandlers = {
    onPrevious: () => selectMonth(addMonths(month, -1)),
    onNext: hasNextMonth ? () => selectMonth(addMonths(month, 1)) : undefined,
  };
  return (
    <Screen
      layout="bleed"
      aboveTabBar
      header={
        <MonthTitleBar month={month} onOpenPicker={() => setIsPickerOpen(true)}>
          <View style={styles.stepper}>
            <Stepper unit="month" {...pagingHandlers} />
          </View>
        </MonthTitleBar>
      }
    >
      <Swipeable {...pagingHandlers} style={styles.page}>
        <CalendarMonth month={month} />
      </Swipeable>
      {isPickerOpen && (
        <MonthPicker
          current={month}
          months={getSelectableMonths(loggedMonths, currentMonth)}
          onChoose={selectMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepper: { marginRight: -space.md },
  page: { flexGrow: 1, paddingHorizontal: space.page - 2, paddingBottom: space.lg, gap: space.lg },
});
