import { sortBy } from 'es-toolkit/array/sortBy';
import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';

import { coarsen } from '@/domain/coordinates';
import { dayAtOffset } from '@/domain/days';
import type { Context } from '@/domain/entry';
import { utcOffsetIn } from '@/domain/zones';

import type { ExternalEntry, OmissionKind, ParsedExport } from '../external-entry';
import { parseOrRejectExport } from '../parse-export';
import { convertMarkdownToText } from '../text/markdown';
import { buildNote } from '../text/note';
import { mapWeatherCode } from './weather';

const optionalString = z.string().nullish();
const optionalArray = z.array(z.unknown()).nullish();
const isoDateTime = z.iso.datetime({ offset: true });
const numeric = z.union([z.number(), z.string().trim().min(1).transform(Number)]);
const createBoundedNumber = (limit: number) =>
  numeric.pipe(z.number().min(-limit).max(limit)).nullable().catch(null);

const entrySchema = z.object({
  uuid: z.string().trim().min(1),
  creationDate: isoDateTime,
  modifiedDate: isoDateTime.nullable().catch(null),
  timeZone: optionalString,
  isAllDay: z.boolean().catch(false),
  text: optionalString,
  tags: z.nullish(z.array(z.coerce.string())),
  photos: z.nullish(
    z.array(
      z.object({
        md5: optionalString,
        identifier: optionalString,
        orderInEntry: z.number().catch(0),
      }),
    ),
  ),
  videos: optionalArray,
  audios: optionalArray,
  pdfAttachments: optionalArray,
  location: z.nullish(
    z.object({
      latitude: createBoundedNumber(90),
      longitude: createBoundedNumber(180),
      localityName: optionalString,
      placeName: optionalString,
      timeZoneName: optionalString,
    }),
  ),
  weather: z.nullish(
    z.object({
      temperatureCelsius: createBoundedNumber(100),
      weatherCode: optionalString,
      conditionsDescription: optionalString,
    }),
  ),
});

type DayOneEntry = z.infer<typeof entrySchema>;

const journalSchema = z.object({ entries: z.array(z.unknown()) });

/** Apple's name for a zone without a city, such as "GMT+0530". */
const FIXED_OFFSET_PATTERN = /^(?:GMT|UTC)([+-])([01]?\d):?(\d\d)?$/;

/** Captures the media type, which is empty for a photo, and the identifier. */
const MEDIA_LINK_PATTERN = /dayone-moment:\/(\w*)\/([\w-]+)/g;

/** Returns null if `timeZone` is missing or unknown to this device. */
function getUtcOffset(timeZone: string | null | undefined, instant: number): number | null {
  if (!timeZone) return null;
  const [, sign, hours, minutes = 0] = FIXED_OFFSET_PATTERN.exec(timeZone) ?? [];
  if (sign) return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  const [, utcOffsetMin] = attempt(() => utcOffsetIn(timeZone.trim(), instant));
  return utcOffsetMin;
}

function extractContext({ location, weather }: DayOneEntry): Context {
  const { latitude: lat = null, longitude: lon = null } = location ?? {};
  const tempC = weather?.temperatureCelsius ?? null;
  const fields = {
    ...(lat === null || lon === null ? { lat: null, lon: null } : coarsen({ lat, lon })),
    placeName: location?.localityName?.trim() || location?.placeName?.trim() || null,
    tempC: tempC === null ? null : Math.round(tempC * 10) / 10,
    weatherCode:
      mapWeatherCode(weather?.weatherCode ?? '') ??
      mapWeatherCode(weather?.conditionsDescription ?? ''),
  };
  const isEmpty = Object.values(fields).every((value) => value === null);
  return { ...fields, contextStatus: isEmpty ? 'unavailable' : 'done' };
}

/** `entry.text` can link to media that the entry does not list, as in an export without media. */
function listOmissions(entry: DayOneEntry): OmissionKind[] {
  const links = [...(entry.text ?? '').matchAll(MEDIA_LINK_PATTERN)];
  const getLinkedIds = (mediaType: string) =>
    new Set(links.filter(([, type]) => type === mediaType).map(([, , id]) => id));
  const countMedia = (mediaType: string, listedMedia?: unknown[] | null) =>
    Math.max(getLinkedIds(mediaType).size, listedMedia?.length ?? 0);

  const unlistedPhotoIds = getLinkedIds('');
  for (const { identifier } of entry.photos ?? []) unlistedPhotoIds.delete(identifier ?? '');

  const counts: [OmissionKind, number][] = [
    ['missingPhoto', unlistedPhotoIds.size],
    ['video', countMedia('video', entry.videos)],
    ['audio', countMedia('audio', entry.audios)],
    ['attachment', countMedia('pdfAttachment', entry.pdfAttachments)],
  ];
  return counts.flatMap(([kind, count]) => Array<OmissionKind>(count).fill(kind));
}

function convertEntry(entry: DayOneEntry, createdAt: number, utcOffsetMin: number): ExternalEntry {
  const photos = sortBy(entry.photos ?? [], ['orderInEntry']);
  return {
    key: `day-one/${entry.uuid.replaceAll('-', '').toLowerCase()}`,
    photoChecksums: photos.map(({ md5, identifier }) => md5 ?? identifier ?? ''),
    fields: {
      ...extractContext(entry),
      dayKey: dayAtOffset(createdAt, utcOffsetMin),
      createdAt: new Date(createdAt).toISOString(),
      updatedAt: new Date(entry.modifiedDate ?? createdAt).toISOString(),
      utcOffsetMin,
      // `backfilled` hides the time, which an all-day entry does not have.
      backfilled: entry.isAllDay,
      mood: null,
      note: buildNote([convertMarkdownToText(entry.text ?? '')], entry.tags ?? []),
    },
  };
}

/** Parses one journal's JSON file from a Day One export. */
export function parseDayOneJournal(json: string, deviceTimeZone: string): ParsedExport {
  const journal = parseOrRejectExport(() => journalSchema.parse(JSON.parse(json)));
  const entries: ExternalEntry[] = [];
  const omissions: OmissionKind[] = [];
  for (const record of journal.entries) {
    const entry = entrySchema.safeParse(record).data;
    if (!entry) {
      omissions.push('unreadableEntry');
      continue;
    }
    const createdAt = Date.parse(entry.creationDate);
    const utcOffsetMin =
      getUtcOffset(entry.timeZone, createdAt) ??
      getUtcOffset(entry.location?.timeZoneName, createdAt);
    if (utcOffsetMin === null) omissions.push('timeZone');
    omissions.push(...listOmissions(entry));
    entries.push(
      convertEntry(entry, createdAt, utcOffsetMin ?? utcOffsetIn(deviceTimeZone, createdAt)),
    );
  }
  return { entries, omissions };
}
