import type { TFunction } from 'i18next';

import type { Failure } from '@/domain/operations/errors';

/** Returns why photos wait, or null when none does or the offline state already explains it. */
export function formatUploadFailure(
  t: TFunction,
  { uploadFailure, isOffline }: { uploadFailure: Failure | null; isOffline: boolean },
) {
  if (!uploadFailure || isOffline) return null;
  return {
    title: t('photos.notUploading'),
    message: t(uploadFailure.code === 'rate_limited' ? 'photos.dailyLimit' : 'photos.retrying'),
  };
}
