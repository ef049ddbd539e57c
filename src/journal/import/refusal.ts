const OTHER_APP_CAUSES = [
  'exportDamaged',
  'workbook',
  'csvColumn',
  'csvRow',
  'csvDate',
  'csvDateOrder',
  'csvDateConflict',
  'csvTime',
] as const;

export const isOtherAppCause = (reason: RefusalCause): boolean =>
  OTHER_APP_CAUSES.some((cause) => cause === reason);

export type RefusalCause =
  | (typeof OTHER_APP_CAUSES)[number]
  | 'notZip'
  | 'damaged'
  | 'noManifest'
  | 'severalBackups'
  | 'repeatedFile'
  | 'notUtf8'
  | 'manifestUnreadable'
  | 'foreignManifest'
  | 'newerFormat'
  | 'noEntries'
  | 'wrongCount'
  | 'repeatedId'
  | 'badDate'
  | 'badMood'
  | 'badPhotoPath'
  | 'badField'
  | 'missingField'
  | 'tooManyEntries'
  | 'tooManyFiles'
  | 'fileTooLarge'
  | 'nestedTooDeep';

/** A file that cannot be imported. Nothing has changed. */
export class ImportRefusal extends Error {
  override name = 'ImportRefusal';
  readonly reason: RefusalCause;
  /** Fills the placeholders of the cause's sentence. */
  readonly details: Record<string, string | number>;

  constructor(reason: RefusalCause, details: ImportRefusal['details'] = {}) {
    super(reason);
    this.reason = reason;
    this.details = details;
  }
}
