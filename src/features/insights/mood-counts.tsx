import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MOODS, type Mood } from '@/domain/mood';
import { useFormat } from '@/i18n/locale';
import { MoodFace } from '@/ui/mood-face';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

interface Props {
  unit: 'moments' | 'days';
  counts: Partial<Record<Mood, number>>;
}

export function MoodCounts({ unit, counts }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.counts}>
      {MOODS.map((mood) => {
        const count = counts[mood] ?? 0;
        const label = t(`insights.moodCount.${unit}`, { mood: format.mood(mood), count });
        return (
          <View key={mood} accessible role="img" aria-label={label} style={styles.count}>
            <MoodFace mood={mood} size={22} />
            <Text variant="caption" strong>
              {format.number(count)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.xs,
    rowGap: space.sm,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
