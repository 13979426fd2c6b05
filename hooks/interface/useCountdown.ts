import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/domain/time';

/** Returns the remaining seconds and a function that starts the countdown. It also elapses in the background. */
export function useCountdown(): [remainingSeconds: number, startCountdown: (seconds: number) => void] {
  const [{ endsAt, now }, setState] = useState({ endsAt: 0, now: 0 });
  useEffect(() => {
    if (now >= endsAt) return;
    const timer = setTimeout(() => setState({ endsAt, now: Date.now() }), SECOND_MS);
    return () => clearTimeout(timer);
  }, [endsAt, now]);

  function startCountdown(seconds: number): void {
    const startedAt = Date.now();
    setState({ endsAt: startedAt + seconds * SECOND_MS, now: startedAt });
  }

  return [Math.max(0, Math.ceil((endsAt - now) / SECOND_MS)), startCountdown];
}
