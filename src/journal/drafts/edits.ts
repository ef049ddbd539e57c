import { omit } from 'es-toolkit/object/omit';

import { CONTEXT_FIELDS } from '@/domain/entry';

import { readEntry } from '../entries/entries';
import { JournalError } from '../errors';
import type { Journal } from '../journal';
import { readDraftRow } from './drafts';

const EDITABLE_FIELDS = ['mood', 'note', ...CONTEXT_FIELDS] as const;

/** Whether an entry has changes that were never saved. */
export async function hasPendingEdit(journal: Journal, id: string): Promise<boolean> {
  const edit = await readDraftRow(journal, id);
  const entry = edit && (await readEntry(journal, id));
  if (!entry) return false;
  return edit.photoPath !== null || EDITABLE_FIELDS.some((field) => edit[field] !== entry[field]);
}

/** Gives an entry a draft under its own id, or keeps the one that it has. */
export function startEdit(journal: Journal, id: string): Promise<void> {
  return journal.write(['drafts'], async () => {
    const entry = await readEntry(journal, id);
    if (!entry) throw new JournalError('entryGone');
    await journal.db
      .insertInto('drafts')
      .values({
        ...omit(entry, ['sequence', 'backfilled']),
        kind: 'edit',
        photoPath: null,
        thumbPath: null,
        placeByHand: 0,
        weatherByHand: 0,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
  });
}
