import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import type { DayKey } from '@/domain/days';
import { roundToMood } from '@/domain/mood';
import { openEntry } from '@/features/common/navigation';
import { Thumbnail } from '@/features/common/thumbnail';
import { useDayLabel } from '@/features/common/use-day-label';
import { useFormat } from '@/i18n/locale';
import type { MoodDay } from '@/journal/entries/day-summaries';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { radius, space, TARGET, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface Props {
  day: MoodDay;
  previousDay?: MoodDay;
  nextDay?: MoodDay;
  onSelect: (dayKey: DayKey) => void;
}

/** Shows the chart's selected day. Its stepper is the alternative to the scrub gesture. */
export function SelectedDay({ day, previousDay, nextDay, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const formatDayLabel = useDayLabel();

  function selectDay(targetDay: MoodDay) {
    onSelect(targetDay.dayKey);
    AccessibilityInfo.announceForAccessibility(formatDayLabel(targetDay));
  }

  const mood = roundToMood(day.average);
  const countSuffix =
    day.entryCount > 1 ? ` · ${t('calendar.moments', { count: day.entryCount })}` : '';
  return (
    <View style={styles.container}>
      <Stepper
        unit="day"
        onPrevious={previousDay ? () => selectDay(previousDay) : undefined}
        onNext={nextDay ? () => selectDay(nextDay) : undefined}
      >
        <Touchable
          aria-label={formatDayLabel(day)}
          accessibilityHint={t('insights.chart.openDay')}
          onPress={() => openEntry(day.coverEntryId)}
          style={styles.day}
        >
          <Thumbnail entry={{ thumbPath: day.thumbPath, mood }} style={styles.thumbnail} />
          <View style={styles.text}>
            <Text variant="label" maxFontSizeMultiplier={1.5} style={styles.date}>
              {format.day(day.dayKey, 'briefWeekday')}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {format.mood(mood) + countSuffix}
            </Text>
          </View>
        </Touchable>
      </Stepper>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  container: { marginHorizontal: -space.lg, marginTop: -space.xs },
  day: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.xs,
    borderRadius: radius.sm + space.xs,
    backgroundColor: colors.background,
  },
  thumbnail: { width: TARGET, height: TARGET, borderRadius: radius.sm },
  text: { flex: 1 },
  date: { fontSize: 15 },
}));
