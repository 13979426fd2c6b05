import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { useOutboxItems, useSyncStatus } from '@/hooks/data/useSyncClient';
import { isUnsynced, listFailures, type OutboxItem } from '@/sync/outbox/outboxItem';

import { OutboxItemCard } from './OutboxItemCard';
import { SyncSummaryCard } from './SyncSummaryCard';

type QueueRow = { id: string; item: OutboxItem } | { id: string; item: null; itemCount: number };

function createSectionRows(title: string, items: OutboxItem[]): QueueRow[] {
  if (items.length === 0) return [];
  return [
    { id: title, item: null, itemCount: items.length },
    ...items.map((item) => ({ id: item.clientId, item })),
  ];
}

export function SyncQueueScreen() {
  const { t } = useTranslation();
  const { isStorageFull } = useSyncStatus();
  const items = useOutboxItems();
  const failedItems = items.filter((item) => listFailures(item).length > 0);
  const pendingItems = items.filter((item) => isUnsynced(item) && listFailures(item).length === 0);
  return (
    <Screen title={t('sync.title')} isScrollable={false}>
      <CardList
        data={[
          ...createSectionRows(t('sync.failedSection'), failedItems),
          ...createSectionRows(t('sync.pendingSection'), pendingItems),
        ]}
        getItemType={(row) => (row.item ? 'item' : 'heading')}
        renderItem={({ item: row }) =>
          row.item ? <OutboxItemCard item={row.item} /> : <Section title={row.id} count={row.itemCount} />
        }
        ListHeaderComponent={
          <Column>
            <SyncSummaryCard />
            {isStorageFull && <Notice tone="warning" message={t('sync.storageFull')} />}
          </Column>
        }
      />
    </Screen>
  );
}
