import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';
import { Toggle } from './toggle';
import { Touchable } from './touchable';

/** A card of rows. */
export function Section({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <Text variant="subheading" color="muted" role="heading">
          {title}
        </Text>
      ) : null}
      <View style={styles.card}>
        <View style={styles.withoutFirstLine}>{children}</View>
      </View>
    </View>
  );
}

interface RowProps {
  icon: Glyph;
  label: string;
  /** What the row does or, when it is disabled, why. */
  detail?: string;
}

function RowText({ icon, label, detail, color }: RowProps & { color?: 'danger' | 'muted' }) {
  const styles = useStyles();
  return (
    <View style={styles.iconAndText}>
      <Icon glyph={icon} size={20} color={color ?? 'muted'} />
      <View style={styles.text}>
        <Text color={color}>{label}</Text>
        {detail ? (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** States something, or holds a control of its own, which moves below the text if it must. */
export function Row({ children, ...text }: RowProps & { children?: ReactNode }) {
  return (
    <View style={useStyles().row}>
      <RowText {...text} />
      {children}
    </View>
  );
}

interface ActionRowProps extends RowProps {
  danger?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function ActionRow({ danger, disabled, onPress, ...text }: ActionRowProps) {
  return (
    <Touchable
      aria-label={text.label}
      accessibilityHint={text.detail}
      disabled={disabled}
      onPress={onPress}
      style={useStyles().row}
    >
      <RowText {...text} color={disabled ? 'muted' : danger ? 'danger' : undefined} />
      {!disabled && <Icon glyph={ChevronRight} size={18} color="muted" />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, disabled, onChange, ...text }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={text.label}
      aria-checked={value}
      accessibilityHint={text.detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={useStyles().row}
    >
      <RowText {...text} color={disabled ? 'muted' : undefined} />
      <Toggle on={value} dimmed={disabled} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { gap: space.sm, marginBottom: space.sm },
  card: { backgroundColor: colors.card, borderRadius: radius.md, overflow: 'hidden' },
  withoutFirstLine: { marginTop: -1 },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.background,
    // A disabled row is not dimmed, as its reason must stay legible.
    opacity: 1,
  },
  iconAndText: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  text: { flex: 1, gap: 2 },
}));
