import { withTimeout } from 'es-toolkit/promise/withTimeout';

import type { Location } from '@/device/location';
import { WeatherRefusedError, type WeatherProvider } from '@/device/weather';
import { coarsen, type Coordinates } from '@/domain/coordinates';
import type { Context } from '@/domain/entry';

import { trackPrompt } from '../owner';
import { townsNear } from '../places/gazetteer';

const POSITION_TIMEOUT_MS = 10_000;
const WEATHER_TIMEOUT_MS = 8_000;
const WEATHER_ATTEMPTS = 2;

/** Null when the user refuses or no fix comes in time. The exact fix never leaves this function. */
export async function askPlace(location: Location) {
  try {
    if (!(await trackPrompt(() => location.requestPermission()))) return null;
    const fix = await withTimeout(() => location.currentPosition(), POSITION_TIMEOUT_MS);
    const [placeName = null] = await townsNear(fix).catch(() => []);
    return { ...coarsen(fix), placeName };
  } catch {
    return null;
  }
}

/** Gives nothing when it is worth asking again later. */
export async function askWeather(
  provider: WeatherProvider,
  position: Coordinates,
  time: string,
): Promise<Partial<Context>> {
  // A restored backup can hold finer coordinates than the app itself stores.
  const { lat, lon } = coarsen(position);
  for (let attempt = 0; attempt < WEATHER_ATTEMPTS; attempt++) {
    try {
      const record = await withTimeout(
        () => provider.getWeather(lat, lon, time),
        WEATHER_TIMEOUT_MS,
      );
      return { tempC: record.tempC, weatherCode: record.weatherCode, contextStatus: 'done' };
    } catch (error) {
      if (error instanceof WeatherRefusedError) return { contextStatus: 'unavailable' };
    }
  }
  return {};
}
