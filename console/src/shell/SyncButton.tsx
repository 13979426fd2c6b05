import { Button, Text, UnstyledButton } from '@mantine/core';
import type { TFunction } from 'i18next';
import { CloudOff, RefreshCw } from 'lucide-react';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/console/src/components/Dialog';
import { Notice } from '@/console/src/components/Notice';
import { StatusPill } from '@/console/src/components/StatusPill';
import { useDialog, type DialogProps } from '@/console/src/hooks/useDialog';
import { useFailureGroups, useOutboxItems, useSyncClient, useSyncStatus } from '@/hooks/data/useSyncClient';
import { describeSyncDelay } from '@/lib/describeSyncDelay';
import { isUnsynced, listFailures } from '@/sync/outbox/outboxItem';
import type { SyncStatus } from '@/sync/SyncClient';

import { OutboxItemRow } from './OutboxItemRow';

function describeStatus(t: TFunction, status: SyncStatus): ComponentProps<typeof StatusPill> {
  if (status.failedCount > 0)
    return { tone: 'danger', label: t('console.sync.failed', { count: status.failedCount }) };
  const delay = describeSyncDelay(t, status);
  if (delay) return { tone: 'warning', icon: CloudOff, label: delay.label };
  if (status.unsyncedCount > 0) return { tone: 'info', icon: RefreshCw, label: t('console.sync.syncing') };
  if (status.loadProgress)
    return {
      tone: 'info',
      icon: RefreshCw,
      label: t(`sync.progress.${status.loadProgress.phase}`, { percent: status.loadProgress.percent }),
    };
  return { tone: 'success', label: t('console.sync.synced') };
}

function SyncDialog({ onClose }: DialogProps) {
  const { t } = useTranslation();
  const client = useSyncClient();
  const status = useSyncStatus();
  const { unsyncedCount } = status;
  const delay = describeSyncDelay(t, status);
  const failureGroups = useFailureGroups();
  const pendingItems = useOutboxItems().filter((item) => isUnsynced(item) && listFailures(item).length === 0);
  return (
    <Dialog title={t('sync.title')} size="lg" onClose={onClose}>
      <Text>
        {unsyncedCount > 0
          ? t('sync.unsyncedCount', { count: unsyncedCount })
          : t('console.sync.nothingWaiting')}
      </Text>
      {delay && (
        <Notice
          tone="warning"
          text={`${delay.label}. ${delay.detail ?? t('console.sync.offlineHint')}`}
          action={<Button onClick={() => client.restartSync()}>{t('sync.retryNow')}</Button>}
        />
      )}
      {failureGroups.map((group) => (
        <OutboxItemRow key={group.item.clientId} {...group} onOpen={onClose} />
      ))}
      {pendingItems.map((item) => (
        <OutboxItemRow key={item.clientId} item={item} onOpen={onClose} />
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
