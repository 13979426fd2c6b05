import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Quantity } from '@/domain/materials/types';
import type { Timestamp } from '@/domain/records/types';

/** One counted bin. `id` is the bin's. */
export interface CountedBin {
  id: string;
  countedQty: Quantity;
  /** The phone's time, and the bin's `balance` and `changedAt`, when the quantity was entered. */
  enteredAt: Timestamp;
  seenBalance: Quantity;
  seenChangedAt: Timestamp | null;
}

/** The bins of the stock count in progress, latest first. */
export const stockCountDraftSlice = createSlice({
  name: 'stockCountDraft',
  initialState: { countedBins: [] as CountedBin[] },
  reducers: {
    setCountedBin(state, { payload }: PayloadAction<CountedBin>) {
      const earlierEntry = state.countedBins.find(({ id }) => id === payload.id);
      // An unchanged quantity keeps its time. With a new one, the count would put back what was taken since.
      const entry = earlierEntry?.countedQty === payload.countedQty ? earlierEntry : payload;
      state.countedBins = [entry, ...state.countedBins.filter(({ id }) => id !== payload.id)];
    },
    removeCountedBins(state, { payload: binIds }: PayloadAction<string[]>) {
      state.countedBins = state.countedBins.filter(({ id }) => !binIds.includes(id));
    },
  },
});

export const { setCountedBin, removeCountedBins } = stockCountDraftSlice.actions;
