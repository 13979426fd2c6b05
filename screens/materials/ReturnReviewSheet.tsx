import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { formatAmount } from '@/domain/materials/formatAmount';
import { getProjectUsage } from '@/domain/materials/projectUsage';
import type { Item, Quantity } from '@/domain/materials/types';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useRecord, useRecordQuery } from '@/hooks/data/useRecords';

interface ReturnReviewSheetProps {
  item: Item;
  qty: Quantity;
  projectId: string;
  onConfirm(): unknown;
  onClose(): void;
}

/** Asks before a return that exceeds the project's takes on this phone. It follows takes that load while it is open. */
export function ReturnReviewSheet({ item, qty, projectId, ...sheetProps }: ReturnReviewSheetProps) {
  const { t } = useTranslation();
  const { isComplete } = useHistoryLoad();
  const { netQty } = getProjectUsage(useRecordQuery('stockMoves', 'itemId', item.id), projectId);
  const params = { amount: formatAmount(netQty, item), projectName: useRecord('projects', projectId)?.name };
  const warning =
    qty > netQty
      ? t(isComplete ? 'materials.excessReturnHint' : 'materials.takesNotLoaded', params)
      : undefined;
  return (
    <ConfirmSheet
      icon={PackagePlus}
      tone={warning ? 'warning' : undefined}
      title={t('materials.excessReturnTitle', { amount: formatAmount(qty, item) })}
      subtitle={item.name}
      message={warning}
      confirmLabel={t('materials.returnAnyway')}
      {...sheetProps}
    />
  );
}
