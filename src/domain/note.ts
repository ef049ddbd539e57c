import { countGraphemes } from 'unicode-segmenter/grapheme';

const MAX_NOTE_LENGTH = 280;

/** Counts characters as people see them, so a family emoji is one. */
export const noteLength = (note: string): number => countGraphemes(note);

/** An imported note that is over the limit has none, so that editing it never forces a cut. */
export const noteLimitFor = (savedNote: string): number =>
  noteLength(savedNote) > MAX_NOTE_LENGTH ? Infinity : MAX_NOTE_LENGTH;

export const firstLine = (note: string): string => /\S.*/.exec(note)?.[0] ?? '';
