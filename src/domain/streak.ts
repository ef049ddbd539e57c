export interface Streaks {
  current: number;
  longest: number;
}

/**
 * Takes distinct day numbers in rising order. The current streak ends today or, while today is
 * still empty, yesterday. Days after today wait for their turn.
 */
export function countStreaks(loggedDays: readonly number[], today: number): Streaks {
  let run = 0;
  let longest = 0;
  let last = -Infinity;
  for (const day of loggedDays) {
    if (day > today) break;
    run = day === last + 1 ? run + 1 : 1;
    if (run > longest) longest = run;
    last = day;
  }
  return { current: last >= today - 1 ? run : 0, longest };
}
