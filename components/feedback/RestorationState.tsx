import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import type { Restoration } from '@/hooks/useRestoredRecord';

import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

/** Shows that records which have left the phone are being read from the server, or could not be. */
export function RestorationState({ isFetching, hasFailed, retryFetch }: Restoration) {
  const { t } = useTranslation();
  if (isFetching) return <LoadingState />;
  return (
    hasFailed && (
      <EmptyState
        icon={CloudOff}
        title={t('common.needsConnectionTitle')}
        message={t('common.needsConnectionHint')}
      >
        <Button variant="secondary" label={t('common.tryAgain')} onPress={retryFetch} />
      </EmptyState>
    )
  );
}
