import type { WeatherProvider } from '@/device/weather';

/** Gives one fixed record for any place and time, with no network. */
export const localWeather: WeatherProvider = {
  getWeather: async () => ({
    time: '2026-06-03T12:00:00Z',
    tempC: 17.4,
    weatherCode: 'partlycloudy_day',
  }),
};
