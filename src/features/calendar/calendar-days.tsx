import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDayOfMonth, type DayKey } from '@/domain/days';
import { roundToMood } from '@/domain/mood';
import { openEntry } from '@/features/common/navigation';
import { Thumbnail } from '@/features/common/thumbnail';
import { useDayLabel } from '@/features/common/use-day-label';
import { useFormat } from '@/i18n/locale';
import type { DaySummary } from '@/journal/entries/day-summaries';
import { Icon } from '@/ui/icon';
import { MoodFace } from '@/ui/mood-face';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** The visible height of the second tile on a day with several entries. */
const STACK_OFFSET = 5;

export function LoggedDay({ summary, isToday }: { summary: DaySummary; isToday: boolean }) {
  const styles = useStyles();
  const formatDayLabel = useDayLabel();
  const { dayKey, coverEntryId, thumbPath, average, entryCount } = summary;
  const mood = average === null ? null : roundToMood(average);
  const isStacked = entryCount > 1;
  return (
    <Touchable
      aria-label={formatDayLabel(summary)}
      onPress={() => openEntry(coverEntryId)}
      style={styles.day}
    >
      {isStacked && <View style={styles.backTile} />}
      <Thumbnail entry={{ thumbPath, mood }} style={[styles.tile, isStacked && styles.frontTile]} />
      <DayNumber
        day={dayKey}
        strong
        style={[thumbPath !== null && styles.numberOnPhoto, isToday && styles.todayNumber]}
      />
      {mood && (
        <View style={[styles.badge, isStacked && styles.stackedBadge]}>
          <MoodFace mood={mood} size={19} />
        </View>
      )}
    </Touchable>
  );
}

interface EmptyDayProps {
  day: DayKey;
  isToday: boolean;
  onPress: () => void;
}

export function EmptyDay({ day, isToday, onPress }: EmptyDayProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = useFormat().day(day, 'withYear');
  return (
    <Touchable aria-label={t('calendar.emptyDay', { date })} onPress={onPress} style={styles.day}>
      <View style={[styles.tile, isToday ? styles.emptyTodayTile : styles.emptyTile]} />
      <DayNumber day={day} color="muted" strong={isToday} style={isToday && styles.todayNumber} />
      {isToday && (
        <View style={styles.badge}>
          <Icon glyph={Plus} size={19} color="accent" />
        </View>
      )}
    </Touchable>
  );
}

export function FutureDay({ day }: { day: DayKey }) {
  return (
    <View aria-hidden style={useStyles().day}>
      <DayNumber day={day} color="muted" />
    </View>
  );
}

function DayNumber({ day, style, ...props }: { day: DayKey } & ComponentProps<typeof Text>) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <Text {...props} variant="caption" maxFontSizeMultiplier={1.5} style={[styles.number, style]}>
      {format.number(getDayOfMonth(day))}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  day: { width: '100%', aspectRatio: 0.63, padding: 5, justifyContent: 'space-between' },
  tile: { position: 'absolute', top: 2, right: 2, bottom: 2, left: 2, borderRadius: 11 },
  frontTile: { bottom: 2 + STACK_OFFSET },
  backTile: {
    position: 'absolute',
    left: 9,
    right: 9,
    bottom: 2,
    height: STACK_OFFSET - 1,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: `${colors.muted}66`,
  },
  emptyTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: `${colors.muted}66` },
  emptyTodayTile: { backgroundColor: colors.accentSoft },
  number: {
    alignSelf: 'flex-start',
    minWidth: 18,
    paddingHorizontal: 3,
    borderRadius: 8,
    overflow: 'hidden',
    fontSize: 12,
    textAlign: 'center',
  },
  // This opacity keeps a contrast of 4.5 even over a white photo.
  numberOnPhoto: { color: '#FFFFFF', backgroundColor: '#17131099' },
  todayNumber: { color: colors.onAccent, backgroundColor: colors.accent },
  badge: { alignSelf: 'flex-end' },
  stackedBadge: { marginBottom: STACK_OFFSET },
}));
