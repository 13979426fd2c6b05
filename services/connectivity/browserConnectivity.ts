import type { Connectivity } from './Connectivity';

export const browserConnectivity: Connectivity = {
  subscribeToLink(onChange) {
    const abortController = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => onChange(navigator.onLine), {
        signal: abortController.signal,
      });
    }
    onChange(navigator.onLine);
    return () => abortController.abort();
  },
};
