import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { addDays, dayToDate } from '@/domain/days';
import { minuteOfEntry } from '@/domain/entry';

import { buildDaylioCsv } from '../../../../test/support/other-apps';
import { parseDaylioCsv } from './csv';

/** Returns the entries in file order. */
const parseEntries = (csv: string) => parseDaylioCsv(csv, 'Europe/Rome').entries.reverse();
const parseDays = (csv: string) => parseEntries(csv).map(({ fields }) => fields.dayKey);

/** Each argument has the `full_date`, `date` and `weekday` cells of one row. */
const buildCsvWithDates = (...dateCells: string[]) =>
  buildDaylioCsv(dateCells.map((cells) => `${cells},20:15,good,,,`));

const ORIGINAL_CSV = buildDaylioCsv([
  '2024-03-05,5 March,Tuesday,20:15,rad,work | good meal,Title,"Said ""yes""<br>Then\nleft"',
  '2024-02-01,1 February,Thursday,08:00,awful,,,',
]);

test('parses the day, time, mood and note', () => {
  expect(parseEntries(ORIGINAL_CSV).map(({ fields }) => fields)).toMatchObject([
    {
      dayKey: '2024-03-05',
      createdAt: '2024-03-05T19:15:00.000Z',
      mood: 5,
      note: 'Title\n\nSaid "yes"\nThen\nleft\n\nwork · good meal',
    },
    { dayKey: '2024-02-01', mood: 1, note: '' },
  ]);
});

test.each([
  ['semicolons', (csv) => csv.replaceAll(',', ';')],
  ['tabs', (csv) => csv.replaceAll(',', '\t')],
  ['a space after each comma', (csv) => csv.replaceAll(',', ', ')],
  ['CRLF line endings', (csv) => csv.replaceAll('\n', '\r\n')],
  ['mixed line endings', (csv) => csv.replace('\n', '\r')],
  ['a title', (csv) => `sep=,\nMy moods,,\n\n${csv}`],
  ['empty rows', (csv) => `${csv.replace('\n', '\n \n')}\n,,,,,,,\n`],
  ['respelled headings', (csv) => csv.replace('full_date', '"Full Date "').replace('mood', 'MOOD')],
  ['serial dates', (csv) => csv.replace('2024-03-05', '45356').replace('2024-02-01', '45323')],
  ['month names', (csv) => csv.replace('2024-03-05', '5-Mar-24').replace('2024-02-01', '1-Feb-24')],
])('a file saved again with %s gives the same entries', (_, transformCsv) => {
  expect(parseEntries(transformCsv(ORIGINAL_CSV))).toEqual(parseEntries(ORIGINAL_CSV));
});

test('columns are read by name, including scales', () => {
  const [entry] = parseEntries(
    'note,scales,activities,mood,time,full_date\nHi,Stress 3/5,run,meh,9:00,2024-03-05',
  );
  expect(entry.fields.note).toBe('Hi\n\nrun · Stress 3/5');
});

test('unknown mood names become custom moods, with one spelling each', () => {
  const names = ['Good ', 'Fatigué ', 'fatigue\u0301', 'constructor', ''];
  const entries = parseEntries(buildDaylioCsv(names.map((name) => `2024-03-05,,,9:00,${name},,,`)));
  const moods = entries.map(({ fields, customMood }) => customMood ?? fields.mood);
  expect(moods).toEqual([4, 'Fatigué', 'Fatigué', 'constructor', null]);
});

test.each([
  ['12:00 AM', 0],
  ['12:28 pm', 12 * 60 + 28],
  ['6:50:00 PM', 18 * 60 + 50],
  ['6:50\u202fp. m.', 18 * 60 + 50],
  ['午後6:50', 18 * 60 + 50],
  ['18.50', 18 * 60 + 50],
  // Daylight saving skipped this time in Rome, but the entry may come from another zone.
  ['02:30', 2 * 60 + 30],
])('parses the time %s', (time, expectedMinute) => {
  const [{ fields }] = parseEntries(buildDaylioCsv([`2024-03-31,,,${time},good,,,`]));
  expect(minuteOfEntry(fields, 'Asia/Tokyo')).toBe(expectedMinute);
});

