export const MEGABYTE = 1024 * 1024;
export const MAX_FILE_MEGABYTES = 20;
/** The total size of the XML inside a workbook. */
export const MAX_UNPACKED_MEGABYTES = 100;
export const MAX_ROW_COUNT = 50_000;
/** Lines of a sheet, blank ones included. */
export const MAX_LINE_COUNT = 2 * MAX_ROW_COUNT;
export const MAX_COLUMN_COUNT = 260;
/** The header must be among this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;
