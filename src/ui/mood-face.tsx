import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Mood } from '@/domain/mood';

import { MOOD_COLORS, MOOD_INK, radius, useColors } from './theme';

const EYES =
  'M16 19a1.2 1.2 0 1 0 2.4 0a1.2 1.2 0 1 0-2.4 0M29.6 19a1.2 1.2 0 1 0 2.4 0a1.2 1.2 0 1 0-2.4 0';

/** On a 48-unit square. */
const EXPRESSIONS: Record<Mood, string> = {
  1: 'M15.5 35q8.5-11 17 0M12.5 14.5l6-2.5M35.5 14.5l-6-2.5',
  2: 'M16.5 33q7.5-6 15 0',
  3: 'M17 31h14',
  4: 'M16 29q8 8 16 0',
  5: 'M15.5 27.5h17c-1 11.5-16 11.5-17 0z',
};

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
        <Path
          d={EYES + EXPRESSIONS[mood]}
          fill={mood === 5 ? MOOD_INK : 'none'}
          stroke={MOOD_INK}
          strokeWidth={2.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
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
