import { differenceWith, isEqual } from 'es-toolkit';
import { useRef, useState } from 'react';

import type { Failure } from '@/domain/operations/errors';
import type { PriceRow } from '@/domain/prices/priceForm';
import { listPriceEntries } from '@/domain/prices/priceHistory';
import type { PricedCollection, PriceEntry } from '@/domain/prices/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordView } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatCents } from '@/lib/formatMoney';

/** Returns the initial value of a `PriceField` for the record with `recordId`, and the function that saves it. */
export function usePriceEdit(collection: PricedCollection, recordId: string | undefined) {
  const view = useRecordView();
  const today = useToday();
  const [editPrices] = useOperation('editPrices');
  const [initialEntries] = useState(() => listPriceEntries(view, recordId));
  // The form's entries when they were last saved, and the stored entries that the user has been shown.
  const savedEntriesRef = useRef(initialEntries);
  const seenEntriesRef = useRef(initialEntries);
  const storedRows = initialEntries.map(({ effectiveDate, amountCents }) => ({
    effectiveDate,
    amountCents: amountCents === null ? '' : formatCents(amountCents),
    isStored: true,
  }));
  const initialRows: PriceRow[] =
    storedRows.length > 0
      ? storedRows.reverse()
      : [{ effectiveDate: today, amountCents: '', isStored: false }];

  /** Resolves to false after a failure. After a conflict, the next call replaces the other person's prices. */
  async function savePrices(
    recordIds: string[],
    formEntries: PriceEntry[],
    onFailure: (failure: Failure) => void,
  ): Promise<boolean> {
    const entries = differenceWith(formEntries, savedEntriesRef.current, isEqual);
    const editedEntries = [...entries, ...differenceWith(savedEntriesRef.current, formEntries, isEqual)];
    if (editedEntries.length === 0) return true;
    const editedDates = new Set(editedEntries.map((entry) => entry.effectiveDate));
    const seenEntries = seenEntriesRef.current.filter((entry) => editedDates.has(entry.effectiveDate));
    const submission = await editPrices(
      { collection, recordIds, entries, seenEntries },
      { onFailure: (failure) => onFailure({ ...failure, params: { ...failure.params, isFormOpen: 1 } }) },
    );
    seenEntriesRef.current = listPriceEntries(view, recordId);
    if (submission) savedEntriesRef.current = formEntries;
    return submission !== null;
  }

  return { initialRows, savePrices };
}
