import type { ImportField } from './columnNames';
import { listColumnWords } from './columnWords';
import { suggestMapping } from './mapColumns';

const INVENTORY_WORDS = [
  'tool',
  'asset',
  'item',
  'product',
  'material',
  'sku',
  'tag',
  'serial',
  'make',
  'model',
  'quantity',
  'holder',
  'issued',
  'checked',
];

/** Returns whether the columns describe people, and none of them a tool or an item. */
export function isListOfPeople(columnNames: readonly string[]): boolean {
  const words = columnNames.flatMap(listColumnWords);
  if (INVENTORY_WORDS.some((word) => words.includes(word))) return false;
  const toolMapping = suggestMapping(columnNames, 'tools');
  const userMapping = suggestMapping(columnNames, 'users');
  const hasField = (field: ImportField) => field in userMapping;
  const nameIndexes = toolMapping.name?.filter((index) => !userMapping.role?.includes(index)) ?? [];
  // A name beside a person's name is that of the thing that the person holds.
  if (nameIndexes.length > 0 && (toolMapping.holderName ?? toolMapping.firstName)) return false;
  if (!hasField('name') && !hasField('firstName')) return false;
  return (
    words.includes('employee') || (['email', 'phone', 'role', 'locale', 'lastName'] as const).some(hasField)
  );
}
