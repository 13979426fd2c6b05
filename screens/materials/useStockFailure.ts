import { useTranslation } from 'react-i18next';

import type { Failure } from '@/domain/operations/errors';
import { useToaster } from '@/hooks/interface/useToaster';
import { formatFailure } from '@/lib/formatMessages';

/** Returns a handler that shows an insufficient balance beside the form's `qty`, and other failures as toasts. */
export function useStockFailure(setError: (name: 'qty', error: { message: string }) => void) {
  const { t } = useTranslation();
  const pushToast = useToaster();
  return (failure: Failure): void => {
    const message = formatFailure(t, failure);
    if (failure.code === 'quantity_exceeds_balance') setError('qty', { message });
    else pushToast({ tone: 'danger', text: message });
  };
}
