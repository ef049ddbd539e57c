import type { Path } from './files';

/** The only ways in and out of the app's storage, each through a system sheet. */
export interface Documents {
  /** Leaves the app's only copy of a file of the user's choice at `destination`. Null on cancel. */
  pick(destination: Path): Promise<{ name: string } | null>;
  /** Cannot tell a save from a cancel, and the receiver may go on reading after it resolves. */
  share(file: Path, kind: 'zip' | 'jpeg'): Promise<void>;
  /** Copies a file into a folder of the user's choice, never over another file. */
  saveToFolder(file: Path): Promise<'saved' | 'cancelled'>;
}
