import { pick } from 'es-toolkit/object/pick';

import type { Path } from '@/device/files';
import { dayAtOffset, type DayKey } from '@/domain/days';
import { CONTEXT_FIELDS, NO_CONTEXT, type Context, type Entry } from '@/domain/entry';
import { noteLimitFor } from '@/domain/note';

import { DRAFTS_FOLDER, filesOf, MEDIA_FOLDER } from '../storage/paths';
import type { DraftRow } from '../storage/schema';

/** The part of an entry that the user writes. */
export type Writing = Pick<Entry, 'mood' | 'note'>;

/** An entry being written or edited, as Compose shows it. */
export interface Draft extends Writing {
  id: string;
  kind: DraftRow['kind'];
  dayKey: DayKey;
  /** The day on which the photo arrived, and so the latest that can be chosen. */
  captureDay: DayKey;
  backfilled: boolean;
  photo: Path | null;
  thumb: Path | null;
  noteLimit: number;
  context: Context;
}

/** Here and now say nothing about a past day. The row keeps them, in case the day changes back. */
function contextByHand(row: DraftRow): Context {
  if (row.contextStatus === 'removed') return pick(row, CONTEXT_FIELDS);
  return {
    ...NO_CONTEXT,
    ...(row.placeByHand ? pick(row, ['placeName']) : {}),
    ...(row.weatherByHand ? pick(row, ['tempC', 'weatherCode']) : {}),
    contextStatus: row.placeByHand || row.weatherByHand ? 'done' : 'unavailable',
  };
}

/** `entry` is the saved entry that an edit belongs to. */
export function toDraft(row: DraftRow, entry: Entry | null): Draft {
  const captureDay = dayAtOffset(Date.parse(row.createdAt), row.utcOffsetMin ?? 0);
  const backfilled = entry?.backfilled ?? row.dayKey < captureDay;
  const [photo = null, thumb = null] =
    entry && !row.photoPath ? filesOf(MEDIA_FOLDER, entry) : filesOf(DRAFTS_FOLDER, row);
  return {
    ...pick(row, ['id', 'kind', 'dayKey', 'mood', 'note']),
    captureDay,
    backfilled,
    photo,
    thumb,
    noteLimit: noteLimitFor(entry?.note ?? ''),
    context: backfilled && !entry ? contextByHand(row) : pick(row, CONTEXT_FIELDS),
  };
}
