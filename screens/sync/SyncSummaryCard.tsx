import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { ListCard, type ListCardProps } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { TONE_ICONS } from '@/components/theme/icons';
import { useSyncStatus } from '@/hooks/data/useSyncClient';
import { describeSyncDelay } from '@/lib/describeSyncDelay';
import { formatDateTime } from '@/lib/formatTime';

import { canRetrySync, RetrySyncButton } from './RetrySyncButton';

/** With `onPress` the card links to the Sync screen and has its own "Retry now". */
export function SyncSummaryCard({ onPress }: { onPress?(): void }) {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const { unsyncedCount, failedCount, isOffline, syncedAt, loadProgress } = status;
  const delay = describeSyncDelay(t, status);
  const syncedText = syncedAt ? t('sync.lastSynced', { time: formatDateTime(t, syncedAt) }) : undefined;

  function getSummary(): ListCardProps {
    if (unsyncedCount > 0)
      return { icon: CloudUpload, tone: 'warning', title: t('sync.unsyncedCount', { count: unsyncedCount }) };
    if (failedCount > 0)
      return {
        icon: TONE_ICONS.danger,
        tone: 'danger',
        title: t('sync.failedCount', { count: failedCount }),
      };
    if (loadProgress)
      return {
        icon: CloudDownload,
        tone: 'info',
        title: t(`sync.progress.${loadProgress.phase}`, { percent: loadProgress.percent }),
      };
    if (isOffline) return { icon: CloudCheck, tone: 'neutral', title: t('sync.nothingWaiting') };
    return { icon: CloudCheck, tone: 'success', title: t('sync.upToDate') };
  }

  return (
    <ListCard
      {...getSummary()}
      subtitle={delay?.detail ?? syncedText}
      pills={delay && <StatusPill tone="warning" icon={CloudOff} label={delay.label} />}
      onPress={onPress}
      footer={onPress && canRetrySync(status) && <RetrySyncButton isCompact />}
    />
  );
}
