import { statSync } from 'node:fs';
import { expect, test } from 'vitest';

import { distanceKm } from '@/domain/coordinates';

import { townsNear } from './gazetteer';

test.each([
  ['Oslo', 59.927, 10.7],
  ['São Paulo', -23.587, -46.657],
  ['Kyoto', 35.039, 135.729],
  ['Ushuaia', -54.8, -68.3],
  ['Macapá', 0, -51.078],
])('%s is found from a spot within it', async (name, lat, lon) => {
  expect((await townsNear({ lat, lon }))[0]).toBe(name);
});

test.each([
  [-48.9, -123.4],
  [90, 0],
  [-90, 180],
])('there is no town near %d, %d', async (lat, lon) => {
  expect(await townsNear({ lat, lon })).toEqual([]);
});

test('distance is measured across the date line', () => {
  expect(distanceKm({ lat: 0, lon: 179.95 }, { lat: 0, lon: -179.95 })).toBeCloseTo(11.12);
});

test('the whole world fits in 4 MB', () => {
  expect(statSync('src/journal/places/towns.json').size).toBeLessThan(4_000_000);
});
