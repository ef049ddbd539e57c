import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './form-scroll-view';
import { space, themedStyles } from './theme';

interface Props {
  /** Stays at the top. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard: the place of the main action. */
  footer?: ReactNode;
  /** `page` scrolls within the margins, `bleed` scrolls edge to edge, `fixed` holds its own list. */
  layout?: 'page' | 'bleed' | 'fixed';
  /** The tab bar keeps clear of the home bar itself. */
  aboveTabBar?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** Owns the safe-area insets and the keyboard for every screen. */
export function Screen({
  header,
  footer,
  layout = 'page',
  aboveTabBar,
  scrollRef,
  children,
}: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: aboveTabBar ? 0 : bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {header}
        {layout === 'fixed' ? (
          <View style={styles.fixed}>{children}</View>
        ) : (
          <FormScrollView ref={scrollRef} contentContainerStyle={styles[layout]}>
            {children}
          </FormScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
  fixed: { flex: 1 },
  page: { flexGrow: 1, paddingHorizontal: space.page, paddingBottom: space.lg, gap: space.md },
  bleed: { flexGrow: 1 },
  footer: {
    paddingHorizontal: space.page,
    paddingTop: space.sm,
    paddingBottom: space.lg,
    gap: space.sm,
  },
}));
