export const CODE_KEYWORD = 'TACBOARD';
export const CODE_VERSION = 1;
export const CODE_HEADER = `${CODE_KEYWORD} v${CODE_VERSION}`;

/** Limit of an imported text in UTF-8 bytes. A code is ASCII, so its `length` is its size. */
export const MAX_CODE_BYTES = 2 * 1024 * 1024;
