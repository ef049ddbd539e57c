import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Entry } from '@/domain/entry';
import { Thumbnail } from '@/features/common/thumbnail';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface Props {
  day: readonly Entry[];
  currentId: string;
  onChoose: (entry: Entry) => void;
}

/** All the moments of a day that has several. */
export function DayMoments({ day, currentId, onChoose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.moments}>
      {day.map((entry, index) => (
        <Touchable
          key={entry.id}
          role="tab"
          aria-label={t('entry.momentOfDay', { number: index + 1, total: day.length })}
          aria-selected={entry.id === currentId}
          onPress={() => onChoose(entry)}
          style={[styles.ring, entry.id === currentId && styles.current]}
        >
          <Thumbnail entry={entry} style={styles.thumb} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  moments: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  ring: { padding: 2, borderRadius: radius.sm + 4, borderWidth: 2, borderColor: 'transparent' },
  current: { borderColor: colors.accent },
  thumb: { width: 56, height: 56, borderRadius: radius.sm },
}));
