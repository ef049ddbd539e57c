// Daylio writes 2024-02-01. A spreadsheet saves that in its locale's order: 01/02/2024 or 2/1/24.

import { maxBy } from 'es-toolkit/array/maxBy';

import {
  addDays,
  buildDayKey,
  getDayOfMonth,
  isDayKey,
  weekdayOf,
  type DayKey,
} from '@/domain/days';

import { ImportRefusal } from '../../import/refusal';
import type { CsvRow } from './csv-table';

type FieldOrder = 'ymd' | 'dmy' | 'mdy' | 'ydm';

const SUPPORTED_ORDERS: FieldOrder[] = ['ymd', 'dmy', 'mdy'];
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAY_NAMES = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');
const SPREADSHEET_EPOCH = '1899-12-30';

function parseDate(value: string, order: FieldOrder): DayKey | null {
  const isSerialNumber = /^\d{5}$/.test(value);
  if (isSerialNumber) return addDays(SPREADSHEET_EPOCH, Number(value));

  const fields = value.toLowerCase().match(/\d+|[a-z]{3,}/g) ?? [];
  const getField = (letter: string) => fields[order.indexOf(letter)] ?? '';
  const year = getField('y').length === 2 ? `20${getField('y')}` : getField('y');
  const monthNameIndex = MONTH_NAMES.indexOf(getField('m').slice(0, 3));
  const month = monthNameIndex === -1 ? getField('m') : monthNameIndex + 1;
  return buildDayKey(year, month, getField('d'));
}

/** In any language, the only one- or two-digit number in the `date` column ("30 May") is the day. */
function parseDayOfMonthColumn(row: CsvRow): number | null {
  const numbers = row.getCell('date').match(/\b\d\d?\b/g);
  return numbers?.length === 1 ? Number(numbers[0]) : null;
}

const getWeekdayName = (row: CsvRow) => row.getCell('weekday').toLowerCase();

/** An ISO date is trusted unless the other columns show that its day and month were swapped. */
function isSwappedIsoDate(row: CsvRow, day: DayKey): boolean {
  if (getWeekdayName(row) === WEEKDAY_NAMES[weekdayOf(day)]) return false;
  const swappedDay = parseDate(day, 'ydm');
  if (swappedDay === null || swappedDay === day) return false;
  return parseDayOfMonthColumn(row) === getDayOfMonth(swappedDay);
}

/** Parses `rows` in `order`, and stops at the first that is invalid or contradicts other columns. */
function parseConsistentDates(rows: readonly CsvRow[], order: FieldOrder): DayKey[] {
  // A translated weekday name is also evidence: it must map to the same weekday in every row.
  const weekdayByName = new Map(WEEKDAY_NAMES.map((name, weekday) => [name, weekday]));

  function matchesOtherColumns(row: CsvRow, day: DayKey): boolean {
    const dayOfMonth = parseDayOfMonthColumn(row);
    if (dayOfMonth !== null && dayOfMonth !== getDayOfMonth(day)) return false;
    const weekdayName = getWeekdayName(row);
    if (weekdayName === '') return true;
    if (!weekdayByName.has(weekdayName)) weekdayByName.set(weekdayName, weekdayOf(day));
    return weekdayByName.get(weekdayName) === weekdayOf(day);
  }

  function parseRowDate(row: CsvRow): DayKey | null {
    const value = row.getCell('full_date');
    if (isDayKey(value)) return isSwappedIsoDate(row, value) ? null : value;
    const day = parseDate(value, order);
    return day !== null && matchesOtherColumns(row, day) ? day : null;
  }

  const days: DayKey[] = [];
  for (const row of rows) {
    const day = parseRowDate(row);
    if (day === null) break;
    days.push(day);
  }
  return days;
}

const createDateError = (row: CsvRow, reason: 'csvDate' | 'csvDateConflict' | 'csvDateOrder') =>
  new ImportRefusal(reason, { row: row.rowNumber, value: row.getCell('full_date') });

/** Returns each row's day. Throws unless exactly one interpretation fits the whole file. */
export function parseDateColumn(rows: readonly CsvRow[]): DayKey[] {
  const candidates = SUPPORTED_ORDERS.map((order) => parseConsistentDates(rows, order));
  const days = maxBy(candidates, (candidate) => candidate.length) ?? [];

  const invalidRow = rows[days.length];
  if (invalidRow) {
    const isDate = SUPPORTED_ORDERS.some((order) =>
      parseDate(invalidRow.getCell('full_date'), order),
    );
    throw createDateError(invalidRow, isDate ? 'csvDateConflict' : 'csvDate');
  }

  const completeCandidates = candidates.filter((candidate) => candidate.length === rows.length);
  const ambiguousRow = rows.find((_, index) =>
    completeCandidates.some((candidate) => candidate[index] !== days[index]),
  );
  if (ambiguousRow) throw createDateError(ambiguousRow, 'csvDateOrder');
  return days;
}
