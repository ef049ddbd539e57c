import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Mood } from '@/domain/mood';

import { moodDrawing } from './mood-drawing';
import { MOOD_COLORS, radius, useColors } from './theme';

/** Decoration only: whatever holds it says the mood in words. */
export function MoodFace({ mood, size }: { mood: Mood; size: number }) {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: MOOD_COLORS[mood],
      }}
    >
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path {...moodDrawing(mood)} strokeLinecap="round" strokeLinejoin="round" />
      </Svg>
    </View>
  );
}

/** A face that can be chosen, with room for the ring that then marks it. */
export function RingedMoodFace({ chosen, ...face }: { mood: Mood; size: number; chosen: boolean }) {
  const { text } = useColors();
  return (
    <View
      style={{
        padding: 3,
        borderRadius: radius.pill,
        borderWidth: 2,
        borderColor: chosen ? text : 'transparent',
      }}
    >
      <MoodFace {...face} />
    </View>
  );
}
