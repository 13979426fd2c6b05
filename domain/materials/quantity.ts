import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { getDeviceSeparators } from '@/domain/numberFormat';

import type { Quantity } from './types';

export const MAX_QUANTITY = 999_999_999;
const SCALE = 1000;
const MAX_FRACTION_DIGITS = 3;
const MAX_TEXT_LENGTH = 40;

/** Each form captures the integer digits, with their group separators, and the fraction digits. */
const NUMBER_FORMS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/,
];
/** "1,250" and "1.250" can be 1250 or 1.25. */
const THREE_DIGIT_FORM = /^[1-9]\d{0,2}([.,])\d{3}$/;
const NEGATIVE_FORM = /^[-−–]\s*[\d.,]/;

function toThousandths(quantity: Quantity): number {
  return Math.round(quantity * SCALE);
}

export function sumQuantities(quantities: readonly Quantity[]): Quantity {
  return sumBy(quantities, toThousandths) / SCALE;
}

export function addQuantities(left: Quantity, right: Quantity): Quantity {
  return (toThousandths(left) + toThousandths(right)) / SCALE;
}

export function subtractQuantities(left: Quantity, right: Quantity): Quantity {
  return (toThousandths(left) - toThousandths(right)) / SCALE;
}

export const quantitySchema = z
  .number()
  .min(0)
  .max(MAX_QUANTITY)
  .refine((value) => toThousandths(value) / SCALE === value, {
    params: { messageKey: 'quantityTooPrecise' },
  });

export const positiveQuantitySchema = quantitySchema.positive();

/** `messageKey` selects a string under `validation`; the other fields are its parameters. */
export type QuantityValidationIssue =
  | { messageKey: 'quantityNotNumeric' | 'quantityNegative' | 'quantityTooPrecise' | 'quantityTooLarge' }
  | { messageKey: 'quantityRequired' }
  | { messageKey: 'quantityAmbiguous'; integer: number; decimal: number };

function parseThreeDigitForm(text: string, separator: string): Quantity | QuantityValidationIssue {
  const deviceSeparators = getDeviceSeparators();
  const integer = Number(text.replace(separator, ''));
  const decimal = Number(text.replace(separator, '.'));
  if (separator === deviceSeparators.group) return integer;
  // A decimal needs no trailing zero, so "1.500" on a US device can come from someone who groups with points.
  if (separator === deviceSeparators.decimal && !text.endsWith('0')) return decimal;
  return { messageKey: 'quantityAmbiguous', integer, decimal };
}

/** Parses a quantity in the device's number format, or in another if it has only one reading. Zero is valid. */
export function parseQuantity(input: string): Quantity | QuantityValidationIssue {
  const text = input.trim();
  if (text === '') return { messageKey: 'quantityRequired' };
  if (text.length > MAX_TEXT_LENGTH || !/\d/.test(text)) return { messageKey: 'quantityNotNumeric' };
  if (NEGATIVE_FORM.test(text)) return { messageKey: 'quantityNegative' };
  const separator = THREE_DIGIT_FORM.exec(text)?.[1];
  if (separator) return parseThreeDigitForm(text, separator);
  const match = NUMBER_FORMS.find((form) => form.test(text))?.exec(text);
  if (!match) return { messageKey: 'quantityNotNumeric' };
  const [, integerPart = '', fractionPart = ''] = match;
  if (/[1-9]/.test(fractionPart.slice(MAX_FRACTION_DIGITS))) return { messageKey: 'quantityTooPrecise' };
  const quantity = Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  return quantity > MAX_QUANTITY ? { messageKey: 'quantityTooLarge' } : quantity;
}

/** The text of a form field, parsed to a quantity that may be zero. */
export const quantityTextSchema = z.string().transform((text, context) => {
  const result = parseQuantity(text);
  if (typeof result === 'number') return result;
  context.issues.push({ code: 'custom', input: text, params: result });
  return z.NEVER;
});

export const positiveQuantityTextSchema = quantityTextSchema.refine((quantity) => quantity > 0, {
  params: { messageKey: 'quantityZero' },
});
