import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { getMoveEffects } from '@/domain/custody/custodyActions';
import { isCustodyCurrent } from '@/domain/custody/custodyChecks';
import { getDestinationName } from '@/domain/custody/destinations';
import { findSoleWarehousePlaceId } from '@/domain/custody/movePlans';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { useSyncClient } from '@/hooks/data/useSyncClient';

import { CUSTODY_ACTION_ICONS } from './custodyIcons';
import { useToolMoves } from './useToolMoves';
import { WarehousePickerSheet } from './WarehousePickerSheet';

type WarehouseAction = 'return' | 'checkIn';

/** Returns or checks in one tool, with the questions that this needs. Render `warehouseSheet`. */
export function useWarehouseActions(tool: Tool) {
  const { t } = useTranslation();
  const view = useRecordView();
  const { userId } = useSyncClient().session;
  const { sendTools, checkInTools } = useToolMoves();
  const { holder, cancelledLine } = useRecordSelector((reader) => getMoveEffects(reader, userId, tool));
  const [sheet, setSheet] = useSheetSubject<{
    step: WarehouseAction | 'confirmCheckIn';
    custodyOperationId: string;
  }>((subject) => isCustodyCurrent(tool, subject.custodyOperationId));
  const { custodyOperationId } = tool;

  function moveTool(action: WarehouseAction, toId: string): void {
    void (action === 'checkIn'
      ? checkInTools([tool], toId)
      : sendTools([tool], { toType: 'warehouse', toId }));
  }

  function choosePlace(action: WarehouseAction): void {
    const placeId = findSoleWarehousePlaceId(view, action);
    if (placeId) moveTool(action, placeId);
    else setSheet({ step: action, custodyOperationId });
  }

  function startCheckIn(): void {
    if (holder ?? cancelledLine) setSheet({ step: 'confirmCheckIn', custodyOperationId });
    else choosePlace('checkIn');
  }

  function renderSheet(step: WarehouseAction | 'confirmCheckIn') {
    if (step !== 'confirmCheckIn')
      return (
        <WarehousePickerSheet
          onSelect={(placeId) => moveTool(step, placeId)}
          onClose={() => setSheet(null)}
        />
      );
    const effects = [
      holder && t('transfers.checkInTakesTool', { name: holder.displayName }),
      cancelledLine &&
        t('transfers.checkInCancelsTransfer', { name: getDestinationName(view, cancelledLine) }),
    ];
    return (
      <ConfirmSheet
        icon={CUSTODY_ACTION_ICONS.checkIn}
        tone="warning"
        title={t('transfers.checkInQuestion')}
        subtitle={`${tool.name} · ${tool.assetNo}`}
        message={effects.filter(Boolean).join(' ')}
        confirmLabel={t('transfers.actions.checkIn')}
        onConfirm={() => choosePlace('checkIn')}
        onClose={() => setSheet(null)}
      />
    );
  }

  return {
    startReturn: () => choosePlace('return'),
    startCheckIn,
    warehouseSheet: sheet && renderSheet(sheet.step),
  };
}
