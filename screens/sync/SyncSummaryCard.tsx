import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { ListCard, type ListCardProps } from '@/components/cards/ListCard';
import { Button } from '@/components/forms/Button';
import { TONE_ICONS } from '@/components/theme/icons';
import { useSyncClient, useSyncStatus } from '@/hooks/data/useSyncClient';
import { formatDateTime } from '@/lib/formatTime';

export function SyncSummaryCard({ onPress }: { onPress?(): void }) {
  const { t } = useTranslation();
  const client = useSyncClient();
  const { unsyncedCount, failedCount, isOffline, syncedAt } = useSyncStatus();

  function getSummary(): ListCardProps {
    if (unsyncedCount > 0)
      return { icon: CloudUpload, tone: 'warning', title: t('sync.unsyncedCount', { count: unsyncedCount }) };
    if (failedCount > 0)
      return {
        icon: TONE_ICONS.danger,
        tone: 'danger',
        title: t('sync.failedCount', { count: failedCount }),
      };
    return { icon: CloudCheck, tone: 'success', title: t('sync.upToDate') };
  }

  return (
    <ListCard
      {...getSummary()}
      subtitle={syncedAt ? t('sync.lastSynced', { time: formatDateTime(t, syncedAt) }) : undefined}
      onPress={onPress}
      footer={
        (unsyncedCount > 0 || isOffline) && (
          <Button
            variant="secondary"
            isCompact
            icon={RefreshCw}
            label={t('sync.retryNow')}
            onPress={() => client.restartSync()}
          />
        )
      }
    />
  );
}
