export const MAX_TRACK_FILE_COUNT = 500;
export const MAX_ARCHIVE_BYTES = 200e6;
/** What one archive may expand to in all. */
export const MAX_EXPANDED_BYTES = 2e9;
// A file is parsed in memory, which takes about 4 times its size for XML and 35 times for FIT.
export const MAX_TRACK_FILE_BYTES = 64e6;
export const MAX_FIT_FILE_BYTES = 10e6;
