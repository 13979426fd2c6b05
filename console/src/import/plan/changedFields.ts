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
