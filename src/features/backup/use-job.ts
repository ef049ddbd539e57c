import { useEffect, useRef, useState } from 'react';

import type { Job } from '@/journal/import/job';

/** One piece of long work at a time. Starting another, or leaving the screen, cancels it. */
export function useJob() {
  const current = useRef<AbortController>(null);
  const [percent, setPercent] = useState<number | null>(null);
  useEffect(() => () => current.current?.abort(), []);

  const cancel = () => current.current?.abort();

  function start(): Required<Job> {
    cancel();
    current.current = new AbortController();
    const { signal } = current.current;
    setPercent(null);
    return {
      signal,
      // Whole percents, so that thousands of photos redraw the screen only a hundred times.
      onProgress: (fraction) => signal.aborted || setPercent(Math.floor(fraction * 100)),
    };
  }

  return { percent, start, cancel };
}
