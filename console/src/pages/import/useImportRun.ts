import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { runImport } from '@/console/src/import/runImport';
import { toFailure } from '@/domain/operations/errors';
import { useSyncClient } from '@/hooks/data/useSyncClient';
import { formatFailure } from '@/lib/formatMessages';

/** Runs one import at a time, and stops it when the page closes. */
export function useImportRun() {
  const { t } = useTranslation();
  const client = useSyncClient();
  const controllerRef = useRef<AbortController>(null);
  const [storedFraction, setStoredFraction] = useState(0);
  const { mutate, data, error, isPending } = useMutation({
    mutationFn(createPlan: Parameters<typeof runImport>[1]) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      setStoredFraction(0);
      return runImport(client, createPlan, {
        signal: controllerRef.current.signal,
        onProgress: setStoredFraction,
      });
    },
    gcTime: 0,
  });
  useEffect(() => () => controllerRef.current?.abort(), []);
  return {
    startRun: mutate,
    stopRun: () => controllerRef.current?.abort(),
    isRunning: isPending,
    storedFraction,
    result: data,
    errorText:
      error &&
      (error.name === 'AbortError' ? t('console.import.stopped') : formatFailure(t, toFailure(error))),
  };
}

export type ImportRun = ReturnType<typeof useImportRun>;
