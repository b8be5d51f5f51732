import { MAX_IMPORT_MEGABYTES } from '@city-guide/core/admin';

export const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = MAX_IMPORT_MEGABYTES * MEGABYTE;
/** What an XLSX file, which is a ZIP archive, may hold. */
export const MAX_UNPACKED_BYTES = 100 * MEGABYTE;
export const MAX_ROWS = 100_000;
/** Rows times columns, empty cells included. */
export const MAX_CELLS = 8_000_000;
/** Titles and notes may fill the rows above the headings. */
export const MAX_TITLE_ROWS = 30;
