import { dayToDate, MINUTE_MS, type DayKey } from '@/domain/days';
import { NO_CONTEXT } from '@/domain/entry';
import type { Mood } from '@/domain/mood';
import { instantIn } from '@/domain/zones';

import type { ExternalEntry } from '../external-entry';
import { convertHtmlToText } from '../text/html';
import { buildNote } from '../text/note';

/** The common form of an entry in Daylio's backup and in its CSV. */
export interface DaylioRecord {
  dayKey: DayKey;
  minuteOfDay: number;
  /** Null uses the device time zone's offset on `dayKey`. */
  utcOffsetMin: number | null;
  mood: Mood | null;
  customMood?: string;
  titleHtml: string;
  noteHtml: string;
  activities: string[];
  photoChecksums: string[];
}

/**
 * Records of the same minute must be in ascending order. The CSV has no ids, so the key is the
 * local date, the minute and the index within that minute, which is the same in both formats.
 */
export function convertDaylioRecords(
  records: readonly DaylioRecord[],
  deviceTimeZone: string,
): ExternalEntry[] {
  const countByLocalTime = new Map<number, number>();
  return records.map((record) => {
    const { dayKey, minuteOfDay, utcOffsetMin } = record;
    const localTime = dayToDate(dayKey).getTime() + minuteOfDay * MINUTE_MS;
    const indexInMinute = countByLocalTime.get(localTime) ?? 0;
    countByLocalTime.set(localTime, indexInMinute + 1);

    const instant =
      utcOffsetMin === null
        ? instantIn(deviceTimeZone, dayKey, minuteOfDay)
        : localTime - utcOffsetMin * MINUTE_MS;
    // Adding the index as milliseconds preserves the order when a day is sorted by time.
    const createdAt = new Date(instant + indexInMinute).toISOString();
    return {
      key: `daylio/${dayKey}/${minuteOfDay}/${indexInMinute}`,
      photoChecksums: record.photoChecksums,
      hasTextOnlyExport: true,
      customMood: record.customMood,
      fields: {
        ...NO_CONTEXT,
        dayKey,
        createdAt,
        updatedAt: createdAt,
        utcOffsetMin: (localTime - instant) / MINUTE_MS,
        backfilled: false,
        mood: record.mood,
        note: buildNote(
          [record.titleHtml, record.noteHtml].map(convertHtmlToText),
          record.activities,
        ),
      },
    };
  });
}
