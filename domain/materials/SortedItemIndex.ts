import { RecordIndex, type RecordChange } from '@/domain/records/RecordIndex';
import type { RecordSource } from '@/domain/records/RecordStore';
import { sortByText } from '@/domain/text';

import type { Item } from './types';

/** The items in name order. Only an edit changes an item, so the next query sorts them all again. */
export class SortedItemIndex extends RecordIndex {
  private sortedItems: readonly Item[] | null = null;

  constructor(source: RecordSource) {
    super(source, []);
  }

  applyChange({ collection }: RecordChange): boolean {
    if (collection !== 'items') return false;
    this.sortedItems = null;
    return true;
  }

  listItems(): readonly Item[] {
    return (this.sortedItems ??= sortByText(this.source.listRecords('items'), (item) => item.name));
  }
}
