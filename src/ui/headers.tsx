import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './button';
import { Icon } from './icon';
import { ShrinkToFit } from './shrink-to-fit';
import { Text } from './text';
import { space, TARGET } from './theme';
import { Touchable } from './touchable';

interface TitleBarProps {
  title: string;
  /** Makes the title a button that opens a choice. `shortTitle` serves where room is tight. */
  choice?: { label: string; shortTitle?: string; onPress: () => void };
  children?: ReactNode;
}

/** The large title of a tab and its actions. Its height never changes, as a list may hang on it. */
export function TitleBar({ title, choice, children }: TitleBarProps) {
  const [cramped, setCramped] = useState(false);
  return (
    <View style={styles.titleBar}>
      <ShrinkToFit onCramped={() => setCramped(true)}>
        {choice ? (
          <View role="heading">
            <Touchable
              aria-label={choice.label}
              accessibilityHint={title}
              onPress={choice.onPress}
              style={styles.choice}
            >
              <Text variant="title">{(cramped && choice.shortTitle) || title}</Text>
              <Icon glyph={ChevronDown} size={20} />
            </Touchable>
          </View>
        ) : (
          <Text variant="title" role="heading">
            {title}
          </Text>
        )}
      </ShrinkToFit>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

interface TopBarProps {
  leave: 'back' | 'close';
  onLeave: () => void;
  center?: ReactNode;
  children?: ReactNode;
}

/** The bar of a screen that stands on another: the way out, something central, and actions. */
export function TopBar({ leave, onLeave, center, children }: TopBarProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.topBar}>
      <IconButton
        label={t(`common.${leave}`)}
        icon={leave === 'back' ? ChevronLeft : X}
        onPress={onLeave}
      />
      <View style={styles.center}>{center}</View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleBar: {
    minHeight: TARGET + space.md + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.page,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  choice: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: TARGET },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  center: { flex: 1, alignItems: 'center' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    minWidth: TARGET,
    minHeight: TARGET,
  },
});
