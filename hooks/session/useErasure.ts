import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isLastManager } from '@/domain/erasure/companyDeletion';
import { toFailure } from '@/domain/operations/errors';
import { useCompany, useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { useSyncClient } from '@/hooks/data/useSyncClient';
import { formatFailure } from '@/lib/formatMessages';
import { formatDateTime } from '@/lib/formatTime';
import type { Backend } from '@/services/backend/Backend';

interface ErasureParameters {
  deleteAccount: object;
  erasePerson: { personId: string; erasesName: boolean };
  deleteCompany: { companyName: string };
  restoreCompany: object;
}

/** A request that needs a connection and never waits in the outbox. `sendRequest` resolves to whether it succeeded. */
export function useErasureRequest<Name extends keyof ErasureParameters>(
  backend: Backend,
  functionName: Name,
) {
  const { t } = useTranslation();
  const client = useSyncClient();
  const { mutateAsync, isPending, error } = useMutation({
    async mutationFn(parameters: ErasureParameters[Name]) {
      await backend.callFunction(functionName, { ...client.session, ...parameters });
      if (functionName === 'deleteAccount') await client.eraseLocalData();
      return true;
    },
  });
  return {
    sendRequest: (parameters: ErasureParameters[Name]) => mutateAsync(parameters).catch(() => false),
    isPending,
    errorText: error ? formatFailure(t, toFailure(error)) : undefined,
  };
}

export function useIsLastManager(): boolean {
  const user = useCurrentUser();
  return useRecordSelector((view) => isLastManager(view, user));
}

/** Returns the sentence that announces the company's deletion, or null while none is scheduled. */
export function useCompanyDeletionText(): string | null {
  const { t } = useTranslation();
  const { name, deletionDueAt } = useCompany();
  if (deletionDueAt === null) return null;
  return t('erasure.company.scheduled', { companyName: name, date: formatDateTime(t, deletionDueAt) });
}
