import Svg, { Path } from 'react-native-svg';

import { MOODS, roundToMood } from '@/domain/mood';
import type { Period } from '@/journal/insights/insights';
import { MOOD_COLORS, useColors } from '@/ui/theme';

import {
  buildDailyPath,
  buildTrendPath,
  getMoodY,
  PLOT_HEIGHT,
  type ChartPoint,
} from './chart-geometry';
import { buildCirclePath } from './svg-paths';

/** Longer periods use thinner marks to stay legible. */
const MARK_STYLE_BY_PERIOD = {
  30: { lineWidth: 1.6, lineOpacity: 1, dotRadius: 3.5, dotStrokeWidth: 1 },
  90: { lineWidth: 1, lineOpacity: 0.55, dotRadius: 2.5, dotStrokeWidth: 0 },
  365: { lineWidth: 0.6, lineOpacity: 0.12, dotRadius: 1.75, dotStrokeWidth: 0 },
} satisfies Record<Period, object>;

const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface Props {
  points: readonly ChartPoint[];
  period: Period;
  width: number;
}

export function ChartPlot({ points, period, width }: Props) {
  const colors = useColors();
  const { lineWidth, lineOpacity, dotRadius, dotStrokeWidth } = MARK_STYLE_BY_PERIOD[period];
  const gridPath = MOODS.map((mood) => `M0 ${getMoodY(mood)}H${width}`).join('');
  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Path d={gridPath} stroke={colors.line} />
      <Path
        {...LINE_PROPS}
        testID="daily-line"
        d={buildDailyPath(points)}
        stroke={colors.text}
        strokeWidth={lineWidth}
        strokeOpacity={lineOpacity}
      />
      {MOODS.map((mood) => (
        <Path
          key={mood}
          testID="day-dots"
          d={points
            .filter(({ day }) => roundToMood(day.average) === mood)
            .map(({ x, y }) => buildCirclePath(x, y, dotRadius))
            .join('')}
          fill={MOOD_COLORS[mood]}
          stroke={colors.text}
          strokeWidth={dotStrokeWidth}
        />
      ))}
      {period === 365 && (
        <Path {...LINE_PROPS} d={buildTrendPath(points)} stroke={colors.text} strokeWidth={2} />
      )}
    </Svg>
  );
}
