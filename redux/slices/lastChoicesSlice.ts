import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The record ID that the user last chose in each named form field, which becomes that field's default. */
export const lastChoicesSlice = createSlice({
  name: 'lastChoices',
  initialState: {} as Record<string, string>,
  reducers: {
    rememberChoice(state, action: PayloadAction<{ fieldName: string; recordId: string }>) {
      state[action.payload.fieldName] = action.payload.recordId;
    },
  },
});

export const { rememberChoice } = lastChoicesSlice.actions;
