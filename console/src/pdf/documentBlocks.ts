/** A record's `photoUrl`. Null prints "No photo". */
export interface DocumentPhoto {
  photoUrl: string | null;
}

/** Formatted text, or a thumbnail. */
export type DocumentCell = string | DocumentPhoto;

export interface DocumentColumn {
  header: string;
  /** The width relative to the other columns. Defaults to 1. */
  weight?: number;
  alignment?: 'left' | 'right';
}

export interface DocumentTable {
  columns: DocumentColumn[];
  /** Each row has one cell per column. */
  rows: DocumentCell[][];
  /** A bold last row, with one cell per column. */
  totals?: string[];
}

export type DocumentBlock =
  | { type: 'heading' | 'paragraph'; text: string }
  | { type: 'fields'; fields: { label: string; value: string }[] }
  | ({ type: 'table' } & DocumentTable)
  | ({ type: 'image' } & DocumentPhoto)
  /** One blank line per label, side by side. */
  | { type: 'signature'; labels: string[] }
  /** Blocks side by side in equal widths, kept on one page. They must fit on one. */
  | { type: 'row'; blocks: DocumentBlock[] };

export interface PrintableDocument {
  /** Also names the file. */
  title: string;
  blocks: DocumentBlock[];
}

export type PaperSize = 'LETTER' | 'A4';

const LETTER_PAPER_CURRENCIES = ['USD', 'CAD', 'MXN', 'CLP', 'COP', 'CRC', 'DOP', 'GTQ', 'PHP'];

/** A company's currency identifies its country better than a browser's language does. */
export function getPaperSize(currency: string): PaperSize {
  return LETTER_PAPER_CURRENCIES.includes(currency) ? 'LETTER' : 'A4';
}
