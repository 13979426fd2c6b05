import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ReportForm } from '@/domain/condition/reports';

/** The open report form. Android can destroy the app while its camera takes a photo. */
export type ReportDraft = ReportForm & { toolId: string };

export const reportDraftSlice = createSlice({
  name: 'reportDraft',
  initialState: null as ReportDraft | null,
  reducers: {
    setReportDraft: (_state, action: PayloadAction<ReportDraft | null>) => action.payload,
  },
});

export const { setReportDraft } = reportDraftSlice.actions;
