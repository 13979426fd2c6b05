import { ImportError } from '@/console/src/import/importIssues';
import { MAX_NOTE_LENGTH } from '@/domain/schemas';
import { MAX_EXTRA_FIELD_COUNT } from '@/domain/tools/toolPurchases';

import type { OtherColumn } from './RowFormat';
import type { RowReader } from './RowReader';

/** Lists the filled cells that no field has taken, so it must be called after every field is read. */
export function readOtherColumns(reader: RowReader): OtherColumn[] {
  const { columnNames, columnLabels, mapping, ignoredIndexes } = reader.table;
  const otherColumns: OtherColumn[] = [];
  columnLabels.forEach((label, index) => {
    if (reader.usedIndexes.has(index) || ignoredIndexes.has(index) || !reader.isFilled(index)) return;
    const value = reader.splitLines(index).join('\n');
    if (value.length > MAX_NOTE_LENGTH) reader.addNote('valueShortened', index, { maximum: MAX_NOTE_LENGTH });
    // An export repeats a field's name for the text that the field could not take.
    const name = columnNames[index] || label;
    const keepsName =
      name !== label &&
      Object.values(mapping).some(([firstIndex]) => firstIndex === columnNames.indexOf(name)) &&
      !otherColumns.some((column) => column.name === name);
    otherColumns.push({ name: keepsName ? name : label, value: value.slice(0, MAX_NOTE_LENGTH).trim() });
  });
  if (otherColumns.length > MAX_EXTRA_FIELD_COUNT)
    throw new ImportError('tooManyOtherColumns', { maximum: MAX_EXTRA_FIELD_COUNT });
  return otherColumns;
}
