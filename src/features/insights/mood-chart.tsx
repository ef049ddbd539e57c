import { meanBy } from 'es-toolkit/math/meanBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addDays, monthOf, type DayKey } from '@/domain/days';
import { MOODS, roundToMood } from '@/domain/mood';
import { openEntry } from '@/features/common/navigation';
import { useFormat } from '@/i18n/locale';
import type { MoodDay } from '@/journal/entries/day-summaries';
import type { Insights } from '@/journal/insights/insights';
import { MoodFace } from '@/ui/mood-face';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

import { getChartPoints, PLOT_HEIGHT } from './chart-geometry';
import { ChartPlot } from './chart-plot';
import { ChartScrubber } from './chart-scrubber';
import { SelectedDay } from './selected-day';

type Props = Pick<Insights, 'period' | 'range' | 'days'>;

export function MoodChart({ period, range, days }: Props) {
  const { t } = useTranslation();
  const chartLabel = useChartLabel(range, days);
  const [width, setWidth] = useState(0);
  const [selectedDayKey, setSelectedDayKey] = useState<DayKey | null>(null);
  const points = getChartPoints(days, range, width);

  const matchingIndex = days.findIndex(({ dayKey }) => dayKey === selectedDayKey);
  const selectedIndex = matchingIndex === -1 ? days.length - 1 : matchingIndex;
  const selectedPoint = points[selectedIndex];

  function handleTap({ dayKey, coverEntryId }: MoodDay) {
    if (dayKey === selectedDayKey) openEntry(coverEntryId);
    else setSelectedDayKey(dayKey);
  }

  if (!selectedPoint) return null;
  return (
    <View style={styles.chart}>
      <SelectedDay
        day={selectedPoint.day}
        previousDay={days[selectedIndex - 1]}
        nextDay={days[selectedIndex + 1]}
        onSelect={setSelectedDayKey}
      />
      <View accessible role="img" aria-label={chartLabel} style={styles.figure}>
        <View style={styles.moodAxis}>
          {MOODS.map((mood) => (
            <MoodFace key={mood} mood={mood} size={18} />
          ))}
        </View>
        <View style={styles.plotColumn}>
          <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
            {width > 0 && (
              <ChartScrubber
                points={points}
                selectedPoint={selectedPoint}
                onScrub={({ dayKey }) => setSelectedDayKey(dayKey)}
                onTap={handleTap}
              >
                <ChartPlot points={points} period={period} width={width} />
              </ChartScrubber>
            )}
          </View>
          <DateAxis period={period} range={range} />
        </View>
      </View>
      {period === 365 && (
        <Text variant="caption" color="muted" centered>
          {t('insights.chart.trend')}
        </Text>
      )}
    </View>
  );
}

function useChartLabel(range: Props['range'], days: Props['days']) {
  const { t } = useTranslation();
  const format = useFormat();
  const average = meanBy(days, (day) => day.average);
  return t('insights.chart.summary', {
    first: format.day(range.first, 'withYear'),
    last: format.day(range.last, 'withYear'),
    count: days.length,
    mood: format.mood(roundToMood(average)),
    average: format.number(average, 1),
  });
}

function DateAxis({ period, range }: Omit<Props, 'days'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const formatTick = (day: DayKey) =>
    period === 365 ? format.month(monthOf(day), 'shortWithYear') : format.day(day, 'brief');
  const middleDay = addDays(range.first, Math.floor(period / 2));
  const labels = [formatTick(range.first), formatTick(middleDay), t('common.today')];
  return (
    <View style={styles.dateAxis}>
      {labels.map((label) => (
        <Text key={label} variant="tiny" color="muted">
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  figure: { flexDirection: 'row', gap: space.sm },
  moodAxis: {
    height: PLOT_HEIGHT,
    flexDirection: 'column-reverse',
    justifyContent: 'space-around',
  },
  plotColumn: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
});
