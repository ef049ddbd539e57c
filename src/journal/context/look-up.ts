import { sql } from 'kysely';

import { HOUR_MS } from '@/domain/days';
import { CONTEXT_FIELDS, hasWeather, type Context } from '@/domain/entry';
import { searchTextOf } from '@/domain/search-text';

import { toDraft } from '../drafts/draft';
import { readDraftRow } from '../drafts/drafts';
import { today, type Journal } from '../journal';
import { readSettings } from '../settings';
import type { Db } from '../storage/schema';
import { askPlace, askWeather } from './ask';

const WEATHER_WINDOW_MS = 48 * HOUR_MS;

const selectPending = (db: Db, table: 'entries' | 'drafts') =>
  db
    .selectFrom(table)
    .select(['id', 'createdAt', 'note', ...CONTEXT_FIELDS])
    .where('contextStatus', '=', sql.lit('pending'));

const readPending = (db: Db, table: 'entries' | 'drafts', id: string) =>
  selectPending(db, table).where('id', '=', id).executeTakeFirst();

/**
 * Gives an answer to the draft, to the entry that it has become, or to both during an edit. Only
 * what is still pending takes it, so it undoes no removal, correction or deletion.
 */
async function deliver(journal: Journal, id: string, answer: (row: Context) => Partial<Context>) {
  const { db } = journal;
  for (const table of ['drafts', 'entries'] as const) {
    await journal.write([table], async () => {
      const row = await readPending(db, table, id);
      if (!row) return;
      const changes = { contextStatus: row.contextStatus, ...answer(row) };
      const search = table === 'entries' && { searchText: searchTextOf({ ...row, ...changes }) };
      await db
        .updateTable(table)
        .set({ ...changes, ...search })
        .where('id', '=', id)
        .execute();
    });
  }
}

const giveUp = (row: Context): Partial<Context> => ({
  contextStatus: hasWeather(row) ? 'done' : 'unavailable',
});

async function settleWeather(journal: Journal, id: string): Promise<void> {
  const { db, device } = journal;
  const row = (await readPending(db, 'drafts', id)) ?? (await readPending(db, 'entries', id));
  if (!row) return;

  const { lat, lon, createdAt } = row;
  const tooLate = device.clock.now() - Date.parse(createdAt) >= WEATHER_WINDOW_MS;
  if (lat === null || lon === null || tooLate) return deliver(journal, id, giveUp);

  const provider = (await readSettings(journal)).autoWeather ? device.weather : null;
  if (!provider || hasWeather(row)) return deliver(journal, id, () => ({ contextStatus: 'done' }));

  const weather = await askWeather(provider, { lat, lon }, createdAt);
  await deliver(journal, id, () => weather);
}

/** Finds a new draft's place and weather. Saving need not wait: late answers reach the entry. */
export function lookUpContext(journal: Journal, draftId: string): Promise<void> {
  const { device } = journal;
  return journal.once(`context ${draftId}`, async () => {
    const row = await readDraftRow(journal, draftId);
    if (row?.kind !== 'new') return;
    const { context, captureDay } = toDraft(row, null);
    if (context.contextStatus !== 'pending') return;

    const wantsFix =
      context.lat === null &&
      captureDay === today(device) &&
      (await readSettings(journal)).autoLocation;
    const place = wantsFix ? await askPlace(device.location) : null;
    if (place) {
      await deliver(journal, draftId, ({ placeName }) => ({
        ...place,
        placeName: placeName ?? place.placeName,
      }));
    }
    await settleWeather(journal, draftId);
  });
}

/** Asks again for the weather of saved entries that still wait for it. */
export async function settlePendingEntries(journal: Journal): Promise<void> {
  for (const { id } of await selectPending(journal.db, 'entries').execute()) {
    await journal.once(`context ${id}`, () => settleWeather(journal, id));
  }
}
