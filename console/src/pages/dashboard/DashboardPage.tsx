import { SimpleGrid, Text } from '@mantine/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/console/src/components/LinkCard';
import { Page } from '@/console/src/components/Page';
import { useCanReadAll } from '@/console/src/hooks/useCanReadAll';
import { listItemStock } from '@/console/src/pages/materials/itemStock';
import { PeopleNotices } from '@/console/src/pages/people/PeopleNotices';
import { REPORT_ICONS } from '@/console/src/pages/reports/reportNames';
import { listCertificationRows } from '@/console/src/pages/reports/reportRows';
import { SECTION_ICONS } from '@/console/src/shell/sections';
import { needsRenewal } from '@/domain/certifications/certificationStatus';
import { countOverdueTransfers } from '@/domain/custody/reminders';
import { getNoticeEndDate, hasInspectionSchedules } from '@/domain/inspections/dueInspections';
import { InspectionDueIndex } from '@/domain/inspections/InspectionDueIndex';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useCurrentMinute, useToday } from '@/hooks/interface/useToday';

import { Checklist } from './Checklist';
import { PlaceChart, StatusChart } from './toolCharts';

const ALERTS = [
  { name: 'overdue', path: '/reports/transfers', icon: REPORT_ICONS.transfers },
  { name: 'lowStock', path: '/materials?status=low', icon: SECTION_ICONS.materials },
  { name: 'expiring', path: '/reports/certifications?status=expiring', icon: REPORT_ICONS.certifications },
  { name: 'inspections', path: '/inspections?status=due', icon: SECTION_ICONS.inspections },
] as const;

export default function DashboardPage() {
  const { t } = useTranslation();
  const canInvite = useCanSubmit('invitePerson');
  const canApprove = useCanSubmit('approveUser');
  const canReadCertifications = useCanReadAll('certifications');
  const now = useCurrentMinute();
  const today = useToday();
  const hasSchedules = useRecordSelector(hasInspectionSchedules);
  const counts = useRecordSelector(
    useCallback(
      (view) => ({
        tools: view.listRecords('tools').length,
        overdue: countOverdueTransfers(view, now),
        lowStock: listItemStock(view).filter((item) => item.isLow).length,
        expiring: listCertificationRows(view, today).filter((row) => needsRenewal(row.status)).length,
        inspections: hasSchedules ? view.getIndex(InspectionDueIndex).countRows(getNoticeEndDate(today)) : 0,
      }),
      [hasSchedules, now, today],
    ),
  );
  const alerts = ALERTS.filter(
    ({ name }) => (canReadCertifications || name !== 'expiring') && (hasSchedules || name !== 'inspections'),
  );
  return (
    <Page title={t('console.sections.dashboard')}>
      {canInvite && <Checklist />}
      {canApprove && <PeopleNotices />}
      <SimpleGrid cols={{ base: 1, md: alerts.length }}>
        {alerts.map(({ name, path, icon }) => (
          <LinkCard
            key={name}
            path={path}
            icon={icon}
            size={52}
            tone={counts[name] > 0 ? 'warning' : 'neutral'}
          >
            <Text ff="heading" fw={800} fz={28} lh={1.2}>
              {t('console.common.number', { value: counts[name] })}
            </Text>
            <Text size="sm" c="dimmed">
              {t(`console.dashboard.${name}`, { count: counts[name] })}
            </Text>
          </LinkCard>
        ))}
      </SimpleGrid>
      {counts.tools > 0 && (
        <SimpleGrid cols={{ base: 1, lg: 2 }}>
          <StatusChart />
          <PlaceChart />
        </SimpleGrid>
      )}
    </Page>
  );
}
