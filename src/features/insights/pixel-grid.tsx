import { meanBy } from 'es-toolkit/math/meanBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { daysOfMonth, monthsOfYear, type DayKey, type MonthKey } from '@/domain/days';
import { MOODS, roundToMood } from '@/domain/mood';
import { useFormat } from '@/i18n/locale';
import { hasMood, type DaySummary } from '@/journal/entries/day-summaries';
import type { YearSummary } from '@/journal/insights/insights';
import { useToday } from '@/state/today';
import { Text } from '@/ui/text';
import { MOOD_COLORS, useColors } from '@/ui/theme';

import { buildCirclePath, buildRoundedSquarePath } from './svg-paths';

// In viewBox units.
const CELL_WIDTH = 10;
const CELL_HEIGHT = 12;
const GRID_WIDTH = 31 * CELL_WIDTH;
const GRID_HEIGHT = 12 * CELL_HEIGHT;

/** Days without a mood differ in shape, because the colour of mood 3 is nearly grey. */
function buildGridPaths({ year, days }: YearSummary, today: DayKey) {
  const averageByDay = new Map(days.map((day) => [day.dayKey, day.average]));
  const paths = { 1: '', 2: '', 3: '', 4: '', 5: '', noMood: '', empty: '', future: '' };
  for (const [rowIndex, month] of monthsOfYear(year).entries()) {
    for (const [columnIndex, day] of daysOfMonth(month).entries()) {
      const x = (columnIndex + 0.5) * CELL_WIDTH;
      const y = (rowIndex + 0.5) * CELL_HEIGHT;
      const average = averageByDay.get(day);
      if (average === undefined)
        paths[day > today ? 'future' : 'empty'] += buildCirclePath(x, y, 1.25);
      else if (average === null) paths.noMood += buildRoundedSquarePath(x, y, 7.5, 2);
      else paths[roundToMood(average)] += buildRoundedSquarePath(x, y, 8.5, 2.5);
    }
  }
  return paths;
}

/** One row for each month and one cell for each day. */
export function PixelGrid({ year, days }: YearSummary) {
  const colors = useColors();
  const today = useToday();
  const paths = buildGridPaths({ year, days }, today);
  return (
    <View>
      <View aria-hidden style={styles.grid}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}>
          <Path d={paths.future} fill={colors.line} />
          <Path d={paths.empty} fill={colors.muted} fillOpacity={0.45} />
          <Path d={paths.noMood} fill="none" stroke={colors.muted} />
          {MOODS.map((mood) => (
            <Path key={mood} testID="mood-pixels" d={paths[mood]} fill={MOOD_COLORS[mood]} />
          ))}
        </Svg>
      </View>
      <View style={StyleSheet.absoluteFill}>
        {monthsOfYear(year).map((month) => (
          <MonthLabel
            key={month}
            month={month}
            days={days.filter(({ dayKey }) => dayKey.startsWith(month))}
          />
        ))}
      </View>
    </View>
  );
}

/** Overlays one grid row with the month's initial and an accessibility label. */
function MonthLabel({ month, days }: { month: MonthKey; days: readonly DaySummary[] }) {
  const { t } = useTranslation();
  const format = useFormat();

  function getLabel() {
    const values = { month: format.month(month, 'withYear'), count: days.length };
    const moodDays = days.filter(hasMood);
    if (moodDays.length === 0) return t('insights.pixels.monthWithoutMood', values);
    const mood = roundToMood(meanBy(moodDays, (day) => day.average));
    return t('insights.pixels.month', { ...values, mood: format.mood(mood) });
  }

  return (
    <View accessible role="img" aria-label={getLabel()} style={styles.monthRow}>
      <Text color="muted" allowFontScaling={false} centered style={styles.monthInitial}>
        {format.month(month, 'narrow')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginLeft: 14, aspectRatio: GRID_WIDTH / GRID_HEIGHT },
  monthRow: { flex: 1, justifyContent: 'center' },
  // The negative margin makes space for the Japanese "12月".
  monthInitial: { width: 24, marginLeft: -9, flexShrink: 0, fontSize: 8.5, lineHeight: 10 },
});
