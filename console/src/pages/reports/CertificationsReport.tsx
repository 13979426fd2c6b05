import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchParam } from '@/console/src/hooks/useSearchParam';
import { CardStatusPill } from '@/console/src/pages/cards/CardStatusPill';
import { FilterSelect } from '@/console/src/tables/FilterSelect';
import { getUserName, type ColumnFactory } from '@/console/src/tables/useColumns';
import { needsRenewal } from '@/domain/certifications/certificationStatus';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatCardExpiryDate } from '@/lib/formatCards';

import { listCertificationRows, type CertificationRow } from './reportRows';
import { ReportTable } from './ReportTable';

const createColumns: ColumnFactory<CertificationRow> = (t, view) => [
  {
    header: t('console.reports.person'),
    getValue: (card) => getUserName(view, card.userId),
    getLinkTarget: (card) => ({ collection: 'users', id: card.userId }),
    width: 180,
  },
  { header: t('console.common.type'), getValue: (card) => card.type, width: 180 },
  { header: t('certifications.number'), getValue: (card) => card.number, width: 170 },
  { header: t('console.reports.issuedOn'), getValue: (card) => card.issuedOn, isHidden: true },
  {
    header: t('console.reports.expiresOn'),
    getValue: (card) => card.expiresOn,
    renderCell: (card) => formatCardExpiryDate(t, card),
    width: 200,
  },
  {
    header: t('console.fields.status'),
    getValue: ({ status }) => t(`certifications.statuses.${status}`),
    renderCell: ({ status }) => <CardStatusPill status={status} />,
  },
];

export function CertificationsReport() {
  const { t } = useTranslation();
  const today = useToday();
  const [status] = useSearchParam('status');
  const rows = useRecordSelector(
    useCallback(
      (view) => listCertificationRows(view, today).filter((row) => !status || needsRenewal(row.status)),
      [status, today],
    ),
  );
  return (
    <ReportTable
      name="certifications"
      rows={rows}
      createColumns={createColumns}
      filters={
        <FilterSelect
          name="status"
          label={t('console.fields.status')}
          data={[{ value: 'expiring', label: t('console.reports.expiring') }]}
        />
      }
      {...(status && { emptyState: undefined })}
    />
  );
}
