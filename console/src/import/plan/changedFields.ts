import type { TFunction } from 'i18next';

import type { ImportField } from '@/console/src/import/columns/columnNames';
import type { ImportIssue } from '@/console/src/import/importIssues';
import { cleanText } from '@/console/src/import/read/cells';

/** Returns the `fields` in which `row` differs from `record`. An empty cell never erases a stored value. */
export function pickChangedFields<Row, Field extends keyof Row>(
  row: Row,
  record: Record<Field, unknown>,
  fields: readonly Field[],
): { [F in Field]?: NonNullable<Row[F]> } {
  const changes: { [F in Field]?: NonNullable<Row[F]> } = {};
  for (const field of fields) {
    const [value, storedValue] = [row[field], record[field]];
    const isSame = value === (typeof storedValue === 'string' ? cleanText(storedValue) : storedValue);
    if (value !== null && value !== undefined && value !== '' && !isSame) changes[field] = value;
  }
  return changes;
}

/** Returns one note for each of `changes`, with the value that it replaces in `record`. */
export function describeChanges<Field extends ImportField>(
  t: TFunction,
  changes: Partial<Record<Field, unknown>>,
  record: Record<NoInfer<Field>, unknown>,
): ImportIssue[] {
  return (Object.keys(changes) as Field[]).map((field) => {
    const previous = String(record[field] ?? '');
    const params = {
      column: t(`console.fields.${field as ImportField}`),
      value: String(changes[field]),
      previous,
    };
    return { code: previous ? 'valueReplaced' : 'valueAdded', params };
  });
}
