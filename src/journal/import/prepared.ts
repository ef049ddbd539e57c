import type { Path } from '@/device/files';
import type { Entry } from '@/domain/entry';

import type { Journal } from '../journal';
import type { CustomMood, MoodMapping } from '../other-apps/custom-moods';
import type { OmissionKind } from '../other-apps/external-entry';
import type { Job } from './job';

/** What the screen hands to the reading of a file. */
export interface ImportRequest extends Job {
  /** Asked again after each wrong answer. Rejecting ends the import. */
  askPassword: (lastWasWrong: boolean) => Promise<string>;
  /** Called at most once, and only if new entries have custom moods. */
  requestMoodMapping: (customMoods: readonly CustomMood[]) => Promise<MoodMapping>;
}

export interface ImportJob extends ImportRequest {
  journal: Journal;
  /** Used only in error messages. */
  fileName: string;
  /** For all of this import's files. It goes when the import ends, however it ends. */
  folder: Path;
}

/** Finished JPEGs in the import's folder. They are moved, so no two entries may share one. */
export interface StagedPhoto {
  /** Null if only the thumbnail survives. */
  photo: Path | null;
  thumb: Path;
}

/** Its id is unique within the import. Sequences may clash: such a day is renumbered by time. */
export interface IncomingEntry extends Omit<Entry, 'photoPath' | 'thumbPath'> {
  staged: StagedPhoto | null;
}

/** What a reader makes of a file. */
export interface ImportContent {
  /** Only a backup can replace the journal, and only its entries count as backed up. */
  source: 'backup' | 'dayOne' | 'daylio';
  entries: IncomingEntry[];
  /** The entries of a backup that lack their photos. They are not among `entries`. */
  damage?: { missing: IncomingEntry[]; unreadable: IncomingEntry[] };
  /** The number of items of each kind in another app's export that cannot be imported. */
  omissionCounts?: Partial<Record<OmissionKind, number>>;
}

/** A file that has been read and checked, and waits for Merge, Replace or `discardImport`. */
export interface PreparedImport extends ImportContent {
  folder: Path;
}
