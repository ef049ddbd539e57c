import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius, themedStyles } from './theme';

/** The picture of a switch. Its whole row is the control, which makes the target large enough. */
export function Toggle({ on, dimmed }: { on: boolean; dimmed?: boolean }) {
  const styles = useStyles();
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? 20 : 0, { duration: 140 }) }],
  }));
  return (
    <View style={[styles.track, on && styles.trackOn, dimmed && styles.dimmed]}>
      <Animated.View style={[styles.knob, on && styles.knobOn, sliding]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.muted,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  knob: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.muted },
  knobOn: { backgroundColor: colors.onAccent },
  dimmed: { opacity: 0.35 },
}));
