import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CounterList } from '@/domain/counter/counterList';
import type { LoanTerms } from '@/domain/custody/types';

export interface CounterDraft extends CounterList {
  /** The terms that were chosen for what goes out. The others have their defaults. */
  terms: Partial<LoanTerms>;
}

export const EMPTY_COUNTER_DRAFT: CounterDraft = { userId: null, in: [], out: [], terms: {} };

export const counterSlice = createSlice({
  name: 'counter',
  initialState: EMPTY_COUNTER_DRAFT,
  reducers: {
    updateCounterDraft: (state, { payload }: PayloadAction<Partial<CounterDraft>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { updateCounterDraft } = counterSlice.actions;
