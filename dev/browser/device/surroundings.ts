import { delay } from 'es-toolkit';
import type { Location } from '@/device/location';
import { WeatherRefusedError, type WeatherProvider } from '@/device/weather';
import { AREZZO } from '../../stand-ins/arezzo';
import { localWeather } from '../../weather';
import { answerOf, observed, standIns } from './state';

export const location: Location = {
  requestPermission: async () => standIns.get().location !== 'refused',

  async currentPosition() {
    if ((await answerOf('location')) === 'refused') throw new Error('Location was refused');
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (state !== 'granted') return AREZZO;
    const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject),
    );
    return { lat: coords.latitude, lon: coords.longitude };
  },
};

export const weather: WeatherProvider = {
  async getWeather(lat, lon, time) {
    observed.set({ weatherRequests: [...observed.get().weatherRequests, { lat, lon, time }] });
    const answer = await answerOf('weather');
    if (answer === 'fails' || !navigator.onLine) throw new Error('The weather is out of reach');
    if (answer === 'refuses') throw new WeatherRefusedError('The provider refused');
    if (answer === 'slow') await delay(3000);
    return localWeather.getWeather(lat, lon, time);
  },
};
