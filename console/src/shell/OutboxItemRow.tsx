import { Button, Group } from '@mantine/core';
import { compact, uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Notice } from '@/console/src/components/Notice';
import { toFailure } from '@/domain/operations/errors';
import { useOutboxItemSummary } from '@/hooks/data/useOutboxItemSummary';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useSyncClient } from '@/hooks/data/useSyncClient';
import { useToaster } from '@/hooks/interface/useToaster';
import { formatDependentOperations, formatFailure } from '@/lib/formatMessages';
import { isAccepted, isRetryable, listFailures, type OutboxItem } from '@/sync/outbox/outboxItem';

import { getRecordPagePath } from './recordPagePaths';

interface OutboxItemRowProps {
  item: OutboxItem;
  dependentItems?: readonly OutboxItem[];
  onOpen(): void;
}

/** A change that waits to sync or that the server refused. */
export function OutboxItemRow({ item, dependentItems = [], onOpen }: OutboxItemRowProps) {
  const { t } = useTranslation();
  const client = useSyncClient();
  const pushToast = useToaster();
  const { title, time, detailLines, linkKeys } = useOutboxItemSummary(item);
  const path = useRecordSelector((view) => linkKeys.map((key) => getRecordPagePath(view, key)).find(Boolean));
  const causes = uniq(listFailures(item).map((failure) => formatFailure(t, failure)));
  const hasFailed = causes.length > 0;
  const paragraphs = compact([
    [compact([title, time]).join(' · '), ...detailLines].join('\n'),
    ...causes,
    hasFailed && isAccepted(item) && t('sync.partlyApplied'),
    dependentItems.length > 0 && formatDependentOperations(t, dependentItems),
  ]);
  const retryItem = () =>
    client
      .retryItem(item.clientId)
      .catch((error: unknown) => pushToast({ tone: 'danger', text: formatFailure(t, toFailure(error)) }));
  return (
    <Notice
      tone={hasFailed ? 'danger' : 'neutral'}
      text={paragraphs.join('\n\n')}
      action={
        <Group gap="xs">
          {path && (
            <Button variant="default" component={Link} to={path} onClick={onOpen}>
              {t('notifications.open')}
            </Button>
          )}
          {isRetryable(item) && (
            <Button variant="default" onClick={retryItem}>
              {t('common.tryAgain')}
            </Button>
          )}
          {hasFailed && (
            <Button variant="default" onClick={() => client.dismissItem(item.clientId)}>
              {t('sync.dismiss')}
            </Button>
          )}
        </Group>
      }
    />
  );
}
