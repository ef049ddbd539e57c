import { zipWith } from 'es-toolkit/array/zipWith';

import type { Mood } from '@/domain/mood';

import { ImportRefusal } from '../../import/refusal';
import type { ParsedExport } from '../external-entry';
import { parseDateColumn } from './csv-dates';
import { parseCsvRows, type CsvRow } from './csv-table';
import { convertDaylioRecords, type DaylioRecord } from './records';

const MOOD_BY_DEFAULT_NAME = new Map<string, Mood>([
  ['awful', 1],
  ['bad', 2],
  ['meh', 3],
  ['good', 4],
  ['rad', 5],
]);

/** Captures a leading AM/PM marker, the hour, the minute and a trailing marker. Ignores seconds. */
const TIME_PATTERN = /^(\D*)(\d\d?)[:.]([0-5]\d)(?:[:.]\d\d)?(\D*)$/;
const AM_MARKERS = ['am', 'vorm', '午前', '上午', '오전'];
const PM_MARKERS = ['pm', 'nachm', '午後', '下午', '오후'];

function parseMinuteOfDay(row: CsvRow): number {
  const value = row.getCell('time');
  const match = TIME_PATTERN.exec(value);
  if (match) {
    const [, prefix, hourText, minuteText, suffix] = match;
    const marker = `${prefix}${suffix}`.toLowerCase().replace(/[\s.]/g, '');
    const hour = Number(hourText);
    const minute = Number(minuteText);
    if (marker === '' && hour < 24) return hour * 60 + minute;
    if (AM_MARKERS.includes(marker) && hour <= 12) return (hour % 12) * 60 + minute;
    if (PM_MARKERS.includes(marker) && hour <= 12) return ((hour % 12) + 12) * 60 + minute;
  }
  throw new ImportRefusal('csvTime', { row: row.rowNumber, value });
}

/** Parses Daylio's CSV export, including one that a spreadsheet has saved again. */
export function parseDaylioCsv(csv: string, deviceTimeZone: string): ParsedExport {
  // Names that differ only in case or Unicode form are one custom mood, shown as first spelled.
  const displayNames = new Map<string, string>();

  function parseMood(name: string): Pick<DaylioRecord, 'mood' | 'customMood'> {
    const normalizedName = name.normalize('NFKC').toLowerCase();
    const mood = MOOD_BY_DEFAULT_NAME.get(normalizedName) ?? null;
    if (mood !== null || name === '') return { mood };
    if (!displayNames.has(normalizedName)) displayNames.set(normalizedName, name.normalize());
    return { mood: null, customMood: displayNames.get(normalizedName) };
  }

  const rows = parseCsvRows(csv);
  const records = zipWith(rows, parseDateColumn(rows), (row, dayKey): DaylioRecord => ({
    dayKey,
    minuteOfDay: parseMinuteOfDay(row),
    utcOffsetMin: null,
    ...parseMood(row.getCell('mood')),
    titleHtml: row.getCell('note_title'),
    noteHtml: row.getCell('note'),
    activities: ['activities', 'scales'].flatMap((column) => row.getCell(column).split('|')),
    photoChecksums: [],
  }));
  return { entries: convertDaylioRecords(records.reverse(), deviceTimeZone), omissions: [] };
}
