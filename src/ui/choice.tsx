import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { radius, space, TARGET, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ChoiceProps extends Omit<TouchableProps, 'children'> {
  label: string;
  chosen: boolean;
  icon?: ReactNode;
}

/** One of a set of pills. */
export function Choice({ label, chosen, icon, style, ...props }: ChoiceProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-checked={props.role === 'radio' ? chosen : undefined}
      style={[styles.choice, chosen && styles.chosen, style]}
    >
      {icon}
      <Text color={chosen ? 'accent' : 'text'}>{label}</Text>
    </Touchable>
  );
}

/** Lays choices out in as many lines as they need. With a label, they are radios. */
export function Choices({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <View role={label ? 'radiogroup' : undefined} aria-label={label} style={useStyles().choices}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
