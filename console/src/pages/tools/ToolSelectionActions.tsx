import { compact, partition, uniq } from 'es-toolkit';
import { Pencil } from 'lucide-react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/console/src/components/ActionBar';
import { PrintLabelsButton } from '@/console/src/components/actionButtons';
import { EditToolsDialog } from '@/console/src/custody/EditToolsDialog';
import { useToolActions } from '@/console/src/custody/useToolActions';
import { WarehouseRoleButton } from '@/console/src/custody/WarehouseRoleButton';
import { useRemovalActions } from '@/console/src/removal/useRemovalActions';
import { useSelectionDialog } from '@/console/src/tables/useSelectionDialog';
import { isSingleTool } from '@/domain/pools/poolRecords';
import { isUnretired } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';

import { listSelectedTools } from './toolRows';

export function ToolSelectionActions({ rowIds, onClear }: { rowIds: string[]; onClear(): void }) {
  const { t } = useTranslation();
  const view = useRecordView();
  const tools = useRecordSelector(useCallback((source) => listSelectedTools(source, rowIds), [rowIds]));
  const canEdit = useCanSubmit('updateTool') && tools.some(isUnretired);
  const isUnmoved = (tool: Tool) =>
    view.getRecord('tools', tool.id)?.custodyOperationId === tool.custodyOperationId;
  const [dialog, openDialog] = useSelectionDialog(() => tools.every(isUnmoved), onClear);
  const listToolActions = useToolActions(openDialog);
  const listRemovalActions = useRemovalActions(openDialog);
  const [singleTools, units] = partition(tools, isSingleTool);
  const editTools = () => openDialog((props) => <EditToolsDialog tools={tools} {...props} />);
  return (
    <>
      {units.length > 0 && (
        <PrintLabelsButton type="pool" ids={uniq(compact(units.map((unit) => unit.poolId)))} />
      )}
      {singleTools.length > 0 && <PrintLabelsButton type="tool" ids={singleTools.map((tool) => tool.id)} />}
      <WarehouseRoleButton />
      <ActionBar
        subjectName={t('tools.toolCount', { count: tools.length })}
        actions={[
          canEdit && { label: t('common.edit'), icon: Pencil, onSelect: editTools },
          ...listToolActions(tools),
          ...listRemovalActions(
            'tools',
            tools.map((tool) => tool.id),
          ),
        ]}
        maxButtonCount={3}
      />
      {dialog}
    </>
  );
}
