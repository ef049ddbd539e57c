import { useEffect } from 'react';

import { openCompose } from '@/features/common/navigation';
import { finishDeletingAll } from '@/journal/backup/delete-all';
import { settlePendingEntries } from '@/journal/context/look-up';
import { recoverCapture } from '@/journal/drafts/capture';
import { sweepAfterStart } from '@/journal/media/sweep';
import { useAction } from '@/state/action';
import { useOnStartAndReturn } from '@/state/device';
import { useJournal } from '@/state/journal';

/** Nothing is lost when a chore fails, as the next start does it again. */
const leaveForNextTime = () => {};

/** The work that nobody asks for: finishing what an earlier run of the app left undone. */
export function Upkeep() {
  const journal = useJournal();
  const recover = useAction(recoverCapture, (draftId) => draftId && openCompose(draftId));

  useOnStartAndReturn(() => {
    recover.mutate();
    settlePendingEntries(journal).catch(leaveForNextTime);
  });
  useEffect(() => {
    sweepAfterStart(journal).catch(leaveForNextTime);
    finishDeletingAll(journal).catch(leaveForNextTime);
  }, [journal]);

  return null;
}
