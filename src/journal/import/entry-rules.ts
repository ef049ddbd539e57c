import { z } from 'zod';

import { isDayKey } from '@/domain/days';
import { CONTEXT_STATUSES } from '@/domain/entry';
import { MOODS } from '@/domain/mood';

import { LIMITS } from './limits';
import { ImportRefusal, type RefusalCause } from './refusal';

const DAY_MINUTES = 24 * 60;

const instant = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  // An offset can push a time out of the four-digit years.
  .pipe(z.iso.datetime());

/** What every entry in the journal satisfies, so that every backup can be read again. */
export const entrySchema = z.object({
  id: z.string().min(1).max(200),
  dayKey: z.string().refine(isDayKey),
  sequence: z.int32().min(1),
  createdAt: instant,
  updatedAt: instant,
  utcOffsetMin: z.int().min(-DAY_MINUTES).max(DAY_MINUTES).nullable().default(null),
  backfilled: z.boolean().default(false),
  mood: z.literal(MOODS).nullable(),
  note: z.string(),
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
  placeName: z.string().nullable(),
  tempC: z.number().nullable(),
  weatherCode: z.string().nullable(),
  contextStatus: z.enum(CONTEXT_STATUSES),
});

const CAUSE_BY_FIELD: Record<string, RefusalCause> = {
  dayKey: 'badDate',
  createdAt: 'badDate',
  updatedAt: 'badDate',
  mood: 'badMood',
  photoPath: 'badPhotoPath',
  thumbPath: 'badPhotoPath',
};

const QUOTED_LENGTH = 60;

function refusalOf([issue]: z.core.$ZodIssue[], position: number) {
  const field = String(issue?.path[0] ?? 'id');
  if (!issue?.path.length || issue.input === undefined)
    return new ImportRefusal('missingField', { position, field });
  const value = JSON.stringify(issue.input, (key, part) => (key ? undefined : part));
  const details = { position, field, value: value.slice(0, QUOTED_LENGTH) };
  return new ImportRefusal(CAUSE_BY_FIELD[field] ?? 'badField', details);
}

/** Refuses at the first entry that breaks a rule, and names it. */
export function parseEntries<Parsed extends { id: string }>(
  schema: z.ZodType<Parsed>,
  entries: readonly unknown[],
): Parsed[] {
  if (entries.length > LIMITS.entries)
    throw new ImportRefusal('tooManyEntries', { limit: LIMITS.entries });
  const ids = new Set<string>();
  return entries.map((entry, index) => {
    const { data, error } = schema.safeParse(entry, { reportInput: true });
    if (error) throw refusalOf(error.issues, index + 1);
    if (ids.has(data.id)) throw new ImportRefusal('repeatedId', { position: index + 1 });
    ids.add(data.id);
    return data;
  });
}
