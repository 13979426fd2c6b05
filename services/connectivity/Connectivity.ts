import type { Unsubscribe } from '@/sync/ports';

export interface Connectivity {
  /** Reports whether the device has a link, now and on each change. A link does not prove internet access. */
  subscribeToLink(onChange: (isConnected: boolean) => void): Unsubscribe;
}
