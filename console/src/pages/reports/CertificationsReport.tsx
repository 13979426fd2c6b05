import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { createCardColumns } from '@/console/src/pages/cards/cardColumns';
import { useStatusFilter } from '@/console/src/tables/useStatusFilter';
import { needsRenewal } from '@/domain/certifications/certificationStatus';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';

import { listCertificationRows, type CertificationRow } from './reportRows';
import { createReportEmptyState, ReportTable } from './ReportTable';

const listStatuses = (card: CertificationRow) => [needsRenewal(card.status) && 'expiring'];

export function CertificationsReport() {
  const { t } = useTranslation();
  const today = useToday();
  const tableProps = useStatusFilter({
    rows: useRecordSelector(useCallback((view) => listCertificationRows(view, today), [today])),
    options: [{ value: 'expiring', label: t('console.reports.expiring') }],
    listStatuses,
    emptyState: createReportEmptyState(t, 'certifications'),
  });
  return <ReportTable name="certifications" createColumns={createCardColumns} {...tableProps} />;
}
