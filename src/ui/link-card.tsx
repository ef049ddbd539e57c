import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './touchable';

interface Props {
  /** Fills a small square. */
  picture: ReactNode;
  title: string;
  detail: string;
  highlighted?: boolean;
  onPress: () => void;
}

export function LinkCard({ picture, title, detail, highlighted, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={detail}
      onPress={onPress}
      style={[styles.card, highlighted && styles.highlighted]}
    >
      <View style={styles.picture}>{picture}</View>
      <View style={styles.text}>
        <Text variant="label" color={highlighted ? 'accent' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {detail}
        </Text>
      </View>
      <Icon glyph={ChevronRight} size={18} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 10,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  highlighted: { backgroundColor: colors.accentSoft },
  picture: { width: 52, height: 52, borderRadius: radius.sm, overflow: 'hidden' },
  text: { flex: 1 },
}));
