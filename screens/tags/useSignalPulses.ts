import { useEffect } from 'react';

import { getPulseIntervalMs } from '@/domain/ble/tagSignal';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { playFeedback } from '@/services/feedback/playFeedback';

/** Ticks and vibrates faster as `strength` rises from 0 to 1. Null stops the pulses. */
export function useSignalPulses(strength: number | null, hasSound: boolean): void {
  const isPulsing = strength !== null;
  const playPulse = useLatestCallback(() => {
    playFeedback('tick', { hasSound });
    return getPulseIntervalMs(strength ?? 0);
  });
  useEffect(() => {
    if (!isPulsing) return;
    let timer = setTimeout(function repeatPulse() {
      timer = setTimeout(repeatPulse, playPulse());
    });
    return () => clearTimeout(timer);
  }, [isPulsing, playPulse]);
}
