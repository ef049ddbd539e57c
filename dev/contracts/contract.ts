import { isEqual } from 'es-toolkit/predicate';

import type { Device } from '@/device/device';
import type { Path } from '@/device/files';

/** Checks by name. `at` gives paths in a folder that does not exist yet, and is theirs alone. */
export type Contract = Record<
  string,
  (device: Device, at: (name: string) => Path) => Promise<void>
>;

export function assertEqual(actual: unknown, expected: unknown) {
  if (isEqual(actual, expected)) return;
  const show = (value: unknown) => JSON.stringify(value)?.slice(0, 300);
  throw new Error(`Expected ${show(expected)}, got ${show(actual)}`);
}

/** Gives the error. */
export const assertRejects = (work: Promise<unknown>) =>
  work.then(
    () => Promise.reject(new Error('Expected a rejection')),
    (error: Error) => error,
  );

/** A pattern whose length is prime, so that a misplaced block shows. */
export const bytes = (length: number) => Uint8Array.from({ length }, (_, index) => index % 251);

/** What breaks when a path is taken for a URL, or the other way round. */
export const AWKWARD_NAME = 'a [1] 50%25 #日記';
