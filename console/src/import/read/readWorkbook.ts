import { strToU8, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { ImportError } from '@/console/src/import/importIssues';

import { countFilledCells, type Cell, type Sheet } from './cells';
import { MAX_CELL_COUNT, MAX_UNPACKED_MEGABYTES, MEGABYTE } from './limits';
import { createSizeLimit, unpackWorkbook } from './unpackWorkbook';
import { listSheetLayouts, type SheetLayout } from './workbookXml';

/** Returns `value` as a format such as "000-00" shows it. The first zero takes the digits that do not fit. */
function applyMask(value: number, mask: string): string {
  const zeroCount = mask.replaceAll('-', '').length;
  const digits = [...String(value).padStart(zeroCount, '0')];
  return mask.replace(/0/g, (_zero, offset) =>
    digits.splice(0, offset === 0 ? digits.length - zeroCount + 1 : 1).join(''),
  );
}

/** Gives `rows` the values that the sheet shows: padded numbers, and a merged cell in each of its rows. */
function applyLayout(
  rows: Cell[][],
  { paddedCells, mergedRanges }: SheetLayout,
  addCellCount: (count: number) => void,
): void {
  for (const { rowIndex, columnIndex, mask } of paddedCells) {
    const cells = rows[rowIndex] ?? [];
    const value = cells[columnIndex];
    if (typeof value === 'number' && /^\d{1,15}$/.test(String(value)))
      cells[columnIndex] = applyMask(value, mask);
  }
  if (mergedRanges.length === 0) return;
  // A row with no cell of its own only makes the row above it taller.
  const filledRows = new Set(rows.filter((cells) => countFilledCells(cells) > 0));
  for (const { rowIndex, lastRowIndex, columnIndex } of mergedRanges) {
    const value = rows[rowIndex]?.[columnIndex] ?? null;
    const mergedRows = value === null ? [] : rows.slice(rowIndex + 1, lastRowIndex + 1);
    addCellCount(mergedRows.length);
    for (const cells of mergedRows) if (filledRows.has(cells)) cells[columnIndex] = value;
  }
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpackWorkbook(bytes);
    const layouts = listSheetLayouts(parts);
    // The reader allocates the whole rectangle up to the last filled cell, however small the file is.
    layouts.map((layout) => layout.cellCount).forEach(createSizeLimit(MAX_CELL_COUNT));
    const entries = Array.from(parts, ([path, xml]) => [path, strToU8(xml)] as const);
    const sheets = await readXlsxFile(zipSync(Object.fromEntries(entries), { level: 0 }));
    const addMergedCellCount = createSizeLimit(MAX_CELL_COUNT);
    const addTextLength = createSizeLimit(MAX_UNPACKED_MEGABYTES * MEGABYTE);
    // The tab of a chart has no data.
    return sheets.map(({ sheet: name, data = [] }, index) => {
      const [rows, layout] = [data as Cell[][], layouts[index]];
      if (layout) applyLayout(rows, layout, addMergedCellCount);
      // A long text is stored once, and any number of cells can show it.
      for (const cells of rows)
        for (const cell of cells) if (typeof cell === 'string') addTextLength(cell.length);
      return { name, rows };
    });
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('unreadableFile');
  }
}
