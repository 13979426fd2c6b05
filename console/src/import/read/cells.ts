import { unescapeCell } from '@/console/src/export/csvCells';

export type Cell = string | number | boolean | Date | null;

export interface Sheet {
  name: string;
  /** Blank rows are kept, so that an index plus one is the row number that a spreadsheet shows. */
  rows: Cell[][];
  /** The most digits to which a number format of the workbook pads with zeros that are not stored. */
  paddedDigitCount: number;
}

const INVISIBLE_CHARACTERS = /\x1b\[[\d;]*m|[\u00ad\u200b\ufeff]/g;
const SPACES_AND_CONTROLS = /[\s\x00-\x1f\x7f]+/g;

/** Returns `text` on one line, with composed accents, single spaces and no invisible characters. */
export function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(SPACES_AND_CONTROLS, ' ').trim().normalize('NFC');
}

export function getCellText(cell: Cell | undefined): string {
  return cleanText(unescapeCell(String(cell ?? '')));
}

export function countFilledCells(cells: readonly Cell[]): number {
  return cells.filter((cell) => String(cell ?? '').trim() !== '').length;
}
