import { countBy } from 'es-toolkit/array/countBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { DayKey } from '@/domain/days';

import type { Archive } from '../import/archive';
import { eachInTurn, partOf, stopIfCancelled } from '../import/job';
import { LIMITS } from '../import/limits';
import type { ImportContent, ImportJob, IncomingEntry, StagedPhoto } from '../import/prepared';
import { ImportRefusal } from '../import/refusal';
import { listCustomMoods } from './custom-moods';
import type { OmissionKind, ParsedExport } from './external-entry';
import { matchEntries, type MatchedEntry } from './match-entries';
import { formatMomentId, NO_PHOTO_HASH, type MomentId } from './moment-ids';
import { createPhotoConverter, type ConvertPhoto } from './photo-converter';

/** The fraction of the reported progress that extraction accounts for. */
const EXTRACTION_PROGRESS = 0.1;

type Moment = MomentId & { staged: StagedPhoto | null };

/** Returns one moment for each importable photo. Exactly one moment is primary. */
async function splitEntry(job: ImportJob, matchedEntry: MatchedEntry, convertPhoto: ConvertPhoto) {
  const { entryHash, existingPrimary, photos } = matchedEntry;
  const moments: Moment[] = [];
  const omissions: OmissionKind[] = [];

  for (const { checksum, photoHash, existingMoment, needsImport } of photos) {
    stopIfCancelled(job);
    let staged: StagedPhoto | null = null;
    if (needsImport) {
      const result = await convertPhoto(checksum);
      if (typeof result === 'string') omissions.push(result);
      else staged = result;
    }
    const isPrimary = !existingPrimary && !moments.some((moment) => moment.isPrimary);
    if (existingMoment) moments.push({ ...existingMoment, staged });
    else if (staged) moments.push({ entryHash, photoHash, isPrimary, staged });
  }

  if (!moments.some((moment) => moment.isPrimary)) {
    const primary = existingPrimary ?? { entryHash, photoHash: NO_PHOTO_HASH, isPrimary: true };
    moments.unshift({ ...primary, staged: null });
  }
  return { moments, omissions };
}

/** Converts external entries to journal entries, with their photos resized and staged. */
export async function buildMoments(
  job: ImportJob,
  parsedExports: readonly ParsedExport[],
  archive: Archive | null,
): Promise<Omit<ImportContent, 'source'>> {
  const externalEntries = uniqBy(
    parsedExports.flatMap((parsed) => parsed.entries),
    (entry) => entry.key,
  );
  if (externalEntries.length > LIMITS.entries)
    throw new ImportRefusal('tooManyEntries', { limit: LIMITS.entries });
  const matchedEntries = await matchEntries(
    job.journal,
    sortBy(externalEntries, [(entry) => entry.fields.createdAt]),
  );

  const customMoods = listCustomMoods(matchedEntries);
  const moodMapping = customMoods.length > 0 ? await job.requestMoodMapping(customMoods) : null;

  const checksums = matchedEntries
    .flatMap((matchedEntry) => matchedEntry.photos)
    .filter((photo) => photo.needsImport)
    .map((photo) => photo.checksum);
  const convertPhoto = await createPhotoConverter(
    partOf(job, 0, EXTRACTION_PROGRESS),
    archive,
    checksums,
  );

  const entries: IncomingEntry[] = [];
  const allOmissions = parsedExports.flatMap((parsed) => parsed.omissions);
  const lastSequenceByDay = new Map<DayKey, number>();
  await eachInTurn(partOf(job, EXTRACTION_PROGRESS, 1), matchedEntries, async (matchedEntry) => {
    const { fields, customMood = '' } = matchedEntry.entry;
    const { moments, omissions } = await splitEntry(job, matchedEntry, convertPhoto);
    allOmissions.push(...omissions);
    for (const moment of moments) {
      const sequence = (lastSequenceByDay.get(fields.dayKey) ?? 0) + 1;
      lastSequenceByDay.set(fields.dayKey, sequence);
      entries.push({
        ...fields,
        id: formatMomentId(moment),
        sequence,
        staged: moment.staged,
        note: moment.isPrimary ? fields.note : '',
        // A mood on every moment would weight the entry in Insights by its number of photos.
        mood: moment.isPrimary ? (moodMapping?.get(customMood) ?? fields.mood) : null,
      });
    }
  });
  return { entries, omissionCounts: countBy(allOmissions, (kind) => kind) };
}
