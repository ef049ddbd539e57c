import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n/locale';
import { useStreaks } from '@/state/queries';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

const STREAK_KINDS = ['current', 'longest'] as const;

export function StreakCards() {
  const { t } = useTranslation();
  const format = useFormat();
  const streaks = useStreaks();
  if (!streaks) return null;
  return (
    <View style={styles.cards}>
      {STREAK_KINDS.map((kind) => (
        <Card
          key={kind}
          accessible
          role="img"
          aria-label={t(`insights.streak.${kind}Is`, { count: streaks[kind] })}
          style={styles.card}
        >
          <View style={styles.valueRow}>
            <Text variant="title">{format.number(streaks[kind])}</Text>
            <Text variant="caption" color="muted">
              {t('insights.streak.unit', { count: streaks[kind] })}
            </Text>
          </View>
          <Text variant="caption" color="muted">
            {t(`insights.streak.${kind}`)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  card: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', gap: 0, paddingVertical: space.md },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
