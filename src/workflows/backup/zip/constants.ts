// Compression methods, from section 4.4.5 of PKWARE's APPNOTE.
export const STORED = 0;
export const DEFLATED = 8;

/** How much of a saved file is in memory at once. */
export const CHUNK_BYTES = 512 * 1024;
