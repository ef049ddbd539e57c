export type Sky =
  | 'clear'
  | 'fair'
  | 'partlyCloudy'
  | 'cloudy'
  | 'fog'
  | 'lightRain'
  | 'rain'
  | 'heavyRain'
  | 'showers'
  | 'sleet'
  | 'lightSnow'
  | 'snow'
  | 'heavySnow'
  | 'thunder'
  | 'unknown';

/** MET Norway's symbol codes are built from words, so the first word that matches decides. */
const SKY_BY_WORD: readonly [RegExp, Sky][] = [
  [/thunder/, 'thunder'],
  [/sleet/, 'sleet'],
  [/^lightsnow/, 'lightSnow'],
  [/^heavysnow/, 'heavySnow'],
  [/^snow/, 'snow'],
  [/^heavyrain/, 'heavyRain'],
  [/rainshowers/, 'showers'],
  [/^lightrain/, 'lightRain'],
  [/^rain/, 'rain'],
  [/^fog/, 'fog'],
  [/^cloudy/, 'cloudy'],
  [/^partlycloudy/, 'partlyCloudy'],
  [/^fair/, 'fair'],
  [/^clearsky/, 'clear'],
];

export const skyOf = (weatherCode: string | null): Sky =>
  SKY_BY_WORD.find(([word]) => word.test(weatherCode ?? ''))?.[1] ?? 'unknown';

export const isNight = (weatherCode: string | null): boolean =>
  weatherCode?.endsWith('_night') ?? false;

/** The skies that can be chosen by hand. */
export const COMMON_WEATHER_CODES = [
  'clearsky_day',
  'partlycloudy_day',
  'cloudy',
  'fog',
  'rain',
  'sleet',
  'snow',
  'rainandthunder',
] as const;

const COMMON_CODE_BY_SKY: Record<Sky, (typeof COMMON_WEATHER_CODES)[number] | null> = {
  clear: 'clearsky_day',
  fair: 'clearsky_day',
  partlyCloudy: 'partlycloudy_day',
  cloudy: 'cloudy',
  fog: 'fog',
  lightRain: 'rain',
  rain: 'rain',
  heavyRain: 'rain',
  showers: 'rain',
  sleet: 'sleet',
  lightSnow: 'snow',
  snow: 'snow',
  heavySnow: 'snow',
  thunder: 'rainandthunder',
  unknown: null,
};

/** Maps `weatherCode` to its category in `COMMON_WEATHER_CODES`, or to null if it is unknown. */
export const getCommonWeatherCode = (weatherCode: string) => COMMON_CODE_BY_SKY[skyOf(weatherCode)];
