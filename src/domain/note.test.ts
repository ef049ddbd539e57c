import { expect, test } from 'vitest';

import { firstLine, noteLength } from './note';

test.each(['👨‍👩‍👧‍👦', '🇳🇴', 'e\u0301', '👍🏽', '\r\n'])('%j is one character', (text) => {
  expect(noteLength(text)).toBe(1);
});

test('the first line is the first that says something', () => {
  expect(firstLine('\n  \n  Harbour\r\nThen home')).toBe('Harbour');
  expect(firstLine(' \n')).toBe('');
});
