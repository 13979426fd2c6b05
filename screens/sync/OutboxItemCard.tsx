import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { Notice } from '@/components/feedback/Notice';
import { TONE_ICONS } from '@/components/theme/icons';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { formatFailure, formatOperationName } from '@/lib/formatMessages';
import { formatDateTime } from '@/lib/formatTime';
import { getRecordTarget } from '@/screens/recordRoutes';
import { useOpenRoute } from '@/screens/useOpenRoute';
import { listFailures } from '@/sync/outbox/outboxItem';

import { FailureDetails, type FailureDetailsProps } from './FailureDetails';

export function OutboxItemCard({ item, ...failureHandlers }: FailureDetailsProps) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { subjectKey: key, subjectNames, subjectCount, occurredAt, lastError } = item;
  const target = useRecordSelector(
    (view) => key && view.getRecord(key.collection, key.id) && getRecordTarget(key.collection, key.id),
  );
  const hasFailed = listFailures(item).length > 0;
  const names = subjectNames.join(', ');
  const hiddenCount = subjectCount - subjectNames.length;
  const subject = hiddenCount > 0 ? t('sync.moreSubjects', { names, total: hiddenCount }) : names;
  const permissionNotice = lastError?.code === 'permission_denied' && (
    <Notice tone="warning" message={formatFailure(t, lastError)} />
  );
  return (
    <ListCard
      icon={hasFailed ? TONE_ICONS.danger : CloudUpload}
      tone={hasFailed ? 'danger' : 'neutral'}
      title={formatOperationName(t, item.op)}
      subtitle={[occurredAt > 0 && formatDateTime(t, occurredAt), subject].filter(Boolean).join(' · ')}
      pills={
        !hasFailed &&
        item.photos.length > 0 && <StatusPill tone="warning" icon={CloudUpload} label={t('photos.pending')} />
      }
      onPress={target ? () => openRoute(target) : undefined}
      footer={hasFailed ? <FailureDetails item={item} {...failureHandlers} /> : permissionNotice}
    />
  );
}
