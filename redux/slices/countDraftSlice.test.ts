import { expect, test } from 'vitest';

import {
  countDraftSlice,
  discardCountDraft,
  openCountDraft,
  restartSweep,
  updateCountDraft,
} from './countDraftSlice';

const VAN = { placeId: 'van', method: 'ble' };
const sightings = { toolIds: ['drill'], unknownTagIds: [] };
const FIRST_SESSION_ACTIONS = [
  openCountDraft({ ...VAN, now: 0 }),
  updateCountDraft({ ...VAN, now: 10_000, listeningSince: 0, sightings }),
];

function reduceActions(...actions) {
  return actions.reduce(countDraftSlice.reducer, undefined);
}

test('reopening a count keeps its sightings and its age, and marks the sweep as interrupted', () => {
  const state = reduceActions(
    ...FIRST_SESSION_ACTIONS,
    openCountDraft({ placeId: 'crib', method: 'scan', now: 11_000 }),
    openCountDraft({ ...VAN, now: 12_000 }),
  );
  expect(state.van).toMatchObject({
    sightings,
    updatedAt: 10_000,
    sweep: { durationMs: 10_000, wasInterrupted: true },
  });
  expect(state.crib.sightings.toolIds).toEqual([]);
});

test('a slow answer to the permission prompt is no interruption', () => {
  const state = reduceActions(
    FIRST_SESSION_ACTIONS[0],
    updateCountDraft({ ...VAN, now: 21_000, listeningSince: 20_000 }),
  );
  expect(state.van.sweep).toMatchObject({ durationMs: 1000, wasInterrupted: false });
});

test('a restarted sweep counts only the listening after it', () => {
  const state = reduceActions(
    ...FIRST_SESSION_ACTIONS,
    openCountDraft({ ...VAN, now: 50_000 }),
    restartSweep({ ...VAN, now: 60_000 }),
    updateCountDraft({ ...VAN, now: 65_000, listeningSince: 50_000 }),
  );
  expect(state.van).toMatchObject({ sightings, sweep: { durationMs: 5000, wasInterrupted: false } });
});

test('the last update of a sweep does not bring back a submitted count', () => {
  expect(reduceActions(...FIRST_SESSION_ACTIONS, discardCountDraft('van'), FIRST_SESSION_ACTIONS[1])).toEqual(
    {},
  );
});
