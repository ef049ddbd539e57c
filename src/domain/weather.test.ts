import { expect, test } from 'vitest';

import { skyOf } from './weather';

test.each([
  ['partlycloudy_polartwilight', 'partlyCloudy'],
  ['cloudy', 'cloudy'],
  ['lightrainshowers_night', 'showers'],
  ['heavysnowshowers_day', 'heavySnow'],
  ['lightssleetshowersandthunder_day', 'thunder'],
  ['sandstorm', 'unknown'],
  [null, 'unknown'],
])('%s is %s', (code, sky) => {
  expect(skyOf(code)).toBe(sky);
});
