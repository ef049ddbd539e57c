import { noop } from 'es-toolkit/function/noop';
import { sumBy } from 'es-toolkit/math/sumBy';
import * as Zip from 'react-native-zip-archive';

import { WrongPasswordError, type Archiver } from '@/device/archiver';
import type { Path } from '@/device/files';

import { errorCode } from './error-code';
import { files } from './files';
import { ensureFolder, parentOf, plainPathOf } from './paths';

const POLL_MS = 250;

/** iOS gives these the wrong-password code, though they come after the password was accepted. */
const DAMAGED_ON_IOS = /^failed to (read|extract) zip entry/;

/** The library's own `signal` option rejects at once, while native code is still writing. */
async function cancellable(signal: AbortSignal | undefined, work: () => Promise<unknown>) {
  const cancel = () => void Zip.cancel();
  signal?.addEventListener('abort', cancel);
  try {
    if (!signal?.aborted) await work();
    if (signal?.aborted) throw new Error('The archive job was cancelled');
  } finally {
    signal?.removeEventListener('abort', cancel);
  }
}

/** Android reports a whole folder of photos as one step, so this watches the archive grow. */
async function watchGrowth(sources: readonly Path[], target: Path, report: (part: number) => void) {
  const total = sumBy(await Promise.all(sources.map(files.size)), (size) => size ?? 0);
  let watching = true;
  const poll = async () => {
    const written = await files.size(target);
    if (watching && written) report(Math.min(written / total, 1));
  };
  const timer = setInterval(() => poll().catch(noop), POLL_MS);
  return () => {
    watching = false;
    clearInterval(timer);
  };
}

const isWrongPassword = (error: unknown) =>
  errorCode(error) === Zip.ErrorCodes.WRONG_PASSWORD &&
  !DAMAGED_ON_IOS.test((error as Error).message);

export const archiver: Archiver = {
  async pack(sources, target, { password, onProgress, signal } = {}) {
    // Android would add to an existing archive.
    await files.remove(target);
    ensureFolder(parentOf(target));
    const from = sources.map(plainPathOf);
    const to = plainPathOf(target);
    const stopWatching = onProgress && (await watchGrowth(sources, target, onProgress));
    try {
      await cancellable(signal, () =>
        password
          ? Zip.zipWithPassword(
              from,
              to,
              password,
              Zip.EncryptionMethods.AES_256,
              Zip.NO_COMPRESSION,
            )
          : Zip.zip(from, to, Zip.NO_COMPRESSION),
      );
      onProgress?.(1);
    } finally {
      stopWatching?.();
    }
  },

  async list(archive) {
    // Android takes a file of no bytes for an empty archive.
    if (!(await files.size(archive))) throw new Error(`${archive} is missing or empty`);
    const entries = await Zip.listContents(plainPathOf(archive));
    return entries
      .filter((entry) => !entry.isDirectory)
      .map(({ path, size, isEncrypted }) => ({ name: path, size, encrypted: isEncrypted }));
  },

  async unpack(archive, folder, { only, password, onProgress, signal } = {}) {
    ensureFolder(folder);
    const from = plainPathOf(archive);
    const to = plainPathOf(folder);
    const options = { entries: only && [...only] };
    // The library refuses a needless password, and iOS has no code for a lacking one.
    const encrypted = await Zip.isPasswordProtected(from);
    if (encrypted && !password) throw new WrongPasswordError();

    const subscription = onProgress && Zip.subscribe(({ progress }) => onProgress(progress));
    try {
      await cancellable(signal, () =>
        encrypted && password
          ? Zip.unzipWithPassword(from, to, password, options)
          : Zip.unzip(from, to, options),
      );
      onProgress?.(1);
    } catch (error) {
      if (isWrongPassword(error)) throw new WrongPasswordError();
      const nothingMatched = only && errorCode(error) === Zip.ErrorCodes.INVALID_ARGS;
      if (!nothingMatched) throw error;
    } finally {
      subscription?.remove();
    }
  },
};
