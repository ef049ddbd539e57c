import { sortBy } from 'es-toolkit/array';
import { clamp, round } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
import { addDays, dayNumber, dayToDate, MINUTE_MS, weekdayOf, type DayKey } from '@/domain/days';
import type { Entry } from '@/domain/entry';
import type { Mood } from '@/domain/mood';
import { PICTURES, type SceneName } from './pictures';
import { createRandom, type Random } from './random';
import { GOOD_DAY_NOTES, HARD_DAY_NOTES, HOME, NOTES_IN_OTHER_SCRIPTS, SUBJECTS } from './subjects';

export interface SampleOptions {
  days: number;
  perDay?: number;
  /** The share of days left empty, from 0 to 1. The first and the last day never are. */
  gaps?: number;
  seed?: number;
  /** The last day. */
  end: DayKey;
}

/** Loading fills in the rest. It has a photo unless `photoPath` is null. */
export interface SampleEntry extends Partial<Entry> {
  dayKey: DayKey;
  /** An index into `PICTURES`. */
  picture?: number;
}

const PICTURES_OF = mapValues(SUBJECTS, (_, name) =>
  PICTURES.flatMap(({ scene }, index) => (scene === name ? [index] : [])),
);
const WARM_SKIES = ['clearsky_day', 'clearsky_day', 'fair_day', 'partlycloudy_day'];
const COOL_SKIES = ['fair_day', 'partlycloudy_day', 'cloudy', 'cloudy', 'lightrain'];

const monthNumber = (day: DayKey) => Number(day.slice(5, 7));

/** Takes one of the longest unseen scenes that suit the day, and sends it to the queue's end. */
function chooseScene(random: Random, day: DayKey, queue: SceneName[]) {
  const withRare = random.chance(1 / 4);
  const suitable = queue.filter((name) => {
    const { months, rare } = SUBJECTS[name];
    return (months?.includes(monthNumber(day)) ?? true) && (withRare || !rare);
  });
  const scene = random.pick(suitable.slice(0, 4));
  queue.push(...queue.splice(queue.indexOf(scene), 1));
  return scene;
}

function writeNote(random: Random, scene: SceneName, mood: Mood) {
  if (random.chance(0.03)) return '';
  if (random.chance(0.04)) return random.deal(NOTES_IN_OTHER_SCRIPTS);
  const opening = random.deal(SUBJECTS[scene].notes);
  if (mood <= 2) return `${opening}\n${random.deal(HARD_DAY_NOTES)}`;
  return mood >= 4 && random.chance(0.5) ? `${opening}\n${random.deal(GOOD_DAY_NOTES)}` : opening;
}

function makeEntry(random: Random, dayKey: DayKey, scene: SceneName, spirits: number) {
  const { hours, places = [HOME], sky } = SUBJECTS[scene];
  // 1 in late July, -1 in late January.
  const summer = Math.cos((2 * Math.PI * (dayNumber(dayKey) - 203)) / 365.25);
  const weatherCode = sky ?? random.pick(summer > 0 ? WARM_SKIES : COOL_SKIES);
  const gloom = /rain|fog|^cloudy/.test(weatherCode) ? 1 : 0;
  const mood = clamp(Math.round(spirits - gloom * 0.6 + random.between(-1, 1)), 1, 5) as Mood;
  const utcOffsetMin = monthNumber(dayKey) > 3 && monthNumber(dayKey) < 11 ? 120 : 60;
  const minute = Math.floor(random.between(hours[0], hours[1] + 1) * 60) - utcOffsetMin;

  return {
    dayKey,
    createdAt: new Date(dayToDate(dayKey).getTime() + minute * MINUTE_MS).toISOString(),
    utcOffsetMin,
    mood,
    note: writeNote(random, scene, mood),
    ...random.pick(places),
    tempC: round((scene === 'snow' ? -4 : 16 + summer * 10 - gloom * 3) + random.between(-3, 3), 1),
    weatherCode,
    picture: random.deal(PICTURES_OF[scene]),
  };
}

/**
 * A believable journal, oldest entry first. It is made backwards from its end, so a longer one
 * with the same seed has the same latest days.
 */
export function generateEntries({
  days,
  perDay = 1,
  gaps = 0,
  seed = 1,
  end,
}: SampleOptions): SampleEntry[] {
  const random = createRandom(seed);
  const entries = [];
  const scenes = Object.keys(SUBJECTS) as SceneName[];
  let drift = 0.4;

  for (let age = 0; age < days; age++) {
    const day = addDays(end, -age);
    drift = drift * 0.92 + random.between(-0.45, 0.45);
    if (random.chance(gaps) && age > 0 && age < days - 1) continue;

    const weekend = weekdayOf(day) % 6 === 0 ? 0.45 : 0;
    for (let count = 0; count < perDay; count++) {
      const scene = chooseScene(random, day, scenes);
      entries.push(makeEntry(random, day, scene, 3.6 + drift + weekend));
    }
  }
  return sortBy(entries, ['createdAt']);
}
