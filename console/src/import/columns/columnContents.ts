import {
  getCellText,
  NO_TEXT,
  PLACEHOLDER_TEXT,
  toDateText,
  YES_TEXT,
  type Cell,
} from '@/console/src/import/read/cells';
import { listDateReadings } from '@/domain/dateText';
import { foldText } from '@/domain/text';

import type { ImportField } from './columnNames';

const SAMPLE_VALUE_COUNT = 200;
const CODE_TEXT = /^\p{L}{0,4}[-_#.]?\d[\p{L}\d./-]*$/u;
const EMAIL_TEXT = /^[^\s@]+@[^\s@]+$/;

/** Lists the first filled cells of a column, by which its contents are judged. */
export function listSampleValues(rows: readonly { cells: readonly Cell[] }[], index: number): string[] {
  return rows
    .filter(({ cells }) => (cells[index] ?? '') !== '')
    .slice(0, SAMPLE_VALUE_COUNT)
    .map(({ cells }) => getCellText(cells[index]))
    .filter(Boolean);
}

function isMostly(values: readonly string[], isMatch: (value: string) => boolean): boolean {
  const filledValues = values.filter((value) => !PLACEHOLDER_TEXT.test(value));
  return filledValues.filter(isMatch).length > filledValues.length / 2;
}

function isDate(value: string): boolean {
  return listDateReadings(toDateText(value)).length > 0;
}

function isYesOrNo(value: string): boolean {
  return /\D/.test(value) && [YES_TEXT, NO_TEXT].some((pattern) => pattern.test(foldText(value)));
}

export function holdsCodes(values: readonly string[]): boolean {
  return isMostly(values, (value) => CODE_TEXT.test(value));
}

export function holdsWords(values: readonly string[]): boolean {
  return isMostly(values, (value) => /\p{L}{3}/u.test(value) && !CODE_TEXT.test(value) && !isYesOrNo(value));
}

export function holdsEmails(values: readonly string[]): boolean {
  return isMostly(values, (value) => EMAIL_TEXT.test(value));
}

/** Line numbers start at 1. They may have gaps, and start again in each section. */
export function holdsLineNumbers(values: readonly string[]): boolean {
  const isNumber = (value: string) => /^[1-9]\d{0,3}\.?$/.test(value);
  return isMostly(values, isNumber) && values.some((value) => isNumber(value) && Number(value) === 1);
}

/** Returns whether `values` contradict their column's name, as dates under "Checked out" do. */
export function contradictsField(values: readonly string[], field: ImportField): boolean {
  switch (field) {
    case 'name':
      return isMostly(values, isYesOrNo);
    case 'holderName':
      return isMostly(values, (value) => isYesOrNo(value) || isDate(value));
    case 'purchaseDate':
    case 'warrantyEndDate':
    case 'calibrationDueDate':
    case 'inspectionDueDate':
      return isMostly(values, Boolean) && !values.some(isDate);
    default:
      return false;
  }
}
