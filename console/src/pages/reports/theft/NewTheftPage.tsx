import { Button } from '@mantine/core';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';

import { Page } from '@/console/src/components/Page';
import { SearchSelect } from '@/console/src/forms/SearchSelect';
import { useDialog } from '@/console/src/hooks/useDialog';
import { useRecordOptions } from '@/console/src/hooks/useRecordOptions';
import { useSearchParam } from '@/console/src/hooks/useSearchParam';
import { useServices } from '@/console/src/hooks/useServices';
import { REPORT_ICONS } from '@/console/src/pages/reports/reportNames';
import { defineValueColumns } from '@/console/src/pages/reports/valueColumns';
import { groupToolRows, type ToolTableRow } from '@/console/src/pages/tools/toolRows';
import { DataTable } from '@/console/src/tables/DataTable';
import { useColumns, type ColumnFactory } from '@/console/src/tables/useColumns';
import { getToolLocationName } from '@/domain/custody/destinations';
import { listTheftCandidates } from '@/domain/thefts/theftLines';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRecord, useRecordSelector, useRecordView } from '@/hooks/data/useRecords';

import { ReportTheftDialog } from './theftDialogs';
import { TheftRoleNotice } from './TheftRoleNotice';
import { listToolsOfRows, THEFT_LIST_PATH } from './theftRows';

const createColumns: ColumnFactory<ToolTableRow> = (t, view) => {
  const { name, assetNo, serialNumber, status, quantity, value } = defineValueColumns(t, view);
  const location = {
    header: t('rentals.location'),
    getValue: (row: ToolTableRow) => getToolLocationName(view, { ...row, pendingLineId: null }),
    width: 130,
    isWrapped: true,
  };
  // A link would leave the page and lose the selection.
  return [
    { ...name, getLinkTarget: undefined, width: 170 },
    assetNo,
    serialNumber,
    location,
    status,
    quantity,
    value,
  ];
};

/** Chooses the tools of a new report or, with the URL parameter `report`, those to add to that one. */
export function NewTheftPage() {
  const { t } = useTranslation();
  const view = useRecordView();
  const canReport = useCanSubmit('reportTheft');
  const places = useRecordOptions('allPlaces');
  const columns = useColumns(createColumns);
  const [dialog, openDialog] = useDialog();
  const [newReportId] = useState(useServices().createUuid);
  const [isSaved, setIsSaved] = useState(false);
  const report = useRecord('theftReports', useSearchParam('report')[0]);
  const [placeParam, setPlaceParam] = useSearchParam('place');
  const { id: reportId, placeId } = report ?? { id: newReportId, placeId: placeParam ?? '' };
  const rows = useRecordSelector(
    useCallback(
      (source) => groupToolRows(source, placeId ? listTheftCandidates(source, placeId) : []),
      [placeId],
    ),
  );
  // Rendered in place of the dialog, whose edited form would block the navigation.
  if (isSaved) return <Navigate to={`${THEFT_LIST_PATH}/${reportId}`} replace />;

  function openReportDialog(rowIds: string[]): void {
    openDialog(({ onClose }) => (
      <ReportTheftDialog
        tools={listToolsOfRows(rows, rowIds)}
        reportId={reportId}
        placeId={placeId}
        report={report}
        onClose={() => {
          onClose();
          setIsSaved(view.getRecord('theftReports', reportId)?.lineCount !== report?.lineCount);
        }}
      />
    ));
  }

  const emptyStateKey = placeId ? 'noTools' : 'choosePlace';
  return (
    <Page
      title={t(report ? 'console.reports.theft.addTools' : 'console.reports.theft.create')}
      description={t('console.reports.theft.createHint')}
      parentSection="reports"
    >
      <TheftRoleNotice />
      <SearchSelect
        label={t('console.reports.theft.place')}
        data={places}
        value={placeId || null}
        onChange={setPlaceParam}
        readOnly={!!report}
        maw={440}
      />
      <DataTable
        key={placeId}
        label={t('console.sections.tools')}
        printSubtitle={places.find(({ value }) => value === placeId)?.label}
        rows={rows}
        columns={columns}
        emptyState={{
          icon: REPORT_ICONS.theft,
          title: t(`console.reports.theft.${emptyStateKey}`),
          hint: t(`console.reports.theft.${emptyStateKey}Hint`),
        }}
        {...(canReport && {
          renderSelectionActions: (rowIds: string[]) => (
            <Button color="danger" onClick={() => openReportDialog(rowIds)}>
              {t('console.reports.theft.reportSelected')}
            </Button>
          ),
        })}
      />
      {dialog}
    </Page>
  );
}
