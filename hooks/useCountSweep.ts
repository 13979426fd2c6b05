import { useCallback } from 'react';

import { MIN_SWEEP_DURATION_MS } from '@/domain/counts/sweep';
import { getNewSightings, tallyCount, type Sightings, type Tally } from '@/domain/counts/tally';
import { SECOND_MS } from '@/domain/time';
import { hasSightings, updateCountDraft } from '@/redux/slices/countDraftSlice';
import type { SweepUpdate } from '@/services/ble/startTagSweep';

import { useRecordSelector, useRecordView } from './data/useRecords';
import { useAppStore } from './useInterfaceStore';
import { useTagSweep } from './useTagSweep';

/** Each change rewrites the stored draft, so listening time alone is saved rarely once the countdown is over. */
const COUNTDOWN_SAVE_INTERVAL_MS = 750;
const IDLE_SAVE_INTERVAL_MS = 20 * SECOND_MS;

/** Adds the tags that are heard while `isActive`, and the listening time, to the draft count of `placeId`. */
export function useCountSweep(
  placeId: string,
  isActive: boolean,
  onUpdate: (update: SweepUpdate) => void,
): void {
  const store = useAppStore();
  const view = useRecordView();
  useTagSweep(isActive, (update) => {
    onUpdate(update);
    const { freshSignals, listeningSince, now, isFinal } = update;
    const draft = store.getState().countDraft[placeId];
    if (!draft) return;
    const sightings = getNewSightings(
      view,
      draft.sightings,
      freshSignals.map((signal) => signal.bleTagId),
    );
    const saveIntervalMs =
      draft.sweep.durationMs < MIN_SWEEP_DURATION_MS ? COUNTDOWN_SAVE_INTERVAL_MS : IDLE_SAVE_INTERVAL_MS;
    if (isFinal || hasSightings({ sightings }) || Math.abs(now - draft.updatedAt) >= saveIntervalMs) {
      store.dispatch(updateCountDraft({ placeId, now, sightings, listeningSince }));
    }
  });
}

export function useCountTally(placeId: string, sightings: Sightings): Tally {
  return useRecordSelector(useCallback((view) => tallyCount(view, placeId, sightings), [placeId, sightings]));
}
