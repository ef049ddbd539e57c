import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { MoodFace } from '@/ui/mood-face';
import { MOOD_COLORS, useColors } from '@/ui/theme';

/** Two prints on a table: the album as it will soon look. */
export function FirstPrints() {
  const { card, line } = useColors();
  const paper = <Rect width={128} height={152} rx={10} fill={card} stroke={line} />;
  return (
    <View aria-hidden>
      <Svg width={230} height={196} viewBox="0 0 230 196">
        <G transform="translate(6 40) rotate(-11)">
          {paper}
          <Rect x={10} y={10} width={108} height={108} rx={4} fill="#CFE2F1" />
          <Circle cx={38} cy={38} r={11} fill="#FFFFFF" />
          <Path d="M10 76q14-8 27 0t27 0 27 0 27 0v38q0 4-4 4H14q-4 0-4-4z" fill={MOOD_COLORS[2]} />
          <Path d="M10 96q14 7 27 0t27 0 27 0 27 0v18q0 4-4 4H14q-4 0-4-4z" fill="#4C82B8" />
        </G>
        <G transform="translate(94 8) rotate(7)">
          {paper}
          <Rect x={10} y={10} width={108} height={108} rx={4} fill="#FBDDB5" />
          <Circle cx={78} cy={62} r={19} fill={MOOD_COLORS[5]} />
          <Path d="M10 74q22-22 50-2t58 4v38q0 4-4 4H14q-4 0-4-4z" fill="#F0916A" />
          <Path d="M10 100q28 4 54-8t54-2v24q0 4-4 4H14q-4 0-4-4z" fill="#B4451F" />
          <Path d="M14 134h58" stroke={line} strokeWidth={6} strokeLinecap="round" />
        </G>
      </Svg>
      <View style={styles.mood}>
        <MoodFace mood={4} size={42} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ mood: { position: 'absolute', right: 12, bottom: 10 } });
