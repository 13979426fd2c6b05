import { unescapeCell } from '@/console/src/export/csvCells';
import { DAY_MS } from '@/domain/time';

export type Cell = string | number | boolean | Date | null;

export interface Sheet {
  name: string;
  /** Blank rows are kept, so that an index plus one is the row number that a spreadsheet shows. */
  rows: Cell[][];
  /** Absent for a workbook. */
  encoding?: string;
}

/** The digits that a spreadsheet keeps of a number. */
export const SPREADSHEET_PRECISION = 15;
const LETTER_COUNT = 26;
const INVISIBLE_CHARACTERS = /\x1b\[[\d;]*m|[\u00ad\u200b\ufeff]/g;
const SPACES_AND_CONTROLS = /[\s\x00-\x1f\x7f]+/g;

/** A date without its cell format: the days since `SERIAL_DATE_EPOCH`, here from 1982 to 2064. */
const SERIAL_DATE = /^([3-5]\d{4})(?:[.,]\d+)?$/;
const SERIAL_DATE_EPOCH = Date.UTC(1899, 11, 30);

/** Text that stands for an empty cell. "$ -" is an empty amount in the accounting format. */
export const PLACEHOLDER_TEXT = /^(?:n\/a|none|null|ninguno|ninguna|(?:\$ ?)?[-–—?]+)$/i;
export const YES_TEXT = /^(?:true|yes|y|x|si|1|verdadero)$/;
export const NO_TEXT = /^(?:false|no|n|0|falso)$/;

/** Returns `text` on one line, with composed accents, single spaces and no invisible characters. */
export function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(SPACES_AND_CONTROLS, ' ').trim().normalize('NFC');
}

/** A workbook's date has no time zone, and its reader returns it as UTC. */
function formatDateCell(date: Date): string {
  return (date.toJSON() ?? '').slice(0, 'YYYY-MM-DDTHH:mm'.length).replace('T00:00', '').replace('T', ' ');
}

export function toColumnLetters(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % LETTER_COUNT));
  return index < LETTER_COUNT ? letter : toColumnLetters(Math.floor(index / LETTER_COUNT) - 1) + letter;
}

export function toColumnIndex(letters: string): number {
  const toLetterNumber = (letter: string) => letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1;
  return [...letters].reduce((number, letter) => number * LETTER_COUNT + toLetterNumber(letter), 0) - 1;
}

/** Returns the date for which a spreadsheet's day number stands, and any other `text` unchanged. */
export function toDateText(text: string): string {
  const dayCount = Number(SERIAL_DATE.exec(text)?.[1]);
  return dayCount ? formatDateCell(new Date(SERIAL_DATE_EPOCH + dayCount * DAY_MS)) : text;
}

export function getCellText(cell: Cell | undefined): string {
  if (cell instanceof Date) return formatDateCell(cell);
  if (typeof cell === 'number') return String(Number(cell.toPrecision(SPREADSHEET_PRECISION)));
  return cleanText(unescapeCell(String(cell ?? '')));
}

export function countFilledCells(cells: readonly Cell[]): number {
  return cells.filter((cell) => String(cell ?? '').trim() !== '').length;
}
