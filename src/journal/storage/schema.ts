import type { Kysely } from 'kysely';

import type { Path } from '@/device/files';
import type { DayKey } from '@/domain/days';
import type { Entry } from '@/domain/entry';
import type { Settings } from '@/domain/settings';

/** SQLite has no booleans: it stores 0 and 1. */
type Stored<T> = { [Key in keyof T]: T[Key] extends boolean ? number : T[Key] };

export type EntryRow = Stored<Entry>;

export interface DraftRow extends Omit<EntryRow, 'sequence' | 'backfilled'> {
  /**
   * There is one `new` draft at most, under the id that its entry will get. An `edit` has the id of
   * its entry, and no photo of its own until one replaces the entry's.
   */
  kind: 'new' | 'edit';
  placeByHand: number;
  weatherByHand: number;
}

export interface Schema {
  entries: EntryRow & {
    /** 1 while a backup holds the entry as it is now. */
    backedUp: number;
    searchText: string;
  };
  drafts: DraftRow;
  settings: Stored<Settings> & { id: 1 };
  /** What the open camera's picture is for, in case the system stops the app behind it. */
  capture: { id: 1; picturePath: Path; dayKey: DayKey | null; draftId: string | null };
}

/** The database, or an open transaction. */
export type Db = Kysely<Schema>;
