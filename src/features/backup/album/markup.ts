import { escape } from 'es-toolkit/string/escape';

export interface Markup {
  readonly markup: string;
}

type Part = Markup | string | number | false | null | readonly Part[];

function toHtml(part: Part): string {
  if (part === null || part === false) return '';
  if (typeof part !== 'object') return escape(String(part));
  return 'markup' in part ? part.markup : part.map(toHtml).join('');
}

/** A template in which whatever is not itself markup is escaped, so none can be forgotten. */
export const markup = (fixed: TemplateStringsArray, ...parts: Part[]): Markup => ({
  markup: fixed.map((text, index) => text + toHtml(parts[index] ?? null)).join(''),
});
