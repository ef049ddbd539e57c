import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { skyOf } from '@/domain/weather';
import en from '@/i18n/catalogues/en.json';
import { townsNear } from '@/journal/places/gazetteer';

import { getSamplePath } from './samples-dir';

const linesOf = (name: string) =>
  readFileSync(getSamplePath(name), 'utf8').split('\n').filter(Boolean);

test('at least 40 of the 42 spots get the right place', async () => {
  const spots = linesOf('places.tsv').slice(1);
  const wrong = [];
  for (const [spot, lat, lon, names] of spots.map((line) => line.split('\t'))) {
    const [town] = await townsNear({ lat: Number(lat), lon: Number(lon) });
    const right = names ? new RegExp(`^(City of )?(${names})`).test(town) : town === undefined;
    if (!right) wrong.push(`${spot}: ${town}`);
  }
  expect(spots).toHaveLength(42);
  expect(wrong.length, wrong.join('\n')).toBeLessThanOrEqual(2);
});

test('each of the 83 weather codes has a sky, and so an icon and a name', () => {
  const codes = linesOf('weather-codes.txt');
  expect(codes).toHaveLength(83);
  expect(codes.filter((code) => skyOf(code) === 'unknown' || !en.context.sky[skyOf(code)])).toEqual(
    [],
  );
});
