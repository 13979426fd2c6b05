import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Disclosure } from '@/components/cards/Disclosure';
import { RowFrame } from '@/components/cards/RowFrame';
import { Notice } from '@/components/feedback/Notice';
import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import { PLACE_ICONS } from '@/components/theme/icons';
import { getRepairOffers, listToolRepairs } from '@/domain/repairs/repairRecords';
import type { Repair } from '@/domain/repairs/types';
import type { Tool } from '@/domain/tools/types';
import { useHistoryLoad, usePendingText } from '@/hooks/data/useHistoryLoad';
import { useCompany, useCurrentUser, useHistoricalRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { useCanEditCatalog } from '@/hooks/useCanEditCatalog';
import { formatMoney } from '@/lib/formatMoney';
import { formatRepairDetails, formatRepairOutcome, formatRepairTotal } from '@/lib/formatRepairs';

import { RepairCancellationButton, RepairCompletionButton, ShopSendButton } from './RepairButtons';
import { RepairEditSheet } from './RepairSheets';

export function useRepairOffers(tool: Tool) {
  const user = useCurrentUser();
  return useRecordSelector((view) => getRepairOffers(view, user, tool));
}

function RepairRow({ repair, onPress }: { repair: Repair; onPress?(): void }) {
  const { t } = useTranslation();
  const company = useCompany();
  const shop = useHistoricalRecord('places', repair.shopId);
  const cost = repair.costCents !== null && formatMoney(t, repair.costCents, company.currency);
  return (
    <RowFrame onPress={onPress}>
      <Column gap="none" isFlexible>
        <AppText variant="label">{compact([formatRepairOutcome(t, repair), cost]).join(' · ')}</AppText>
        <AppText variant="caption">
          {compact([shop?.name, formatRepairDetails(t, repair, company)]).join(' · ')}
        </AppText>
        {!!repair.note && <AppText>{repair.note}</AppText>}
      </Column>
    </RowFrame>
  );
}

/** Only the office's replicas have repairs. The list starts open while one of them is. */
function RepairHistory({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const company = useCompany();
  const canEdit = useCanEditCatalog('updateRepair');
  const repairs = useRecordSelector((view) => listToolRepairs(view, tool.id));
  const pendingText = usePendingText(useHistoryLoad().status);
  const [isToggledOpen, setIsToggledOpen] = useState<boolean>();
  const [editedRepair, setEditedRepair] = useSheetSubject<Repair>(
    ({ id }, view) => !!view.getRecord('repairs', id),
  );
  if (repairs.length === 0) return null;
  return (
    <>
      <Disclosure
        title={t('repairs.title')}
        summary={pendingText ?? formatRepairTotal(t, repairs, company)}
        isOpen={isToggledOpen ?? !!tool.repairId}
        onToggle={setIsToggledOpen}
      >
        {repairs.map((repair) => (
          <RepairRow
            key={repair.id}
            repair={repair}
            onPress={canEdit ? () => setEditedRepair(repair) : undefined}
          />
        ))}
      </Disclosure>
      {editedRepair && (
        <RepairEditSheet tool={tool} repair={editedRepair} onClose={() => setEditedRepair(null)} />
      )}
    </>
  );
}

/** The Tool card's repairs and their actions, except taking the tool back, which is the card's main action. */
export function ToolRepairSection({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const { canSend, openRepair, isAtShop } = useRepairOffers(tool);
  return (
    <>
      {openRepair && !isAtShop && (
        <Notice tone="info" icon={PLACE_ICONS.repair_shop} message={t('repairs.outcomeNeeded')}>
          <RepairCompletionButton
            tool={tool}
            repair={openRepair}
            isCompact
            label={t('operations.completeRepair')}
          />
        </Notice>
      )}
      {canSend && <ShopSendButton tool={tool} />}
      <RepairHistory tool={tool} />
      {openRepair && isAtShop && <RepairCancellationButton tool={tool} repair={openRepair} />}
    </>
  );
}
