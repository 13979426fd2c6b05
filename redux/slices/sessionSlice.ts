import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Session } from '@/domain/operations/protocol';

/** The local profile. The app starts from it, without waiting for Firebase Authentication. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: null as Session | null,
  reducers: {
    startSession: (_state, action: PayloadAction<Session>) => action.payload,
    endSession: () => null,
    /** The store resets the current user's drafts. */
    discardDrafts: (session) => session,
  },
});

export const { startSession, endSession, discardDrafts } = sessionSlice.actions;
