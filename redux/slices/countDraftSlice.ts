import { createSlice } from '@reduxjs/toolkit';

export const countDraftSlice = createSlice({ name: 'countDraft', initialState: {}, reducers: {} });
