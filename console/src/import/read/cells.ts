import { unescapeCell } from '@/console/src/export/csvCells';

export type Cell = string | number | boolean | Date | null;

export interface Sheet {
  name: string;
  /** Blank rows are kept, so that an index plus one is the row number that a spreadsheet shows. */
  rows: Cell[][];
  /** The most digits to which a number format of the workbook pads with zeros that are not stored. */
  paddedDigitCount: number;
}

/** The digits that a spreadsheet keeps of a number. */
export const SPREADSHEET_PRECISION = 15;
const LETTER_COUNT = 26;
const INVISIBLE_CHARACTERS = /\x1b\[[\d;]*m|[\u00ad\u200b\ufeff]/g;
const SPACES_AND_CONTROLS = /[\s\x00-\x1f\x7f]+/g;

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

export function getCellText(cell: Cell | undefined): string {
  if (cell instanceof Date) return formatDateCell(cell);
  if (typeof cell === 'number') return String(Number(cell.toPrecision(SPREADSHEET_PRECISION)));
  return cleanText(unescapeCell(String(cell ?? '')));
}

export function countFilledCells(cells: readonly Cell[]): number {
  return cells.filter((cell) => String(cell ?? '').trim() !== '').length;
}
