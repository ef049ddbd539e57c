import X from 'lucide-react-native/icons/x';
import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { Concealed } from './concealed';
import { FormScrollView } from './form-scroll-view';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A question or a small choice, from the bottom edge. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const concealed = use(Concealed);

  const lowered = useSharedValue(48);
  useEffect(() => lowered.set(withTiming(0, { duration: 160 })), [lowered]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: lowered.get() }] }));

  if (concealed) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.window, { paddingTop: top + space.xl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: bottom + space.lg }, rising]}
        >
          <View style={styles.header}>
            <Text variant="subheading" role="heading">
              {title}
            </Text>
            <IconButton label={t('common.close')} icon={X} onPress={onClose} />
          </View>
          <FormScrollView bounces={false} contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  window: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    backgroundColor: colors.background,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.page,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  content: { paddingHorizontal: space.page, gap: space.md },
  footer: { paddingHorizontal: space.page, paddingTop: space.lg, gap: space.sm },
}));
