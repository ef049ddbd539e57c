import { decodeHTMLStrict } from 'entities/decode';

import { formatLink } from './note';

const BLOCK_TAGS = 'p|div|h[1-6]|blockquote|ul|ol|li';
const INLINE_TAGS = 'br|a|b|i|u|s|em|strong|strike|del|span|font';
const BLOCK_TAG_PATTERN = new RegExp(`^(${BLOCK_TAGS})$`);

// Daylio stores older plain-text notes in the same field, and an HTML parser would drop their
// "<sigh>" or "a<b and c>d". So only its editor's tags match, and only with valued attributes.
const ATTRIBUTE = `\\s+[\\w-]+=(?:"[^"]*"|'[^']*'|[^\\s"'<>]+)`;
const TAG_PATTERN = new RegExp(
  `<(/?)(${BLOCK_TAGS}|${INLINE_TAGS})((?:${ATTRIBUTE})*)\\s*/?>`,
  'gi',
);

const decodeEntities = (html: string) => decodeHTMLStrict(html).replaceAll('\u00a0', ' ');

/** Preserves all text, line breaks, list structure and link targets. */
export function convertHtmlToText(html: string): string {
  const chunks: string[] = [];
  const openLists: { isOrdered: boolean; itemCount: number }[] = [];
  let openLink: { url: string; firstChunkIndex: number } | null = null;
  let lineHasText = false;
  let offset = 0;

  function appendText(text: string) {
    chunks.push(text);
    if (text) lineHasText = !text.endsWith('\n');
  }

  function appendListMarker() {
    const list = openLists.at(-1);
    if (list) list.itemCount++;
    const indent = '  '.repeat(Math.max(openLists.length - 1, 0));
    chunks.push(indent + (list?.isOrdered ? `${list.itemCount}. ` : '• '));
  }

  for (const match of html.matchAll(TAG_PATTERN)) {
    const [tag, closingSlash, rawTagName = '', attributes = ''] = match;
    const tagName = rawTagName.toLowerCase();
    appendText(decodeEntities(html.slice(offset, match.index)));
    offset = match.index + tag.length;

    if (tagName === 'br' || (lineHasText && BLOCK_TAG_PATTERN.test(tagName))) appendText('\n');
    if (tagName === 'ul' || tagName === 'ol') {
      if (closingSlash) openLists.pop();
      else openLists.push({ isOrdered: tagName === 'ol', itemCount: 0 });
    } else if (tagName === 'li' && !closingSlash) {
      appendListMarker();
    } else if (tagName === 'a') {
      if (openLink)
        appendText(formatLink(chunks.splice(openLink.firstChunkIndex).join(''), openLink.url));
      const href = /href=(["'])(.*?)\1/i.exec(attributes)?.[2];
      openLink = href ? { url: decodeEntities(href), firstChunkIndex: chunks.length } : null;
    }
  }
  appendText(decodeEntities(html.slice(offset)));
  return chunks.join('');
}
