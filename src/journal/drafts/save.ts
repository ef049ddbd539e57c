import { pick } from 'es-toolkit/object/pick';

import type { Device } from '@/device/device';
import { noteLength } from '@/domain/note';
import { searchTextOf } from '@/domain/search-text';

import { nextSequence, readEntry } from '../entries/entries';
import { insertEntries } from '../entries/rows';
import { JournalError } from '../errors';
import { timestamp, type Journal } from '../journal';
import { changeMedia } from '../media/change-media';
import { DRAFTS_FOLDER, filesOf, MEDIA_FOLDER, mediaFile, newPhotoPaths } from '../storage/paths';
import type { DraftRow } from '../storage/schema';
import { toDraft, type Draft, type Writing } from './draft';
import { readDraftRow } from './drafts';

/** Why a draft cannot be saved yet. An imported entry may stay without a mood. */
export function writingProblem(draft: Draft, { mood, note }: Writing) {
  if (mood === null && draft.kind === 'new') return 'moodMissing';
  if (noteLength(note) > draft.noteLimit) return 'noteTooLong';
  return null;
}

/** A copy, not a move: the draft must keep its photo until the entry is committed. */
async function copyPhotoToMedia(device: Device, row: DraftRow) {
  const copy = newPhotoPaths(device);
  for (const file of ['photoPath', 'thumbPath'] as const) {
    await device.files.copy(`${DRAFTS_FOLDER}/${row[file]}`, mediaFile(copy[file]));
  }
  return copy;
}

/** Turns a draft into its entry and clears it, in one transaction. A second call does nothing. */
export function saveDraft(journal: Journal, id: string, writing: Writing): Promise<void> {
  const { db, device } = journal;
  return journal.write(['entries', 'drafts'], async () => {
    const row = await readDraftRow(journal, id);
    const saved = await readEntry(journal, id);
    if (!row && saved) return;
    if (!row) throw new JournalError('entryGone');

    const draft = toDraft(row, saved);
    const problem = writingProblem(draft, writing);
    if (problem) throw new JournalError(problem);
    const sequence = saved?.sequence ?? (await nextSequence(journal, row.dayKey));

    await changeMedia(journal, async () => {
      const photo =
        saved && !row.photoPath
          ? pick(saved, ['photoPath', 'thumbPath'])
          : await copyPhotoToMedia(device, row);
      const content = {
        ...pick(writing, ['mood', 'note']),
        ...draft.context,
        ...photo,
        updatedAt: timestamp(device),
      };
      await db.transaction().execute(async (tx) => {
        if (saved) {
          const changes = { ...content, backedUp: 0, searchText: searchTextOf(content) };
          await tx.updateTable('entries').set(changes).where('id', '=', id).execute();
        } else {
          await insertEntries(tx, [{ ...row, ...content, sequence, backfilled: draft.backfilled }]);
        }
        await tx.deleteFrom('drafts').where('id', '=', id).execute();
      });
      const replaced = saved && row.photoPath ? filesOf(MEDIA_FOLDER, saved) : [];
      return [...filesOf(DRAFTS_FOLDER, row), ...replaced];
    });
  });
}
