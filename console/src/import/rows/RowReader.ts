import type { z } from 'zod';

import { unescapeCell } from '@/console/src/export/csvCells';
import type { ImportField } from '@/console/src/import/columns/columnNames';
import {
  ImportError,
  MAX_QUOTED_LENGTH,
  type ImportIssue,
  type ImportIssueCode,
} from '@/console/src/import/importIssues';
import {
  cleanText,
  getCellText,
  PLACEHOLDER_TEXT,
  SPREADSHEET_PRECISION,
  type Cell,
} from '@/console/src/import/read/cells';
import type { MessageParams } from '@/domain/operations/errors';
import { MAX_PLACE_DEPTH } from '@/domain/places/placeTree';
import { MAX_NAME_LENGTH } from '@/domain/schemas';

import { joinPlacePath, splitPlaceName, toPlaceKey } from './placePaths';
import type { OtherColumn } from './RowFormat';
import type { TableContext } from './TableContext';

const FORMULA_ERROR = /^#(?:N\/[AD]|[¡¿]?[A-Z/0]+[!?])$/;
/** What Excel saves in place of a long barcode or phone number. */
const ROUNDED_NUMBER = /^\d(?:[.,]\d+)?E\+\d+$/i;

/** Reads the fields of one row. A method throws `ImportError` for a cell that it cannot read with certainty. */
export class RowReader {
  /** What the import assumed about the row. */
  readonly notes: ImportIssue[] = [];
  /** The columns whose value a field has taken. */
  readonly usedIndexes = new Set<number>();
  private readonly texts: string[] = [];

  constructor(
    readonly rowNumber: number,
    readonly cells: readonly Cell[],
    readonly table: TableContext,
  ) {}

  /** Returns the text of the field's first filled column, or an empty string. */
  readText(field: ImportField): string {
    return this.readCell(this.findFilledColumn(field));
  }

  /** Lists every line of the field's columns, except those that another field has taken. */
  readLines(field: ImportField): string[] {
    return (this.table.mapping[field] ?? []).flatMap((index) => {
      if (this.usedIndexes.has(index) || !this.isFilled(index)) return [];
      this.usedIndexes.add(index);
      return this.splitLines(index);
    });
  }

  /** Lists the field's filled cells. It takes only its first column, so the others also stay other columns. */
  readCells(field: ImportField): OtherColumn[] {
    return (this.table.mapping[field] ?? []).flatMap((index, position) => {
      if (!this.isFilled(index)) return [];
      if (position === 0) this.usedIndexes.add(index);
      return { name: this.table.columnLabels[index] ?? '', value: this.getText(index) };
    });
  }

  /** Reads text in which every digit matters. */
  readIdentifier(field: ImportField): string {
    const index = this.findFilledColumn(field);
    const cell = this.cells[index];
    const text = this.readCell(index);
    const isNumber = typeof cell === 'number';
    if (ROUNDED_NUMBER.test(text) || (isNumber && cell >= 10 ** SPREADSHEET_PRECISION))
      throw this.createError('roundedNumber', index);
    return text;
  }

  /** Returns the place and its areas as one name, such as "Main warehouse › Cage". */
  readPlaceName(): string | null {
    const areaNames = (this.table.mapping.areaName ?? []).map((index) => this.readCell(index));
    const path = [this.readText('placeName'), ...areaNames].flatMap(splitPlaceName);
    if (path.length === 0) return null;
    if (path.length > MAX_PLACE_DEPTH || path.some((name) => name.length > MAX_NAME_LENGTH))
      throw new ImportError('invalidPlace', { depth: MAX_PLACE_DEPTH, maximum: MAX_NAME_LENGTH });
    const key = toPlaceKey(joinPlacePath(path));
    const placeName = this.table.placeNamesByKey.get(key) ?? joinPlacePath(path);
    this.table.placeNamesByKey.set(key, placeName);
    return placeName;
  }

  /** Reads a person's name from `field`, or from the columns for its two parts. */
  readPersonName(field: ImportField): string {
    const [name, lastName] = [this.readText(field), this.readText('lastName')];
    // Beside "Apellido", the column "Nombre" holds only the first name.
    const isComplete = name !== '' && (!lastName || name.includes(lastName) || !!this.readText('firstName'));
    return isComplete ? name : `${name || this.readText('firstName')} ${lastName}`.trim();
  }

  /** Checks `values`, whose keys are fields, against the rules that the server applies. */
  parseValues<Output>(schema: z.ZodType<Output>, values: Partial<Record<ImportField, unknown>>): Output {
    const result = schema.safeParse(values);
    if (result.success) return result.data;
    const [issue] = result.error.issues;
    const field = issue?.path[0] as ImportField;
    if (field === 'name' && !values.name) throw new ImportError('missingName');
    const index = this.findFilledColumn(field);
    if (issue?.code === 'too_big')
      throw this.createError('tooLong', index, { maximum: Number(issue.maximum) });
    throw this.createError(
      field === 'email' ? 'invalidEmail' : field === 'phone' ? 'invalidPhone' : 'invalidValue',
      index,
    );
  }

  getText(index: number): string {
    return (this.texts[index] ??= getCellText(this.cells[index]));
  }

  isFilled(index: number): boolean {
    const text = this.getText(index);
    return text !== '' && !PLACEHOLDER_TEXT.test(text);
  }

  findFilledColumn(field: ImportField): number {
    return this.table.mapping[field]?.find((index) => this.isFilled(index)) ?? -1;
  }

  splitLines(index: number): string[] {
    const cell = this.cells[index];
    return typeof cell === 'string'
      ? unescapeCell(cell).trim().split('\n').map(cleanText)
      : [getCellText(cell)];
  }

  readCell(index: number): string {
    if (index === -1) return '';
    if (this.cells[index] instanceof Date) throw this.createError('dateCell', index);
    const text = this.getText(index);
    if (FORMULA_ERROR.test(text)) throw this.createError('formulaError', index);
    this.usedIndexes.add(index);
    return PLACEHOLDER_TEXT.test(text) ? '' : text;
  }

  private describeCell(index: number): MessageParams {
    const value = this.getText(index).slice(0, MAX_QUOTED_LENGTH);
    return { value, column: this.table.columnLabels[index] ?? '' };
  }

  addNote(code: ImportIssueCode, index: number, params: MessageParams = {}): void {
    this.notes.push({ code, params: { ...params, ...this.describeCell(index) } });
  }

  createError(code: ImportIssueCode, index: number, params: MessageParams = {}): ImportError {
    return new ImportError(code, { ...params, ...this.describeCell(index) });
  }
}
