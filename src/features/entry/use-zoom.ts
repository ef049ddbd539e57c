import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;

interface Size {
  width: number;
  height: number;
}

type Placement = { scale: number; x: number; y: number };

/** Pinch, drag and double tap for a picture that is fitted into a window. */
export function useZoom() {
  const frame = useSharedValue<Size>({ width: 1, height: 1 });
  const aspectRatio = useSharedValue(1);
  const placement = useSharedValue<Placement>({ scale: 1, x: 0, y: 0 });

  const [zoomed, setZoomed] = useState(false);
  useAnimatedReaction(
    () => placement.get().scale > 1,
    (now, before) => {
      if (now !== before) scheduleOnRN(setZoomed, now);
    },
  );

  const keptInWindow = ({ scale, x, y }: Placement): Placement => {
    'worklet';
    const { width, height } = frame.get();
    const shownWidth = Math.min(width, height * aspectRatio.get()) * scale;
    const slackX = Math.max(0, shownWidth - width) / 2;
    const slackY = Math.max(0, shownWidth / aspectRatio.get() - height) / 2;
    return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
  };

  /** The point under the fingers stays there. */
  const scaledAround = (pointX: number, pointY: number, scale: number): Placement => {
    'worklet';
    const from = placement.get();
    const x = pointX - frame.get().width / 2;
    const y = pointY - frame.get().height / 2;
    const growth = scale / from.scale;
    return keptInWindow({ scale, x: x - (x - from.x) * growth, y: y - (y - from.y) * growth });
  };

  const toggleAt = (x: number, y: number) => {
    'worklet';
    const scale = placement.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
    placement.set(withTiming(scaledAround(x, y, scale), { duration: 200 }));
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
      placement.set(
        scaledAround(focalX, focalY, clamp(placement.get().scale * scaleChange, 1, MAX_SCALE)),
      );
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = placement.get();
        placement.set(keptInWindow({ scale, x: x + changeX, y: y + changeY }));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd(({ x, y }) => toggleAt(x, y)),
  );

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = placement.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture,
    style,
    zoomed,
    toggle: () => toggleAt(frame.get().width / 2, frame.get().height / 2),
    setWindow: ({ width, height }: Size) => frame.set({ width, height }),
    setPicture: ({ width, height }: Size) => aspectRatio.set(width / height),
  };
}
