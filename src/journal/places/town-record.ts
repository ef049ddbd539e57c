import type { Coordinates } from '@/domain/coordinates';

// The gazetteer holds one string per degree of latitude, so a look-up decodes two at most. A town
// is nine base-36 digits and its name. The strings are ASCII, which Hermes stores at a byte each.

export interface Town extends Coordinates {
  name: string;
  /** The square root of the population, which grows as a town's radius does. */
  size: number;
}

export const TOWN_SEPARATOR = '|';

export const bandOf = (lat: number): number => Math.floor(lat + 90);

const digits = (value: number, width: number) => value.toString(36).padStart(width, '0');

export function encodeTown({ name, lat, lon, size }: Town): string {
  return (
    digits(Math.round((lat + 90 - bandOf(lat)) * 1000), 2) +
    digits(Math.round((lon + 180) * 1000), 4) +
    digits(Math.round(size), 3) +
    name.replace(/[^ -~]+|[%|]/g, encodeURIComponent)
  );
}

export const decodePosition = (record: string, band: number): Coordinates => ({
  lat: band - 90 + parseInt(record.slice(0, 2), 36) / 1000,
  lon: parseInt(record.slice(2, 6), 36) / 1000 - 180,
});

export const decodeSize = (record: string): number => parseInt(record.slice(6, 9), 36);

export const decodeName = (record: string): string => decodeURIComponent(record.slice(9));
