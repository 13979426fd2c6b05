import { CopyPlus, History, List, Pencil, QrCode } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { EditToolsDialog } from '@/console/src/custody/EditToolsDialog';
import { useToolActions } from '@/console/src/custody/useToolActions';
import type { OpenDialog } from '@/console/src/hooks/useDialog';
import { useRentalActions, useRepairActions } from '@/console/src/pages/repairs/toolActions';
import { useRemovalActions } from '@/console/src/removal/useRemovalActions';
import { isSingleTool } from '@/domain/pools/poolRecords';
import { isUnretired } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import { ToolDialog } from './ToolDialog';

/** Returns the functions that list the actions of a tool, of a pool, and of a pool's units in one location. */
export function useToolMenus(openDialog: OpenDialog) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const listToolActions = useToolActions(openDialog);
  const listRepairActions = useRepairActions(openDialog);
  const listRentalActions = useRentalActions(openDialog);
  const listRemovalActions = useRemovalActions(openDialog);
  const createLabelAction = (type: 'tool' | 'pool', id: string | null) => ({
    label: t('console.labels.printOne'),
    icon: QrCode,
    onSelect: () => navigate(`/labels?type=${type}`, { state: [id] }),
  });

  const listToolMenu = (tool: Tool) => [
    // An operation would pick any unit of the pool, not this one.
    ...(isSingleTool(tool) ? listToolActions([tool]) : []),
    isUnretired(tool) && {
      label: t('common.edit'),
      icon: Pencil,
      onSelect: () => openDialog((props) => <ToolDialog tool={tool} {...props} />),
    },
    {
      label: t('toolForm.registerSame'),
      icon: CopyPlus,
      onSelect: () => openDialog((props) => <ToolDialog modelTool={tool} {...props} />),
    },
    {
      label: t('console.reports.history.title'),
      icon: History,
      onSelect: () => navigate(`/reports/history?tool=${tool.id}`),
    },
    isUnretired(tool) && !tool.poolId && createLabelAction('tool', tool.id),
    ...listRepairActions(tool),
    ...listRentalActions(tool),
    ...listRemovalActions('tools', [tool.id]),
  ];

  const listPoolMenu = (poolId: string | null, units: readonly Tool[]) => [
    units.length > 0 && {
      label: t('common.edit'),
      icon: Pencil,
      onSelect: () => openDialog((props) => <EditToolsDialog tools={units} {...props} />),
    },
    {
      label: t('console.toolTable.showUnits'),
      icon: List,
      onSelect: () => navigate(`/tools?pool=${poolId}`),
    },
    createLabelAction('pool', poolId),
  ];

  const listUnitsMenu = (poolId: string | null, units: readonly Tool[]) => [
    ...listToolActions(units),
    ...listPoolMenu(poolId, units),
  ];

  return { listToolMenu, listPoolMenu, listUnitsMenu };
}
