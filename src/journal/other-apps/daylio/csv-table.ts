import Papa from 'papaparse';

import { ImportRefusal } from '../../import/refusal';

export interface CsvRow {
  /** One-based from the top of the file, as a spreadsheet shows it. */
  rowNumber: number;
  /** Returns the trimmed cell, or an empty string if the file has no such column. */
  getCell: (column: string) => string;
}

const REQUIRED_COLUMNS = ['full_date', 'time', 'mood'];

/** Matches the header line, which may follow a title, and captures its first delimiter. */
export const CSV_HEADER_PATTERN = /^(?=.*\bfull[_ ]date\b|.*\bweekday\b.*\bmood\b).*?([,;\t|] ?)/im;

const normalizeColumnName = (heading: string) => heading.trim().toLowerCase().replace(' ', '_');

/** Returns the non-empty rows below Daylio's header, for any delimiter, quoting or column order. */
export function parseCsvRows(csv: string): CsvRow[] {
  const text = csv.replace(/\r\n?/g, '\n');
  const headerMatch = CSV_HEADER_PATTERN.exec(text);
  const headerOffset = headerMatch?.index ?? 0;
  const delimiter = headerMatch?.[1] ?? ',';
  const headerRowNumber = text.slice(0, headerOffset).split('\n').length;
  const { data, errors } = Papa.parse<string[]>(text.slice(headerOffset), {
    delimiter,
    newline: '\n',
  });

  const [headings = [], ...records] = data;
  const columns = headings.map(normalizeColumnName);
  const missingColumn = REQUIRED_COLUMNS.find((column) => !columns.includes(column));
  if (missingColumn) throw new ImportRefusal('csvColumn', { column: missingColumn });
  if (errors[0]) throw new ImportRefusal('csvRow', { row: headerRowNumber + (errors[0].row ?? 0) });

  const rows: CsvRow[] = [];
  for (const [index, record] of records.entries()) {
    const rowNumber = headerRowNumber + index + 1;
    const cells = record.map((cell) => cell.trim());
    if (cells.every((cell) => cell === '')) continue;
    // A value without a heading means that an unquoted note contained the delimiter.
    const hasExtraCell = cells.some((cell, columnIndex) => cell !== '' && !columns[columnIndex]);
    if (hasExtraCell) throw new ImportRefusal('csvRow', { row: rowNumber });
    rows.push({ rowNumber, getCell: (column) => cells[columns.indexOf(column)] ?? '' });
  }
  return rows;
}
