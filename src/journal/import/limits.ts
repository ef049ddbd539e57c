export const MEGABYTE = 1_000_000;

/** Ten entries a day for ten years are 36,500 entries in 73,000 files. */
export const LIMITS = {
  entries: 200_000,
  files: 500_000,
  /** A manifest, or another app's list of entries, is read whole. */
  textMegabytes: 200,
  photoMegabytes: 50,
  /** How many more ZIPs may be wrapped around the one that matters. */
  wrappings: 2,
} as const;
