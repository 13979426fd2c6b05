import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { Notice } from '@/components/feedback/Notice';
import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import { TONE_ICONS } from '@/components/theme/icons';
import { useOutboxItemSummary } from '@/hooks/data/useOutboxItemSummary';
import { formatFailure } from '@/lib/formatMessages';
import { getRecordTarget } from '@/screens/recordRoutes';
import { useOpenRoute } from '@/screens/useOpenRoute';
import { listFailures } from '@/sync/outbox/outboxItem';

import { FailureDetails, type FailureDetailsProps } from './FailureDetails';

export function OutboxItemCard({ item, ...failureHandlers }: FailureDetailsProps) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { title, time, detailLines, linkKeys } = useOutboxItemSummary(item);
  const target = linkKeys.map(({ collection, id }) => getRecordTarget(collection, id)).find(Boolean);
  const { lastError } = item;
  const hasFailed = listFailures(item).length > 0;
  const permissionNotice = lastError?.code === 'permission_denied' && (
    <Notice tone="warning" message={formatFailure(t, lastError)} />
  );
  return (
    <ListCard
      icon={hasFailed ? TONE_ICONS.danger : CloudUpload}
      tone={hasFailed ? 'danger' : 'neutral'}
      title={title}
      subtitle={time}
      pills={
        <Column gap="xs" isFlexible style={styles.details}>
          {detailLines.length > 0 && <AppText variant="captionStrong">{detailLines.join('\n')}</AppText>}
          {!hasFailed && item.photos.length > 0 && (
            <StatusPill tone="warning" icon={CloudUpload} label={t('photos.pending')} />
          )}
        </Column>
      }
      onPress={target ? () => openRoute(target) : undefined}
      footer={hasFailed ? <FailureDetails item={item} {...failureHandlers} /> : permissionNotice}
    />
  );
}

const styles = StyleSheet.create({ details: { alignItems: 'flex-start' } });
