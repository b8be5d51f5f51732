export const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 40 * MEGABYTE;
/** What an XLSX file, which is a ZIP archive, may hold. */
export const MAX_UNPACKED_BYTES = 100 * MEGABYTE;
export const MAX_ROWS = 100_000;
/** Rows times columns, empty cells included. */
export const MAX_CELLS = 8_000_000;
/** Titles and notes may fill the rows above the headings. */
export const MAX_TITLE_ROWS = 30;
