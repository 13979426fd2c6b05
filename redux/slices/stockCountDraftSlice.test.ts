import { expect, test } from 'vitest';

import { setCountedBin, stockCountDraftSlice } from './stockCountDraftSlice';

test('a bin that is saved again keeps the time of its count unless the quantity changed', () => {
  const firstEntry = { id: 'bin', countedQty: 10, enteredAt: 1000, seenBalance: 10, seenChangedAt: null };
  const entryAfterTake = { ...firstEntry, enteredAt: 3000, seenBalance: 7, seenChangedAt: 2000 };
  const recountedEntry = { ...entryAfterTake, countedQty: 6 };
  const saveEntry = (entry) =>
    stockCountDraftSlice.reducer({ countedBins: [firstEntry] }, setCountedBin(entry)).countedBins;

  expect(saveEntry(entryAfterTake)).toEqual([firstEntry]);
  expect(saveEntry(recountedEntry)).toEqual([recountedEntry]);
});
