import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '@/i18n/locale';
import { useStreaks } from '@/state/queries';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';

export function StreakBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const count = useStreaks()?.current;
  if (count === undefined) return null;

  const color = count > 0 ? 'accent' : 'muted';
  return (
    <View accessible role="img" aria-label={t('timeline.streak', { count })} style={styles.badge}>
      <Icon glyph={Flame} size={18} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {format.number(count)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
