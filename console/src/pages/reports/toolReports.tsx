import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { defineToolColumns } from '@/console/src/pages/tools/toolColumns';
import { getUserName, type ColumnFactory } from '@/console/src/tables/useColumns';
import { listIssuedTools } from '@/domain/custody/custodians';
import { getToolLocationName } from '@/domain/custody/destinations';
import { listOverdueTools } from '@/domain/custody/reminders';
import { getConditionReport, getMovedAt } from '@/domain/tools/custodyMarks';
import { getResponsibleUserId } from '@/domain/tools/responsibility';
import { listMissingOrDamagedTools } from '@/domain/tools/toolScope';
import type { Tool } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useCurrentMinute } from '@/hooks/interface/useToday';

import { FilteredRangeReport } from './rangeReports';
import { listRecoveryRows, type RecoveryRow } from './reportRows';
import { ReportTable } from './ReportTable';

const getReportedAt = (tool: Tool) => getConditionReport(tool)?.at ?? tool.custodyChangedAt;
const getSentAt = (tool: Tool) => tool.custodyChangedAt;

const createHolderColumns: ColumnFactory<Tool> = (t, view) => {
  const { assetNo, name, status, place, since, serialNumber } = defineToolColumns(t, view);
  const person = {
    header: t('console.reports.person'),
    getValue: (tool: Tool) => getUserName(view, getResponsibleUserId(view, tool)),
    getLinkTarget: (tool: Tool) => ({ collection: 'users' as const, id: getResponsibleUserId(view, tool) }),
  };
  return [person, assetNo, name, place, status, since, serialNumber];
};

export function HoldersReport() {
  const { t } = useTranslation();
  return (
    <FilteredRangeReport
      name="holders"
      getTime={getMovedAt}
      rangeLabel={t('console.reports.since')}
      rows={useRecordSelector(listIssuedTools)}
      createColumns={createHolderColumns}
    />
  );
}

const createMissingOrDamagedColumns: ColumnFactory<Tool> = (t, view) => {
  const { assetNo, name, status, place, since, serialNumber } = defineToolColumns(t, view);
  const lastHolder = {
    header: t('console.reports.lastHolder'),
    getValue: (tool: Tool) => getUserName(view, getConditionReport(tool)?.userId ?? null),
    getLinkTarget: (tool: Tool) => ({ collection: 'users' as const, id: getConditionReport(tool)?.userId }),
    width: 170,
  };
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
  const getSenderName = (tool: Tool) =>
    getUserName(view, view.getRecord('transferLines', tool.pendingLineId)?.fromUserId ?? null);
  return [
    { ...since, type: 'timestamp', getValue: getSentAt },
    assetNo,
    name,
    { header: t('console.reports.from'), getValue: getSenderName },
    { header: t('console.reports.to'), getValue: (tool) => getToolLocationName(view, tool) },
  ];
};

export function TransfersReport() {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  return (
    <FilteredRangeReport
      name="transfers"
      getTime={getSentAt}
      rangeLabel={t('console.reports.since')}
      rows={useRecordSelector(useCallback((view) => listOverdueTools(view, now), [now]))}
      createColumns={createTransferColumns}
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
