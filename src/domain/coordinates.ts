export interface Coordinates {
  lat: number;
  lon: number;
}

export const KM_PER_DEGREE = 111.2;

/** Adding 0 turns -0 into 0. */
const twoDecimals = (degrees: number) => Math.round(degrees * 100) / 100 + 0;

/** About a kilometre: the finest position that is ever stored or passed on. */
export const coarsen = ({ lat, lon }: Coordinates): Coordinates => ({
  lat: twoDecimals(lat),
  lon: twoDecimals(lon),
});

/** Treats the earth as flat, which holds over the few kilometres between towns. */
export function distanceKm(from: Coordinates, to: Coordinates): number {
  const degreesEast = ((to.lon - from.lon + 540) % 360) - 180;
  const east = degreesEast * Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(to.lat - from.lat, east) * KM_PER_DEGREE;
}
