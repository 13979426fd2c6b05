import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentDownload } from '@/console/src/pdf/useDocumentDownload';
import { getUserName } from '@/console/src/tables/useColumns';
import { getOrderNumber } from '@/domain/materials/purchaseOrders';
import type { PurchaseOrder } from '@/domain/materials/types';
import { useRecord, useRecordView } from '@/hooks/data/useRecords';

import { createOrderDocument } from './orderDocument';

export function useOrderDownload() {
  const { t } = useTranslation();
  const view = useRecordView();
  const { mutate } = useDocumentDownload();
  const [pendingOrderId, setPendingOrderId] = useState<string>();
  const pendingOrder = useRecord('purchaseOrders', pendingOrderId);
  const issuedNumber = pendingOrder && getOrderNumber(pendingOrder);

  function downloadOrder(order: PurchaseOrder): void {
    mutate(createOrderDocument(t, order, getUserName(view, order.userId)));
  }

  const downloadPendingOrder = useEffectEvent(() => pendingOrder && downloadOrder(pendingOrder));
  useEffect(() => {
    if (issuedNumber) downloadPendingOrder();
  }, [issuedNumber]);

  return { downloadOrder, downloadOnceNumbered: setPendingOrderId };
}
