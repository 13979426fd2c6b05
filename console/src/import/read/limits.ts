export const FILE_EXTENSIONS = ['.csv', '.tsv', '.txt', '.xlsx'];
/** The encodings in which Excel saves CSV. The last two look like Windows text, so the user must name them. */
export const TEXT_ENCODINGS = ['utf8', 'win1252', 'macintosh', 'cp850'] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

export const MEGABYTE = 1024 * 1024;
/** The size of a file without the empty rows with which a spreadsheet pads it. */
export const MAX_FILE_MEGABYTES = 20;
export const MAX_PADDED_FILE_MEGABYTES = 60;
/** The size of a workbook's XML without its empty cells, and of the text in its cells. */
export const MAX_UNPACKED_MEGABYTES = 100;
export const MAX_PADDED_UNPACKED_MEGABYTES = 500;
export const MAX_ROW_COUNT = 50_000;
/** The last row of a workbook that may be filled. */
export const MAX_FILLED_ROW_NUMBER = 2 * MAX_ROW_COUNT;
/** Lines of a text file, blank ones included. A sheet has 1,048,576 rows. */
export const MAX_LINE_COUNT = 1_100_000;
export const MAX_COLUMN_COUNT = 260;
/** The cells of all sheets of a workbook, up to the last filled row and column of each. */
export const MAX_CELL_COUNT = MAX_FILLED_ROW_NUMBER * MAX_COLUMN_COUNT;
/** The header must be among this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;
