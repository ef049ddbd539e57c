import { toByteArray } from 'base64-js';
import { z } from 'zod';

import { buildDayKey, HOUR_MS, MINUTE_MS } from '@/domain/days';
import type { Mood } from '@/domain/mood';

import type { OmissionKind, ParsedExport } from '../external-entry';
import { parseOrRejectExport } from '../parse-export';
import { convertDaylioRecords, type DaylioRecord } from './records';

const PHOTO_ASSET_TYPE = 1;
const AUDIO_ASSET_TYPE = 2;
const MOOD_BY_GROUP_ID: Record<number, Mood> = { 1: 5, 2: 4, 3: 3, 4: 2, 5: 1 };
const MAX_UTC_OFFSET_MS = 18 * HOUR_MS;

// Parsing strips every other field, including the user's PIN.
const backupSchema = z.object({
  dayEntries: z.array(z.unknown()),
  customMoods: z.array(z.object({ id: z.number(), mood_group_id: z.number() })),
  tags: z.array(z.object({ id: z.number(), name: z.string() })).default([]),
  assets: z.array(z.object({ id: z.number(), type: z.number(), checksum: z.string() })).default([]),
});

const entrySchema = z.object({
  year: z.int(),
  /** Zero-based. */
  month: z.int(),
  day: z.int(),
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
  datetime: z.number().catch(0),
  timeZoneOffset: z.int().min(-MAX_UTC_OFFSET_MS).max(MAX_UTC_OFFSET_MS).nullable().catch(null),
  mood: z.number().catch(NaN),
  note_title: z.string().nullish(),
  note: z.string().nullish(),
  tags: z.array(z.number()).default([]),
  assets: z.array(z.number()).default([]),
});

const decodeBase64 = (base64: string) =>
  new TextDecoder().decode(toByteArray(base64.replace(/\s/g, '')));

/** Parses the `backup.daylio` member of a Daylio backup. */
export function parseDaylioBackup(base64: string, deviceTimeZone: string): ParsedExport {
  const backup = parseOrRejectExport(() => backupSchema.parse(JSON.parse(decodeBase64(base64))));
  const moodById = new Map(
    backup.customMoods.map((mood) => [mood.id, MOOD_BY_GROUP_ID[mood.mood_group_id]]),
  );
  const activityById = new Map(backup.tags.map((tag) => [tag.id, tag.name]));
  const assetById = new Map(backup.assets.map((asset) => [asset.id, asset]));

  const records: (DaylioRecord & { datetime: number })[] = [];
  const omissions: OmissionKind[] = [];
  for (const rawEntry of backup.dayEntries) {
    const entry = entrySchema.safeParse(rawEntry).data;
    const dayKey = entry && buildDayKey(entry.year, entry.month + 1, entry.day);
    if (!entry || !dayKey) {
      omissions.push('unreadableEntry');
      continue;
    }

    const photoChecksums: string[] = [];
    for (const assetId of entry.assets) {
      const asset = assetById.get(assetId);
      if (asset?.type === PHOTO_ASSET_TYPE) photoChecksums.push(asset.checksum);
      else omissions.push(asset?.type === AUDIO_ASSET_TYPE ? 'audio' : 'attachment');
    }

    const { timeZoneOffset } = entry;
    records.push({
      dayKey,
      minuteOfDay: entry.hour * 60 + entry.minute,
      datetime: entry.datetime,
      utcOffsetMin: timeZoneOffset === null ? null : Math.round(timeZoneOffset / MINUTE_MS),
      mood: moodById.get(entry.mood) ?? null,
      titleHtml: entry.note_title ?? '',
      noteHtml: entry.note ?? '',
      activities: entry.tags.flatMap((tagId) => activityById.get(tagId) ?? []),
      photoChecksums,
    });
  }
  // The file is newest first, like the CSV. Reversing before the stable sort orders ties the same.
  records.reverse().sort((left, right) => left.datetime - right.datetime);
  return { entries: convertDaylioRecords(records, deviceTimeZone), omissions };
}
