import { SegmentedControl } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/console/src/components/actionButtons';
import { Notice } from '@/console/src/components/Notice';
import { Page } from '@/console/src/components/Page';
import { WarehouseRoleButton } from '@/console/src/custody/WarehouseRoleButton';
import { useDialog } from '@/console/src/hooks/useDialog';
import { useSearchParam } from '@/console/src/hooks/useSearchParam';
import type { SupplierGroup } from '@/domain/materials/purchaseOrders';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRecordQuery } from '@/hooks/data/useRecords';

import { OrderDialog } from './OrderDialog';
import { OrderTable } from './OrderTable';
import { ReorderDialog } from './ReorderDialog';
import { ReorderTable } from './ReorderTable';
import { SupplierCards } from './SupplierCards';
import { useOrderDownload } from './useOrderDownload';

const REORDER_TABS = ['draft', 'ordered', 'orders'] as const;

export function ReordersPage() {
  const { t } = useTranslation();
  const canOrder = useCanSubmit('placeOrder');
  const [dialog, openDialog] = useDialog();
  const [tabParam, setTab] = useSearchParam('tab');
  const tab = REORDER_TABS.find((name) => name === tabParam) ?? 'draft';
  const reordersByState = {
    draft: useRecordQuery('reorders', 'state', 'draft'),
    ordered: useRecordQuery('reorders', 'state', 'ordered'),
  };
  const { downloadOrder, downloadOnceNumbered } = useOrderDownload();
  const addReorder = () => openDialog((props) => <ReorderDialog {...props} />);
  const orderGroup = (group: SupplierGroup) =>
    openDialog((props) => <OrderDialog group={group} onPlaced={downloadOnceNumbered} {...props} />);
  return (
    <Page
      title={t('console.sections.reorders')}
      actions={canOrder && <AddButton label={t('reorders.add')} onClick={addReorder} />}
    >
      {!canOrder && (
        <Notice tone="info" text={t('console.reorders.readOnly')} action={<WarehouseRoleButton />} />
      )}
      <SegmentedControl
        aria-label={t('console.sections.reorders')}
        data={REORDER_TABS.map((value) => ({
          value,
          label:
            value === 'orders'
              ? t('console.reorders.orders')
              : `${t(`reorders.${value}.filter`)} · ${reordersByState[value].length}`,
        }))}
        value={tab}
        onChange={setTab}
        w="fit-content"
      />
      {tab === 'draft' && canOrder && <SupplierCards drafts={reordersByState.draft} onOrder={orderGroup} />}
      {tab === 'orders' ? (
        <OrderTable onDownload={downloadOrder} />
      ) : (
        <ReorderTable key={tab} state={tab} reorders={reordersByState[tab]} />
      )}
      {dialog}
    </Page>
  );
}
