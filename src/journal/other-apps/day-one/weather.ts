/** Day One has used several weather services with different vocabularies. The first match wins. */
const WEATHER_CODE_RULES: readonly [pattern: RegExp, weatherCode: string][] = [
  [/thunder|t-?storm|lightning/, 'rainandthunder'],
  [/sleet|hail|freezing.(rain|drizzle)|wintry|rain.*snow|snow.*rain/, 'sleet'],
  [/heavy.snow|blizzard/, 'heavysnow'],
  [/light.snow|flurries/, 'lightsnow'],
  [/snow/, 'snow'],
  [/heavy.rain/, 'heavyrain'],
  [/light.rain|drizzle/, 'lightrain'],
  [/shower/, 'rainshowers_day'],
  [/rain/, 'rain'],
  [/fog|mist|haz[ey]/, 'fog'],
  [/partly|scattered.clouds/, 'partlycloudy_day'],
  [/fair|mostly.(clear|sunny)|few.clouds/, 'fair_day'],
  [/cloud|overcast/, 'cloudy'],
  [/clear|sunny/, 'clearsky_day'],
];

/** Maps a Day One weather code or description to a MET Norway symbol code, or to null. */
export function mapWeatherCode(condition: string): string | null {
  const normalized = condition.toLowerCase();
  const rule = WEATHER_CODE_RULES.find(([pattern]) => pattern.test(normalized));
  if (!rule) return null;
  const [, weatherCode] = rule;
  return normalized.includes('night') ? weatherCode.replace('_day', '_night') : weatherCode;
}
