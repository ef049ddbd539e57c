import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MOODS, type Mood } from '@/domain/mood';
import { useFormat } from '@/i18n/locale';
import type { CustomMood } from '@/journal/other-apps/custom-moods';
import { Card } from '@/ui/card';
import { RingedMoodFace } from '@/ui/mood-face';
import { SplitRow } from '@/ui/split-row';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface Props {
  customMood: CustomMood;
  selectedMood?: Mood;
  hasError: boolean;
  onSelect: (name: string, mood: Mood) => void;
}

export function CustomMoodCard({ customMood, selectedMood, hasError, onSelect }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { name, newEntryCount } = customMood;
  return (
    <Card style={[styles.card, hasError && styles.errorCard]}>
      <SplitRow style={styles.header}>
        <Text variant="subheading">{name}</Text>
        <Text variant="caption" color="muted">
          {t('backup.entries', { count: newEntryCount })}
        </Text>
      </SplitRow>
      <View role="radiogroup" aria-label={name} style={styles.moods}>
        {MOODS.map((mood) => (
          <Touchable
            key={mood}
            role="radio"
            aria-label={format.mood(mood)}
            aria-checked={mood === selectedMood}
            onPress={() => onSelect(name, mood)}
          >
            <RingedMoodFace mood={mood} size={40} chosen={mood === selectedMood} />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    gap: space.xs,
    borderWidth: 2,
    borderColor: colors.card,
  },
  errorCard: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  header: { paddingHorizontal: space.md },
  moods: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.sm },
}));
