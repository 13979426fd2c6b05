import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToaster, type ToastMessage } from '@/hooks/interface/useToaster';
import { formatFailure } from '@/lib/formatMessages';
import type { Submission } from '@/sync/Submitter';

import { useSyncClient } from './useSyncClient';

export interface ResultMessage extends ToastMessage {
  /** What is true even if the server never gets the change, such as "Took 3 boxes". */
  localText?: string;
}

/**
 * Returns a function that shows `message` once the server has applied `submission`. If the server refuses, it shows
 * the failure; if the server does not answer, that the change is saved on this device. The caller does not wait.
 */
export function useResultToaster(): (submission: Submission | Submission[], message: ResultMessage) => void {
  const { t } = useTranslation();
  const client = useSyncClient();
  const pushToast = useToaster();
  return useCallback(
    (submission, { localText, ...message }) =>
      void Promise.all([submission].flat().map((part) => client.waitForConfirmation(part))).then(
        (results) => {
          const failure = results.find((result) => result.status === 'failed')?.failure;
          if (failure) return pushToast({ tone: 'danger', text: formatFailure(t, failure) });
          if (results.every((result) => result.status === 'confirmed')) return pushToast(message);
          return pushToast({
            tone: message.tone === 'success' ? 'info' : message.tone,
            text: [localText, t('sync.savedOnDevice')].filter(Boolean).join(' · '),
            action: message.action,
          });
        },
      ),
    [client, pushToast, t],
  );
}
