import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Locale } from '@/domain/people/types';

interface PreferencesState {
  /** Null follows the device's language. */
  locale: Locale | null;
}

const initialState: PreferencesState = { locale: null };

/** Preferences of the phone, which all of its users share. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setLocale(state, action: PayloadAction<Locale>) {
      state.locale = action.payload;
    },
  },
});

export const { setLocale } = preferencesSlice.actions;
