import type { PhotoSource } from '@/device/camera';
import type { Path } from '@/device/files';

import { nextSequence } from '../entries/entries';
import { blameFullStorage, JournalError } from '../errors';
import { needRoom } from '../import/job';
import { today, type Journal } from '../journal';
import { removeQuietly } from '../media/photos';
import { CAPTURE_FOLDER } from '../storage/paths';
import { readNewDraft } from './drafts';
import { receivePicture, type CaptureTarget } from './receive-picture';

export type CaptureResult = { draftId: string } | 'cancelled' | 'denied' | 'draftExists';

/** Refuses before the camera opens, so that nobody takes a photo that cannot be kept. */
export async function checkRoomFor(journal: Journal, { dayKey, draftId }: CaptureTarget) {
  if (draftId) return;
  const now = today(journal.device);
  if (dayKey && dayKey > now) throw new JournalError('futureDay');
  await nextSequence(journal, dayKey ?? now);
}

const forgetTarget = (journal: Journal) =>
  journal.write([], () => journal.db.deleteFrom('capture').execute());

/** Opens the camera or the gallery, and puts the picture into a draft. */
export function capturePhoto(
  journal: Journal,
  source: PhotoSource,
  target: CaptureTarget = {},
): Promise<CaptureResult> {
  const { db, device } = journal;
  return journal.once('capture', async () => {
    await checkRoomFor(journal, target);
    if (!target.draftId && (await readNewDraft(journal))) return 'draftExists';

    const picturePath: Path = `${CAPTURE_FOLDER}/${device.system.newId()}.jpg`;
    const { dayKey = null, draftId = null } = target;
    await journal.write([], () =>
      db.replaceInto('capture').values({ id: 1, picturePath, dayKey, draftId }).execute(),
    );
    let keepPicture = false;
    try {
      const outcome = await device.camera
        .pick(source, picturePath)
        .catch((cause: unknown) =>
          blameFullStorage(device.files, new JournalError('cameraFailed', { cause })),
        );
      if (outcome !== 'picked') return outcome;
      return { draftId: await receivePicture(journal, picturePath, target) };
    } catch (error) {
      // `picturePath` may be the only copy, so it waits for `recoverCapture` until space is freed.
      keepPicture = error instanceof JournalError && error.problem === 'storageFull';
      throw error;
    } finally {
      if (!keepPicture) {
        await removeQuietly(device, [CAPTURE_FOLDER]);
        // A leftover `capture` row is harmless without its picture.
        await forgetTarget(journal).catch(() => {});
      }
    }
  });
}

/** Finishes a capture interrupted by process death or full storage. Returns the draft's id, if any. */
export async function recoverCapture(journal: Journal): Promise<string | null> {
  const { db, device } = journal;
  if (journal.isRunning('recovery')) return null;
  return journal.once('recovery', async () => {
    const capture = await db.selectFrom('capture').selectAll().executeTakeFirst();
    if (journal.isRunning('capture')) return null;
    if (!capture) {
      await removeQuietly(device, [CAPTURE_FOLDER]);
      return null;
    }
    const { picturePath } = capture;
    const arrived =
      (await device.files.size(picturePath)) || (await device.camera.recover(picturePath));
    if (!arrived) return null;
    await needRoom(device.files, 0);
    try {
      // Forgotten first, so that a picture which crashes the decoder cannot do so at every start.
      await forgetTarget(journal);
      return await receivePicture(journal, picturePath, capture);
    } finally {
      await removeQuietly(device, [picturePath]);
    }
  });
}
