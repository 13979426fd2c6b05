import type { TFunction } from 'i18next';

import { formatDateTime } from './formatTime';

/** Returns what keeps this device from syncing, or null. */
export function describeSyncDelay(
  t: TFunction,
  { isOffline, isSlow, limitEndsAt }: { isOffline: boolean; isSlow: boolean; limitEndsAt: number | null },
): { label: string; detail?: string } | null {
  if (isOffline) return { label: t('sync.offline') };
  if (limitEndsAt !== null) {
    const time = formatDateTime(t, limitEndsAt);
    return { label: t('sync.limitReached'), detail: t('sync.limitEnds', { time }) };
  }
  return isSlow ? { label: t('sync.slow') } : null;
}
