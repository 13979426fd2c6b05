import type { TFunction } from 'i18next';

import type { Failure } from '@/domain/operations/errors';

import { formatDateTime } from './formatTime';

interface SyncDelayCauses {
  isOffline: boolean;
  isSlow: boolean;
  limitEndsAt: number | null;
  uploadFailure: Failure | null;
}

/** Returns what keeps this device from syncing, or null. */
export function describeSyncDelay(
  t: TFunction,
  { isOffline, isSlow, limitEndsAt, uploadFailure }: SyncDelayCauses,
): { label: string; detail?: string } | null {
  if (isOffline) return { label: t('sync.offline') };
  if (limitEndsAt !== null) {
    const time = formatDateTime(t, limitEndsAt);
    return { label: t('sync.limitReached'), detail: t('sync.limitEnds', { time }) };
  }
  if (isSlow) return { label: t('sync.slow') };
  if (!uploadFailure) return null;
  const detail = t(uploadFailure.code === 'rate_limited' ? 'photos.dailyLimit' : 'photos.retrying');
  return { label: t('photos.notUploading'), detail };
}
