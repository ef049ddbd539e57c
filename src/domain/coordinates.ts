import { round } from 'es-toolkit/math';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** Two decimals, about a kilometre: the finest position that is ever stored or passed on. */
export function coarsen({ lat, lon }: Coordinates): Coordinates {
  // Adding 0 turns -0 into 0.
  return { lat: round(lat, 2) + 0, lon: round(lon, 2) + 0 };
}
