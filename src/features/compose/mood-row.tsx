import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MOODS, type Mood } from '@/domain/mood';
import { useFormat } from '@/i18n/locale';
import { useDevice } from '@/state/device';
import { RingedMoodFace } from '@/ui/mood-face';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface Props {
  getInitialMood: () => Mood | null;
  /** Save was tapped with no mood chosen. */
  highlighted: boolean;
  onChange: (mood: Mood) => void;
}

export function MoodRow({ getInitialMood, highlighted, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { feedback } = useDevice();
  const [selectedMood, setSelectedMood] = useState(getInitialMood);

  function selectMood(mood: Mood) {
    feedback.haptic('selection');
    setSelectedMood(mood);
    onChange(mood);
  }

  return (
    <View style={styles.section}>
      <Text variant="subheading" role="heading" color={highlighted ? 'accent' : 'text'}>
        {t('compose.moodQuestion')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('compose.moodQuestion')}
        style={[styles.row, highlighted && styles.highlighted]}
      >
        {MOODS.map((mood) => (
          <Touchable
            key={mood}
            role="radio"
            aria-checked={mood === selectedMood}
            onPress={() => selectMood(mood)}
            style={styles.mood}
          >
            <RingedMoodFace mood={mood} size={48} chosen={mood === selectedMood} />
            <Text
              variant="caption"
              color={mood === selectedMood ? 'text' : 'muted'}
              strong={mood === selectedMood}
              maxFontSizeMultiplier={1.3}
            >
              {format.mood(mood)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { marginTop: space.xs, gap: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  mood: { flexGrow: 1, alignItems: 'center', gap: 2 },
}));
