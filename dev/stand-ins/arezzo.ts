import type { Coordinates } from '@/domain/coordinates';

/** Where a device with no position of its own stands. */
export const AREZZO: Coordinates = { lat: 43.46276, lon: 11.88068 };
