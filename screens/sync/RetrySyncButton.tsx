import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { useSyncClient } from '@/hooks/data/useSyncClient';
import { useToaster } from '@/hooks/interface/useToaster';
import type { SyncStatus } from '@/sync/SyncClient';

export function canRetrySync({ unsyncedCount, isOffline, isStorageFull }: SyncStatus): boolean {
  return unsyncedCount > 0 || isOffline || isStorageFull;
}

export function RetrySyncButton({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  const client = useSyncClient();
  const pushToast = useToaster();

  function retrySync(): void {
    client.restartSync();
    pushToast({ tone: 'info', text: t('sync.retrying') });
  }

  return (
    <Button
      variant={isCompact ? 'secondary' : 'primary'}
      isCompact={isCompact}
      icon={RefreshCw}
      label={t('sync.retryNow')}
      onPress={retrySync}
    />
  );
}
