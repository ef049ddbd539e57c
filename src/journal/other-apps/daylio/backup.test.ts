import { inspect } from 'node:util';
import { attempt } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
  buildDaylioBackup,
  buildDaylioCsv,
  buildDaylioEntry,
} from '../../../../test/support/other-apps';
import { parseDaylioBackup } from './backup';
import { parseDaylioCsv } from './csv';

const parseEntries = (entries, fields?) =>
  parseDaylioBackup(buildDaylioBackup(entries, fields), 'Asia/Tokyo');

test('the date fields take precedence over datetime, and month is zero-based', () => {
  const { entries } = parseEntries([buildDaylioEntry({ month: 0, day: 1, hour: 0, datetime: 5 })]);
  expect(entries[0].fields).toMatchObject({
    dayKey: '2024-01-01',
    createdAt: '2023-12-31T23:15:00.000Z',
    utcOffsetMin: 60,
  });
});

test.each([
  [1, 1],
  [9, 5],
  [77, null],
])('mood id %i resolves through its mood group to %s', (moodId, expected) => {
  const customMoods = [
    { id: 1, mood_group_id: 5 },
    { id: 9, mood_group_id: 1 },
  ];
  const { entries } = parseEntries([buildDaylioEntry({ mood: moodId })], { customMoods });
  expect(entries[0].fields.mood).toBe(expected);
});

test('the note joins the title, the text and the activities', () => {
  const entry = buildDaylioEntry({ note_title: 'Été 🌿', note: 'One<br>Two', tags: [7, 3] });
  const tags = [
    { id: 3, name: 'swim' },
    { id: 7, name: 'family' },
  ];
  expect(parseEntries([entry], { tags }).entries[0].fields.note).toBe(
    'Été 🌿\n\nOne\nTwo\n\nfamily · swim',
  );
});

test('photo assets are kept and audio assets are reported', () => {
  const assets = [
    { id: 1, type: 1, checksum: 'a' },
    { id: 2, type: 2, checksum: 'b' },
  ];
  const parsed = parseEntries([buildDaylioEntry({ assets: [1, 2] })], { assets });
  expect(parsed).toMatchObject({ entries: [{ photoChecksums: ['a'] }], omissions: ['audio'] });
});

test('an entry with an invalid date is reported', () => {
  expect(parseEntries([buildDaylioEntry({ month: 12 })])).toEqual({
    entries: [],
    omissions: ['unreadableEntry'],
  });
});

test.each([
  ['different', 2],
  ['equal', 1],
])('two entries of one minute with %s datetimes get the same keys as in the CSV', (_, datetime) => {
  const getKeysAndNotes = ({ entries }) => entries.map(({ key, fields }) => [key, fields.note]);
  const rowPrefix = '2024-03-05,5 March,Tuesday,8:15 pm,good,,,';
  const fromCsv = parseDaylioCsv(
    buildDaylioCsv([`${rowPrefix}Later`, `${rowPrefix}Earlier`]),
    'UTC',
  );
  const fromBackup = parseEntries([
    buildDaylioEntry({ note: 'Later', datetime }),
    buildDaylioEntry({ note: 'Earlier', datetime: 1 }),
  ]);

  const expected = [
    ['daylio/2024-03-05/1215/0', 'Earlier'],
    ['daylio/2024-03-05/1215/1', 'Later'],
  ];
  expect(getKeysAndNotes(fromBackup)).toEqual(expected);
  expect(getKeysAndNotes(fromCsv)).toEqual(expected);
});

test('the PIN is not in the result', () => {
  expect(JSON.stringify(parseEntries([buildDaylioEntry()], { pin: '739154' }))).not.toContain(
    '739154',
  );
});

test('the PIN is not in a parse error', () => {
  const [error] = attempt(() => parseDaylioBackup(btoa('{"pin":x739154}'), 'UTC'));
  expect(error.reason).toBe('exportDamaged');
  expect(inspect(error)).not.toContain('739154');
});
