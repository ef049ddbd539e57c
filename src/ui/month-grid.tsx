import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { weeksOfMonth, type DayKey, type MonthKey } from '@/domain/days';
import { useFormat } from '@/i18n/locale';

import { Text } from './text';
import { space, TARGET } from './theme';

interface Props {
  month: MonthKey;
  renderDay: (day: DayKey) => ReactNode;
}

/** A month in seven equal columns, starting on the region's first weekday. */
export function MonthGrid({ month, renderDay }: Props) {
  const format = useFormat();
  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {format.weekdays.map((weekday) => (
          <Text key={weekday} variant="caption" color="muted" centered style={styles.cell}>
            {format.weekday(weekday, 'narrow')}
          </Text>
        ))}
      </View>
      {weeksOfMonth(month, format.firstWeekday).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => (
            <View key={column} style={styles.cell}>
              {day && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen the grid extends into the page margins to keep the minimum touch target.
  grid: { width: '100%', minWidth: 7 * TARGET, alignSelf: 'center' },
  weekdays: { paddingVertical: space.sm },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
});
