import { createSlice } from '@reduxjs/toolkit';

export const reportDraftSlice = createSlice({ name: 'reportDraft', initialState: {}, reducers: {} });
