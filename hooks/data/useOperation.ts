import { isEqual } from 'es-toolkit';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OperationError, toFailure, type Failure } from '@/domain/operations/errors';
import type { OperationName, OperationPayload } from '@/domain/registry/operations';
import { useToaster } from '@/hooks/interface/useToaster';
import { formatFailure } from '@/lib/formatMessages';
import type { LocalPhoto } from '@/sync/photos/PhotoFiles';
import type { Submission } from '@/sync/Submitter';

import { useResultToaster, type ResultMessage } from './useResultToaster';
import { useSyncClient } from './useSyncClient';

/** Covers the screen transition after a submission, and repeats from a keyboard or screen reader. */
const REPEAT_WINDOW_MS = 1000;

interface SubmitOptions extends Pick<ResultMessage, 'localText'> {
  photos?: readonly LocalPhoto[];
  /** Shown only once the server has applied the change; see `useResultToaster`. */
  successText?: string;
  /** Replaces the error toast, for example to show the failure beside a field. */
  onFailure?(failure: Failure): void;
}

/**
 * Returns a function that submits `op` and resolves once the change is stored on this device. It resolves to
 * null after a failure, which it shows, and for a repeat of the payload that it has just submitted. `submitParts` does
 * the same for an action that needs several operations, and resolves to those that were stored.
 */
export function useOperation<Name extends OperationName>(op: Name) {
  const { t } = useTranslation();
  const client = useSyncClient();
  const pushToast = useToaster();
  const pushResultToast = useResultToaster();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const lastSubmissionRef = useRef<{ payloads: unknown; blockedUntil: number } | null>(null);

  const submitParts = useCallback(
    async (
      payloads: readonly OperationPayload<Name>[],
      { photos, successText, localText, onFailure }: SubmitOptions = {},
    ): Promise<Submission[]> => {
      const lastSubmission = lastSubmissionRef.current;
      if (
        lastSubmission &&
        performance.now() < lastSubmission.blockedUntil &&
        isEqual(lastSubmission.payloads, payloads)
      )
        return [];
      lastSubmissionRef.current = { payloads, blockedUntil: Infinity };
      setIsSubmitting(true);
      const results = await client.submitOperations(payloads.map((payload) => ({ op, payload, photos })));
      setIsSubmitting(false);
      const submissions = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
      const errors = results.flatMap((result): unknown[] =>
        result.status === 'rejected' ? [result.reason] : [],
      );
      if (errors.length === 0) {
        lastSubmissionRef.current = { payloads, blockedUntil: performance.now() + REPEAT_WINDOW_MS };
        if (successText) pushResultToast(submissions, { tone: 'success', text: successText, localText });
        return submissions;
      }
      lastSubmissionRef.current = null;
      const error = errors.find((candidate) => !(candidate instanceof OperationError)) ?? errors[0];
      if (onFailure) onFailure(toFailure(error));
      else pushToast({ tone: 'danger', text: formatFailure(t, toFailure(error)) });
      if (!(error instanceof OperationError)) throw error;
      return submissions;
    },
    [client, op, pushResultToast, pushToast, t],
  );
  const submitOperation = useCallback(
    async (payload: OperationPayload<Name>, options?: SubmitOptions) =>
      (await submitParts([payload], options))[0] ?? null,
    [submitParts],
  );

  return [submitOperation, isSubmitting, submitParts] as const;
}
