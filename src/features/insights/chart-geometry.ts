import { curveMonotoneX, line } from 'd3-shape';
import { minBy } from 'es-toolkit/array/minBy';
import { round } from 'es-toolkit/math/round';

import { dayNumber, type DayRange } from '@/domain/days';
import { MOODS } from '@/domain/mood';
import type { MoodDay } from '@/journal/entries/day-summaries';

const MOOD_ROW_HEIGHT = 32;
export const PLOT_HEIGHT = MOOD_ROW_HEIGHT * MOODS.length;
/** Keeps the selection marker on the first and last day inside the plot. */
const HORIZONTAL_PADDING = 8;
/** Gives the moving average a 31-day window. */
const TREND_RADIUS_DAYS = 15;

export interface ChartPoint {
  day: MoodDay;
  /** Days since the start of the range. */
  dayIndex: number;
  x: number;
  y: number;
}

export const getMoodY = (mood: number) => PLOT_HEIGHT - (mood - 0.5) * MOOD_ROW_HEIGHT;

export function getChartPoints(
  days: readonly MoodDay[],
  range: DayRange,
  width: number,
): ChartPoint[] {
  const firstDayNumber = dayNumber(range.first);
  const dayWidth = (width - 2 * HORIZONTAL_PADDING) / (dayNumber(range.last) - firstDayNumber);
  return days.map((day) => {
    const dayIndex = dayNumber(day.dayKey) - firstDayNumber;
    const x = round(HORIZONTAL_PADDING + dayIndex * dayWidth, 2);
    return { day, dayIndex, x, y: round(getMoodY(day.average), 2) };
  });
}

export const findNearestPoint = (points: readonly ChartPoint[], x: number) =>
  minBy(points, (point) => Math.abs(point.x - x));

// Monotone interpolation never overshoots the highest or lowest value.
const buildCurve = line<ChartPoint>()
  .x((point) => point.x)
  .y((point) => point.y)
  .curve(curveMonotoneX)
  .digits(1);

/** Connects consecutive points that are at most `maxGapDays` apart. */
function buildLinePath(points: readonly ChartPoint[], maxGapDays: number): string {
  const segments: ChartPoint[][] = [];
  let previousDayIndex = -Infinity;
  for (const point of points) {
    if (point.dayIndex - previousDayIndex > maxGapDays) segments.push([]);
    segments.at(-1)?.push(point);
    previousDayIndex = point.dayIndex;
  }
  return segments.map((segment) => buildCurve(segment)).join('');
}

/** Replaces each `y` with a triangular weighted average over `TREND_RADIUS_DAYS` on either side. */
function smoothPoints(points: readonly ChartPoint[]): ChartPoint[] {
  return points.map((point, index) => {
    const neighbours = points.slice(
      Math.max(0, index - TREND_RADIUS_DAYS),
      index + TREND_RADIUS_DAYS + 1,
    );
    let weightedSum = 0;
    let totalWeight = 0;
    for (const neighbour of neighbours) {
      const weight = Math.max(
        0,
        TREND_RADIUS_DAYS + 1 - Math.abs(neighbour.dayIndex - point.dayIndex),
      );
      weightedSum += weight * neighbour.y;
      totalWeight += weight;
    }
    return { ...point, y: weightedSum / totalWeight };
  });
}

export const buildDailyPath = (points: readonly ChartPoint[]) => buildLinePath(points, 1);

export const buildTrendPath = (points: readonly ChartPoint[]) =>
  buildLinePath(smoothPoints(points), TREND_RADIUS_DAYS);
