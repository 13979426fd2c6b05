import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/forms/Button';
import { Grid } from '@/components/layout/Stack';
import { findActionableLine, listCustodyActions, type CustodyAction } from '@/domain/custody/custodyActions';
import { listPlaceIdsWithin } from '@/domain/places/placeTree';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useRecordSelector, useRecordView } from '@/hooks/data/useRecords';

import { CustodyButton } from './CustodyButton';
import { useLineActions } from './useLineActions';
import { useToolMoves } from './useToolMoves';
import { WarehousePickerSheet } from './WarehousePickerSheet';

type WarehouseAction = Extract<CustodyAction, 'return' | 'checkIn'>;

/** Lists what `ToolCustodyActions` offers. With none it renders nothing, so the screen needs no footer. */
export function useCustodyActions(tool: Tool): CustodyAction[] {
  const user = useCurrentUser();
  return useRecordSelector((view) => listCustodyActions(view, user, tool));
}

/** The custody actions that the user's role and the tool's status allow, laid out for a screen's footer. */
export function ToolCustodyActions({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const view = useRecordView();
  const user = useCurrentUser();
  const actions = useCustodyActions(tool);
  const line = useRecordSelector((reader) => findActionableLine(reader, user, tool));
  const { acceptLines, startRejection, startCancellation, undoLines, actionSheets } = useLineActions();
  const { sendTools, checkInTools } = useToolMoves();
  const [requestTool] = useOperation('requestTool');
  const [warehouseAction, setWarehouseAction] = useState<WarehouseAction | null>(null);

  function moveToWarehouse(action: WarehouseAction, toId: string): void {
    void (action === 'checkIn'
      ? checkInTools([tool], toId)
      : sendTools([tool], { toType: 'warehouse', toId }));
  }

  /** Asks where only if there is a choice. The warehouse shelves a return, so areas count for check-in alone. */
  function startWarehouseAction(action: WarehouseAction): void {
    const placeIds = view
      .queryRecords('places', 'type', 'warehouse')
      .flatMap(({ id }) => (action === 'checkIn' ? listPlaceIdsWithin(view, id) : id));
    if (placeIds[0] && placeIds.length === 1) moveToWarehouse(action, placeIds[0]);
    else setWarehouseAction(action);
  }

  const handlers: Record<CustodyAction, () => unknown> = {
    transfer: () => navigation.navigate('Transfer', { toolIds: [tool.id] }),
    return: () => startWarehouseAction('return'),
    checkIn: () => startWarehouseAction('checkIn'),
    request: () => requestTool({ toolId: tool.id }, { successText: t('transfers.results.requested') }),
    accept: () => line && acceptLines([line]),
    reject: () => line && startRejection([line]),
    cancel: () => line && startCancellation([line]),
    undo: () => line && undoLines([line]),
  };

  function getVariant(action: CustodyAction): ButtonProps['variant'] {
    if (action === 'reject') return 'danger';
    return action === actions.at(-1) && action !== 'cancel' && action !== 'undo' ? 'primary' : 'secondary';
  }

  if (actions.length === 0) return null;
  return (
    <>
      <Grid>
        {actions.map((action) => (
          <CustodyButton
            key={action}
            action={action}
            variant={getVariant(action)}
            onPress={handlers[action]}
          />
        ))}
      </Grid>
      {actionSheets}
      {warehouseAction && (
        <WarehousePickerSheet
          onSelect={(placeId) => moveToWarehouse(warehouseAction, placeId)}
          onClose={() => setWarehouseAction(null)}
        />
      )}
    </>
  );
}
