import { useRef } from 'react';

const DOUBLE_TAP_WINDOW_MS = 600;

/**
 * Returns a function that runs `action` unless it ran one just before. It covers the double taps that
 * `useOperation` cannot recognise, such as a second tap on the row that slid under the finger.
 */
export function useDoubleTapGuard(): (action: () => unknown) => void {
  const lastRunTimeRef = useRef(-Infinity);
  return (action) => {
    if (performance.now() - lastRunTimeRef.current < DOUBLE_TAP_WINDOW_MS) return;
    lastRunTimeRef.current = performance.now();
    void action();
  };
}
