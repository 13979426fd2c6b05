import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import type { CountMethod } from '@/domain/counts/types';
import { MINUTE_MS } from '@/domain/time';
import { useAppSelector, useAppStore } from '@/hooks/useInterfaceStore';
import { useIsForeground } from '@/hooks/useIsForeground';
import {
  discardCountDraft,
  hasSightings,
  openCountDraft,
  updateCountDraft,
} from '@/redux/slices/countDraftSlice';

/** After a longer pause the tools that were found may have left, so the user must choose to continue. */
const MAX_IDLE_TIME_MS = 15 * MINUTE_MS;

/** Opens the stored count of `placeId`, or a new one. It takes sightings only while `phase` is `active`. */
export function useCountDraft(placeId: string, method: CountMethod) {
  const store = useAppStore();
  const isForeground = useIsForeground();
  const draft = useAppSelector((state) => state.countDraft[placeId]);
  const [phase, setPhase] = useState<'hidden' | 'stale' | 'active'>('hidden');

  useEffect(() => {
    store.dispatch(openCountDraft({ placeId, method, now: Date.now() }));
    return () => {
      const storedDraft = store.getState().countDraft[placeId];
      if (storedDraft && !hasSightings(storedDraft)) store.dispatch(discardCountDraft(placeId));
    };
  }, [method, placeId, store]);

  useFocusEffect(
    useCallback(() => {
      const storedDraft = store.getState().countDraft[placeId];
      if (!isForeground || !storedDraft) return;
      const isStale = hasSightings(storedDraft) && Date.now() - storedDraft.updatedAt > MAX_IDLE_TIME_MS;
      setPhase(isStale ? 'stale' : 'active');
      return () => setPhase('hidden');
    }, [isForeground, placeId, store]),
  );

  function resumeCount(): void {
    store.dispatch(updateCountDraft({ placeId, now: Date.now() }));
    setPhase('active');
  }

  function restartCount(): void {
    store.dispatch(discardCountDraft(placeId));
    store.dispatch(openCountDraft({ placeId, method, now: Date.now() }));
    setPhase('active');
  }

  return { draft, phase, resumeCount, restartCount };
}
