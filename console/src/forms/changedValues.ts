import { pickBy } from 'es-toolkit';

/** Returns what the user edited, so that saving does not undo a colleague's change to another field. */
export function pickEditedValues<Values extends Record<string, unknown>>(
  values: Values,
  original: NoInfer<Values>,
): Partial<Values> {
  return pickBy(values, (value, field) => value !== original[field]);
}
