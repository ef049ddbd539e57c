import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { convertHtmlToText } from './html';
import { convertMarkdownToText } from './markdown';
import { buildNote } from './note';

const MARKUP_LIKE_TEXTS = [
  'a < b',
  'a<b and c>d',
  'Love you <3',
  '2*3*4',
  '2 * 3 * 4',
  'd**n it, d**n it',
  'snake_case and more_snake_case',
  '<sigh> Monday </sigh>',
  '<script>alert(1)</script>',
  '<!-- not a comment -->',
  '[Mum]: hello',
  '[sic]',
  '~5 km in 30~40 minutes',
  '#1 fan',
  '>5 km today',
  '>_<',
  'R&D, fish &chips, ?a=1&copy=2',
  'https://example.org/a_b_c',
  '<me@example.org>',
  'C:\\Users\\me',
  '1984. What a year',
  'one\ntwo\n\nthree',
  '雨の日 👨‍👩‍👧',
];

const sentence = fc
  .array(fc.stringMatching(/^[!-~]{1,8}$/), { minLength: 1 })
  .map((words) => words.join(' '));

describe('Markdown', () => {
  test.each(MARKUP_LIKE_TEXTS)('preserves the literal text %j', (text) => {
    expect(convertMarkdownToText(text)).toBe(text);
  });

  test.each([
    ['# Title\nText', 'Title\n\nText'],
    ['**Bold**, *slanted*, ***both***, ~~gone~~, `a*b`', 'Bold, slanted, both, gone, a*b'],
    ['これは**太字**です', 'これは太字です'],
    ['Done\\. Well\\-earned \\(really\\)\\!', 'Done. Well-earned (really)!'],
    ['https://example\\.org/a\\_b', 'https://example.org/a_b'],
    ['> Quoted\n> words', 'Quoted\nwords'],
    ['- One\n  - Inner\n- Two', '• One\n  • Inner\n• Two'],
    ['- [x] Packed\n- [ ] Left', '✓ Packed\n☐ Left'],
    ['- One\n\n- [ ] Two', '• One\n☐ Two'],
    ['~~~ What a day\nWe swam.', 'What a day\nWe swam.'],
    ['3. Three\n7. Seven', '3. Three\n7. Seven'],
    ['    Indented\\.', 'Indented.'],
    ['```\nlet a_b = *c;\n```', 'let a_b = *c;'],
    ['|**a**|b|\n|-|-|\n|1|2|3|', '|a|b|\n|-|-|\n|1|2|3|'],
    ['[The map](https://example.org)', 'The map (https://example.org)'],
    ['[Yesterday](dayone://view?entryId=1)', 'Yesterday'],
    ['A\n\n![](dayone-moment://A1)\n\n![](dayone-moment:/video/B2)\n\nB', 'A\n\nB'],
  ])('converts %j', (source, expected) => {
    expect(convertMarkdownToText(source)).toBe(expected);
  });

  test('round-trips any text whose punctuation is escaped', () => {
    fc.assert(
      fc.property(sentence, (text) => {
        expect(convertMarkdownToText(text.replace(/[^a-z\d ]/gi, '\\$&'))).toBe(text);
      }),
    );
  });
});

describe('HTML', () => {
  test.each(MARKUP_LIKE_TEXTS)('preserves the literal text %j', (text) => {
    expect(convertHtmlToText(text)).toBe(text);
  });

  test.each([
    ['One<br><br><BR />Two', 'One\n\n\nTwo'],
    ['<b>Bold</b> <span style="a > b">and</span> <font color=red>red</font>', 'Bold and red'],
    ['<p>One</p><p>Two</p>', 'One\nTwo'],
    ['Thanks:<ol><li>Sun</li><li><p>Tea</p></li></ol>End', 'Thanks:\n1. Sun\n2. Tea\nEnd'],
    ['<ul><li>One<ul><li>Inner</li></ul></li></ul>', '• One\n  • Inner'],
    ['&lt;b&gt; &amp;lt; caf&eacute;&nbsp;&#128512;', '<b> &lt; café 😀'],
    [
      '<a href="https://example.org?a&amp;b">The <i>map</i></a>',
      'The map (https://example.org?a&b)',
    ],
  ])('converts %j', (html, expected) => {
    expect(convertHtmlToText(html).trim()).toBe(expected);
  });

  test('round-trips any entity-escaped text', () => {
    fc.assert(
      fc.property(sentence, (text) => {
        expect(convertHtmlToText(text.replaceAll('&', '&amp;').replaceAll('<', '&lt;'))).toBe(text);
      }),
    );
  });
});

describe('buildNote', () => {
  test('appends the tags as a last line', () => {
    expect(buildNote(['', 'Text'], ['work ', '', ' good meal'])).toBe('Text\n\nwork · good meal');
  });

  test('removes control characters and normalises line endings', () => {
    expect(buildNote(['One\0 \r\nTwo\n'], [])).toBe('One\nTwo');
  });
});
