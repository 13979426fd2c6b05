import { ImportError } from '@/console/src/import/importIssues';

import { toColumnIndex } from './cells';
import { MAX_COLUMN_COUNT, MAX_FILLED_ROW_NUMBER, MAX_ROW_COUNT } from './limits';

interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

/** What a sheet shows that the workbook reader does not return. */
export interface SheetLayout {
  /** The cells up to the last filled row and column. */
  cellCount: number;
  mergedRanges: (CellPosition & { lastRowIndex: number })[];
  /** The cells whose format, such as a ZIP code's "00000", shows zeros that are not stored. */
  paddedCells: (CellPosition & { mask: string })[];
}

const ZERO_PADDED_MASK = /^0[0-]{0,30}0$/;

/** Lists the opening tags of the elements called `name`. */
function listTags(xml: string | undefined, name: string): string[] {
  return xml?.match(new RegExp(`<${name}\\b[^<>]*`, 'g')) ?? [];
}

function createAttributeReader(name: string): (tag: string) => string {
  const pattern = new RegExp(`[\\s:]${name}\\s*=\\s*["']([^"']*)`);
  return (tag) => pattern.exec(tag)?.[1] ?? '';
}

const readAddress = createAttributeReader('r');
const readStyleIndex = createAttributeReader('s');
const readRange = createAttributeReader('ref');
const readFormatId = createAttributeReader('numFmtId');
const readFormatCode = createAttributeReader('formatCode');
const readRelationshipId = createAttributeReader('[iI]d');
const readTarget = createAttributeReader('Target');

function parseAddress(address: string): CellPosition {
  const [, letters, digits] = /^([A-Z]{1,3})([1-9]\d*)$/.exec(address) ?? [];
  if (!letters) throw new ImportError('unreadableFile');
  return { rowIndex: Number(digits) - 1, columnIndex: toColumnIndex(letters) };
}

function parseFilledAddress(address: string): CellPosition {
  const position = parseAddress(address);
  if (position.rowIndex >= MAX_FILLED_ROW_NUMBER || position.columnIndex >= MAX_COLUMN_COUNT)
    throw new ImportError('outOfRangeCell', { address, rows: MAX_ROW_COUNT, columns: MAX_COLUMN_COUNT });
  return position;
}

/** Lists, by style index, the number format of each style that pads with zeros. */
function listPaddedMasks(stylesXml = ''): (string | undefined)[] {
  const [definitionsXml, cellStylesXml] = stylesXml.split(/<\/?cellXfs\b/);
  const masksById = new Map(
    listTags(definitionsXml, 'numFmt')
      .map((tag) => [readFormatId(tag), readFormatCode(tag).replace(/\\|&quot;/g, '')] as const)
      .filter(([, mask]) => ZERO_PADDED_MASK.test(mask)),
  );
  return listTags(cellStylesXml, 'xf').map((tag) => masksById.get(readFormatId(tag)));
}

function readSheetLayout(xml: string | undefined, masks: readonly (string | undefined)[]): SheetLayout {
  const paddedCells: SheetLayout['paddedCells'] = [];
  let [rowCount, columnCount] = [0, 1];
  for (const tag of listTags(xml, 'c')) {
    const position = parseFilledAddress(readAddress(tag));
    rowCount = Math.max(rowCount, position.rowIndex + 1);
    columnCount = Math.max(columnCount, position.columnIndex + 1);
    const mask = masks[Number(readStyleIndex(tag))];
    if (mask) paddedCells.push({ ...position, mask });
  }
  listTags(xml, 'row').forEach((tag, index) => {
    rowCount = Math.max(rowCount, parseFilledAddress(`A${readAddress(tag) || index + 1}`).rowIndex + 1);
  });
  const mergedRanges = listTags(xml, 'mergeCell').flatMap((tag) => {
    const [first, last] = readRange(tag).split(':').map(parseAddress);
    return first && last && last.rowIndex > first.rowIndex ? { ...first, lastRowIndex: last.rowIndex } : [];
  });
  return { cellCount: rowCount * columnCount, mergedRanges, paddedCells };
}

/** Lists the layout of each sheet in `parts`, in the order of the workbook's tabs. */
export function listSheetLayouts(parts: ReadonlyMap<string, string>): SheetLayout[] {
  const masks = listPaddedMasks(parts.get('xl/styles.xml'));
  const targetsById = new Map(
    listTags(parts.get('xl/_rels/workbook.xml.rels'), 'Relationship').map((tag) => [
      readRelationshipId(tag),
      readTarget(tag),
    ]),
  );
  const paths = listTags(parts.get('xl/workbook.xml'), 'sheet')
    .map((tag, index) => targetsById.get(readRelationshipId(tag)) ?? String(index))
    .map((target) => (target.startsWith('/') ? target.slice(1) : `xl/${target}`));
  // Tabs that shared a part would multiply its size.
  if (new Set(paths).size < paths.length) throw new ImportError('unreadableFile');
  return paths.map((path) => readSheetLayout(parts.get(path), masks));
}
