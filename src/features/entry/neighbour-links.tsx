import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '@/domain/entry';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space, TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface Props {
  older: Entry | null;
  newer: Entry | null;
  onChoose: (entry: Entry) => void;
}

/** Does by a tap what a swipe does. */
export function NeighbourLinks({ older, newer, onChoose }: Props) {
  const { t } = useTranslation();
  const link = (entry: Entry | null, side: 'earlier' | 'later') =>
    entry && (
      <Touchable onPress={() => onChoose(entry)} style={[styles.link, styles[side]]}>
        <Icon glyph={side === 'earlier' ? ChevronLeft : ChevronRight} size={16} color="muted" />
        <Text variant="caption" color="muted">
          {t(`entry.${side}`)}
        </Text>
      </Touchable>
    );
  return (
    <View style={styles.links}>
      {link(older, 'earlier')}
      {link(newer, 'later')}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', marginTop: 'auto', gap: space.lg },
  link: { minHeight: TARGET, flexShrink: 1, alignItems: 'center', gap: space.xs },
  earlier: { flexDirection: 'row' },
  later: { flexDirection: 'row-reverse', marginLeft: 'auto' },
});
