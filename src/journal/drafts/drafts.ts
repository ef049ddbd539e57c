import type { DayKey } from '@/domain/days';

import { nextSequence, readEntry } from '../entries/entries';
import { JournalError } from '../errors';
import { timestamp, type Journal } from '../journal';
import { removeQuietly } from '../media/photos';
import { DRAFTS_FOLDER, filesOf } from '../storage/paths';
import type { DraftRow } from '../storage/schema';
import { toDraft, type Draft, type Writing } from './draft';

export const readDraftRow = ({ db }: Journal, id: string) =>
  db.selectFrom('drafts').selectAll().where('id', '=', id).executeTakeFirst();

/** Waits its turn among the writes, so that it never misses an autosave that is on its way. */
export function readDraft(journal: Journal, id: string): Promise<Draft | null> {
  return journal.write([], async () => {
    const row = await readDraftRow(journal, id);
    if (!row) return null;
    return toDraft(row, row.kind === 'edit' ? await readEntry(journal, id) : null);
  });
}

/** The one unfinished new entry. */
export async function readNewDraft({ db }: Journal): Promise<Draft | null> {
  const row = await db
    .selectFrom('drafts')
    .selectAll()
    .where('kind', '=', 'new')
    .executeTakeFirst();
  return row ? toDraft(row, null) : null;
}

/** Does nothing once the draft is saved or discarded, so a late change cannot bring it back. */
export function changeDraft(
  journal: Journal,
  id: string,
  change: (row: DraftRow) => Partial<DraftRow> | Promise<Partial<DraftRow>>,
): Promise<void> {
  return journal.write(['drafts'], async () => {
    const row = await readDraftRow(journal, id);
    if (!row) return;
    const changes = { ...(await change(row)), updatedAt: timestamp(journal.device) };
    await journal.db.updateTable('drafts').set(changes).where('id', '=', id).execute();
  });
}

/** Invalidates no query, so typing re-renders only its own field. See `invalidateDrafts`. */
export async function autosaveDraft(
  journal: Journal,
  id: string,
  { mood, note }: Writing,
): Promise<void> {
  const updatedAt = timestamp(journal.device);
  await journal.write([], () =>
    journal.db.updateTable('drafts').set({ mood, note, updatedAt }).where('id', '=', id).execute(),
  );
}

/** Makes draft queries refetch once the queued autosaves have finished. */
export const invalidateDrafts = (journal: Journal): Promise<void> =>
  journal.write(['drafts'], () => Promise.resolve());

/** Moves a new entry to an earlier day, or back. A saved entry's day never changes. */
export const setDraftDay = (journal: Journal, id: string, dayKey: DayKey) =>
  changeDraft(journal, id, async (row) => {
    if (row.kind === 'edit') return {};
    if (dayKey > toDraft(row, null).captureDay) throw new JournalError('futureDay');
    await nextSequence(journal, dayKey);
    return { dayKey };
  });

export function discardDraft(journal: Journal, id: string): Promise<void> {
  return journal.write(['drafts'], async () => {
    const row = await journal.db
      .deleteFrom('drafts')
      .where('id', '=', id)
      .returning(['photoPath', 'thumbPath'])
      .executeTakeFirst();
    if (row) await removeQuietly(journal.device, filesOf(DRAFTS_FOLDER, row));
  });
}
