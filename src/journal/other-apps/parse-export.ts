import { ImportRefusal } from '../import/refusal';

/** Discards the error thrown by `parse`, because it can quote the file, which has Daylio's PIN. */
export function parseOrRejectExport<T>(parse: () => T): T {
  try {
    return parse();
  } catch {
    throw new ImportRefusal('exportDamaged');
  }
}
