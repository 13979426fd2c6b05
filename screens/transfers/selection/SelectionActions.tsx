import { useNavigation } from '@react-navigation/native';

import { Grid } from '@/components/layout/Stack';
import type { MoveAction } from '@/domain/custody/custodyActions';
import {
  findSoleWarehousePlaceId,
  listMoveActions,
  needsMoveConfirmation,
  planMove,
} from '@/domain/custody/movePlans';
import type { Tool } from '@/domain/tools/types';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { CustodyButton } from '@/screens/transfers/CustodyButton';
import { useToolMoves } from '@/screens/transfers/useToolMoves';
import { WarehousePickerSheet } from '@/screens/transfers/WarehousePickerSheet';

import { MovePlanSheet } from './MovePlanSheet';

interface SelectionActionsProps {
  tools: readonly Tool[];
  /** Runs when the tools open in a transfer that the user has yet to confirm. */
  onDrafted(): void;
  onStored(): void;
}

/** Transfer, and Return or Check in, for the selected tools, with the questions that this needs. */
export function SelectionActions({ tools, onDrafted, onStored }: SelectionActionsProps) {
  const navigation = useNavigation();
  const view = useRecordView();
  const user = useCurrentUser();
  const { sendTools, checkInTools, isSubmitting } = useToolMoves({ listedCount: tools.length, onStored });
  const [sheet, setSheet] = useSheetSubject<{ step: 'plan' | 'place'; action: MoveAction }>(
    () => tools.length > 0,
  );
  const getPlan = (action: MoveAction) => planMove(view, user, tools, action);

  function moveToWarehouse(action: MoveAction, toId: string): void {
    const { readyTools } = getPlan(action);
    void (action === 'checkIn'
      ? checkInTools(readyTools, toId)
      : sendTools(readyTools, { toType: 'warehouse', toId }));
  }

  function chooseDestination(action: MoveAction): void {
    if (action === 'transfer') {
      onDrafted();
      return navigation.navigate('Transfer', { toolIds: getPlan(action).readyTools.map(({ id }) => id) });
    }
    const placeId = findSoleWarehousePlaceId(view, action);
    if (placeId) moveToWarehouse(action, placeId);
    else setSheet({ step: 'place', action });
  }

  function startAction(action: MoveAction): void {
    if (needsMoveConfirmation(getPlan(action))) setSheet({ step: 'plan', action });
    else chooseDestination(action);
  }

  return (
    <>
      <Grid>
        {listMoveActions(user).map((action) => (
          <CustodyButton
            key={action}
            action={action}
            variant={action === 'transfer' ? 'primary' : 'secondary'}
            isDisabled={tools.length === 0 || isSubmitting}
            isLoading={isSubmitting && action !== 'transfer'}
            onPress={() => startAction(action)}
          />
        ))}
      </Grid>
      {sheet?.step === 'plan' && (
        <MovePlanSheet
          action={sheet.action}
          plan={getPlan(sheet.action)}
          onConfirm={() => chooseDestination(sheet.action)}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.step === 'place' && (
        <WarehousePickerSheet
          onSelect={(placeId) => moveToWarehouse(sheet.action, placeId)}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
