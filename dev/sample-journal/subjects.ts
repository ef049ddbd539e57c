import type { SceneName } from './pictures';

const place = (placeName: string, lat: number, lon: number) => ({ placeName, lat, lon });

export const HOME = place('Arezzo', 43.46, 11.88);
const TOWNS = [
  HOME,
  HOME,
  place('Florence', 43.78, 11.25),
  place('Siena', 43.32, 11.33),
  place('Kraków', 50.06, 19.94),
];
const COUNTRY = [HOME, place('Cortona', 43.27, 11.99), place('Pienza', 43.08, 11.68)];
const COAST = [place('Livorno', 43.54, 10.33), place('Cefalù', 38.04, 14.02)];
const MOUNTAINS = [place('Bolzano', 46.49, 11.34), place('Bled', 46.37, 14.11)];

interface Subject {
  /** The first and last hour of the day at which it is seen. */
  hours: [number, number];
  /** All year if left out. */
  months?: number[];
  /** Home if left out. */
  places?: (typeof HOME)[];
  /** The season's weather if left out. */
  sky?: string;
  /** Seen less often than the others. */
  rare?: boolean;
  notes: string[];
}

/** When and where each scene happens, and what one might write under it. */
export const SUBJECTS: Record<SceneName, Subject> = {
  hills: {
    hours: [7, 9],
    places: COUNTRY,
    notes: [
      'Took the long way home',
      'Up early for the light',
      'Cycled all the way up',
      'Not a soul on the ridge path',
    ],
  },
  coffee: {
    hours: [8, 11],
    places: TOWNS,
    notes: [
      'Quiet square, slow coffee',
      'The corner café has reopened',
      'Two chapters before work',
      'They know my order now',
    ],
  },
  sea: {
    hours: [18, 20],
    months: [4, 5, 6, 7, 8, 9],
    places: COAST,
    sky: 'fair_day',
    notes: [
      'Stayed for the sunset',
      'Last boat of the evening',
      'Salt on everything',
      'Supper on the harbour wall',
    ],
  },
  shutters: {
    hours: [10, 17],
    places: TOWNS,
    notes: [
      'A street I had never tried',
      'Window boxes planted',
      'Somebody was practising the cello',
      'Got lost on purpose',
    ],
  },
  flowers: {
    hours: [10, 18],
    months: [4, 5, 6, 7],
    places: COUNTRY,
    notes: [
      'The meadow is finally out',
      'Lunch in the long grass',
      'Bees everywhere',
      'Stopped the car for this',
    ],
  },
  town: {
    hours: [19, 21],
    places: TOWNS,
    sky: 'fair_night',
    notes: [
      'Lights coming on',
      'Dinner on the roof',
      'Walked home under the bells',
      'Old friends, late train',
    ],
  },
  forest: {
    hours: [7, 10],
    places: COUNTRY,
    sky: 'fog',
    notes: [
      'Fog in the pines',
      'Heard a woodpecker, never saw it',
      'Muddy boots, clear head',
      'Ran the forest loop',
    ],
  },
  fruit: {
    hours: [10, 16],
    notes: [
      'Market day',
      'The kitchen smells of citrus',
      'A gift from next door',
      'Marmalade, second attempt',
    ],
  },
  lake: {
    hours: [9, 17],
    places: MOUNTAINS,
    rare: true,
    notes: [
      'Worth every step',
      'Borrowed a canoe',
      'Water like glass',
      'Swam for about four seconds',
    ],
  },
  blossom: {
    hours: [9, 17],
    months: [3, 4],
    notes: ['The cherry tree, overnight', 'First day without a coat', 'Petals in my tea'],
  },
  night: {
    hours: [22, 23],
    months: [5, 6, 7, 8, 9],
    places: MOUNTAINS,
    sky: 'clearsky_night',
    rare: true,
    notes: ['Six shooting stars', 'No signal, no complaints', 'Pitched the tent in the dark'],
  },
  fields: {
    hours: [16, 19],
    months: [5, 6, 7, 8],
    places: COUNTRY,
    notes: ['Smelled it before I saw it', 'Back roads all afternoon', 'Rows to the horizon'],
  },
  beach: {
    hours: [10, 16],
    months: [6, 7, 8],
    places: COAST,
    sky: 'clearsky_day',
    notes: ['Swam out to the buoy', 'Read a whole book', 'Sand in the sandwiches'],
  },
  leaves: {
    hours: [9, 16],
    months: [10, 11],
    notes: ['Found this on the doorstep', 'Raked for an hour. Then wind.', 'Soup weather at last'],
  },
  balloons: {
    hours: [6, 8],
    months: [5, 6, 9, 10],
    places: COUNTRY,
    sky: 'clearsky_day',
    rare: true,
    notes: ['They drifted right over us', 'Worth the early alarm'],
  },
  snow: {
    hours: [9, 16],
    months: [12, 1, 2],
    places: MOUNTAINS,
    sky: 'snow',
    notes: ['Woke up to snow', 'Ours were the only footprints', 'Stove lit, nowhere to be'],
  },
  rain: {
    hours: [18, 22],
    sky: 'rain',
    notes: [
      'Rain all evening',
      'Forgot the umbrella again',
      'From the back of the bus',
      'Stayed in and made bread',
    ],
  },
};

export const HARD_DAY_NOTES = [
  'Slept badly and felt it all day.',
  'Work followed me home.',
  'This cold will not go.',
  'Missing everyone a bit.',
  'Tomorrow is another go.',
];

export const GOOD_DAY_NOTES = [
  'I want to remember how this felt.',
  'Laughed until it hurt.',
  'Rang home and talked for an hour.',
  'Nothing planned, and it all worked out. More days like this, please.',
  'Finished the thing I had been putting off.\nIt took ten minutes.',
];

export const NOTES_IN_OTHER_SCRIPTS = [
  '今日はいい一日だった。',
  'يوم هادئ وجميل',
  'Тихий, хороший день',
  'Μια όμορφη μέρα',
  '오늘도 좋은 하루',
  'आज का दिन अच्छा था',
  'Schöner Spaziergang, müde Füße',
  '🌿☀️🚲',
];
