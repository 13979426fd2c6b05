import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { defineToolColumns } from '@/console/src/pages/tools/toolColumns';
import { defineToolLocationColumn, defineUserColumn } from '@/console/src/tables/linkColumns';
import type { ColumnFactory } from '@/console/src/tables/useColumns';
import { listIssuedTools } from '@/domain/custody/custodians';
import { countTransfers, listOverdueTools } from '@/domain/custody/reminders';
import type { RecordSource } from '@/domain/records/RecordStore';
import { sortTools } from '@/domain/search/toolOrder';
import { getConditionReport, getMovedAt } from '@/domain/tools/custodyMarks';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { listMissingOrDamagedTools } from '@/domain/tools/toolScope';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useCurrentMinute } from '@/hooks/interface/useToday';

import { FilteredRangeReport } from './rangeReports';
import { listRecoveryRows, type RecoveryRow } from './reportRows';
import { ReportTable } from './ReportTable';

const getReportedAt = (tool: Tool) => getConditionReport(tool)?.at ?? tool.custodyChangedAt;
const getSentAt = (tool: Tool) => tool.custodyChangedAt;

/** The table's sort is stable, so each person's tools keep this order. */
const listSortedIssuedTools = (source: RecordSource) => sortTools(listIssuedTools(source));

const createHolderColumns: ColumnFactory<Tool> = (t, view) => {
  const { assetNo, name, status, place, since, serialNumber } = defineToolColumns(t, view);
  const person = defineUserColumn(view, t('console.reports.person'), (tool: Tool) =>
    getResponsibleUserId(view, tool),
  );
  return [person, assetNo, name, place, status, since, serialNumber];
};

export function HoldersReport() {
  const { t } = useTranslation();
  return (
    <FilteredRangeReport
      name="holders"
      getTime={getMovedAt}
      rangeLabel={t('console.reports.since')}
      rows={useRecordSelector(listSortedIssuedTools)}
      createColumns={createHolderColumns}
    />
  );
}

const createMissingOrDamagedColumns: ColumnFactory<Tool> = (t, view) => {
  const { assetNo, name, status, place, since, serialNumber } = defineToolColumns(t, view);
  const lastHolder = defineUserColumn(
    view,
    t('console.reports.lastHolder'),
    (tool: Tool) => getConditionReport(tool)?.userId,
    { width: 170 },
  );
  return [
    assetNo,
    name,
    status,
    lastHolder,
    place,
    { ...since, type: 'timestamp', getValue: getReportedAt },
    serialNumber,
  ];
};

export function MissingOrDamagedReport() {
  const { t } = useTranslation();
  return (
    <FilteredRangeReport
      name="problems"
      getTime={getReportedAt}
      rangeLabel={t('console.reports.since')}
      rows={useRecordSelector(listMissingOrDamagedTools)}
      createColumns={createMissingOrDamagedColumns}
    />
  );
}

const createTransferColumns: ColumnFactory<Tool> = (t, view) => {
  const { assetNo, name, since } = defineToolColumns(t, view);
  return [
    { ...since, type: 'timestamp', getValue: getSentAt },
    assetNo,
    name,
    defineUserColumn(
      view,
      t('console.reports.from'),
      (tool) => view.getRecord('transferLines', tool.pendingLineId)?.fromUserId,
    ),
    defineToolLocationColumn(view, t('console.reports.to'), (tool) => tool),
  ];
};

export function TransfersReport() {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const view = useRecordView();
  return (
    <FilteredRangeReport
      name="transfers"
      getTime={getSentAt}
      rangeLabel={t('console.reports.since')}
      rows={useRecordSelector(useCallback((view) => listOverdueTools(view, now), [now]))}
      createColumns={createTransferColumns}
      formatCount={(tools) =>
        t('console.reports.transfers.transferCount', { count: countTransfers(view, tools) })
      }
    />
  );
}

const createRecoveryColumns: ColumnFactory<RecoveryRow> = (t, view) => {
  const { assetNo, name, status, place, serialNumber } = defineToolColumns(t, view);
  return [
    {
      header: t('console.reports.person'),
      getValue: ({ personName, isUncertain }) =>
        isUncertain ? t('person.possiblyWith', { name: personName }) : personName,
      getLinkTarget: (row) => ({ collection: 'users', id: row.personId }),
      width: 240,
    },
    assetNo,
    name,
    status,
    place,
    serialNumber,
  ];
};

export function RecoveryReport() {
  return (
    <ReportTable
      name="recovery"
      rows={useRecordSelector(listRecoveryRows)}
      createColumns={createRecoveryColumns}
    />
  );
}
