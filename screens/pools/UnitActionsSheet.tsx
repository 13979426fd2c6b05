import { useNavigation } from '@react-navigation/native';
import SearchCheck from 'lucide-react-native/icons/search-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { UnitCountForm } from '@/components/forms/UnitCountForm';
import { Grid } from '@/components/layout/Stack';
import { Sheet } from '@/components/sheets/Sheet';
import { POOL_ICON, TOOL_STATUS_ICONS } from '@/components/theme/icons';
import { MAX_TRANSFER_LINE_COUNT } from '@/domain/custody/custodyState';
import { toToolKeys } from '@/domain/pools/toolKeys';
import type { Pool } from '@/domain/pools/types';
import type { UnitGroup } from '@/domain/pools/unitGroups';
import { useRecordView } from '@/hooks/data/useRecords';
import { LifecycleNoteSheet } from '@/screens/tools/sheets/LifecycleSheets';
import { ReportFoundSheet } from '@/screens/tools/sheets/ReportFoundSheet';
import { CUSTODY_ACTION_ICONS } from '@/screens/transfers/custodyIcons';
import { useToolMoves } from '@/screens/transfers/useToolMoves';
import { WarehousePickerSheet } from '@/screens/transfers/WarehousePickerSheet';

import type { UnitAction } from './unitActions';
import { formatUnitSource } from './unitSources';

const UNIT_ACTION_APPEARANCES = {
  transfer: [CUSTODY_ACTION_ICONS.transfer, 'transfers.actions.transfer'],
  return: [CUSTODY_ACTION_ICONS.return, 'transfers.actions.return'],
  checkIn: [CUSTODY_ACTION_ICONS.checkIn, 'transfers.actions.checkIn'],
  reportFound: [SearchCheck, 'operations.reportFound'],
  markRepaired: [Wrench, 'operations.markRepaired'],
  reportDamaged: [TOOL_STATUS_ICONS.damaged, 'operations.reportDamaged'],
  reportMissing: [TOOL_STATUS_ICONS.missing, 'operations.reportMissing'],
  retireTool: [TOOL_STATUS_ICONS.retired, 'operations.retireTool'],
} as const satisfies Record<UnitAction, unknown>;

interface UnitActionsSheetProps {
  pool: Pool;
  group: UnitGroup;
  actions: readonly UnitAction[];
  onClose(): void;
}

/** Asks how many of the units at one source, and what to do with them. */
export function UnitActionsSheet({ pool, group: { tool, tools }, actions, onClose }: UnitActionsSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const view = useRecordView();
  const { checkInTools } = useToolMoves();
  const [step, setStep] = useState<{ action: UnitAction; quantity: number } | null>(null);

  function startAction(action: UnitAction, quantity: number): void {
    if (action === 'transfer' || action === 'return') {
      onClose();
      const toolIds = tools.slice(0, quantity).map(({ id }) => id);
      navigation.navigate('Transfer', { toolIds, isReturn: action === 'return' });
    } else if (action === 'reportDamaged' || action === 'reportMissing') {
      onClose();
      const [toolId = tool.id] = toToolKeys(view, [tool.id]);
      navigation.navigate('ReportTool', {
        toolId,
        quantity,
        status: action === 'reportDamaged' ? 'damaged' : 'missing',
      });
    } else {
      setStep({ action, quantity });
    }
  }

  function renderButton(action: UnitAction, quantity: number | null) {
    const [icon, labelKey] = UNIT_ACTION_APPEARANCES[action];
    return (
      <Button
        key={action}
        variant={action === actions[0] && action !== 'reportDamaged' ? 'primary' : 'secondary'}
        icon={icon}
        label={t(labelKey)}
        isDisabled={!quantity}
        onPress={() => quantity && startAction(action, quantity)}
      />
    );
  }

  if (step?.action === 'checkIn')
    return (
      <WarehousePickerSheet
        onSelect={(placeId) => checkInTools(tools.slice(0, step.quantity), placeId)}
        onClose={onClose}
      />
    );
  if (step?.action === 'reportFound')
    return <ReportFoundSheet tool={tool} quantity={step.quantity} onClose={onClose} />;
  if (step?.action === 'markRepaired' || step?.action === 'retireTool')
    return <LifecycleNoteSheet op={step.action} tool={tool} quantity={step.quantity} onClose={onClose} />;
  return (
    <Sheet title={pool.name} subtitle={formatUnitSource(t, view, tool)} icon={POOL_ICON} onClose={onClose}>
      <UnitCountForm
        initialQuantity={1}
        maximum={Math.min(tools.length, MAX_TRANSFER_LINE_COUNT)}
        renderActions={(quantity) => <Grid>{actions.map((action) => renderButton(action, quantity))}</Grid>}
      />
    </Sheet>
  );
}
