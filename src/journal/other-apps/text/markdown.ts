import { Marked, type MarkedToken, type Token, type Tokens } from 'marked';

import { formatLink } from './note';

const skipRule = () => undefined;

// In a journal, "<sigh>", "[Mum]: hello" and indented lines are text, not HTML, link definitions or
// code. The `url` rule would keep backslash escapes, and `table` would drop a row's extra cells.
const markdown = new Marked({
  tokenizer: {
    html: skipRule,
    tag: skipRule,
    def: skipRule,
    code: skipRule,
    url: skipRule,
    table: skipRule,
  },
});

/** Matches Day One's internal links to photos, recordings and entries. */
const DAY_ONE_URL_PATTERN = /^dayone[\w-]*:/;

function renderEmphasis(
  token: Tokens.Em | Tokens.Strong | Tokens.Del,
  precedingText: string,
): string {
  const delimiterLength = token.type === 'strong' || token.raw.startsWith('~~') ? 2 : 1;
  const delimiter = token.raw.slice(0, delimiterLength);
  const text = renderInlineTokens(token.tokens);
  // The delimiters in "2*3*4" and "~5 to ~10" are literal characters.
  const isLiteral = delimiter === '~' || /[a-z\d]/i.test(precedingText.slice(-1));
  return isLiteral ? delimiter + text + delimiter : text;
}

function renderInlineToken(token: MarkedToken, precedingText: string): string {
  switch (token.type) {
    case 'em':
    case 'strong':
    case 'del':
      return renderEmphasis(token, precedingText);
    case 'link':
    case 'image':
      if (!token.raw.includes('](')) return token.raw;
      if (DAY_ONE_URL_PATTERN.test(token.href)) return renderInlineTokens(token.tokens);
      return formatLink(renderInlineTokens(token.tokens), token.href);
    case 'br':
      return '\n';
    case 'escape':
    case 'codespan':
      return token.text;
    case 'checkbox':
      return '';
    default:
      return token.raw;
  }
}

function renderInlineTokens(tokens: Token[]): string {
  return tokens
    .map((token, index) => renderInlineToken(token as MarkedToken, tokens[index - 1]?.raw ?? ''))
    .join('');
}

function getListMarker({ raw, task, checked }: Tokens.ListItem): string {
  if (task) return checked ? '✓' : '☐';
  return /^\s*(\d+[.)])/.exec(raw)?.[1] ?? '•';
}

function renderListItem(item: Tokens.ListItem): string {
  return `${getListMarker(item)} ${renderBlockTokens(item.tokens, '\n').replaceAll('\n', '\n  ')}`;
}

function renderBlockToken(token: MarkedToken): string {
  switch (token.type) {
    case 'heading':
    case 'paragraph':
    case 'text':
      return token.tokens ? renderInlineTokens(token.tokens) : token.raw;
    case 'blockquote':
      // Without a following space, as in ">5 km", the marker is a literal character.
      return (/^\s*>\S/.test(token.raw) ? '>' : '') + renderBlockTokens(token.tokens);
    case 'list':
      return token.items.map(renderListItem).join('\n');
    case 'code':
      // `lang` is the text after the opening fence, as in "~~~ What a day ~~~".
      return token.lang ? `${token.lang}\n${token.text}` : token.text;
    case 'hr':
      return '———';
    default:
      return renderInlineToken(token, '');
  }
}

function renderBlockTokens(tokens: Token[], separator = '\n\n'): string {
  return tokens
    .map((token) => renderBlockToken(token as MarkedToken).trimEnd())
    .filter(Boolean)
    .join(separator);
}

/** Preserves all text, list structure and link targets. */
export const convertMarkdownToText = (source: string): string =>
  renderBlockTokens(markdown.lexer(source));
