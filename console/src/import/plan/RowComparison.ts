import type { ImportField } from '@/console/src/import/columns/columnNames';
import { cleanText } from '@/console/src/import/read/cells';
import { toNameKey } from '@/console/src/import/rows/placePaths';
import type { OtherColumn } from '@/console/src/import/rows/RowFormat';
import type { BaseRecord } from '@/domain/records/types';

import { CellHashes, isFilled, type CellContent } from './CellHashes';
import type { PlanContext, RowNote } from './importPlan';

type EditStamp = NonNullable<BaseRecord['editStamps']>[string];

interface CellOptions {
  /** The last edit of the stored value. */
  stamp?: EditStamp;
  /** Set when the stored value means the same as the cell, although it is written differently. */
  isEquivalent?: boolean;
  formatValue?(value: string | number): string;
}

export function isSameValue(value: CellContent, storedValue: CellContent): boolean {
  return value === storedValue || cleanText(String(value ?? '')) === cleanText(String(storedValue ?? ''));
}

/**
 * Compares the cells of a row with a record, and with the cells that the record was last imported from. An empty cell
 * erases nothing, and a cell that has not changed does not undo a later edit.
 */
export class RowComparison {
  readonly previousCells: CellHashes;
  readonly cells: CellHashes;
  readonly notes: RowNote[] = [];
  hasLaterEdit = false;

  /** Without `recordId`, every filled cell applies and none is noted. */
  constructor(
    private readonly context: PlanContext,
    private readonly recordId?: string,
    cellHashes = context.source.getRecord('importOrigins', recordId)?.cellHashes,
  ) {
    this.previousCells = new CellHashes(cellHashes);
    this.cells = new CellHashes(cellHashes);
  }

  /** Returns whether `value` replaces `storedValue`. */
  compareCell(
    field: ImportField,
    value: CellContent,
    storedValue: CellContent,
    options: CellOptions = {},
  ): boolean {
    const getColumn = () => this.context.t(`console.fields.${field}`);
    return this.compareValue(field, getColumn, value, storedValue, options);
  }

  /** Returns those of `fields` in which `row` replaces the value of `record`. */
  pickChanges<Field extends ImportField, Row extends Record<Field, CellContent>>(
    row: Row,
    record: (Pick<BaseRecord, 'editStamps'> & Record<NoInfer<Field>, CellContent>) | undefined,
    fields: readonly Field[],
    options: Partial<Record<NoInfer<Field>, CellOptions>> = {},
  ): { [F in Field]?: NonNullable<Row[F]> } {
    const changes: { [F in Field]?: NonNullable<Row[F]> } = {};
    for (const field of fields) {
      if (
        this.compareCell(field, row[field], record?.[field], {
          stamp: record?.editStamps?.[field],
          ...options[field],
        })
      )
        changes[field] = row[field] ?? undefined;
    }
    return changes;
  }

  /** Returns those of `columns` that replace or add to `storedFields`. */
  pickOtherColumns(
    columns: readonly OtherColumn[],
    storedFields: readonly OtherColumn[] = [],
  ): OtherColumn[] {
    const storedFieldsByKey = new Map(storedFields.map((field) => [toNameKey(field.name), field]));
    return columns.flatMap(({ name, value }) => {
      const key = toNameKey(name);
      const storedField = storedFieldsByKey.get(key);
      const isApplied = this.compareValue(`other:${key}`, () => name, value, storedField?.value, {});
      return isApplied ? { name: storedField?.name ?? name, value } : [];
    });
  }

  private compareValue(
    key: string,
    getColumn: () => string,
    value: CellContent,
    storedValue: CellContent,
    { stamp, isEquivalent, formatValue = String }: CellOptions,
  ): boolean {
    if (!isFilled(value)) return false;
    this.cells.setCell(key, value);
    if (!this.recordId) return true;
    if (isEquivalent || isSameValue(value, storedValue)) return false;
    const { t, overwritesEdits, fileModifiedAt = Infinity } = this.context;
    const isLaterEdit = this.previousCells.hasField(key)
      ? this.previousCells.hasCell(key, value)
      : !!stamp && stamp.at > fileModifiedAt;
    const params = {
      column: getColumn(),
      value: formatValue(value),
      previous: isFilled(storedValue) ? formatValue(storedValue) : '',
    };
    this.hasLaterEdit ||= isLaterEdit;
    if (isLaterEdit && !overwritesEdits) {
      this.notes.push(t('console.importPlan.notes.editKept', params));
      return false;
    }
    this.notes.push({ code: params.previous ? 'valueReplaced' : 'valueAdded', params });
    return true;
  }
}
