import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/forms/Button';
import { Grid } from '@/components/layout/Stack';
import { findActionableLine, listCustodyActions, type CustodyAction } from '@/domain/custody/custodyActions';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';

import { CustodyButton } from './CustodyButton';
import { useLineActions } from './useLineActions';
import { useWarehouseActions } from './useWarehouseActions';

/** Lists what `ToolCustodyActions` offers. With none it renders nothing, so the screen needs no footer. */
export function useCustodyActions(tool: Tool): CustodyAction[] {
  const user = useCurrentUser();
  return useRecordSelector((view) => listCustodyActions(view, user, tool));
}

/** The custody actions that the user's role and the tool's status allow, laid out for a screen's footer. */
export function ToolCustodyActions({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const actions = useCustodyActions(tool);
  const line = useRecordSelector((reader) => findActionableLine(reader, user, tool));
  const { acceptLines, startRejection, startCancellation, undoLines, actionSheets } = useLineActions();
  const { startReturn, startCheckIn, warehouseSheet } = useWarehouseActions(tool);
  const [requestTool] = useOperation('requestTool');

  const handlers: Record<CustodyAction, () => unknown> = {
    transfer: () => navigation.navigate('Transfer', { toolIds: [tool.id] }),
    return: startReturn,
    checkIn: startCheckIn,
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
            label={action === 'undo' && line?.toType === 'warehouse' ? t('transfers.undoCheckIn') : undefined}
            variant={getVariant(action)}
            onPress={handlers[action]}
          />
        ))}
      </Grid>
      {actionSheets}
      {warehouseSheet}
    </>
  );
}
