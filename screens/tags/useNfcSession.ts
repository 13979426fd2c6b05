import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OperationError, toFailure, type Failure } from '@/domain/operations/errors';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useServices } from '@/hooks/useServices';
import { playFeedback } from '@/services/feedback/playFeedback';
import type { NfcTag } from '@/services/nfc/NfcTagClient';

/** Reads whether NFC is usable, and reads it again when the user returns from the settings. */
export function useNfcAvailability() {
  const { nfcTagClient } = useServices();
  return useQuery({
    queryKey: ['nfcAvailability'],
    queryFn: () => nfcTagClient.getAvailability(),
    enabled: useIsForeground(),
    staleTime: 0,
  });
}

/** Runs one NFC session at a time, and ends it when the component unmounts. */
export function useNfcSession() {
  const { t } = useTranslation();
  const { nfcTagClient } = useServices();
  const { refetch: refetchAvailability } = useNfcAvailability();
  const controllerRef = useRef<AbortController | null>(null);
  const [isWaiting, setIsWaiting] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves to null after a failure or a cancellation. */
  async function runSession<Value>(handleTag: (tag: NfcTag) => Promise<Value>): Promise<Value | null> {
    if (controllerRef.current) return null;
    controllerRef.current = new AbortController();
    setIsWaiting(true);
    setFailure(null);
    void refetchAvailability();
    try {
      return await nfcTagClient.runSession(
        { prompt: t('nfc.holdTag'), signal: controllerRef.current.signal },
        handleTag,
      );
    } catch (error) {
      if (toFailure(error).code === 'nfc_cancelled') return null;
      playFeedback('refused');
      setFailure(toFailure(error));
      if (!(error instanceof OperationError)) throw error;
      return null;
    } finally {
      controllerRef.current = null;
      setIsWaiting(false);
    }
  }

  return { isWaiting, failure, runSession, cancelSession: () => controllerRef.current?.abort() };
}
