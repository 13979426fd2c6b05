import { uniq } from 'es-toolkit';
import { CopyPlus, History, List, Pencil, QrCode } from 'lucide-react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { AddButton, ImportButton } from '@/console/src/components/actionButtons';
import { Page } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { useRentalActions, useRepairActions } from '@/console/src/pages/repairs/toolActions';
import { searchAllTools } from '@/console/src/search/toolSearch';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { DataTable } from '@/console/src/tables/DataTable';
import { describeFilters, FilterBar } from '@/console/src/tables/FilterBar';
import type { RowIdSearch } from '@/console/src/tables/useRowSearch';
import { getUnitGroupId } from '@/domain/pools/unitGroups';
import { isUnretired } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import { ToolDialog } from './ToolDialog';
import { filterTools } from './toolFilters';
import { groupToolRows, listRowTools, type ToolTableRow } from './toolRows';
import { ToolSelectionActions } from './ToolSelectionActions';
import { useToolFilters, useToolFilterValues } from './useToolFilters';
import { useToolTableColumns } from './useToolTableColumns';

export function ToolsPage() {
  const { t, i18n } = useTranslation();
  const navigate = useNavigate();
  const [dialog, openDialog] = useDialog();
  const listRepairActions = useRepairActions(openDialog);
  const listRentalActions = useRentalActions(openDialog);
  const filterValues = useToolFilterValues();
  const filters = useToolFilters(filterValues);
  const today = useToday();
  const listsUnits = !!filterValues.pool;
  const rows = useRecordSelector<ToolTableRow[]>(
    useCallback(
      (source) => {
        const tools = filterTools(source, filterValues, today);
        return listsUnits ? tools : groupToolRows(source, tools);
      },
      [filterValues, listsUnits, today],
    ),
  );
  const searchRowIds: RowIdSearch = useCallback(
    (source, query) =>
      uniq(
        searchAllTools(source, i18n.language, query).map((tool) =>
          listsUnits ? tool.id : getUnitGroupId(tool),
        ),
      ),
    [i18n.language, listsUnits],
  );
  const editTool = (tool?: Tool) => openDialog((props) => <ToolDialog tool={tool} {...props} />);
  const openHistory = (tool: Tool) => navigate(`/reports/history?tool=${tool.id}`);
  const openUnits = (row: ToolTableRow) => navigate(`/tools?pool=${row.poolId}`);
  const title = t('console.sections.tools');
  const emptyState = {
    icon: SECTION_ICONS.tools,
    title: t('console.tools.empty'),
    hint: t('console.tools.emptyHint'),
  };

  function openRow(row: ToolTableRow) {
    if (row.units) return openUnits(row);
    return isUnretired(row) ? editTool(row) : openHistory(row);
  }

  const listPoolActions = (row: ToolTableRow) => [
    { label: t('console.toolTable.showUnits'), icon: List, onSelect: () => openUnits(row) },
    {
      label: t('console.labels.printOne'),
      icon: QrCode,
      onSelect: () => navigate('/labels?type=pool', { state: [row.poolId] }),
    },
  ];

  const listToolActions = (tool: Tool) => [
    isUnretired(tool) && { label: t('common.edit'), icon: Pencil, onSelect: () => editTool(tool) },
    {
      label: t('toolForm.registerSame'),
      icon: CopyPlus,
      onSelect: () => openDialog((props) => <ToolDialog modelTool={tool} {...props} />),
    },
    { label: t('console.reports.history.title'), icon: History, onSelect: () => openHistory(tool) },
    isUnretired(tool) &&
      !tool.poolId && {
        label: t('console.labels.printOne'),
        icon: QrCode,
        onSelect: () => navigate('/labels?type=tool', { state: [tool.id] }),
      },
    ...listRepairActions(tool),
    ...listRentalActions(tool),
  ];

  return (
    <Page
      title={title}
      actions={
        <>
          <ImportButton type="tools" />
          <AddButton label={t('console.tools.add')} onClick={() => editTool()} />
        </>
      }
    >
      <DataTable
        label={title}
        rows={rows}
        columns={useToolTableColumns()}
        columnStorageKey="tools"
        isDense
        filterBar={<FilterBar filters={filters} />}
        printSubtitle={describeFilters(filters, filterValues)}
        emptyState={Object.keys(filterValues).length > 0 ? undefined : emptyState}
        searchRowIds={searchRowIds}
        listMemberRows={listRowTools}
        getRowName={({ units, name, assetNo }) =>
          units ? t('pools.unitCount', { quantity: units.length, name }) : assetNo
        }
        onOpenRow={openRow}
        listRowActions={(row) => (row.units ? listPoolActions(row) : listToolActions(row))}
        renderSelectionActions={(ids, clearSelection) => (
          <ToolSelectionActions rowIds={ids} onClear={clearSelection} />
        )}
      />
      {dialog}
    </Page>
  );
}
