import { ActivityIndicator } from 'react-native';

import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { radius, space, TARGET, themedStyles, useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const INK = {
  primary: 'onAccent',
  danger: 'onAccent',
  secondary: 'accent',
  quiet: 'accent',
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof INK;
  icon?: Glyph;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[kind], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[INK[kind]]} />
      ) : (
        icon && <Icon glyph={icon} size={20} color={INK[kind]} />
      )}
      <Text variant="label" color={INK[kind]} centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: Glyph;
  size?: number;
}

export function IconButton({ label, icon, size, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[styles.iconButton, style]}>
      <Icon glyph={icon} size={size} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 54,
    paddingHorizontal: space.page,
    paddingVertical: space.sm,
    borderRadius: 27,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  primary: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  secondary: { backgroundColor: colors.card },
  quiet: { minHeight: TARGET, paddingHorizontal: space.md },
  iconButton: {
    width: TARGET,
    height: TARGET,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
