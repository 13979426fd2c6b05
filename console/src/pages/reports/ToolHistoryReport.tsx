import { Paper } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/console/src/components/EmptyState';
import { SearchSelect } from '@/console/src/forms/SearchSelect';
import { useRecordOptions } from '@/console/src/hooks/useRecordOptions';
import { useSearchParam } from '@/console/src/hooks/useSearchParam';
import { FIRST_COLUMN_DESCENDING } from '@/console/src/tables/DataTable';
import { definePlaceColumn, defineUserColumn } from '@/console/src/tables/linkColumns';
import { getUserName, type ColumnFactory } from '@/console/src/tables/useColumns';
import { includeRemovedRecords } from '@/domain/removal/includeRemovedRecords';
import type { ToolEvent } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { formatReason } from '@/lib/formatMessages';
import { formatInspectionWarnings } from '@/lib/formatWarnings';

import { HistoryLoader } from './HistoryLoader';
import { FilteredRangeReport } from './rangeReports';
import { REPORT_ICONS } from './reportNames';

const getEventTime = (event: ToolEvent) => event.occurredAt;

const createColumns: ColumnFactory<ToolEvent> = (t, view) => [
  { header: t('console.reports.when'), getValue: (event) => new Date(event.occurredAt), width: 195 },
  {
    header: t('console.fields.assetNo'),
    getValue: (event) => view.getRecord('tools', event.toolId)?.assetNo ?? '',
    isHidden: true,
  },
  { header: t('console.reports.event'), getValue: (event) => t(`toolEvents.${event.type}`), width: 170 },
  defineUserColumn(view, t('console.reports.by'), (event) => event.userId),
  defineUserColumn(view, t('console.reports.to'), (event) => event.toUserId),
  definePlaceColumn(view, t('console.fields.placeName'), (event) => event.placeId, { width: 180 }),
  {
    header: t('common.note'),
    getValue: (event) =>
      [
        formatReason(t, event.reasonCode, event.note),
        ...formatInspectionWarnings(t, event),
        event.witnessUserId && t('signatures.witness', { name: getUserName(view, event.witnessUserId) }),
      ]
        .filter(Boolean)
        .join(' · '),
    width: 200,
    isWrapped: true,
  },
];

export function ToolHistoryReport() {
  const { t } = useTranslation();
  const [toolId, setToolId] = useSearchParam('tool');
  const tools = useRecordOptions('tools');
  // An archived tool is not among the options.
  const tool = useRecordSelector((view) => includeRemovedRecords(view).getRecord('tools', toolId));
  const toolLabel = tool && `${tool.assetNo} · ${tool.name}`;
  return (
    <>
      <SearchSelect
        aria-label={t('console.reports.chooseTool')}
        placeholder={toolLabel ?? t('console.reports.chooseTool')}
        data={tools}
        value={toolId}
        onChange={setToolId}
        maw={440}
      />
      {toolId ? (
        <HistoryLoader collection="toolEvents" parentId={toolId}>
          {(events) => (
            <FilteredRangeReport
              name="history"
              subject={toolLabel}
              rows={events}
              getTime={getEventTime}
              createColumns={createColumns}
              initialSortOrder={FIRST_COLUMN_DESCENDING}
            />
          )}
        </HistoryLoader>
      ) : (
        <Paper withBorder py="xl">
          <EmptyState
            icon={REPORT_ICONS.history}
            title={t('console.reports.chooseTool')}
            hint={t('console.reports.chooseToolHint')}
          />
        </Paper>
      )}
    </>
  );
}
