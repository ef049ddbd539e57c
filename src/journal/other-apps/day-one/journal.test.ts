import { expect, test } from 'vitest';

import { minuteOfEntry } from '@/domain/entry';
import { skyOf } from '@/domain/weather';

import { buildDayOneEntry, buildDayOneJson } from '../../../../test/support/other-apps';
import { parseDayOneJournal } from './journal';

const parseEntry = (entry) => parseDayOneJournal(buildDayOneJson([entry]), 'America/New_York');
const parseFields = (fields) => parseEntry(buildDayOneEntry(1, fields)).entries[0].fields;

test('maps the text, tags, location and weather, and leaves the mood null', () => {
  const fields = parseFields({
    text: '# Harbour\n\nCalm\\.',
    tags: ['sea', 'day off'],
    location: { latitude: 59.9139, longitude: -0.001, localityName: 'Oslo', placeName: '1 Quay' },
    weather: { temperatureCelsius: 0, weatherCode: 'partly-cloudy-night' },
  });

  expect(fields).toEqual({
    dayKey: '2024-03-05',
    createdAt: '2024-03-05T09:30:00.000Z',
    updatedAt: '2024-03-06T10:00:00.000Z',
    utcOffsetMin: 60,
    backfilled: false,
    mood: null,
    note: 'Harbour\n\nCalm.\n\nsea · day off',
    lat: 59.91,
    lon: 0,
    placeName: 'Oslo',
    tempC: 0,
    weatherCode: 'partlycloudy_night',
    contextStatus: 'done',
  });
});

test('a number written as a string is read as a number', () => {
  expect(parseFields({ weather: { temperatureCelsius: '11' } }).tempC).toBe(11);
});

test('an entry without content stays empty', () => {
  const fields = parseFields({ text: undefined, photos: undefined, location: {} });
  expect(fields).toMatchObject({ note: '', placeName: null, contextStatus: 'unavailable' });
});

test.each([
  ['2024-07-16T23:00:00Z', 'Europe/Dublin', '2024-07-17', 0],
  ['2024-01-16T23:00:00Z', 'Europe/Dublin', '2024-01-16', 23 * 60],
  ['2024-01-01T03:00:00Z', 'America/Los_Angeles', '2023-12-31', 19 * 60],
  ['2024-01-01T20:00:00Z', 'GMT+0530', '2024-01-02', 90],
  ['2024-01-01T02:00:00Z', 'GMT-0330', '2023-12-31', 22 * 60 + 30],
  ['2099-01-01T12:00:00Z', 'UTC', '2099-01-01', 12 * 60],
])('%s in %s is on %s at minute %i', (creationDate, timeZone, expectedDay, expectedMinute) => {
  const fields = parseFields({ creationDate, timeZone });
  expect(fields.dayKey).toBe(expectedDay);
  expect(minuteOfEntry(fields, 'Asia/Tokyo')).toBe(expectedMinute);
});

test('an all-day entry has no time', () => {
  expect(minuteOfEntry(parseFields({ isAllDay: true }), 'UTC')).toBeNull();
});

test("an unknown time zone falls back to the location's", () => {
  const fields = parseFields({
    timeZone: 'Mars/Olympus',
    location: { timeZoneName: 'Asia/Tokyo' },
  });
  expect(fields.utcOffsetMin).toBe(540);
});

test("falling back to the device's time zone is reported", () => {
  const parsed = parseEntry(buildDayOneEntry(1, { timeZone: 'Mars/Olympus' }));
  expect(parsed).toMatchObject({
    entries: [{ fields: { utcOffsetMin: -300 } }],
    omissions: ['timeZone'],
  });
});

test.each([
  ['clear', 'clear'],
  ['mostly-cloudy-night', 'cloudy'],
  ['chance-rain', 'rain'],
  ['snow-showers', 'snow'],
  ['freezing-rain', 'sleet'],
  ['tstorm', 'thunder'],
  ['hazy-night', 'fog'],
  ['wind', 'unknown'],
])('weather code %s maps to %s', (weatherCode, expected) => {
  expect(skyOf(parseFields({ weather: { weatherCode } }).weatherCode)).toBe(expected);
});

test('photos are sorted by orderInEntry', () => {
  const entry = buildDayOneEntry(1, {}, ['a', 'b', 'c']);
  entry.photos.reverse();
  expect(parseEntry(entry).entries[0].photoChecksums).toEqual(['a', 'b', 'c']);
});

test('each unsupported or missing medium is reported once, whether listed, linked or both', () => {
  const text = ['/IDa', '/MISSING', 'video/V', 'audio/A']
    .map((id) => `![](dayone-moment:/${id})`)
    .join('');
  const { omissions } = parseEntry(
    buildDayOneEntry(1, { text, videos: [{}], pdfAttachments: [{}] }, ['a']),
  );
  expect(omissions).toEqual(['missingPhoto', 'video', 'audio', 'attachment']);
});

test('an entry with an invalid date is reported', () => {
  const parsed = parseEntry(buildDayOneEntry(1, { creationDate: '2024-02-30T00:00:00Z' }));
  expect(parsed).toEqual({ entries: [], omissions: ['unreadableEntry'] });
});

test('truncated JSON is rejected', () => {
  const json = buildDayOneJson([buildDayOneEntry(1)]).slice(0, -9);
  expect(() => parseDayOneJournal(json, 'UTC')).toThrow('exportDamaged');
});
