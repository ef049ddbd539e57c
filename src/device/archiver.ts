import type { Path } from './files';

export interface ArchiveMember {
  /** As written in the archive: untrusted. */
  name: string;
  /** Unpacked bytes, as the archive states them. */
  size: number;
  encrypted: boolean;
}

export interface ArchiveJob {
  /** AES-256 when packing. */
  password?: string;
  /** From 0 to 1. Only the promise tells of success. */
  onProgress?: (fraction: number) => void;
  /** An aborted job rejects once its work has stopped. Partial output stays. */
  signal?: AbortSignal;
}

/** ZIP files, streamed outside JavaScript's memory. One job at a time. */
export interface Archiver {
  /**
   * Replaces `target`, creating its folder, with an uncompressed ZIP. A listed file lands at the
   * root under its own name; a listed folder's contents land at the root, subfolders kept.
   */
  pack(sources: readonly Path[], target: Path, job?: ArchiveJob): Promise<void>;
  /** The files in an archive, without its folders. Rejects if it is no whole ZIP. */
  list(archive: Path): Promise<ArchiveMember[]>;
  /**
   * Unpacks into `folder`, creating it. `only` is a short list of member names or of folder
   * prefixes ending in "/". A leading "/" in a member name is ignored. Rejects with
   * `WrongPasswordError` if `job.password` is wrong or missing.
   */
  unpack(
    archive: Path,
    folder: Path,
    job?: ArchiveJob & { only?: readonly string[] },
  ): Promise<void>;
}

export class WrongPasswordError extends Error {
  override name = 'WrongPasswordError';
}
