import { isEqual, pick, pickBy } from 'es-toolkit';
import { z } from 'zod';

/** Extends the schema of an edit. Without `seenValues`, as in release 1.0.0, each field replaces whatever is stored. */
export const EDIT_FIELDS = { seenValues: z.record(z.string(), z.unknown()).optional() };

/** New values for fields of a record, and in `seenValues` what the user saw in those fields. */
export type Edit<Values = Record<string, unknown>> = Values & { seenValues?: Record<string, unknown> };

/** Returns the edit that sets `values` in a record that the user saw as `seenRecord`. */
export function createEdit<Values extends object>(
  values: Values,
  seenRecord: Record<keyof NoInfer<Values>, unknown>,
): Edit<Values> {
  return { ...values, seenValues: pick(seenRecord, Object.keys(values) as (keyof Values)[]) };
}

/** Returns the defined fields of `values` that differ from `initialValues`. */
export function pickEditedFields<Values extends Record<string, unknown>>(
  values: Values,
  initialValues: object = {},
): Partial<Values> {
  return pickBy(
    values,
    (value, field) => value !== undefined && !isEqual(value, Reflect.get(initialValues, field)),
  );
}
