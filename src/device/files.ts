/**
 * A place in the app's private storage. `data/` lasts and stays out of system backups; the system
 * may empty `temp/`. Paths are relative because the app's folder can move between launches.
 */
export type Path = `data/${string}` | `temp/${string}`;

/** Whatever creates a file also creates its missing parent folders. */
export interface Files {
  read(path: Path): Promise<Uint8Array>;
  /** Reads UTF-8. A leading byte-order mark is dropped. */
  readText(path: Path): Promise<string>;
  /** Reads up to `length` bytes from `offset`, without loading the rest of the file. */
  readRange(path: Path, offset: number, length: number): Promise<Uint8Array>;
  /** Creates or replaces a file. Text is written as UTF-8. Not atomic. */
  write(path: Path, content: Uint8Array | string): Promise<void>;
  /** Copies a file. Rejects if `to` exists. */
  copy(from: Path, to: Path): Promise<void>;
  /** Renames a file or a folder. Rejects if `to` exists. */
  move(from: Path, to: Path): Promise<void>;
  /** Removes a file, or a folder with its contents. A missing path is no error. */
  remove(path: Path): Promise<void>;
  /** An existing folder is no error. */
  makeFolder(path: Path): Promise<void>;
  /** The names of a folder's files and folders, in no order; none if it is missing. */
  list(folder: Path): Promise<string[]>;
  /** The bytes in a file, or in all files below a folder; null if it is missing. */
  size(path: Path): Promise<number | null>;
  /** A hint only: a write can still fail. Null when the system does not say. */
  freeBytes(): Promise<number | null>;
  /** An address from which an image view can load the file. */
  uri(path: Path): string;
}
