import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TURN_DISTANCE = 70;
/** At this distance the page has faded out. */
const FADE_DISTANCE = 260;

interface Props {
  /** Left out where there is nothing in that direction. */
  onPrevious?: () => void;
  onNext?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Turns like a page on a sideways swipe, and leaves vertical scrolling alone. */
export function Swipeable({ onPrevious, onNext, style, children }: Props) {
  const offset = useSharedValue(0);
  const swipe = Gesture.Pan()
    .activeOffsetX([-16, 16])
    .failOffsetY([-16, 16])
    // The screen's edge belongs to the system's back gesture.
    .hitSlop({ left: -24 })
    .onUpdate(({ translationX }) => {
      const canTurn = translationX > 0 ? onPrevious : onNext;
      offset.set(canTurn ? translationX : translationX / 5);
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      const thrown = translationX + velocityX / 10;
      const turn = thrown > 0 ? onPrevious : onNext;
      const settle = withTiming(0, { duration: 220 });
      if (!completed || !turn || Math.abs(thrown) < TURN_DISTANCE) return offset.set(settle);
      scheduleOnRN(turn);
      offset.set(
        withSequence(withTiming(-Math.sign(thrown) * FADE_DISTANCE, { duration: 0 }), settle),
      );
    });
  const moving = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() / 2 }],
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[style, moving]}>{children}</Animated.View>
    </GestureDetector>
  );
}
