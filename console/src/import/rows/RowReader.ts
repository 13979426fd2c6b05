import type { z } from 'zod';

import { unescapeCell } from '@/console/src/export/csvCells';
import { FIRST_COLUMN_FIELDS, type ImportField } from '@/console/src/import/columns/columnNames';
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
  toDateText,
  type Cell,
} from '@/console/src/import/read/cells';
import { listDateReadings } from '@/domain/dateText';
import { quantitySchema } from '@/domain/materials/quantity';
import { listMoneyReadings } from '@/domain/money';
import type { MessageParams } from '@/domain/operations/errors';
import { MAX_PLACE_DEPTH } from '@/domain/places/placeTree';
import type { CalendarDate } from '@/domain/records/types';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/domain/schemas';
import { MAX_COST_CENTS, MAX_EXTRA_FIELD_COUNT } from '@/domain/tools/toolPurchases';

import { joinPlacePath, splitPlaceName, toPlaceKey } from './placePaths';
import { findUnitKey, isSameUnit, listQuantityReadings, splitQuantity } from './quantityText';
import type { OtherColumn } from './RowFormat';
import type { TableContext } from './TableContext';

const FORMULA_ERROR = /^#(?:N\/[AD]|[¡¿]?[A-Z/0]+[!?])$/;
/** What Excel saves in place of a long barcode or phone number. */
const ROUNDED_NUMBER = /^\d(?:[.,]\d+)?E\+\d+$/i;
const COUNT_UNIT_KEYS = ['ea', 'set', 'pr'];

/** Reads the fields of one row. A method throws `ImportError` for a cell that it cannot read with certainty. */
export class RowReader {
  /** What the import assumed about the row. */
  readonly notes: ImportIssue[] = [];
  /** The columns whose value a field has taken. */
  private readonly usedIndexes = new Set<number>();

