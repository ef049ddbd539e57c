/** The `code` that native modules put on a rejection. */
export const errorCode = (error: unknown) => (error as { code?: unknown } | null)?.code;
