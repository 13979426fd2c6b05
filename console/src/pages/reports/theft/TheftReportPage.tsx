import { Button, Text } from '@mantine/core';
import { compact, intersectionBy } from 'es-toolkit';
import { FileDown, Pencil, Plus } from 'lucide-react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Navigate, useParams } from 'react-router';

import { Page } from '@/console/src/components/Page';
import { StatusPill } from '@/console/src/components/StatusPill';
import { ConditionDialog } from '@/console/src/custody/ConditionDialog';
import { useDialog, type OpenDialog } from '@/console/src/hooks/useDialog';
import { PendingReport } from '@/console/src/pages/reports/PendingReport';
import { ReportTable } from '@/console/src/pages/reports/ReportTable';
import { UnpricedNotice } from '@/console/src/pages/reports/UnpricedNotice';
import { defineValueColumns } from '@/console/src/pages/reports/valueColumns';
import { groupToolRows, type ToolTableRow } from '@/console/src/pages/tools/toolRows';
import { useDocumentDownload } from '@/console/src/pdf/useDocumentDownload';
import type { ColumnFactory } from '@/console/src/tables/useColumns';
import { countUnpricedTools } from '@/domain/valuation/toolValues';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCompany, useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { formatCalendarDate } from '@/lib/formatTime';

import { EditTheftDialog, WithdrawTheftDialog } from './theftDialogs';
import { createTheftDocument } from './theftDocument';
import { TheftRoleNotice } from './TheftRoleNotice';
import { listToolsOfRows, THEFT_LIST_PATH, type TheftRow } from './theftRows';
import { useTheftRows } from './useTheftRows';

type LineRow = ToolTableRow & { isRecovered: boolean };

interface TheftProps {
  report: TheftRow;
  openDialog: OpenDialog;
}

const createColumns: ColumnFactory<LineRow> = (t, view) => {
  const { name, assetNo, serialNumber, quantity, value } = defineValueColumns(t, view);
  const getStatus = ({ isRecovered }: LineRow) =>
    t(isRecovered ? 'console.reports.theft.recovered' : 'console.reports.losses.kinds.stolen');
  return [
    name,
    assetNo,
    serialNumber,
    {
      header: t('console.fields.status'),
      getValue: getStatus,
      renderCell: (row) => (
        <StatusPill tone={row.isRecovered ? 'success' : 'danger'} label={getStatus(row)} />
      ),
    },
    quantity,
    { ...value, getValue: (row) => (row.isRecovered ? null : value.getValue(row)) },
  ];
};

function TheftToolTable({ report, openDialog }: TheftProps) {
  const { stolenTools, recoveredTools, lineIdsByToolId, placeName } = report;
  const { t } = useTranslation();
  const view = useRecordView();
  const canWithdraw = useCanSubmit('withdrawTheftLines');
  const rows = useMemo(
    () => [
      ...groupToolRows(view, stolenTools).map((row) => ({ ...row, isRecovered: false })),
      // Units that have gone missing again can have the source, and so the row ID, of the stolen ones.
      ...groupToolRows(view, recoveredTools).map((row) => ({
        ...row,
        id: row.units ? `${row.id}/recovered` : row.id,
        isRecovered: true,
      })),
    ],
    [recoveredTools, stolenTools, view],
  );

  function renderSelectionActions(rowIds: string[], clearSelection: () => void) {
    const tools = intersectionBy(
      [...stolenTools, ...recoveredTools],
      listToolsOfRows(rows, rowIds),
      ({ id }) => id,
    );
    const openActionDialog: OpenDialog = (renderDialog) => {
      openDialog(renderDialog);
      clearSelection();
    };
    return (
      <>
        <Button
          variant="default"
          onClick={() =>
            openActionDialog((props) => (
              <WithdrawTheftDialog tools={tools} lineIdsByToolId={lineIdsByToolId} {...props} />
            ))
          }
        >
          {t('console.reports.theft.withdraw')}
        </Button>
        <Button
          onClick={() =>
            openActionDialog((props) => <ConditionDialog op="reportFound" tools={tools} {...props} />)
          }
        >
          {t('console.custody.actions.reportFound')}
        </Button>
      </>
    );
  }

  return (
    <ReportTable
      name="theft"
      subject={placeName}
      rows={rows}
      createColumns={createColumns}
      {...(canWithdraw && { renderSelectionActions })}
    />
  );
}

function TheftDetail({ report, openDialog }: TheftProps) {
  const { t } = useTranslation();
  const view = useRecordView();
  const { currency } = useCompany();
  const canReport = useCanSubmit('reportTheft');
  const canEdit = useCanSubmit('updateTheftReport');
  const download = useDocumentDownload();
  const { id, placeName, caseNumber, theftDate, note, stolenTools } = report;
  const unpricedCount = useRecordSelector((source) => countUnpricedTools(source, stolenTools));
  return (
    <Page
      title={t('console.reports.theft.documentTitle', { placeName })}
      description={compact([
        formatCalendarDate(t, theftDate),
        caseNumber && `${t('fieldNames.caseNumber')} ${caseNumber}`,
      ]).join(' · ')}
      parentSection="reports"
      actions={
        <>
          {canReport && (
            <Button
              component={Link}
              to={`${THEFT_LIST_PATH}/new?report=${id}`}
              variant="default"
              leftSection={<Plus size={16} />}
            >
              {t('console.reports.theft.addTools')}
            </Button>
          )}
          {canEdit && (
            <Button
              variant="default"
              leftSection={<Pencil size={16} />}
              onClick={() => openDialog((props) => <EditTheftDialog report={report} {...props} />)}
            >
              {t('common.edit')}
            </Button>
          )}
          <Button
            leftSection={<FileDown size={16} />}
            loading={download.isPending}
            onClick={() => download.mutate(createTheftDocument(t, view, report, currency))}
          >
            {t('console.reorders.download')}
          </Button>
        </>
      }
    >
      {note && <Text style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>{note}</Text>}
      <UnpricedNotice toolCount={unpricedCount} />
      <TheftToolTable report={report} openDialog={openDialog} />
      <TheftRoleNotice />
    </Page>
  );
}

export function TheftReportPage() {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const { rows, load } = useTheftRows(useParams().reportId);
  const report = rows?.[0];
  // The dialog outlasts a report whose last line it has withdrawn, until it has the server's result.
  if (rows && !report && !dialog) return <Navigate to={THEFT_LIST_PATH} replace />;
  return (
    <>
      {report ? (
        <TheftDetail report={report} openDialog={openDialog} />
      ) : (
        <Page title={t('console.reports.theft.title')} parentSection="reports">
          <PendingReport loads={[load]} />
        </Page>
      )}
      {dialog}
    </>
  );
}
