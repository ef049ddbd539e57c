import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { MOOD_COLORS, useColors } from '@/ui/theme';

const COVER_COLOR = '#B4451F';
const STRAP_COLOR = '#5A2A18';
const CLASP_COLOR = MOOD_COLORS[5];

/** A decorative drawing of a closed photo album. */
export function LockIllustration() {
  const { accentSoft } = useColors();
  return (
    <View aria-hidden>
      <Svg width={216} height={216} viewBox="0 0 216 216">
        <Circle cx={108} cy={108} r={108} fill={accentSoft} />
        <G transform="translate(39 39) rotate(-5)">
          <Rect x={4} y={8} width={120} height={144} rx={12} fill={STRAP_COLOR} />
          <Rect x={6} y={6} width={115} height={142} rx={9} fill="#FFF6DF" />
          <Rect width={118} height={143} rx={11} fill={COVER_COLOR} />
          <Path d="M11 0h5v143h-5q-11 0-11-11V11Q0 0 11 0z" fill="#933615" />
          <Rect x={36} y={22} width={60} height={50} rx={6} fill="#FFF6DF" />
          <Rect x={41} y={27} width={50} height={40} rx={3} fill="#FBDDB5" />
          <Circle cx={72} cy={46} r={9} fill={CLASP_COLOR} />
          <Path d="M41 52q11-10 24-1t26 1v12q0 3-3 3H44q-3 0-3-3z" fill="#F0916A" />
          <Path d="M41 61q13 2 25-3t25-1v7q0 3-3 3H44q-3 0-3-3z" fill={COVER_COLOR} />
          <Path d="M96 86h27q5 0 5 5v24q0 5-5 5H96a17 17 0 0 1 0-34z" fill={STRAP_COLOR} />
          <Circle cx={97} cy={103} r={12} fill={CLASP_COLOR} />
          <Circle cx={97} cy={100.5} r={3.4} fill={STRAP_COLOR} />
          <Path d="M95.6 102h2.8l1.2 7h-5.2z" fill={STRAP_COLOR} />
        </G>
      </Svg>
    </View>
  );
}
