import { orderBy } from 'es-toolkit';

import type { RecordTransaction } from '@/domain/operations/context';
import { defineMigration } from '@/domain/records/defineMigration';
import { deriveRecordId } from '@/domain/records/recordIds';
import type { RecordReader } from '@/domain/records/types';
import { foldText } from '@/domain/text';

import type { Category } from './types';

// A tool or a request keeps the category name that it was given, and each former name keeps a record that points to
// the category. So a rename or a merge writes no tool, and an old name that arrives later follows it.

/** Returns what all spellings of a category's name have in common. */
export function toCategoryKey(name: string): string {
  return foldText(name).trim().replace(/\s+/g, ' ');
}

/** Returns the record that has `name`, which may be merged into another. */
export function findCategoryNameOwner(reader: RecordReader, name: string): Category | undefined {
  const nameKey = toCategoryKey(name);
  return nameKey ? reader.queryRecords('categories', 'nameKey', nameKey)[0] : undefined;
}

/** Returns the category that `name` means after every rename and merge. */
export function findCategory(reader: RecordReader, name: string): Category | undefined {
  const owner = findCategoryNameOwner(reader, name);
  return reader.getRecord('categories', owner?.mergedIntoId) ?? owner;
}

/** Returns the text to show, search and export for a stored category `name`, also before it has a record. */
export function getCategoryName(reader: RecordReader, name: string): string {
  return findCategory(reader, name)?.name ?? name;
}

export function isSameCategory(reader: RecordReader, name: string, otherName: string): boolean {
  return toCategoryKey(getCategoryName(reader, name)) === toCategoryKey(getCategoryName(reader, otherName));
}

/** Counts stored category `names` under their current name, the most common first. */
export function countCategoryNames(reader: RecordReader, names: readonly string[]) {
  const storedCounts = new Map<string, number>();
  for (const name of names) storedCounts.set(name, (storedCounts.get(name) ?? 0) + 1);
  const entriesByKey = new Map<string, { name: string; count: number }>();
  storedCounts.forEach((count, storedName) => {
    const name = getCategoryName(reader, storedName);
    const entry = entriesByKey.get(toCategoryKey(name));
    if (entry) entry.count += count;
    else if (name) entriesByKey.set(toCategoryKey(name), { name, count });
  });
  return orderBy(Array.from(entriesByKey.values()), ['count'], ['desc']);
}

/** Finds or creates the category of `name`, unless it is blank. Whatever writes `Tool.category` calls it. */
export function ensureCategory(transaction: RecordTransaction, name: string): Category | undefined {
  const nameKey = toCategoryKey(name);
  const storedCategory = findCategory(transaction, name);
  if (storedCategory || !nameKey) return storedCategory;
  // Every phone derives the same ID. JSON escapes a lone surrogate, which the hash cannot encode.
  const id = deriveRecordId(JSON.stringify(nameKey), 'categories');
  const category = { id, name, nameKey, icon: null, requiredCardTypes: [], mergedIntoId: null };
  transaction.setRecord('categories', category);
  return category;
}

export const createToolCategories = defineMigration({
  collection: 'tools',
  migrateRecord: (transaction, tool) => ensureCategory(transaction, tool.category),
});
