import { expect, test } from 'vitest';

import { discardDrafts, endSession, startSession } from './slices/sessionSlice';
import { createInterfaceStore } from './store';

const OWNER = { companyId: 'company', userId: 'owner' };
const DRAFTS = {
  stockCountDraft: { countedBins: [{ id: 'bin', countedQty: 3 }] },
  lastChoices: { project: 'clinic' },
};
const EMPTY_DRAFTS = { stockCountDraft: { countedBins: [] }, lastChoices: {} };

function readDrafts(store) {
  const { stockCountDraft, lastChoices } = store.getState();
  return { stockCountDraft, lastChoices };
}

test.each([
  { companyId: 'company', userId: 'colleague' },
  { companyId: 'other-company', userId: 'owner' },
])("drafts are hidden from %j and return at their owner's next sign-in", (otherSession) => {
  const store = createInterfaceStore({ session: OWNER, preferences: { locale: 'es' }, ...DRAFTS });
  store.dispatch(endSession());
  store.dispatch(startSession(otherSession));
  expect(readDrafts(store)).toEqual(EMPTY_DRAFTS);

  const restartedStore = createInterfaceStore(JSON.parse(JSON.stringify(store.getState())));
  restartedStore.dispatch(endSession());
  restartedStore.dispatch(endSession());
  restartedStore.dispatch(startSession(OWNER));
  expect(readDrafts(restartedStore)).toEqual(DRAFTS);
  expect(restartedStore.getState().preferences.locale).toBe('es');
});

test("discarding drafts keeps the session and a signed-out colleague's drafts", () => {
  const keptState = { session: OWNER, signedOutDrafts: { 'company/colleague': DRAFTS } };
  const store = createInterfaceStore({ ...keptState, ...DRAFTS });
  store.dispatch(discardDrafts());
  expect(readDrafts(store)).toEqual(EMPTY_DRAFTS);
  expect(store.getState()).toMatchObject(keptState);
});
