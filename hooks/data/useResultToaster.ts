import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToaster, type ToastMessage } from '@/hooks/interface/useToaster';
import { formatFailure } from '@/lib/formatMessages';
import type { Submission } from '@/sync/Submitter';
import type { Confirmation } from '@/sync/waitForConfirmation';

import { useSyncClient } from './useSyncClient';

export interface ResultMessage extends ToastMessage {
  /** What is true even if the server never gets the change, such as "Took 3 boxes". */
  localText?: string;
}

/**
 * Returns a function that shows `message` once the server has applied `submission`. If the server refuses, it shows
 * the failure; until the server answers, that the change is saved on this device. The caller does not wait.
 */
export function useResultToaster(): (submission: Submission | Submission[], message: ResultMessage) => void {
  const { t } = useTranslation();
  const client = useSyncClient();
  const pushToast = useToaster();
  return useCallback(
    (submission, { localText, ...message }) => {
      const parts = [submission].flat();
      /** Returns null while the server has not answered. */
      function toOutcomeMessage(results: Confirmation[]): ToastMessage | null {
        const failure = results.find((result) => result.status === 'failed')?.failure;
        if (failure) return { tone: 'danger', text: formatFailure(t, failure) };
        return results.every((result) => result.status === 'confirmed') ? message : null;
      }
      void Promise.all(parts.map((part) => client.waitForConfirmation(part))).then((results) =>
        pushToast(
          toOutcomeMessage(results) ?? {
            tone: message.tone === 'success' ? 'info' : message.tone,
            text: [localText, t('sync.savedOnDevice')].filter(Boolean).join(' · '),
            action: message.action,
            replacement: Promise.all(parts.map((part) => client.waitForLateConfirmation(part))).then(
              toOutcomeMessage,
            ),
          },
        ),
      );
    },
    [client, pushToast, t],
  );
}
