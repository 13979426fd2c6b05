import { combineSlices, configureStore, type UnknownAction } from '@reduxjs/toolkit';
import { omit, pick } from 'es-toolkit';

import type { Session } from '@/domain/operations/protocol';

import { countDraftSlice } from './slices/countDraftSlice';
import { counterSlice } from './slices/counterSlice';
import { formDraftsSlice } from './slices/formDraftsSlice';
import { lastChoicesSlice } from './slices/lastChoicesSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { discardDrafts, endSession, sessionSlice, startSession } from './slices/sessionSlice';
import { stockCountDraftSlice } from './slices/stockCountDraftSlice';
import { transferDraftSlice } from './slices/transferDraftSlice';

const reduceSlices = combineSlices(
  sessionSlice,
  preferencesSlice,
  lastChoicesSlice,
  transferDraftSlice,
  counterSlice,
  formDraftsSlice,
  countDraftSlice,
  stockCountDraftSlice,
  // The drafts of signed-out users, by `getUserKey`. Only `reduceState` changes it.
  { signedOutDrafts: (state: Record<string, object> = {}) => state },
);

export type InterfaceState = ReturnType<typeof reduceSlices>;

function getUserKey({ companyId, userId }: Session): string {
  return `${companyId}/${userId}`;
}

/** Sets the current user's drafts aside and restores those of `nextSession`, so none is lost or shared. */
function switchUser(state: Partial<InterfaceState>, nextSession: Session | null): Partial<InterfaceState> {
  const { session, preferences, signedOutDrafts, ...drafts } = state;
  const draftsByUserKey = { ...signedOutDrafts, ...(session && { [getUserKey(session)]: drafts }) };
  const nextUserKey = nextSession ? getUserKey(nextSession) : '';
  return {
    ...draftsByUserKey[nextUserKey],
    preferences,
    signedOutDrafts: omit(draftsByUserKey, [nextUserKey]),
  };
}

function reduceState(state: Partial<InterfaceState> = {}, action: UnknownAction): InterfaceState {
  if (startSession.match(action)) return reduceSlices(switchUser(state, action.payload), action);
  if (discardDrafts.match(action))
    return reduceSlices(pick(state, ['session', 'preferences', 'signedOutDrafts']), action);
  return reduceSlices(endSession.match(action) ? switchUser(state, null) : state, action);
}

export function createInterfaceStore(preloadedState?: Partial<InterfaceState>) {
  return configureStore({ reducer: reduceState, preloadedState });
}

export type InterfaceStore = ReturnType<typeof createInterfaceStore>;
