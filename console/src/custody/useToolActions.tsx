import { Text } from '@mantine/core';
import { compact } from 'es-toolkit';
import {
  Archive,
  ArchiveRestore,
  ArrowRightLeft,
  Ban,
  SearchCheck,
  Undo2,
  Warehouse,
  Wrench,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/console/src/components/Dialog';
import type { OpenDialog } from '@/console/src/hooks/useDialog';
import type { RowAction } from '@/console/src/tables/RowMenu';
import { findActionableLine, getMoveError } from '@/domain/custody/custodyActions';
import { isReceiver } from '@/domain/custody/custodyChecks';
import { splitLineSelections } from '@/domain/custody/transferParts';
import type { TransferLine } from '@/domain/custody/types';
import { hasRole } from '@/domain/roles';
import type { Tool } from '@/domain/tools/types';
import { useDisplayFilter } from '@/hooks/data/useDisplayFilter';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useRecordView } from '@/hooks/data/useRecords';

import { ConditionDialog } from './ConditionDialog';
import { formatToolList } from './formatToolList';
import { MoveToolsDialog } from './MoveToolsDialog';
import { CONDITION_CHECKS } from './toolOperations';

const MOVE_ACTION_ICONS = [
  ['transfer', ArrowRightLeft],
  ['checkIn', Warehouse],
] as const;

const CONDITION_ACTION_ICONS = [
  ['reportFound', SearchCheck],
  ['reinstateTool', ArchiveRestore],
  ['markRepaired', Wrench],
  ['retireTool', Archive],
] as const;

/** Returns a function that lists the changes of custody and condition that apply to any of `tools`, main ones first. */
export function useToolActions(openDialog: OpenDialog): (tools: readonly Tool[]) => RowAction[] {
  const { t } = useTranslation();
  const view = useRecordView();
  const user = useCurrentUser();
  const isDisplayed = useDisplayFilter();
  const lineOperations = {
    cancel: { icon: Ban, result: 'cancelled', submitParts: useOperation('cancelTransferLines')[2] },
    undo: { icon: Undo2, result: 'undone', submitParts: useOperation('undoTransferLines')[2] },
  } as const;

  function createLineAction(kind: keyof typeof lineOperations, lines: TransferLine[]): RowAction | false {
    const { icon, result, submitParts } = lineOperations[kind];
    const label = t(`console.custody.actions.${kind}`);
    const successText = t(`transfers.results.${result}`);
    const onSelect = () =>
      openDialog((props) => (
        <ConfirmDialog
          title={label}
          message={t(`console.custody.hints.${kind}`, { count: lines.length })}
          confirmLabel={label}
          onConfirm={async () => (await submitParts(splitLineSelections(lines), { successText })).length}
          {...props}
        >
          <Text size="sm" c="dimmed">
            {formatToolList(t, view, compact(lines.map((line) => view.getRecord('tools', line.toolId))))}
          </Text>
        </ConfirmDialog>
      ));
    return lines.length > 0 && { label, icon, onSelect };
  }

  return (tools) => {
    if (!hasRole(user, 'warehouse')) return [];
    const lines = compact(tools.map((tool) => findActionableLine(view, user, tool)));
    const moveActions = MOVE_ACTION_ICONS.filter(([action]) =>
      tools.some((tool) => !getMoveError(view, user, tool, action)),
    ).map(([action, icon]) => {
      const label = t(`transfers.actions.${action}`);
      const onSelect = () =>
        openDialog((props) => <MoveToolsDialog title={label} action={action} tools={tools} {...props} />);
      return { label, icon, onSelect };
    });
    const conditionActions = CONDITION_ACTION_ICONS.filter(
      ([op]) => isDisplayed({ op }) && tools.some((tool) => !CONDITION_CHECKS[op](tool, user)),
    ).map(([op, icon]) => ({
      label: t(`console.custody.actions.${op}`),
      icon,
      isDestructive: op === 'retireTool',
      onSelect: () => openDialog((props) => <ConditionDialog op={op} tools={tools} {...props} />),
    }));
    return compact([
      ...moveActions,
      createLineAction(
        'cancel',
        lines.filter((line) => line.state === 'pending' && !isReceiver(user, line)),
      ),
      createLineAction(
        'undo',
        lines.filter((line) => line.state === 'accepted'),
      ),
      ...conditionActions,
    ]);
  };
}
