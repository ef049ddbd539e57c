import { groupBy } from 'es-toolkit/array/groupBy';
import { uniq } from 'es-toolkit/array/uniq';
import { memoize } from 'es-toolkit/function/memoize';
import type { TFunction } from 'i18next';

import { monthOf, monthsOfYear, yearOf, type MonthKey } from '@/domain/days';
import { minuteOfEntry, type Entry } from '@/domain/entry';
import { MOODS, type Mood } from '@/domain/mood';
import type { TempUnit } from '@/domain/temperature';
import type { Format } from '@/i18n/format';
import { moodDrawing } from '@/ui/mood-drawing';
import { MOOD_COLORS } from '@/ui/palette';

import { markup } from './markup';
import { STYLE } from './style';

/** How the app speaks on this phone. */
export interface Voice {
  t: TFunction;
  language: string;
  format: Format;
  tempUnit: TempUnit;
  timeZone: string;
}

/** Pictures from beside the page, and nothing else. Browsers differ on what 'self' means for a file. */
const POLICY = `default-src 'none'; img-src 'self' file:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'`;

/** A note longer than this gets a row to itself. */
const LONG_NOTE = 600;

function face(mood: Mood) {
  const { d, fill, stroke, strokeWidth } = moodDrawing(mood);
  return markup`<symbol id="mood-${mood}" viewBox="0 0 48 48"><circle cx="24" cy="24" r="24" fill="${MOOD_COLORS[mood]}"/>
<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/></symbol>`;
}

function cardMaker({ t, format, tempUnit, timeZone }: Voice) {
  const alt = t('backup.album.photo');
  const moodIcon = memoize(
    (mood: Mood) =>
      markup`<svg role="img"><title>${format.mood(mood)}</title><use href="#mood-${mood}"/></svg>`,
  );

  return (entry: Entry) => {
    const { photoPath, thumbPath, mood, note } = entry;
    const picture = thumbPath ?? photoPath;
    const minute = minuteOfEntry(entry, timeZone);
    const context = [format.place(entry), format.weather(entry, tempUnit)]
      .filter(Boolean)
      .join(' · ');
    return markup`<article${note.length > LONG_NOTE && markup` class="long"`}>
${picture && markup`<a href="${photoPath ?? picture}"><img loading="lazy" src="${picture}" alt="${alt}"></a>`}
<header><div><h3>${format.day(entry.dayKey, 'weekday')}</h3>${minute !== null && markup`<small>${format.time(minute)}</small>`}</div>${mood && moodIcon(mood)}</header>
${note && markup`<p class="note" dir="auto">${note}</p>`}
${context && markup`<p><small>${context}</small></p>`}
</article>`;
  };
}

function monthIndex({ t, format }: Voice, months: MonthKey[]) {
  const filled = new Set(months);
  const link = (month: MonthKey) =>
    filled.has(month)
      ? markup`<a href="#${month}" title="${format.month(month, 'withYear')}">${format.month(month, 'short')}</a>`
      : markup`<span aria-hidden="true">${format.month(month, 'short')}</span>`;
  const years = uniq(months.map(yearOf)).map(
    (year) => markup`<p><b>${year}</b>${monthsOfYear(year).map(link)}</p>\n`,
  );
  return markup`<nav aria-label="${t('backup.album.months')}">${years}</nav>`;
}

/** The journal as one web page that needs no app, script or network. Entries come oldest first. */
export function renderAlbum(entries: readonly Entry[], voice: Voice): string {
  const { t, format } = voice;
  const byMonth = groupBy(entries, ({ dayKey }) => monthOf(dayKey));
  const [first, last] = [entries[0], entries.at(-1)];
  const card = cardMaker(voice);

  const sections = Object.entries(byMonth).map(
    ([month, ofMonth]) => markup`<section id="${month}">
<header><h2>${format.month(month, 'withYear')}</h2><span>${t('backup.entries', { count: ofMonth.length })}</span><a href="#top">${t('backup.album.months')}</a></header>
<div class="entries">${ofMonth.map(card)}</div>
</section>`,
  );

  return markup`<!doctype html>
<html lang="${voice.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${t('common.appName')}</title>
<style>${STYLE}</style>
</head>
<body>
<svg display="none">${MOODS.map(face)}</svg>
<header>
<h1>${t('common.appName')}</h1>
<p>${first && last ? format.dayRange(first.dayKey, last.dayKey) : null}</p>
<p>${t('backup.entries', { count: entries.length })}</p>
</header>
${monthIndex(voice, Object.keys(byMonth))}
<main>${sections}</main>
</body>
</html>
`.markup;
}
