import { MAX_CELL_HASHES_LENGTH } from '@/domain/imports/origins';
import type { RecordReader } from '@/domain/records/types';

const RADIX = 36;
const FIELD_HASH_LENGTH = 4;
const VALUE_HASH_LENGTH = 5;
const ENTRY_LENGTH = FIELD_HASH_LENGTH + VALUE_HASH_LENGTH;

export type CellContent = string | number | null | undefined;

export function isFilled(value: CellContent): value is string | number {
  return value !== null && value !== undefined && value !== '';
}

/** 32-bit FNV-1a. Its results are stored, so it must not change. */
function hashText(text: string, length: number): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(RADIX).padStart(length, '0').slice(-length);
}

/** The filled cells of a row, in a form that is small and tells only whether a cell has changed. */
export class CellHashes {
  private readonly valueHashesByField = new Map<string, string>();

  constructor(text = '') {
    for (let index = 0; index < text.length; index += ENTRY_LENGTH) {
      const valueIndex = index + FIELD_HASH_LENGTH;
      this.valueHashesByField.set(
        text.slice(index, valueIndex),
        text.slice(valueIndex, index + ENTRY_LENGTH),
      );
    }
  }

  hasField(field: string): boolean {
    return this.valueHashesByField.has(hashText(field, FIELD_HASH_LENGTH));
  }

  hasCell(field: string, value: CellContent): boolean {
    return (
      this.valueHashesByField.get(hashText(field, FIELD_HASH_LENGTH)) ===
      hashText(String(value), VALUE_HASH_LENGTH)
    );
  }

  setCell(field: string, value: CellContent): this {
    const fieldHash = hashText(field, FIELD_HASH_LENGTH);
    if (isFilled(value)) this.valueHashesByField.set(fieldHash, hashText(String(value), VALUE_HASH_LENGTH));
    else this.valueHashesByField.delete(fieldHash);
    return this;
  }

  toString(): string {
    return Array.from(this.valueHashesByField, (entry) => entry.join(''))
      .join('')
      .slice(0, MAX_CELL_HASHES_LENGTH);
  }
}

/** Returns the cells that the record with `id` was last imported from. */
export function getImportedCells(reader: RecordReader, id: string | undefined): CellHashes {
  return new CellHashes(reader.getRecord('importOrigins', id)?.cellHashes);
}
