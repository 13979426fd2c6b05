import { groupBy, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Grid } from '@/components/layout/Stack';
import { formatDependentOperations, formatFailure } from '@/lib/formatMessages';
import {
  isAccepted,
  isRetryable,
  isUnreadable,
  listFailures,
  type OutboxItem,
} from '@/sync/outbox/outboxItem';

export interface FailureDetailsProps {
  item: OutboxItem;
  dependentItems: readonly OutboxItem[];
  onRetry(item: OutboxItem): void;
  onDismiss(item: OutboxItem): void;
}

/** Explains what the server refused. Lines that failed for the same reason share one notice. */
export function FailureDetails({ item, dependentItems, onRetry, onDismiss }: FailureDetailsProps) {
  const { t } = useTranslation();
  const messages = listFailures(item).map((failure) => {
    const [title = '', ...detailLines] = formatFailure(t, failure).split('\n');
    const detail = detailLines.join('\n') || failure.params.toolName;
    return { title: isUnreadable(item) ? t('sync.unreadable') : title, detail };
  });
  return (
    <>
      {Object.entries(groupBy(messages, (message) => message.title)).map(([title, group]) => (
        <Notice
          key={title}
          tone="danger"
          title={title}
          message={uniq(group.flatMap(({ detail }) => detail ?? [])).join('\n\n')}
        />
      ))}
      {isAccepted(item) && <AppText variant="caption">{t('sync.partlyApplied')}</AppText>}
      {dependentItems.length > 0 && (
        <AppText variant="caption">{formatDependentOperations(t, dependentItems)}</AppText>
      )}
      <Grid>
        <Button variant="secondary" isCompact label={t('sync.dismiss')} onPress={() => onDismiss(item)} />
        {isRetryable(item) && <Button isCompact label={t('sync.retryNow')} onPress={() => onRetry(item)} />}
      </Grid>
    </>
  );
}
