import { distanceKm, KM_PER_DEGREE, type Coordinates } from '@/domain/coordinates';

import { bandOf, decodeName, decodePosition, decodeSize, TOWN_SEPARATOR } from './town-record';

const REACH_KM = 30;

export async function loadGazetteer(): Promise<readonly string[]> {
  return (await import('./towns.json')).default.bands;
}

/**
 * The towns within reach, likeliest first. Distance is weighed against a town's size, or the edge
 * of a city would belong to the suburb next door.
 */
export async function townsNear(position: Coordinates): Promise<string[]> {
  const bands = await loadGazetteer();
  const reach = REACH_KM / KM_PER_DEGREE;
  const towns: { name: string; remoteness: number }[] = [];
  for (let band = bandOf(position.lat - reach); band <= bandOf(position.lat + reach); band++) {
    for (const record of bands[band]?.split(TOWN_SEPARATOR) ?? []) {
      const km = distanceKm(position, decodePosition(record, band));
      if (km <= REACH_KM)
        towns.push({ name: decodeName(record), remoteness: km / decodeSize(record) });
    }
  }
  towns.sort((a, b) => a.remoteness - b.remoteness);
  return [...new Set(towns.map((town) => town.name))];
}
