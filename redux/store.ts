import { combineSlices, configureStore, type UnknownAction } from '@reduxjs/toolkit';

import { countDraftSlice } from './slices/countDraftSlice';
import { lastChoicesSlice } from './slices/lastChoicesSlice';
import { pendingCaptureSlice } from './slices/pendingCaptureSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { reportDraftSlice } from './slices/reportDraftSlice';
import { endSession, sessionSlice, startSession } from './slices/sessionSlice';
import { stockCountDraftSlice } from './slices/stockCountDraftSlice';
import { transferDraftSlice } from './slices/transferDraftSlice';

const reduceSlices = combineSlices(
  sessionSlice,
  preferencesSlice,
  lastChoicesSlice,
  transferDraftSlice,
  reportDraftSlice,
  pendingCaptureSlice,
  countDraftSlice,
  stockCountDraftSlice,
);

export type InterfaceState = ReturnType<typeof reduceSlices>;

/** Resets everything but the phone's preferences when the user changes, so that no draft reaches another user. */
function reduceState(state: Partial<InterfaceState> | undefined, action: UnknownAction): InterfaceState {
  const isUserChange = endSession.match(action) || startSession.match(action);
  return reduceSlices(isUserChange ? { preferences: state?.preferences } : state, action);
}

export function createInterfaceStore(preloadedState?: Partial<InterfaceState>) {
  return configureStore({ reducer: reduceState, preloadedState });
}

export type InterfaceStore = ReturnType<typeof createInterfaceStore>;
