import { expect, test, vi } from 'vitest';

import { loadAdapter } from './phone';

test.each([
  ['en-US', 1, { locales: ['en-US'], firstWeekday: 0, tempUnit: 'F' }],
  ['en-US-u-fw-mon-mu-celsius', 2, { locales: ['en-US'], firstWeekday: 1, tempUnit: 'C' }],
  ['en-US-u-mu-fahrenhe', 7, { locales: ['en-US'], firstWeekday: 6, tempUnit: 'F' }],
])('the region of %s', async (languageTag, firstWeekday, expected) => {
  const { system } = await loadAdapter('system', 'android', {
    'expo-crypto': {},
    'expo-localization': {
      Weekday: { SUNDAY: 1, MONDAY: 2 },
      getLocales: () => [{ languageTag, temperatureUnit: 'fahrenheit' }],
      getCalendars: () => [{ firstWeekday, uses24hourClock: true }],
    },
  });
  expect(system.region()).toEqual({ ...expected, uses24HourClock: true });
});

test('covering again secures a window that Android has made anew', async () => {
  const keys = new Set();
  let secure = false;
  const { display } = await loadAdapter('display', 'android', {
    'expo-keep-awake': {},
    'expo-screen-capture': {
      async preventScreenCaptureAsync(key) {
        secure ||= !keys.has(key);
        keys.add(key);
      },
      async allowScreenCaptureAsync(key) {
        keys.delete(key);
        secure &&= keys.size > 0;
      },
    },
  });
  await display.coverInSwitcher(true);
  secure = false;
  await display.coverInSwitcher(true);
  expect(secure).toBe(true);
  await display.coverInSwitcher(false);
  expect(secure).toBe(false);
});

test.each([
  ['granted', { granted: true, canAskAgain: true }, true, 0],
  ['refused for good', { granted: false, canAskAgain: false }, false, 0],
  ['given for one time only', { granted: false, canAskAgain: true }, true, 1],
])('location that was %s', async (_, present, expected, prompts) => {
  const request = vi.fn(async () => ({ granted: true }));
  const { location } = await loadAdapter('location', 'android', {
    'expo-location': {
      getForegroundPermissionsAsync: async () => present,
      requestForegroundPermissionsAsync: request,
    },
  });
  expect(await location.requestPermission()).toBe(expected);
  expect(request).toHaveBeenCalledTimes(prompts);
});
