import { sumBy, uniq } from 'es-toolkit';
import { useCallback, useDeferredValue, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/console/src/hooks/useDialog';
import { searchAllTools } from '@/console/src/search/toolSearch';
import { DataTable } from '@/console/src/tables/DataTable';
import type { RowIdSearch } from '@/console/src/tables/useRowSearch';
import { getUnitGroupId } from '@/domain/pools/unitGroups';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { groupToolRows, listRowTools, type ToolTableRow } from './toolRows';
import { ToolSelectionActions } from './ToolSelectionActions';
import { useToolMenus } from './useToolMenus';
import { useToolTableColumns } from './useToolTableColumns';

interface ToolTableProps extends Pick<
  ComponentProps<typeof DataTable>,
  'label' | 'filterBar' | 'printSubtitle' | 'emptyState'
> {
  /** Must keep its identity. */
  tools: readonly Tool[];
  /** Gives each unit of a pool a row of its own. */
  listsUnits?: boolean;
}

export function ToolTable({ tools, listsUnits = false, ...tableProps }: ToolTableProps) {
  const { t, i18n } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const { listToolMenu, listUnitsMenu } = useToolMenus(openDialog);
  const rows = useRecordSelector<readonly ToolTableRow[]>(
    useCallback((source) => (listsUnits ? tools : groupToolRows(source, tools)), [listsUnits, tools]),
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
  // Deferred, so that a quick series of commits does not sort and render the rows after each.
  const table = useDeferredValue(
    <DataTable
      {...tableProps}
      rows={rows}
      columns={useToolTableColumns()}
      columnStorageKey="tools"
      isDense
      searchRowIds={searchRowIds}
      listMemberRows={listRowTools}
      formatCount={(matchingRows) =>
        t('tools.toolCount', { count: sumBy(matchingRows, (row) => listRowTools(row).length) })
      }
      getRowName={({ units, name, assetNo }) =>
        units ? t('pools.unitCount', { quantity: units.length, name }) : assetNo
      }
      listRowActions={(row) => (row.units ? listUnitsMenu(row.poolId, row.units) : listToolMenu(row))}
      hasActionsInEveryRow
      renderSelectionActions={(ids, clearSelection) => (
        <ToolSelectionActions rowIds={ids} onClear={clearSelection} />
      )}
    />,
  );
  return (
    <>
      {table}
      {dialog}
    </>
  );
}
