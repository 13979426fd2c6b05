import { createSlice } from '@reduxjs/toolkit';

export const transferDraftSlice = createSlice({ name: 'transferDraft', initialState: {}, reducers: {} });
