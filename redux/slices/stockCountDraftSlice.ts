import { createSlice } from '@reduxjs/toolkit';

export const stockCountDraftSlice = createSlice({ name: 'stockCountDraft', initialState: {}, reducers: {} });
