import { isEqual, pickBy } from 'es-toolkit';

/**
 * Returns the fields of `values` that differ from `initialValues`, which is what the edit form first showed.
 * Saving only these keeps a colleague's concurrent change to another field.
 */
export function pickEditedFields<Values extends Record<string, unknown>>(
  values: Values,
  initialValues: NoInfer<Partial<Values>>,
): Partial<Values> {
  return pickBy(values, (value, field) => !isEqual(value, initialValues[field]));
}
