import type { Device } from '@/device/device';
import type { Path } from '@/device/files';
import { dayAtOffset, type DayKey } from '@/domain/days';
import { NO_CONTEXT } from '@/domain/entry';
import { utcOffsetIn } from '@/domain/zones';

import { JournalError } from '../errors';
import { timestamp, type Journal } from '../journal';
import { removeQuietly, storePhoto } from '../media/photos';
import { DRAFTS_FOLDER, filesOf } from '../storage/paths';
import type { DraftRow } from '../storage/schema';
import { readDraftRow } from './drafts';

/** A picture replaces the photo of `draftId`, or starts a draft for `dayKey` or else for today. */
export interface CaptureTarget {
  dayKey?: DayKey | null;
  draftId?: string | null;
}

function blankDraft(device: Device, dayKey?: DayKey | null): DraftRow {
  const createdAt = timestamp(device);
  const utcOffsetMin = utcOffsetIn(device.clock.timeZone(), Date.parse(createdAt));
  return {
    ...NO_CONTEXT,
    id: device.system.newId(),
    kind: 'new',
    dayKey: dayKey ?? dayAtOffset(Date.parse(createdAt), utcOffsetMin),
    createdAt,
    updatedAt: createdAt,
    utcOffsetMin,
    photoPath: null,
    thumbPath: null,
    mood: null,
    note: '',
    placeByHand: 0,
    weatherByHand: 0,
    contextStatus: 'pending',
  };
}

/** Stores a picture in its draft, and gives the draft's id. */
export function receivePicture(
  journal: Journal,
  picture: Path,
  target: CaptureTarget,
): Promise<string> {
  const { db, device } = journal;
  return journal.write(['drafts'], async () => {
    const draft = target.draftId
      ? await readDraftRow(journal, target.draftId)
      : blankDraft(device, target.dayKey);
    if (!draft) throw new JournalError('entryGone');

    const photo = await storePhoto(device, picture, DRAFTS_FOLDER);
    try {
      await db.transaction().execute(async (tx) => {
        await tx
          .insertInto('drafts')
          .values({ ...draft, ...photo })
          .onConflict((conflict) => conflict.column('id').doUpdateSet(photo))
          .execute();
        await tx.deleteFrom('capture').execute();
      });
    } catch (error) {
      await removeQuietly(device, filesOf(DRAFTS_FOLDER, photo));
      throw error;
    }
    await removeQuietly(device, filesOf(DRAFTS_FOLDER, draft));
    return draft.id;
  });
}
