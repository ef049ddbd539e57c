import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MOODS, type Mood } from '@/domain/mood';
import { useFormat } from '@/i18n/locale';
import { RingedMoodFace } from '@/ui/mood-face';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface Props {
  chosen: readonly Mood[];
  onChange: (moods: readonly Mood[]) => void;
}

export function MoodFilter({ chosen, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const toggle = (mood: Mood) =>
    onChange(MOODS.filter((each) => chosen.includes(each) !== (each === mood)));
  return (
    <View role="group" aria-label={t('search.moodFilter')} style={styles.row}>
      {MOODS.map((mood) => (
        <Touchable
          key={mood}
          role="checkbox"
          aria-label={format.mood(mood)}
          aria-checked={chosen.includes(mood)}
          onPress={() => toggle(mood)}
        >
          <RingedMoodFace mood={mood} size={36} chosen={chosen.includes(mood)} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.md, paddingVertical: space.md },
});
