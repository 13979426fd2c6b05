import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { toFailure } from '@/domain/operations/errors';
import { formatAddress, listAddresses, type Addresses } from '@/domain/people/addresses';
import { useSyncClient } from '@/hooks/data/useSyncClient';
import { useToaster } from '@/hooks/interface/useToaster';
import { formatFailure } from '@/lib/formatMessages';
import type { Backend } from '@/services/backend/Backend';

import { useCodeFlow, type CodeFlow } from './useCodeFlow';

const OWN_ADDRESSES_KEY = 'ownAddresses';

/** Fetches the user's formatted sign-in addresses, which only a manager's replica holds. */
export function useOwnAddresses(backend: Backend) {
  const { t } = useTranslation();
  const { session } = useSyncClient();
  const { data, error, refetch } = useQuery({
    queryKey: [OWN_ADDRESSES_KEY, session],
    queryFn: () => backend.callFunction<Addresses>('getOwnAddresses', session),
  });
  return {
    addresses: data && listAddresses(data).map(formatAddress),
    errorText: error ? formatFailure(t, toFailure(error)) : undefined,
    refetch,
  };
}

/** The flow that replaces the user's email address or phone number. */
export function useOwnAddressFlow(backend: Backend, onChanged: () => void): CodeFlow {
  const { t } = useTranslation();
  const { session } = useSyncClient();
  const queryClient = useQueryClient();
  const pushToast = useToaster();
  return useCodeFlow({
    sendCode: ({ address }) => backend.callFunction('requestOwnAddressCode', { ...session, address }),
    async verifyCode(functionName, { address, code }) {
      const addresses = await backend.callFunction<Addresses>(functionName, { ...session, address, code });
      queryClient.setQueryData([OWN_ADDRESSES_KEY, session], addresses);
      pushToast({ tone: 'success', text: t('ownAddress.changed', { address: formatAddress(address) }) });
      onChanged();
    },
  });
}
