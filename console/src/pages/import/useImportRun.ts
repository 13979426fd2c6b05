import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RunOptions } from '@/console/src/import/runOperations';
import { toFailure } from '@/domain/operations/errors';
import { useSyncClient } from '@/hooks/data/useSyncClient';
import { formatFailure } from '@/lib/formatMessages';
import type { SyncClient } from '@/sync/SyncClient';

/** Runs one import, or the undoing of one, at a time, and stops it when the page closes. */
export function useImportRun<Result>() {
  const { t } = useTranslation();
  const client = useSyncClient();
  const controllerRef = useRef<AbortController>(null);
  const [storedFraction, setStoredFraction] = useState(0);
  const { mutate, data, error, isPending } = useMutation({
    mutationFn(runTask: (client: SyncClient, options: RunOptions) => Promise<Result>) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      setStoredFraction(0);
      return runTask(client, { signal: controllerRef.current.signal, onProgress: setStoredFraction });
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

export type ImportRun = Pick<ReturnType<typeof useImportRun>, 'stopRun' | 'storedFraction'>;
