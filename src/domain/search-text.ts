import { graphemeSegments } from 'unicode-segmenter/grapheme';

/**
 * Marks that people leave out when they search: accents, Hebrew points, Arabic vowels and
 * stretching, and emoji variation. Japanese voicing and Indic vowel signs change the word, and stay.
 */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0670\ufe0f]|\u0640/g;

/** Letters and signs that Unicode does not decompose, but keyboards spell another way. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** The form in which text is searched. Entries store it, so a change here needs a migration. */
const foldForSearch = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter)
    .normalize('NFC');

export const searchTextOf = (entry: { note: string; placeName: string | null }): string =>
  foldForSearch(`${entry.note}\n${entry.placeName ?? ''}`);

/** An entry matches when it holds all of these. No character or word has a special meaning. */
export const searchTerms = (query: string): string[] => [
  ...new Set(foldForSearch(query).match(/\S+/g)),
];

const CHARACTERS_BEFORE_MATCH = 10;

/** The first line of a note that holds a term, cut so that a narrow row still shows the match. */
export function excerpt(note: string, terms: readonly string[]): string | undefined {
  for (const line of note.split('\n').map((each) => each.trim())) {
    const folded = foldForSearch(line);
    const matchAt = terms.map((term) => folded.indexOf(term)).find((index) => index >= 0);
    if (matchAt === undefined) continue;
    if (matchAt <= 2 * CHARACTERS_BEFORE_MATCH) return line;

    let foldedLength = 0;
    for (const { segment, index } of graphemeSegments(line)) {
      if (foldedLength >= matchAt - CHARACTERS_BEFORE_MATCH)
        return `…${line.slice(index).replace(/^\S{0,8}\s/, '')}`;
      foldedLength += foldForSearch(segment).length;
    }
  }
  return undefined;
}
