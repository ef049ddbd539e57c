import type { Files } from '@/device/files';

import { JournalError } from '../errors';

/** Long work that the user watches and can cancel. */
export interface Job {
  /** An aborted job rejects, having changed nothing. */
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** The same job, for a step that fills its progress from `from` to `to`. */
export const partOf = <Whole extends Job>(job: Whole, from: number, to: number): Whole => ({
  ...job,
  onProgress: (fraction) => job.onProgress?.(from + fraction * (to - from)),
});

export function stopIfCancelled({ signal }: Job): void {
  if (signal?.aborted) throw new Error('Cancelled');
}

/** Works through items one at a time. */
export async function eachInTurn<Item>(
  job: Job,
  items: readonly Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    stopIfCancelled(job);
    await work(item);
    job.onProgress?.((index + 1) / items.length);
  }
  stopIfCancelled(job);
}

/** Left over for the database and for the rest of the phone. */
const SPARE_BYTES = 50_000_000;

export class NoRoomError extends JournalError {
  readonly lackingBytes: number;

  constructor(lackingBytes: number) {
    super('storageFull');
    this.lackingBytes = lackingBytes;
  }
}

export async function needRoom(files: Files, bytes: number): Promise<void> {
  const lacking = bytes + SPARE_BYTES - ((await files.freeBytes()) ?? Infinity);
  if (lacking > 0) throw new NoRoomError(lacking);
}
