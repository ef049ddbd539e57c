import type { Entry } from '@/domain/entry';

/** The kinds of content that cannot be imported, in the order that the summary lists them. */
export const OMISSION_KINDS = [
  'unreadableEntry',
  'missingPhoto',
  'unreadablePhoto',
  'video',
  'audio',
  'attachment',
  'timeZone',
] as const;

export type OmissionKind = (typeof OMISSION_KINDS)[number];

/** An entry from another app. It is imported as one journal entry (a moment) for each photo. */
export interface ExternalEntry {
  /** Stable across exports of the same journal. Entry ids derive from it, so its format is fixed. */
  key: string;
  fields: Omit<Entry, 'id' | 'sequence' | 'photoPath' | 'thumbPath'>;
  /** The base names of its photo files, in display order. */
  photoChecksums: string[];
  /** True if the app also has a text-only export, from which this entry may already be imported. */
  hasTextOnlyExport?: boolean;
  /** A mood name that the user must map to a `Mood`. */
  customMood?: string;
}

export interface ParsedExport {
  entries: ExternalEntry[];
  /** One element for each item that cannot be imported. */
  omissions: OmissionKind[];
}
