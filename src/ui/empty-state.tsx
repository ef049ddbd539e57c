import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { radius, space, themedStyles, useColors } from './theme';

/** An icon on a soft disc, or a spinner in its place. */
export function Emblem({ icon, busy }: { icon: Glyph; busy?: boolean }) {
  const { accent } = useColors();
  return (
    <View aria-hidden style={useStyles().emblem}>
      {busy ? (
        <ActivityIndicator size="large" color={accent} />
      ) : (
        <Icon glyph={icon} size={38} color="accent" />
      )}
    </View>
  );
}

interface Props {
  picture: ReactNode;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show, and says what to do next. */
export function EmptyState({ picture, title, message, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.picture}>{picture}</View>
      <Text variant="heading" role="heading" centered style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="muted" centered>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
    gap: space.md,
  },
  picture: { alignItems: 'center', marginBottom: space.sm },
  title: { maxWidth: 280, alignSelf: 'center' },
  emblem: {
    width: 92,
    height: 92,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSoft,
  },
}));