describe('the order of day and month', () => {
  test.each([
    ['a first field over 12', ['01/02/2024,,', '13/01/2024,,'], ['2024-02-01', '2024-01-13']],
    ['a second field over 12', ['1/2/2024,,', '12/31/2023,,'], ['2024-01-02', '2023-12-31']],
    ['the date column', ['01.02.24,1. Februar,'], ['2024-02-01']],
    ['the weekday column', ['01/02/2024,,Tuesday'], ['2024-01-02']],
    [
      'a translated weekday',
      ['08/02/2024,,jeudi', '01/02/2024,,jeudi'],
      ['2024-02-08', '2024-02-01'],
    ],
    ['equal fields', ['03/03/2024,,'], ['2024-03-03']],
  ])('is inferred from %s', (_, dateCells, expectedDays) => {
    expect(parseDays(buildCsvWithDates(...dateCells))).toEqual(expectedDays);
  });

  test('is correct or reported as ambiguous, for any locale and any remaining columns', () => {
    const locale = fc.constantFrom('en-GB', 'en-US', 'de-DE', 'fr-FR', 'ja-JP', 'nl-NL');
    const day = fc.nat(4000).map((offset) => addDays('2015-01-01', offset));
    const scenario = fc.record({
      days: fc.array(day, { minLength: 1, maxLength: 3 }),
      appLocale: locale,
      spreadsheetLocale: locale,
      year: fc.constantFrom('numeric', '2-digit'),
      hasDate: fc.boolean(),
      hasWeekday: fc.boolean(),
    });
    const formatDay = (dayKey, tag, options) =>
      dayToDate(dayKey).toLocaleDateString(tag, { ...options, timeZone: 'UTC' });

    const property = fc.property(
      scenario,
      ({ days, appLocale, spreadsheetLocale, year, hasDate, hasWeekday }) => {
        const dateCells = days.map((dayKey) =>
          [
            formatDay(dayKey, spreadsheetLocale, { year, month: 'numeric', day: 'numeric' }),
            hasDate ? formatDay(dayKey, appLocale, { month: 'long', day: 'numeric' }) : '',
            hasWeekday ? formatDay(dayKey, appLocale, { weekday: 'long' }) : '',
          ].join(),
        );
        const [error, actualDays] = attempt(() => parseDays(buildCsvWithDates(...dateCells)));
        if (error) expect(error.reason).toBe('csvDateOrder');
        else expect(actualDays).toEqual(days);
      },
    );
    fc.assert(property, { numRuns: 500 });
  });
});

test.each([
  [
    'csvDateOrder',
    { row: 3, value: '01/02/2024' },
    buildCsvWithDates('03/03/2024,,', '01/02/2024,,'),
  ],
  [
    'csvDateConflict',
    { row: 3, value: '01/14/2024' },
    buildCsvWithDates('13/01/2024,,', '01/14/2024,,'),
  ],
  [
    'csvDateConflict',
    { row: 2, value: '2024-01-02' },
    buildCsvWithDates('2024-01-02,1 February,Thursday'),
  ],
  ['csvDate', { row: 4, value: '2024-02-30' }, `Title\n\n${buildCsvWithDates('2024-02-30,,')}`],
  ['csvDate', { row: 4, value: '' }, `${ORIGINAL_CSV}\n,,,,,,,A note without a date`],
  ['csvTime', { row: 3, value: '25:00' }, ORIGINAL_CSV.replace('08:00', '25:00')],
  ['csvTime', { row: 3, value: '8:00 ip.' }, ORIGINAL_CSV.replace('08:00', '8:00 ip.')],
  ['csvRow', { row: 3 }, `${ORIGINAL_CSV}Unquoted, with a comma`],
  ['csvRow', { row: 3 }, `${ORIGINAL_CSV}"Unterminated`],
  ['csvColumn', { column: 'time' }, ORIGINAL_CSV.replace('time', 'hour')],
])('rejects with %s and details %j', (reason, details, csv) => {
  const [error] = attempt(() => parseEntries(csv));
  expect(error).toMatchObject({ reason, details });
});
