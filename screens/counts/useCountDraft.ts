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

/** A shorter pause with the count still open, such as a phone call, needs no question. */
const MAX_IDLE_TIME_MS = 15 * MINUTE_MS;

/**
 * Opens the stored count of `placeId`, or a new one. It takes sightings only while `isActive`. The tools that an
 * `isStale` draft found may have left since, so the user must choose to continue it.
 */
export function useCountDraft(placeId: string, method: CountMethod) {
  const store = useAppStore();
  const isForeground = useIsForeground();
  const draft = useAppSelector((state) => state.countDraft[placeId]);
  const [isStale, setIsStale] = useState(!!draft && hasSightings(draft));
  const [isVisible, setIsVisible] = useState(false);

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
      if (hasSightings(storedDraft) && Date.now() - storedDraft.updatedAt > MAX_IDLE_TIME_MS)
        setIsStale(true);
      setIsVisible(true);
      return () => setIsVisible(false);
    }, [isForeground, placeId, store]),
  );

  function resumeCount(): void {
    store.dispatch(updateCountDraft({ placeId, now: Date.now() }));
    setIsStale(false);
  }

  function restartCount(): void {
    store.dispatch(discardCountDraft(placeId));
    store.dispatch(openCountDraft({ placeId, method, now: Date.now() }));
    setIsStale(false);
  }

  return { draft, isStale, isActive: isVisible && !isStale, resumeCount, restartCount };
}
