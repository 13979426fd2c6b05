import { Button, Group, Text, UnstyledButton } from '@mantine/core';
import { uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { CloudOff, RefreshCw } from 'lucide-react';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/console/src/components/Dialog';
import { Notice } from '@/console/src/components/Notice';
import { StatusPill } from '@/console/src/components/StatusPill';
import { useDialog, type DialogProps } from '@/console/src/hooks/useDialog';
import { toFailure } from '@/domain/operations/errors';
import { useOutboxItems, useSyncClient, useSyncStatus } from '@/hooks/data/useSyncClient';
import { useToaster } from '@/hooks/interface/useToaster';
import { formatFailure, formatOperationName } from '@/lib/formatMessages';
import { isRetryable, listFailures, type OutboxItem } from '@/sync/outbox/outboxItem';
import type { SyncStatus } from '@/sync/SyncClient';

function describeStatus(t: TFunction, status: SyncStatus): ComponentProps<typeof StatusPill> {
  if (status.failedCount > 0)
    return { tone: 'danger', label: t('console.sync.failed', { count: status.failedCount }) };
  if (status.isOffline) return { tone: 'warning', icon: CloudOff, label: t('console.sync.offline') };
  if (status.unsyncedCount > 0) return { tone: 'info', icon: RefreshCw, label: t('console.sync.syncing') };
  return { tone: 'success', label: t('console.sync.synced') };
}

function FailedItem({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const client = useSyncClient();
  const pushToast = useToaster();
  const subject = [formatOperationName(t, item.op), ...item.subjectNames].join(' · ');
  const causes = uniq(listFailures(item).map((failure) => formatFailure(t, failure)));
  const retryItem = () =>
    client
      .retryItem(item.clientId)
      .catch((error: unknown) => pushToast({ tone: 'danger', text: formatFailure(t, toFailure(error)) }));
  return (
    <Notice
      tone="danger"
      text={[subject, ...causes].join('\n')}
      action={
        <Group gap="xs">
          {isRetryable(item) && (
            <Button variant="default" onClick={retryItem}>
              {t('common.tryAgain')}
            </Button>
          )}
          <Button variant="default" onClick={() => client.dismissItem(item.clientId)}>
            {t('sync.dismiss')}
          </Button>
        </Group>
      }
    />
  );
}

function SyncDialog({ onClose }: DialogProps) {
  const { t } = useTranslation();
  const client = useSyncClient();
  const { unsyncedCount, isOffline } = useSyncStatus();
  const failedItems = useOutboxItems().filter((item) => listFailures(item).length > 0);
  return (
    <Dialog title={t('sync.title')} size="lg" onClose={onClose}>
      <Text>
        {unsyncedCount > 0
          ? t('sync.unsyncedCount', { count: unsyncedCount })
          : t('console.sync.nothingWaiting')}
      </Text>
      {isOffline && (
        <Notice
          tone="warning"
          text={t('console.sync.offlineHint')}
          action={<Button onClick={() => client.restartSync()}>{t('sync.retryNow')}</Button>}
        />
      )}
      {failedItems.map((item) => (
        <FailedItem key={item.clientId} item={item} />
      ))}
    </Dialog>
  );
}

export function SyncButton() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const [dialog, openDialog] = useDialog();
  return (
    <>
      <UnstyledButton
        h={48}
        flex="none"
        aria-live="polite"
        onClick={() => openDialog((props) => <SyncDialog {...props} />)}
      >
        <StatusPill {...describeStatus(t, status)} />
      </UnstyledButton>
      {dialog}
    </>
  );
}
