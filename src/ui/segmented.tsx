import { View } from 'react-native';

import { Text } from './text';
import { radius, space, TARGET, themedStyles } from './theme';
import { Touchable } from './touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.chosen]}
        >
          <Text centered strong={option.value === value} style={styles.label}>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.lg,
    backgroundColor: colors.line,
  },
  segment: {
    flexGrow: 1,
    minHeight: TARGET,
    minWidth: 60,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
    borderWidth: 3,
    borderColor: colors.line,
  },
  chosen: { backgroundColor: colors.card },
  label: { fontSize: 14 },
}));
