import type { Files } from '@/device/files';

export type Problem =
  | 'storageFull'
  | 'cameraFailed'
  | 'photoUnreadable'
  | 'dayFull'
  | 'futureDay'
  | 'moodMissing'
  | 'noteTooLong'
  | 'exportIncomplete'
  | 'tracesLeft'
  | 'entryGone';

/** A failure that the user can understand and act on. */
export class JournalError extends Error {
  override name = 'JournalError';
  readonly problem: Problem;

  constructor(problem: Problem, options?: ErrorOptions) {
    super(problem, options);
    this.problem = problem;
  }
}

/** Below this, a failed write is put down to lack of space: the libraries share no code for it. */
const NEARLY_FULL_BYTES = 20_000_000;

/** Rethrows an error, as `storageFull` where that is its likely cause. */
export async function blameFullStorage(files: Files, error: unknown): Promise<never> {
  const isRefusal = error instanceof JournalError && error.cause === undefined;
  const freeBytes = isRefusal ? null : await files.freeBytes().catch(() => null);
  if (freeBytes === null || freeBytes >= NEARLY_FULL_BYTES) throw error;
  throw new JournalError('storageFull', { cause: error });
}
