import { beforeAll, expect, test } from 'vitest';

import { excerpt, searchTerms } from '@/domain/search-text';

import { newJournal, seedEntries, type TestJournal } from '../../../test/support/journal';
import { FROM_NEWEST } from './pages';
import { searchEntries } from './search';

const NOTES = {
  cafe: 'Café by the harbour',
  japanese: '雨の日。ガラスの窓',
  crow: 'カラスを見た',
  arabic: 'يَوْم هادئ في الحديقة',
  percent: 'Gave 100% today',
  underscore: 'named it snake_case in C:\\notes',
  quotes: 'She said “salt AND pepper”, didn’t she',
  german: 'Große Straße in İstanbul',
  greek: 'ΟΔΟΣ',
};

let journal: TestJournal;
beforeAll(async () => {
  journal = await newJournal();
  await seedEntries(journal, [
    ...Object.entries(NOTES).map(([id, note]) => ({ id, note, dayKey: '2026-05-01' })),
    { id: 'place', dayKey: '2026-06-01', placeName: 'Tromsø', note: 'Harbour lights', mood: 5 },
  ]);
});

async function found(query: string, moods = []) {
  const { entries } = await searchEntries(
    journal,
    { terms: searchTerms(query), moods },
    FROM_NEWEST,
  );
  return entries.map((entry) => entry.id);
}

test.each([
  ['cafe', ['cafe']],
  ['CAFE\u0301', ['cafe']],
  ['arbo', ['place', 'cafe']],
  ['  harbour   tromso ', ['place']],
  ['雨', ['japanese']],
  ['ｶﾞﾗｽ', ['japanese']],
  ['カ', ['crow']],
  ['يوم', ['arabic']],
  ['ح', ['arabic']],
  ['%', ['percent']],
  ['_', ['underscore']],
  ['\\', ['underscore']],
  ['"salt', ['quotes']],
  ["didn't", ['quotes']],
  ['AND', ['quotes']],
  ['cafe AND harbour', []],
  ["' or 1=1 --", []],
  ['strasse istanbul', ['german']],
  ['οδός', ['greek']],
])('%j finds %j', async (query, ids) => {
  expect(await found(query)).toEqual(ids);
});

test('moods narrow a search, or make one by themselves', async () => {
  expect(await found('harbour', [3])).toEqual(['cafe']);
  expect(await found('', [1, 5])).toEqual(['place']);
});

test('the excerpt starts shortly before the match', () => {
  const note = 'Morning\nWe walked the whole length of the pier to the little café at its end';
  expect(excerpt(note, ['cafe'])).toBe('…little café at its end');
  expect(excerpt(note, ['walked'])).toMatch(/^We walked/);
  expect(excerpt(note, ['oslo'])).toBeUndefined();
});
