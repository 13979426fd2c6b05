import { CopyPlus, History, Pencil, QrCode } from 'lucide-react';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';

import { AddButton, ImportButton, PrintLabelsButton } from '@/console/src/components/actionButtons';
import { Page } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { usePlaceOptions } from '@/console/src/hooks/useRecordOptions';
import { useSearchParam } from '@/console/src/hooks/useSearchParam';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { DataTable } from '@/console/src/tables/DataTable';
import { FilterSelect } from '@/console/src/tables/FilterSelect';
import { useColumns } from '@/console/src/tables/useColumns';
import { isToolDue } from '@/domain/custody/loanTerms';
import { isUnretired } from '@/domain/tools/toolRecords';
import { TOOL_STATUSES, type Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import { createToolColumns } from './toolColumns';
import { ToolDialog } from './ToolDialog';
import { listToolsAt, UNPLACED_GROUPS } from './toolsByPlace';
import { hasLoans, useDueDateColumn } from './useDueDateColumn';

/** A value of the status filter that selects by due date. */
const DUE_FILTER_VALUE = 'due';

export function ToolsPage() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [dialog, openDialog] = useDialog();
  const [status] = useSearchParam('status');
  const [place] = useSearchParam('place');
  const placeOptions = usePlaceOptions();
  const columns = useDueDateColumn(useColumns(createToolColumns));
  const today = useToday();
  const dueOptions = useRecordSelector(hasLoans)
    ? [{ value: DUE_FILTER_VALUE, label: t('loans.dueOrOverdue') }]
    : [];
  const tools = useRecordSelector(
    useCallback(
      (view) =>
        (place ? listToolsAt(view, place) : view.listRecords('tools')).filter((tool) =>
          status === DUE_FILTER_VALUE ? isToolDue(view, tool, today) : !status || tool.status === status,
        ),
      [place, status, today],
    ),
  );
  const editTool = (tool?: Tool) => openDialog((props) => <ToolDialog tool={tool} {...props} />);
  const openHistory = (tool: Tool) => navigate(`/reports/history?tool=${tool.id}`);
  const title = t('console.sections.tools');
  const emptyState = {
    icon: SECTION_ICONS.tools,
    title: t('console.tools.empty'),
    hint: t('console.tools.emptyHint'),
  };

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
        rows={tools}
        columns={columns}
        filters={
          <>
            <FilterSelect
              name="status"
              label={t('console.fields.status')}
              data={[
                ...TOOL_STATUSES.map((value) => ({ value, label: t(`toolStatuses.${value}`) })),
                ...dueOptions,
              ]}
            />
            <FilterSelect
              name="place"
              label={t('console.fields.placeName')}
              data={[
                ...UNPLACED_GROUPS.map((value) => ({ value, label: t(`console.tools.groups.${value}`) })),
                ...placeOptions,
              ]}
            />
          </>
        }
        emptyState={status || place ? undefined : emptyState}
        onOpenRow={(tool) => (isUnretired(tool) ? editTool(tool) : openHistory(tool))}
        listRowActions={(tool) => [
          isUnretired(tool) && {
            label: t('common.edit'),
            icon: Pencil,
            onSelect: () => editTool(tool),
          },
          {
            label: t('toolForm.registerSame'),
            icon: CopyPlus,
            onSelect: () => openDialog((props) => <ToolDialog modelTool={tool} {...props} />),
          },
          { label: t('console.reports.history.title'), icon: History, onSelect: () => openHistory(tool) },
          isUnretired(tool) && {
            label: t('console.labels.printOne'),
            icon: QrCode,
            onSelect: () => navigate('/labels?type=tool', { state: [tool.id] }),
          },
        ]}
        renderSelectionActions={(ids) => <PrintLabelsButton type="tool" ids={ids} />}
      />
      {dialog}
    </Page>
  );
}
