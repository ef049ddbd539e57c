import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MOODS, roundToMood } from '@/domain/mood';
import type { PatternRow } from '@/domain/patterns';
import { useFormat } from '@/i18n/locale';
import { MoodFace } from '@/ui/mood-face';
import { SplitRow } from '@/ui/split-row';
import { Text } from '@/ui/text';
import { MOOD_COLORS, radius, space, themedStyles } from '@/ui/theme';

interface Props {
  row: PatternRow<unknown>;
  name: string;
  icon?: ReactNode;
}

export function PatternBar({ row, name, icon }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const mood = roundToMood(row.average);
  const average = format.number(row.average, 1);
  const widthPercent = (100 * row.average) / MOODS.length;
  const label = t('insights.patterns.row', {
    name,
    mood: format.mood(mood),
    average,
    count: row.moodCount,
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {icon}
      <View style={styles.barColumn}>
        <SplitRow>
          <Text style={styles.name}>{name}</Text>
          <Text variant="caption" color="muted">
            {t('calendar.moments', { count: row.moodCount })}
          </Text>
        </SplitRow>
        <View style={styles.track}>
          <View
            style={[styles.bar, { width: `${widthPercent}%`, backgroundColor: MOOD_COLORS[mood] }]}
          />
        </View>
      </View>
      <View style={styles.result}>
        <MoodFace mood={mood} size={24} />
        <Text variant="label" style={styles.average}>
          {average}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  barColumn: { flex: 1, gap: 3 },
  name: { fontSize: 15 },
  track: { borderRadius: radius.pill, backgroundColor: colors.background },
  bar: { height: 6, borderRadius: radius.pill },
  result: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  average: { fontSize: 15, fontVariant: ['tabular-nums'] },
}));
