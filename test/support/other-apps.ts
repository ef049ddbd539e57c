// Builders for synthetic files in the export formats of Day One and Daylio.

/** A checksum "a" in `photoChecksums` refers to the archive member `photos/a.jpeg`. */
export const buildDayOneEntry = (
  id: number,
  fields: object = {},
  photoChecksums: string[] = [],
) => ({
  uuid: String(id).padStart(32, '0'),
  creationDate: '2024-03-05T09:30:00Z',
  modifiedDate: '2024-03-06T10:00:00Z',
  timeZone: 'Europe/Rome',
  text: `Entry ${id}`,
  photos: photoChecksums.map((md5, orderInEntry) => ({
    identifier: `ID${md5}`,
    md5,
    type: 'jpeg',
    orderInEntry,
  })),
  ...fields,
});

export const buildDayOneJson = (entries: unknown[]) =>
  JSON.stringify({ metadata: { version: '1.0' }, entries }, null, 2);

/** Defaults to 2024-03-05 20:15 at UTC+1, with mood id 2 ("good"). */
export const buildDaylioEntry = (fields: object = {}) => ({
  year: 2024,
  month: 2,
  day: 5,
  hour: 20,
  minute: 15,
  datetime: Date.parse('2024-03-05T19:15:00Z'),
  timeZoneOffset: 3_600_000,
  mood: 2,
  note_title: '',
  note: '',
  tags: [],
  assets: [],
  ...fields,
});

/** Returns the content of the `backup.daylio` member. */
export function buildDaylioBackup(dayEntries: unknown[], fields: object = {}) {
  const customMoods = [1, 2, 3, 4, 5].map((id) => ({ id, mood_group_id: id }));
  const json = JSON.stringify({ version: 15, customMoods, dayEntries, ...fields });
  return Buffer.from(json).toString('base64').replace(/.{76}/g, '$&\n');
}

export const buildDaylioCsv = (rows: string[]) =>
  ['full_date,date,weekday,time,mood,activities,note_title,note', ...rows].join('\n');
