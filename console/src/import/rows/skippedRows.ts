import type { ColumnMapping } from '@/console/src/import/columns/mapColumns';
import { MAX_QUOTED_LENGTH } from '@/console/src/import/importIssues';
import { countFilledCells, getCellText, type Cell } from '@/console/src/import/read/cells';
import type { TableRow } from '@/console/src/import/read/readTable';
import { removeCurrencyMarks } from '@/domain/money';
import { foldText } from '@/domain/text';

/** A row that seems to be no record, which the user can import anyway. */
export interface SkippedRow {
  rowNumber: number;
  kind: 'heading' | 'total';
  text: string;
}

/** A total station is a tool. */
const TOTAL_WORD = /(?<!estacion )\b(?:sub)?total(?:s|es)?\b(?! station)|^suma?:?$/;
const TOTAL_LABEL =
  /^(?:(?:grand?|sub|(?:sub)?total(?:s|es)?|suma?|general|of|de|number|count|cost|value|costo|valor|(?:tool|item|asset|herramienta|articulo)s?)\b[^a-z]*)+$|\b(?:sub)?total:?$/;

function hasLetters(cell: Cell | undefined): boolean {
  return typeof cell === 'string' && /\p{L}/u.test(cell);
}

/** Excludes the rules and repeated headers of a printed report, and the folders in Sortly's export. */
export function isContentRow(
  cells: readonly Cell[],
  columnNames: readonly string[],
  mapping: ColumnMapping,
): boolean {
  if (!cells.some((cell) => /[\p{L}\d]/u.test(String(cell ?? '')))) return false;
  if (mapping.entryType?.some((index) => /^folder$/i.test(getCellText(cells[index])))) return false;
  // The lower row of a two-row header repeats only the names that are merged down into it.
  const keyIndexes = [mapping.name, mapping.firstName, mapping.assetNo, mapping.sku].flatMap(
    (indexes) => indexes?.[0] ?? [],
  );
  const comparedIndexes = keyIndexes.length > 1 ? keyIndexes : [...columnNames.keys()];
  return !comparedIndexes.every((index) => getCellText(cells[index]) === columnNames[index]);
}

/** Lists the section headings and the totals among `rows`. */
export function listSkippedRows(rows: readonly TableRow[], mapping: ColumnMapping): SkippedRow[] {
  const identifierIndex = mapping.assetNo?.[0] ?? mapping.sku?.[0] ?? -1;
  const nameIndexes = [mapping.name, mapping.model, mapping.firstName].flatMap((indexes) => indexes ?? []);
  const hasIdentifier = ({ cells }: TableRow) => getCellText(cells[identifierIndex]) !== '';

  /** Returns the only text of a row, if that mentions a total. */
  function findTotalLabel({ cells }: TableRow): string | undefined {
    if (!cells.some((cell) => typeof cell === 'string' && /total|sum/i.test(cell))) return undefined;
    const [label, otherText] = cells.map(getCellText).filter((text) => hasLetters(removeCurrencyMarks(text)));
    const isLabel =
      label && !otherText && label.length <= MAX_QUOTED_LENGTH && TOTAL_WORD.test(foldText(label));
    return isLabel ? label : undefined;
  }

  const fullRows = new Set(rows.filter((row) => countFilledCells(row.cells) > 1 && !findTotalLabel(row)));
  const areAllIdentified = fullRows.size > 1 && [...fullRows].every(hasIdentifier);
  const hasLowerCaseNames = [...fullRows].some(({ cells }) =>
    /\p{Ll}/u.test(getCellText(cells[nameIndexes[0] ?? -1])),
  );

  function isTotal(row: TableRow, label: string): boolean {
    if (TOTAL_LABEL.test(foldText(label))) return true;
    const isName = nameIndexes.some((index) => hasLetters(row.cells[index]));
    return !isName || (areAllIdentified && !hasIdentifier(row));
  }

  function isHeading(index: number, text: string): boolean {
    if (fullRows.size === 0) return false;
    // In an update without names, an identifier alone is a record that does not change.
    const isIdentifier =
      (index === identifierIndex || index === mapping.serialNumber?.[0]) && /\d/.test(text);
    if (!nameIndexes.includes(index)) return !(isIdentifier && !mapping.name?.length);
    return areAllIdentified || text.endsWith(':') || (hasLowerCaseNames && /^[\p{Lu} &,/-]+S$/u.test(text));
  }

  return rows.flatMap((row): SkippedRow[] => {
    if (fullRows.has(row)) return [];
    const { rowNumber, cells } = row;
    const label = findTotalLabel(row);
    if (label) return isTotal(row, label) ? [{ rowNumber, kind: 'total', text: label }] : [];
    const index = cells.findIndex((cell) => getCellText(cell) !== '');
    const text = getCellText(cells[index]).slice(0, MAX_QUOTED_LENGTH);
    return isHeading(index, text) ? [{ rowNumber, kind: 'heading', text }] : [];
  });
}
