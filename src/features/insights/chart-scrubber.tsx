import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { roundToMood } from '@/domain/mood';
import type { MoodDay } from '@/journal/entries/day-summaries';
import { MOOD_COLORS, themedStyles } from '@/ui/theme';

import { findNearestPoint, type ChartPoint } from './chart-geometry';

/** The movement, in points, after which a touch is a pan or a scroll instead of a tap. */
const TOUCH_SLOP = 8;
const MARKER_SIZE = 14;

interface Props {
  points: readonly ChartPoint[];
  selectedPoint: ChartPoint;
  onScrub: (day: MoodDay) => void;
  onTap: (day: MoodDay) => void;
  children: ReactNode;
}

/** Marks `selectedPoint` and handles taps and horizontal pans. Vertical pans scroll the screen. */
export function ChartScrubber({ points, selectedPoint, onScrub, onTap, children }: Props) {
  const styles = useStyles();
  const markerColor = MOOD_COLORS[roundToMood(selectedPoint.day.average)];

  function emitNearestDay(listener: (day: MoodDay) => void, x: number) {
    const point = findNearestPoint(points, x);
    if (point) listener(point.day);
  }
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .onUpdate(({ x }) => emitNearestDay(onScrub, x));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP)
    .onStart(({ x }) => emitNearestDay(onTap, x));

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
      <View collapsable={false} style={styles.touchArea}>
        <View style={[styles.cursorLine, { left: selectedPoint.x }]} />
        <View>{children}</View>
        <View
          style={[
            styles.marker,
            { left: selectedPoint.x, top: selectedPoint.y, backgroundColor: markerColor },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  touchArea: { pointerEvents: 'box-only' },
  cursorLine: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    width: 1.5,
    marginLeft: -0.75,
    backgroundColor: colors.accent,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.accent,
  },
}));
