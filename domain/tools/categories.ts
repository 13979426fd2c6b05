import type { RecordTransaction } from '@/domain/operations/context';
import { defineMigration } from '@/domain/records/defineMigration';
import { deriveRecordId } from '@/domain/records/recordIds';
import type { RecordReader } from '@/domain/records/types';
import { foldText } from '@/domain/text';

import type { Category } from './types';

// A tool or a request keeps the category name that it was given, and a category keeps every name that it has had.
// So a rename or a merge writes no tool, and an old name that arrives later follows it.

/** Returns what all spellings of a category's name have in common. */
export function toCategoryKey(name: string): string {
  return foldText(name).trim().replace(/\s+/g, ' ');
}

/** Returns the record that has or had `name`, which may have been merged into another. */
export function findCategoryNameOwner(reader: RecordReader, name: string): Category | undefined {
  const nameKey = toCategoryKey(name);
  return nameKey ? reader.queryRecords('categories', 'nameKeys', nameKey)[0] : undefined;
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

/** Finds or creates the category of `name`, unless it is blank. Whatever writes `Tool.category` calls it. */
export function ensureCategory(transaction: RecordTransaction, name: string): Category | undefined {
  const nameKey = toCategoryKey(name);
  const storedCategory = findCategory(transaction, name);
  if (storedCategory || !nameKey) return storedCategory;
  // Every phone derives the same ID. JSON escapes a lone surrogate, which the hash cannot encode.
  const id = deriveRecordId(JSON.stringify(nameKey), 'categories');
  const category = { id, name, nameKeys: [nameKey], icon: null, mergedIntoId: null };
  transaction.setRecord('categories', category);
  return category;
}

export const createToolCategories = defineMigration({
  collection: 'tools',
  migrateRecord: (transaction, tool) => ensureCategory(transaction, tool.category),
});
