import { DARK, LIGHT, type Colors } from '@/ui/palette';

import type { Markup } from './markup';

const variables = (colors: Colors) =>
  Object.entries(colors)
    .map(([role, color]) => `--${role}: ${color};`)
    .join(' ');

export const STYLE: Markup = {
  markup: `
:root { color-scheme: light dark; ${variables(LIGHT)} }
@media screen and (prefers-color-scheme: dark) { :root { ${variables(DARK)} } }
* { box-sizing: border-box; margin: 0; }
body { max-width: 1160px; margin: auto; padding: 0 20px 80px; background: var(--background); color: var(--text); font: 16px/1.4 system-ui, sans-serif; }
h1, h2, nav b, .note { font-family: Fraunces, 'Iowan Old Style', Georgia, serif; }
h1, h2, h3, nav b { font-weight: 600; }
a { color: var(--accent); text-decoration: none; }
body > header { padding: 12vh 0 36px; }
body > header p { color: var(--muted); font-size: 18px; }
h1 { margin-bottom: 12px; font-size: clamp(38px, 7vw, 64px); line-height: 1.1; letter-spacing: -0.02em; }

nav { display: grid; gap: 6px; padding: 16px 20px; border-radius: 18px; background: var(--card); }
nav p { display: grid; grid-template-columns: 72px repeat(12, 1fr); gap: 6px; align-items: center; }
nav b { font-size: 20px; }
nav a, nav span { padding: 12px 0; border-radius: 22px; font-size: 15px; text-align: center; }
nav a { background: var(--accentSoft); font-weight: 600; }
nav a:hover { background: var(--accent); color: var(--onAccent); }
nav span { color: var(--muted); }

section { content-visibility: auto; contain-intrinsic-block-size: auto 2800px; margin-top: 48px; }
section > header { position: sticky; top: 0; z-index: 1; display: flex; flex-wrap: wrap; gap: 0 14px; align-items: baseline; padding: 14px 0; background: var(--background); }
section > header span { margin-inline-end: auto; color: var(--muted); }
h2 { font-size: 30px; }
.entries { display: grid; grid-template-columns: repeat(auto-fill, minmax(240px, 1fr)); gap: 18px; }

article { overflow: hidden; padding-bottom: 16px; border-radius: 18px; background: var(--card); }
article > a { display: block; outline-offset: -3px; }
img { display: block; width: 100%; aspect-ratio: 4 / 3; object-fit: cover; background: var(--line); }
article > :is(header, p) { margin: 8px 16px 0; overflow-wrap: anywhere; }
article > header { display: flex; gap: 12px; justify-content: space-between; margin-top: 14px; }
article svg { flex: none; width: 34px; height: 34px; }
h3 { font-size: 16px; }
small { color: var(--muted); font-size: 13px; }
.note { max-width: 70ch; font-size: 18px; line-height: 1.45; white-space: pre-wrap; }
.long { grid-column: 1 / -1; }
@media (min-width: 640px) {
  .long > a { float: inline-end; width: 30%; margin: 16px; }
  .long img { border-radius: 12px; }
}
@media screen and (max-width: 760px) {
  nav { gap: 16px; padding: 16px 12px; }
  nav p { grid-template-columns: repeat(6, 1fr); gap: 4px; }
  nav b { grid-column: 1 / -1; }
}

@page { margin: 15mm; }
@media print {
  :root { color-scheme: light; --background: none; }
  body { padding: 0; }
  body > header { padding-top: 90mm; text-align: center; break-after: page; }
  nav, section > header a { display: none; }
  section { content-visibility: visible; margin: 0 0 8mm; }
  section > header { position: static; break-after: avoid; }
  .entries { grid-template-columns: repeat(3, 1fr); gap: 5mm; }
  article { overflow: visible; padding: 0; break-inside: avoid; }
  article.long { break-inside: auto; }
  article > :is(header, p) { margin: 1.5mm 0 0; }
  article svg { width: 7mm; height: 7mm; }
  img { border-radius: 3mm; }
  h3, .note { font-size: 10pt; }
  small { font-size: 8pt; }
}
`,
};
