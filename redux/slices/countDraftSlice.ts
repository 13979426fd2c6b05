import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_SWEEP, extendSweep, type Sweep } from '@/domain/counts/sweep';
import type { Sightings } from '@/domain/counts/tally';
import type { CountMethod } from '@/domain/counts/types';
import type { PoolQuantity } from '@/domain/pools/types';
import type { Timestamp } from '@/domain/records/types';

export interface CountDraft {
  method: CountMethod;
  sightings: Sightings;
  sweep: Sweep;
  updatedAt: Timestamp;
}

type DraftAction<Fields = object> = PayloadAction<{ placeId: string; now: Timestamp } & Fields>;

export function hasSightings({ sightings }: Pick<CountDraft, 'sightings'>): boolean {
  return sightings.toolIds.length + sightings.unknownTagIds.length > 0 || !!sightings.poolQuantities;
}

function createDraft(method: CountMethod, now: Timestamp): CountDraft {
  return {
    method,
    sightings: { toolIds: [], unknownTagIds: [] },
    sweep: { ...EMPTY_SWEEP, listenedUntil: now },
    updatedAt: now,
  };
}

/** The tool counts that are not submitted yet, by place ID. */
export const countDraftSlice = createSlice({
  name: 'countDraft',
  initialState: {} as Record<string, CountDraft>,
  reducers: {
    /** Starts a count, or resumes the one that `placeId` has. */
    openCountDraft(state, { payload: { placeId, now, method } }: DraftAction<{ method: CountMethod }>) {
      const draft = state[placeId];
      if (draft && hasSightings(draft)) {
        draft.method = method;
        draft.sweep.wasInterrupted = draft.sweep.durationMs > 0;
      } else {
        state[placeId] = createDraft(method, now);
      }
    },
    updateCountDraft(
      state,
      { payload }: DraftAction<{ sightings?: Sightings; listeningSince?: Timestamp; method?: CountMethod }>,
    ) {
      const { placeId, now, sightings, listeningSince, method } = payload;
      const draft = state[placeId];
      if (!draft) return;
      draft.updatedAt = now;
      if (method) draft.method = method;
      if (listeningSince !== undefined) draft.sweep = extendSweep(draft.sweep, listeningSince, now);
      sightings?.toolIds.forEach((toolId) => draft.sightings.toolIds.push(toolId));
      sightings?.unknownTagIds.forEach((tagId) => draft.sightings.unknownTagIds.push(tagId));
    },
    setPoolQuantity(state, { payload: { placeId, now, poolId, quantity } }: DraftAction<PoolQuantity>) {
      const draft = state[placeId];
      if (!draft) return;
      draft.updatedAt = now;
      (draft.sightings.poolQuantities ??= {})[poolId] = quantity;
    },
    removeSighting(
      state,
      { payload: { placeId, toolId } }: PayloadAction<{ placeId: string; toolId: string }>,
    ) {
      const sightings = state[placeId]?.sightings;
      if (sightings) sightings.toolIds = sightings.toolIds.filter((id) => id !== toolId);
    },
    /** Listens for the full time again, and keeps what was found. */
    restartSweep(state, { payload: { placeId, now } }: DraftAction) {
      const draft = state[placeId];
      if (draft) draft.sweep = { ...EMPTY_SWEEP, listenedUntil: now };
    },
    discardCountDraft(state, { payload: placeId }: PayloadAction<string>) {
      delete state[placeId];
    },
  },
});

export const {
  openCountDraft,
  updateCountDraft,
  setPoolQuantity,
  removeSighting,
  restartSweep,
  discardCountDraft,
} = countDraftSlice.actions;
