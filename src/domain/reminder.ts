import { addDays, type DayKey } from './days';
import { dayIn, instantIn } from './zones';

/** iOS allows at most 64 pending notifications. */
const SCHEDULED_DAY_COUNT = 60;

interface ReminderOptions {
  now: number;
  timeZone: string;
  minuteOfDay: number;
  loggedDays: readonly DayKey[];
}

/**
 * Returns ascending epoch milliseconds, one for each upcoming day that is not in `loggedDays`.
 * They are scheduled individually because a repeating trigger cannot skip a day.
 */
export function getReminderTimes({
  now,
  timeZone,
  minuteOfDay,
  loggedDays,
}: ReminderOptions): number[] {
  const today = dayIn(timeZone, now);
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => addDays(today, index))
    .filter((day) => !loggedDays.includes(day))
    .map((day) => instantIn(timeZone, day, minuteOfDay))
    .filter((time) => time > now);
}