  constructor(
    readonly rowNumber: number,
    private readonly cells: readonly Cell[],
    private readonly table: TableContext,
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
      return { name: this.table.columnLabels[index] ?? '', value: getCellText(this.cells[index]) };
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

  /** Returns the first known unit that follows a number in `fields`. */
  findUnit(fields: readonly ImportField[]): string | null {
    const units = fields.map((field) => splitQuantity(this.readText(field)).unit);
    return units.find((unit) => unit && findUnitKey(unit)) ?? null;
  }

  /** Reads a number or fraction, which `expectedUnit` may follow in any spelling. */
  readQuantity(field: ImportField, expectedUnit: string | null): number | null {
    const index = this.findFilledColumn(field);
    const { numberText, unit } = splitQuantity(this.readCell(index));
    if (!numberText) return null;
    const value = this.parseNumber(index, numberText);
    const isOtherUnit = unit !== null && !isSameUnit(unit, expectedUnit ?? '');
    if (value === undefined || (isOtherUnit && !findUnitKey(unit)))
      throw this.createError('notNumber', index);
    if (isOtherUnit) throw this.createError('mixedUnits', index, { unit: expectedUnit ?? '' });
    const { data } = quantitySchema.safeParse(value);
    if (data === undefined) throw this.createError('invalidQuantity', index);
    return data;
  }

  /** Reads a number of whole things. Anything else, such as "100 ft", counts as one and stays an other column. */
  readCount(field: ImportField): number {
    const index = this.findFilledColumn(field);
    if (index === -1) return 1;
    const text = getCellText(this.cells[index]);
    const { numberText, unit } = splitQuantity(text);
    const isCountable = !unit || COUNT_UNIT_KEYS.includes(findUnitKey(unit) ?? '');
    const count = (isCountable && this.parseNumber(index, numberText)) || 0;
    if (count < 1 || !Number.isSafeInteger(count)) {
      this.notes.push({ code: 'singleTool', params: { quantity: text.slice(0, MAX_QUOTED_LENGTH) } });
      return 1;
    }
    this.usedIndexes.add(index);
    return count;
  }

  readCents(field: ImportField): number | null {
    return this.readOptionalValue(field, 'notMoney', 'ambiguousNumber', (text, isNumber) =>
      listMoneyReadings(text, isNumber ? 'point' : this.table.decimalSeparator).filter(
        (cents) => cents <= MAX_COST_CENTS,
      ),
    );
  }

  readDate(field: ImportField): CalendarDate | null {
    return this.readOptionalValue(field, 'notDate', 'ambiguousDate', (text) =>
      listDateReadings(toDateText(text), this.table.dateOrder),
    );
  }

  /** Lists the filled cells that no field has taken, so it must be called after every field is read. */
  readOtherColumns(): OtherColumn[] {
    const { columnNames, columnLabels, mapping, ignoredIndexes } = this.table;
    const otherColumns: OtherColumn[] = [];
    columnLabels.forEach((label, index) => {
      if (this.usedIndexes.has(index) || ignoredIndexes.has(index) || !this.isFilled(index)) return;
      const value = this.splitLines(index).join('\n');
      if (value.length > MAX_NOTE_LENGTH) this.addNote('valueShortened', index, { maximum: MAX_NOTE_LENGTH });
      // An export repeats a field's name for the text that the field could not take.
      const name = columnNames[index] || label;
      const keepsName =
        name !== label &&
        FIRST_COLUMN_FIELDS.some((field) => mapping[field]?.[0] === columnNames.indexOf(name)) &&
        !otherColumns.some((column) => column.name === name);
      otherColumns.push({ name: keepsName ? name : label, value: value.slice(0, MAX_NOTE_LENGTH).trim() });
    });
    if (otherColumns.length > MAX_EXTRA_FIELD_COUNT)
      throw new ImportError('tooManyOtherColumns', { maximum: MAX_EXTRA_FIELD_COUNT });
    return otherColumns;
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

  /** A cell without a reading, such as a warranty of "lifetime", does not refuse its row but stays an other column. */
  private readOptionalValue<Value>(
    field: ImportField,
    unreadableCode: ImportIssueCode,
    ambiguousCode: ImportIssueCode,
    listValues: (text: string, isNumber: boolean) => Value[],
  ): Value | null {
    const index = this.findFilledColumn(field);
    if (index === -1) return null;
    const cell = this.cells[index];
    const [value = null, otherValue] = listValues(getCellText(cell), typeof cell === 'number');
    if (otherValue !== undefined) throw this.createError(ambiguousCode, index);
    if (value === null) this.addNote(unreadableCode, index);
    else this.usedIndexes.add(index);
    return value;
  }

  private parseNumber(index: number, numberText: string): number | undefined {
    const cell = this.cells[index];
    // Drops the binary rounding error of a formula's result.
    if (typeof cell === 'number') return Number(cell.toFixed(6));
    const readings = listQuantityReadings(numberText, this.table.decimalSeparator);
    if (readings.length > 1) throw this.createError('ambiguousNumber', index);
    return readings[0];
  }

  private isFilled(index: number): boolean {
    const text = this.cells[index] === '' ? '' : getCellText(this.cells[index]);
    return text !== '' && !PLACEHOLDER_TEXT.test(text);
  }

  private findFilledColumn(field: ImportField): number {
    return this.table.mapping[field]?.find((index) => this.isFilled(index)) ?? -1;
  }

  private splitLines(index: number): string[] {
    const cell = this.cells[index];
    return typeof cell === 'string'
      ? unescapeCell(cell).trim().split('\n').map(cleanText)
      : [getCellText(cell)];
  }

  private readCell(index: number): string {
    if (index === -1) return '';
    if (this.cells[index] instanceof Date) throw this.createError('dateCell', index);
    const text = getCellText(this.cells[index]);
    if (FORMULA_ERROR.test(text)) throw this.createError('formulaError', index);
    this.usedIndexes.add(index);
    return PLACEHOLDER_TEXT.test(text) ? '' : text;
  }

  private describeCell(index: number): MessageParams {
    const value = getCellText(this.cells[index]).slice(0, MAX_QUOTED_LENGTH);
    return { value, column: this.table.columnLabels[index] ?? '' };
  }

  private addNote(code: ImportIssueCode, index: number, params: MessageParams = {}): void {
    this.notes.push({ code, params: { ...params, ...this.describeCell(index) } });
  }

  private createError(code: ImportIssueCode, index: number, params: MessageParams = {}): ImportError {
    return new ImportError(code, { ...params, ...this.describeCell(index) });
  }
}
