import { unionBy } from 'es-toolkit';

import { getPriceCents } from '@/domain/prices/priceHistory';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { CalendarDate } from '@/domain/records/types';
import { sortByText } from '@/domain/text';
import { countCategoryNames, findCategory, toCategoryKey } from '@/domain/tools/categories';
import { getCategoryIcon } from '@/domain/tools/tradeIcons';

/** Lists the categories by name, including those that the migration has not yet given a record. */
export function listCategoryRows(source: RecordSource, today: CalendarDate) {
  const usedEntries = countCategoryNames(
    source,
    source.listRecords('tools').map((tool) => tool.category),
  );
  const storedEntries = source
    .listRecords('categories')
    .flatMap(({ name, mergedIntoId }) => (mergedIntoId ? [] : { name, count: 0 }));
  const entries = unionBy(usedEntries, storedEntries, ({ name }) => name);
  return sortByText(entries, ({ name }) => name).map(({ name, count }) => {
    const category = findCategory(source, name);
    return {
      id: toCategoryKey(name),
      name,
      toolCount: count,
      dayRateCents: getPriceCents(source, category?.id, today),
      icon: getCategoryIcon(source, name),
      storedIcon: category?.icon ?? null,
      requiredCardTypes: category?.requiredCardTypes ?? [],
      formerNames: category
        ? source.queryRecords('categories', 'mergedIntoId', category.id).map((other) => other.name)
        : [],
    };
  });
}

export type CategoryRow = ReturnType<typeof listCategoryRows>[number];
