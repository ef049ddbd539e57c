import { throttle } from 'es-toolkit/function/throttle';
import { useEffect, useRef, useState } from 'react';

import type { Draft, Writing } from '@/journal/drafts/draft';
import { autosaveDraft, invalidateDrafts } from '@/journal/drafts/drafts';
import { useOnAppState } from '@/state/device';
import { useJournal } from '@/state/journal';

const AUTOSAVE_EVERY_MS = 500;

/** Holds the mood and note outside React state, so that a keystroke redraws only its own field. */
export function useWriting(draft: Draft) {
  const journal = useJournal();
  const latest = useRef<Writing>({ mood: draft.mood, note: draft.note });
  const [autosaveError, setAutosaveError] = useState<unknown>(null);
  const [autosave] = useState(() =>
    throttle((writing: Writing) => {
      autosaveDraft(journal, draft.id, writing).then(
        () => setAutosaveError(null),
        setAutosaveError,
      );
    }, AUTOSAVE_EVERY_MS),
  );

  useEffect(() => {
    return () => {
      autosave.flush();
      void invalidateDrafts(journal);
    };
  }, [autosave, journal]);
  useOnAppState(() => {
    // Someone who comes back may have freed the space that the last try lacked.
    if (autosaveError) autosave(latest.current);
    autosave.flush();
  });

  return {
    autosaveError,
    read: () => latest.current,
    change: (changes: Partial<Writing>) => {
      latest.current = { ...latest.current, ...changes };
      autosave(latest.current);
    },
  };
}
