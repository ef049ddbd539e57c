interface WeatherRecord {
  /** ISO 8601. */
  time: string;
  tempC: number;
  /** A MET Norway symbol code, such as `partlycloudy_day`. */
  weatherCode: string;
}

export interface WeatherProvider {
  /**
   * Gets coordinates rounded to two decimals and the ISO time of capture. Rejects with
   * `WeatherRefusedError` when asking again cannot help; any other rejection counts as transient.
   */
  getWeather(lat: number, lon: number, time: string): Promise<WeatherRecord>;
}

export class WeatherRefusedError extends Error {
  override name = 'WeatherRefusedError';
}
