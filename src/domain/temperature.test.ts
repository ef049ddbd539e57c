import { expect, test } from 'vitest';

import { parseTemperature, wholeDegrees } from './temperature';

test.each([
  ['21', 21],
  ['0', 0],
  ['−3,5', -3.5],
  [' 17.4° ', 17.4],
  ['２４', 24],
  ['', null],
  ['warm', 'invalid'],
  ['1e1', 'invalid'],
  ['75', 'invalid'],
])('%j in Celsius reads as %j', (typed, expected) => {
  expect(parseTemperature(typed, 'C')).toBe(expected);
});

test('every whole Fahrenheit value reads back as it was typed', () => {
  for (let degrees = -130; degrees <= 140; degrees++) {
    expect(wholeDegrees(parseTemperature(String(degrees), 'F') as number, 'F')).toBe(degrees);
  }
});

test('a little below freezing shows as 0, not -0', () => {
  expect(wholeDegrees(-0.3, 'C')).toBe(0);
});
