import { sortBy } from 'es-toolkit/array/sortBy';

import type { Files, Path } from '@/device/files';

import { checkSize, readTextFile, type Archive } from '../import/archive';
import { LIMITS } from '../import/limits';
import type { ImportContent, ImportJob } from '../import/prepared';
import { ImportRefusal } from '../import/refusal';
import { buildMoments } from './build-moments';
import { parseDayOneJournal } from './day-one/journal';
import { parseDaylioBackup } from './daylio/backup';
import { parseDaylioCsv } from './daylio/csv';
import { CSV_HEADER_PATTERN } from './daylio/csv-table';
import type { ParsedExport } from './external-entry';

interface ExportFormat {
  source: ImportContent['source'];
  /** The first `SNIFF_BYTES` of a file in this format match all of these. */
  signatures: RegExp[];
  parseText: (text: string, deviceTimeZone: string) => ParsedExport;
}

/** In order of precedence, for when two files contain the same entry. */
const FORMATS: readonly ExportFormat[] = [
  {
    source: 'dayOne',
    signatures: [/^\W*"/, /"entries"\s*:\s*\[/, /"(metadata|creationDate|text|richText|photos)"/],
    parseText: parseDayOneJournal,
  },
  // Base64 text that starts with "{" begins with "ew" or "ey".
  { source: 'daylio', signatures: [/^e[wy][\w+/]{30}[\w+/=\s]*$/], parseText: parseDaylioBackup },
  { source: 'daylio', signatures: [/^[^{]/, CSV_HEADER_PATTERN], parseText: parseDaylioCsv },
];

const SNIFF_BYTES = 32_000;
const TEXT_MEMBER_PATTERN = /(\.json|\.csv|backup\.daylio)$/i;

/** Matches a member that every Excel, OpenDocument or Numbers file contains. */
const WORKBOOK_MEMBER_PATTERN = /^(xl\/workbook\.xml|content\.xml|Index\/Document\.iwa)$/;

async function detectFormat(files: Files, file: Path): Promise<ExportFormat | undefined> {
  // Dropping zero bytes also matches UTF-16, so that its error message can name the encoding.
  const bytes = (await files.readRange(file, 0, SNIFF_BYTES)).filter((byte) => byte !== 0);
  const prefix = new TextDecoder().decode(bytes);
  return FORMATS.find(({ signatures }) => signatures.every((signature) => signature.test(prefix)));
}

async function readExportFiles(
  job: ImportJob,
  candidates: readonly { name: string; file: Path }[],
  archive: Archive | null,
): Promise<ImportContent | null> {
  const { files, clock } = job.journal.device;
  const parsedExports: (ParsedExport & { format: ExportFormat })[] = [];
  for (const { name, file } of candidates) {
    const format = await detectFormat(files, file);
    if (!format) continue;
    const text = await readTextFile(files, file, name);
    parsedExports.push({ format, ...format.parseText(text, clock.timeZone()) });
  }

  const orderedExports = sortBy(parsedExports, [({ format }) => FORMATS.indexOf(format)]);
  const source = orderedExports[0]?.format.source;
  if (!source) return null;
  return { source, ...(await buildMoments(job, orderedExports, archive)) };
}

/** Reads every Day One and Daylio file in `archive`. Returns null if it contains none. */
export async function readExportArchive(job: ImportJob, archive: Archive) {
  const { members } = archive;
  if (members.some(({ path }) => WORKBOOK_MEMBER_PATTERN.test(path)))
    throw new ImportRefusal('workbook');

  const textMembers = members.filter(({ path }) => TEXT_MEMBER_PATTERN.test(path));
  for (const member of textMembers) checkSize(member, LIMITS.textMegabytes);
  const extractedFiles = await archive.unpack(textMembers);
  if (extractedFiles.size < textMembers.length) throw new ImportRefusal('damaged');

  const candidates = [...extractedFiles].map(([member, file]) => ({ name: member.path, file }));
  return readExportFiles(job, candidates, archive);
}

/** Reads a CSV, or a file extracted from an export's ZIP. Returns null for any other format. */
export const readExportFile = (job: ImportJob, file: Path) =>
  readExportFiles(job, [{ name: job.fileName, file }], null);
