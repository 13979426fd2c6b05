import type { ImportField } from '@/console/src/import/columns/columnNames';
import {
  catchImportError,
  ImportError,
  MAX_QUOTED_LENGTH,
  type ImportIssueCode,
} from '@/console/src/import/importIssues';
import { toDateText } from '@/console/src/import/read/cells';
import { listDateReadings } from '@/domain/dateText';
import { quantitySchema } from '@/domain/materials/quantity';
import { listMoneyReadings } from '@/domain/money';
import { MAX_PRICE_CENTS, toPriceCents } from '@/domain/prices/amounts';
import type { CalendarDate } from '@/domain/records/types';
import { MAX_COST_CENTS } from '@/domain/tools/toolPurchases';

import { findUnitKey, isSameUnit, listQuantityReadings, splitQuantity } from './quantityText';
import type { RowReader } from './RowReader';

const COUNT_UNIT_KEYS = ['ea', 'set', 'pr'];

/** A cell without a reading, such as a warranty of "lifetime", does not refuse its row but stays an other column. */
function readOptionalValue<Value>(
  reader: RowReader,
  field: ImportField,
  unreadableCode: ImportIssueCode,
  ambiguousCode: ImportIssueCode,
  listValues: (text: string, isNumber: boolean) => Value[],
): Value | null {
  const index = reader.findFilledColumn(field);
  if (index === -1) return null;
  const cell = reader.cells[index];
  const [value = null, otherValue] = listValues(reader.getText(index), typeof cell === 'number');
  if (otherValue !== undefined) throw reader.createError(ambiguousCode, index);
  if (value === null) reader.addNote(unreadableCode, index);
  else reader.usedIndexes.add(index);
  return value;
}

function parseNumber(reader: RowReader, index: number, numberText: string): number | undefined {
  const cell = reader.cells[index];
  // Drops the binary rounding error of a formula's result.
  if (typeof cell === 'number') return Number(cell.toFixed(6));
  const readings = listQuantityReadings(numberText, reader.table.decimalSeparator);
  if (readings.length > 1) throw reader.createError('ambiguousNumber', index);
  return readings[0];
}

/** Returns the first known unit that follows a number in `fields`. */
export function findUnit(reader: RowReader, fields: readonly ImportField[]): string | null {
  const units = fields.map((field) => splitQuantity(reader.readText(field)).unit);
  return units.find((unit) => unit && findUnitKey(unit)) ?? null;
}

/** Reads a number or fraction, which `expectedUnit` may follow in any spelling. */
export function readQuantity(
  reader: RowReader,
  field: ImportField,
  expectedUnit: string | null,
): number | null {
  const index = reader.findFilledColumn(field);
  const { numberText, unit } = splitQuantity(reader.readCell(index));
  if (!numberText) return null;
  const value = parseNumber(reader, index, numberText);
  const isOtherUnit = unit !== null && !isSameUnit(unit, expectedUnit ?? '');
  if (value === undefined || (isOtherUnit && !findUnitKey(unit)))
    throw reader.createError('notNumber', index);
  if (isOtherUnit) throw reader.createError('mixedUnits', index, { unit: expectedUnit ?? '' });
  const { data } = quantitySchema.safeParse(value);
  if (data === undefined) throw reader.createError('invalidQuantity', index);
  return data;
}

/** Reads a number of whole things. Anything else, such as "100 ft", counts as one and stays an other column. */
export function readCount(reader: RowReader, field: ImportField): number {
  const index = reader.findFilledColumn(field);
  if (index === -1) return 1;
  const text = reader.getText(index);
  const { numberText, unit } = splitQuantity(text);
  const isCountable = !unit || COUNT_UNIT_KEYS.includes(findUnitKey(unit) ?? '');
  const count = (isCountable && parseNumber(reader, index, numberText)) || 0;
  if (count < 1 || !Number.isSafeInteger(count)) {
    reader.notes.push({ code: 'singleTool', params: { quantity: text.slice(0, MAX_QUOTED_LENGTH) } });
    return 1;
  }
  reader.usedIndexes.add(index);
  return count;
}

export function readCents(reader: RowReader, field: ImportField): number | null {
  return readOptionalValue(reader, field, 'notMoney', 'ambiguousNumber', (text, isNumber) =>
    listMoneyReadings(text, isNumber ? 'point' : reader.table.decimalSeparator).filter(
      (cents) => cents <= MAX_COST_CENTS,
    ),
  );
}

/** As `readCents`, with the four decimals of a price. */
export function readPriceCents(reader: RowReader, field: ImportField): number | null {
  return readOptionalValue(reader, field, 'notMoney', 'ambiguousNumber', (text, isNumber) =>
    listMoneyReadings(text, isNumber ? 'point' : reader.table.decimalSeparator, toPriceCents).filter(
      (cents) => cents <= MAX_PRICE_CENTS,
    ),
  );
}

/** A cell that is too long, or that a spreadsheet has converted, does not refuse its row but stays an other column. */
export function readOptionalText(reader: RowReader, field: ImportField, maxLength: number): string | null {
  const index = reader.findFilledColumn(field);
  const result = catchImportError(() => {
    const text = reader.readIdentifier(field);
    if (text.length > maxLength) throw reader.createError('tooLong', index, { maximum: maxLength });
    return text;
  });
  if (!(result instanceof ImportError)) return result || null;
  reader.usedIndexes.delete(index);
  reader.notes.push(result.issue);
  return null;
}

export function readDate(reader: RowReader, field: ImportField): CalendarDate | null {
  return readOptionalValue(reader, field, 'notDate', 'ambiguousDate', (text) =>
    listDateReadings(toDateText(text), reader.table.dateOrder),
  );
}
