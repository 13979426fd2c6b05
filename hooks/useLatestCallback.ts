import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function with a constant identity that calls the `callback` of the latest render. */
export function useLatestCallback<Parameters extends unknown[], Result>(
  callback: (...parameters: Parameters) => Result,
) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters: Parameters) => callbackRef.current(...parameters), []);
}
