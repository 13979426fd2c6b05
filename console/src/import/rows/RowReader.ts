import type { z } from 'zod';

import type { ImportField } from '@/console/src/import/columns/columnNames';
import type { ColumnMapping } from '@/console/src/import/columns/mapColumns';
import { ImportError, MAX_QUOTED_LENGTH, type ImportIssueCode } from '@/console/src/import/importIssues';
import { getCellText, type Cell } from '@/console/src/import/read/cells';
import { listNumberReadings, type DecimalSeparator } from '@/console/src/import/read/numbers';
import { quantitySchema } from '@/domain/materials/quantity';
import type { MessageParams } from '@/domain/operations/errors';
import { MAX_PLACE_DEPTH } from '@/domain/places/placeTree';
import { MAX_NAME_LENGTH } from '@/domain/schemas';

import { joinPlacePath, splitPlaceName, toPlaceKey } from './placePaths';

const PLACEHOLDER = /^(?:n\/a|none|null|ninguno|ninguna|[-–—?]+)$/i;
const FORMULA_ERROR = /^#(?:N\/[AD]|[¡¿]?[A-Z/0]+[!?])$/;
/** What Excel saves in place of a long barcode or phone number. */
const ROUNDED_NUMBER = /^\d(?:[.,]\d+)?E\+\d+$/i;
/** The digits that a spreadsheet keeps of a number. */
const SPREADSHEET_PRECISION = 15;

export interface TableContext {
  columnNames: readonly string[];
  mapping: ColumnMapping;
  decimalSeparator: DecimalSeparator | undefined;
  paddedDigitCount: number;
  /** The first spelling of each place in the file. */
  placeNamesByKey: Map<string, string>;
}

/** Reads the fields of one row. A method throws `ImportError` for a cell that it cannot read with certainty. */
export class RowReader {
  constructor(
    readonly rowNumber: number,
    private readonly cells: readonly Cell[],
    private readonly table: TableContext,
  ) {}

  /** Returns the text of the field's first filled column, or an empty string. */
  readText(field: ImportField): string {
    return this.readCell(this.findFilledColumn(field));
  }

  /** Lists every line of every column of the field. */
  readLines(field: ImportField): string[] {
    return (this.table.mapping[field] ?? [])
      .filter((index) => this.readCell(index))
      .flatMap((index) => String(this.cells[index]).split('\n').map(getCellText).filter(Boolean));
  }

  /** Reads text in which every digit matters. */
  readIdentifier(field: ImportField): string {
    const index = this.findFilledColumn(field);
    const cell = this.cells[index];
    const text = this.readCell(index);
    const isNumber = typeof cell === 'number';
    if (ROUNDED_NUMBER.test(text) || (isNumber && cell >= 10 ** SPREADSHEET_PRECISION))
      throw this.createError('roundedNumber', index);
    if (isNumber && text.length < this.table.paddedDigitCount)
      throw this.createError('zeroPaddedNumber', index);
    return text;
  }

  readQuantity(field: ImportField): number | null {
    const index = this.findFilledColumn(field);
    const cell = this.cells[index];
    const text = this.readCell(index);
    if (!text) return null;
    const readings =
      typeof cell === 'number'
        ? // Drops the binary rounding error of a formula's result.
          [Number(cell.toFixed(6))]
        : listNumberReadings(text, this.table.decimalSeparator);
    if (readings.length > 1) throw this.createError('ambiguousNumber', index);
    if (readings.length === 0) throw this.createError('notNumber', index);
    const { data } = quantitySchema.safeParse(readings[0]);
    if (data === undefined) throw this.createError('invalidQuantity', index);
    return data;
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

  private findFilledColumn(field: ImportField): number {
    return this.table.mapping[field]?.find((index) => String(this.cells[index] ?? '').trim()) ?? -1;
  }

  private readCell(index: number): string {
    if (index === -1) return '';
    if (this.cells[index] instanceof Date) throw this.createError('dateCell', index);
    const text = getCellText(this.cells[index]);
    if (FORMULA_ERROR.test(text)) throw this.createError('formulaError', index);
    return PLACEHOLDER.test(text) ? '' : text;
  }

  private createError(code: ImportIssueCode, index: number, params: MessageParams = {}): ImportError {
    const value = getCellText(this.cells[index]).slice(0, MAX_QUOTED_LENGTH);
    return new ImportError(code, { ...params, value, column: this.table.columnNames[index] ?? '' });
  }
}
