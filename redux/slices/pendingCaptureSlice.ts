import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The screen and the form that wait for the camera or the photo picker, during which Android can end the app. */
export interface PendingCapture {
  routeName: string;
  routeParams?: object;
  values: unknown;
  /** True once a start of the app has reopened the screen, so that no later start does. */
  isReopened: boolean;
}

export const pendingCaptureSlice = createSlice({
  name: 'pendingCapture',
  initialState: null as PendingCapture | null,
  reducers: {
    setPendingCapture: (_state, action: PayloadAction<PendingCapture | null>) => action.payload,
  },
});

export const { setPendingCapture } = pendingCaptureSlice.actions;
