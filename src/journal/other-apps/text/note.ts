/** Control characters, and the U+FFFC that Apple's editors insert for an attachment. */
const NON_PRINTABLE_PATTERN = /[\0-\x08\x0e-\x1f\ufffc]/g;

const normalizeText = (text: string) =>
  text
    .replace(NON_PRINTABLE_PATTERN, '')
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((line) => line.trimEnd())
    .join('\n')
    .trim();

/** Joins plain-text `paragraphs` and appends `tags` as a last line, which makes them searchable. */
export function buildNote(paragraphs: readonly string[], tags: readonly string[]): string {
  const tagLine = tags.map(normalizeText).filter(Boolean).join(' · ');
  return [...paragraphs.map(normalizeText), tagLine].filter(Boolean).join('\n\n');
}

export const formatLink = (label: string, url: string): string =>
  label && label !== url ? `${label} (${url})` : url;
