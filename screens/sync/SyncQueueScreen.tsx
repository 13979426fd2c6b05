import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { AppText } from '@/components/layout/AppText';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { toFailure } from '@/domain/operations/errors';
import { useIsUpdateRequired } from '@/hooks/data/useIsUpdateRequired';
import { useFailureGroups, useOutboxItems, useSyncClient, useSyncStatus } from '@/hooks/data/useSyncClient';
import { useToaster } from '@/hooks/interface/useToaster';
import { formatFailure } from '@/lib/formatMessages';
import { isUnsynced, listFailures, type OutboxItem } from '@/sync/outbox/outboxItem';

import { OutboxItemCard } from './OutboxItemCard';
import { canRetrySync, RetrySyncButton } from './RetrySyncButton';
import { SyncSummaryCard } from './SyncSummaryCard';

type QueueRow = { id: string; item: OutboxItem } | { id: string; item: null; itemCount: number };

function createSectionRows(title: string, items: OutboxItem[]): QueueRow[] {
  if (items.length === 0) return [];
  return [
    { id: title, item: null, itemCount: items.length },
    ...items.map((item) => ({ id: item.clientId, item })),
  ];
}

function QueueHeader() {
  const { t } = useTranslation();
  const { isStorageFull, failedCount } = useSyncStatus();
  const isUpdateRequired = useIsUpdateRequired();
  return (
    <Column>
      <SyncSummaryCard />
      {isStorageFull && (
        <Notice tone="warning" title={t('sync.storageFullTitle')} message={t('sync.storageFull')} />
      )}
      {isUpdateRequired && (
        <Notice tone="warning" title={t('sync.updateRequiredTitle')} message={t('sync.updateRequired')} />
      )}
      {failedCount === 0 && <AppText variant="caption">{t('sync.explanation')}</AppText>}
    </Column>
  );
}

export function SyncQueueScreen() {
  const { t } = useTranslation();
  const client = useSyncClient();
  const pushToast = useToaster();
  const status = useSyncStatus();
  const items = useOutboxItems();
  const failureGroups = useFailureGroups();
  const [itemToConfirm, setItemToConfirm] = useState<OutboxItem | null>(null);
  const failedItems = failureGroups.map(({ item }) => item);
  const pendingItems = items.filter((item) => isUnsynced(item) && listFailures(item).length === 0);

  function reportError(error: unknown): void {
    pushToast({ tone: 'danger', text: formatFailure(t, toFailure(error)) });
  }

  function retryItem({ clientId }: OutboxItem): void {
    client.retryItem(clientId).catch(reportError);
  }

  function dismissItem({ clientId }: OutboxItem): void {
    client.dismissItem(clientId).catch(reportError);
  }

  function renderRow({ item: row }: { item: QueueRow }) {
    if (!row.item) return <Section title={row.id} count={row.itemCount} />;
    const dependentItems = failureGroups.find(({ item }) => item === row.item)?.dependentItems ?? [];
    const hasPhotos = [row.item, ...dependentItems].some(({ photos }) => photos.length > 0);
    return (
      <OutboxItemCard
        item={row.item}
        dependentItems={dependentItems}
        onRetry={retryItem}
        onDismiss={hasPhotos ? setItemToConfirm : dismissItem}
      />
    );
  }

  return (
    <Screen title={t('sync.title')} isScrollable={false} footer={canRetrySync(status) && <RetrySyncButton />}>
      <CardList
        data={[
          ...createSectionRows(t('sync.failedSection'), failedItems),
          ...createSectionRows(t('sync.pendingSection'), pendingItems),
        ]}
        getItemType={(row) => (row.item ? 'item' : 'heading')}
        renderItem={renderRow}
        ListHeaderComponent={QueueHeader}
      />
      {itemToConfirm && (
        <ConfirmSheet
          title={t('sync.dismissPhotosTitle')}
          message={t('sync.dismissPhotos')}
          confirmLabel={t('sync.dismiss')}
          isDestructive
          onConfirm={() => dismissItem(itemToConfirm)}
          onClose={() => setItemToConfirm(null)}
        />
      )}
    </Screen>
  );
}
