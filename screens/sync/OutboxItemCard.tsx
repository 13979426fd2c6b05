import { uniq } from 'es-toolkit';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { Grid } from '@/components/layout/Stack';
import { TONE_ICONS } from '@/components/theme/icons';
import { toFailure } from '@/domain/operations/errors';
import { useSyncClient } from '@/hooks/data/useSyncClient';
import { useToaster } from '@/hooks/data/useToaster';
import { formatFailure, formatOperationName } from '@/lib/formatMessages';
import { formatDateTime } from '@/lib/formatTime';
import { listFailures, type OutboxItem } from '@/sync/outbox/outboxItem';

function FailureDetails({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const client = useSyncClient();
  const pushToast = useToaster();
  const failures = listFailures(item);
  // A lost conflict names a custody state that will never return, so a retry cannot succeed.
  const isRetryable = item.result?.error
    ? item.result.error.code !== 'changed_by_someone_else'
    : item.photos.some((photo) => photo.error);

  function reportError(error: unknown): void {
    pushToast({ tone: 'danger', text: formatFailure(t, toFailure(error)) });
  }

  return (
    <>
      {uniq(failures.map((failure) => formatFailure(t, failure))).map((text) => {
        const [title, ...detailLines] = text.split('\n');
        return <Notice key={text} tone="danger" title={title} message={detailLines.join('\n')} />;
      })}
      <Grid>
        <Button
          variant="secondary"
          isCompact
          label={t('sync.dismiss')}
          onPress={() => client.dismissItem(item.clientId).catch(reportError)}
        />
        {isRetryable && (
          <Button
            isCompact
            label={t('sync.retryNow')}
            onPress={() => client.retryItem(item.clientId).catch(reportError)}
          />
        )}
      </Grid>
    </>
  );
}

export function OutboxItemCard({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const hasFailed = listFailures(item).length > 0;
  const names = item.subjectNames.join(', ');
  const hiddenCount = item.subjectCount - item.subjectNames.length;
  const subject = hiddenCount > 0 ? t('sync.moreSubjects', { names, total: hiddenCount }) : names;
  const refusal = item.lastError?.code === 'permission_denied' && (
    <Notice tone="warning" message={formatFailure(t, item.lastError)} />
  );
  return (
    <ListCard
      icon={hasFailed ? TONE_ICONS.danger : CloudUpload}
      tone={hasFailed ? 'danger' : 'neutral'}
      title={formatOperationName(t, item.op)}
      subtitle={[subject, item.occurredAt > 0 && formatDateTime(t, item.occurredAt)]
        .filter(Boolean)
        .join(' · ')}
      pills={
        !hasFailed &&
        item.photos.length > 0 && <StatusPill tone="warning" icon={CloudUpload} label={t('photos.pending')} />
      }
      footer={hasFailed ? <FailureDetails item={item} /> : refusal}
    />
  );
}
