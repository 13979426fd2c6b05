import { Button, Stack, Text, Title } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { CardGrid } from '@/console/src/components/CardGrid';
import { LinkCard } from '@/console/src/components/LinkCard';
import { Notice } from '@/console/src/components/Notice';
import { Page, Panel } from '@/console/src/components/Page';
import { createCompanyArchive } from '@/console/src/export/companyArchive';
import { downloadFile } from '@/console/src/export/downloadFile';
import { useCanReadAll } from '@/console/src/hooks/useCanReadAll';
import { useServices } from '@/console/src/hooks/useServices';
import { useCurrentUser, useRecordSelector, useRecordView } from '@/hooks/data/useRecords';

import { isReportOffered, REPORT_GROUPS, type ReportGroupName } from './reportGroups';
import { listReportNames, REPORT_ICONS } from './reportNames';

function ArchivePanel() {
  const { t } = useTranslation();
  const view = useRecordView();
  const user = useCurrentUser();
  const { fetchCollection } = useServices();
  const download = useMutation({
    mutationFn: async () =>
      downloadFile(t('common.appName'), 'zip', await createCompanyArchive(view, user, fetchCollection)),
  });
  return (
    <Panel
      title={t('console.reports.archive.title')}
      description={t('console.reports.archive.description')}
      actions={
        <Button
          leftSection={<Download size={16} />}
          loading={download.isPending}
          onClick={() => download.mutate()}
        >
          {t('console.reports.archive.download')}
        </Button>
      }
    >
      {download.isError && <Notice tone="danger" text={t('console.reports.offline')} />}
    </Panel>
  );
}

function ReportGroup({ groupName }: { groupName: ReportGroupName }) {
  const { t } = useTranslation();
  const readableNames = listReportNames(useCanReadAll('certifications'));
  const reportNames = useRecordSelector((view) =>
    REPORT_GROUPS[groupName].filter((name) => readableNames.includes(name) && isReportOffered(view, name)),
  );
  if (reportNames.length === 0) return null;
  return (
    <Stack gap="xs">
      <Title order={2}>{t(`console.reports.groups.${groupName}`)}</Title>
      <CardGrid spacing="xs">
        {reportNames.map((name) => (
          <LinkCard key={name} path={`/reports/${name}`} icon={REPORT_ICONS[name]}>
            <Text fw={700}>{t(`console.reports.${name}.title`)}</Text>
            <Text size="sm" c="dimmed">
              {t(`console.reports.${name}.description`)}
            </Text>
          </LinkCard>
        ))}
      </CardGrid>
    </Stack>
  );
}

export function ReportsPage() {
  const { t } = useTranslation();

  // An archive without the contacts would be incomplete.
  const canExportArchive = useCanReadAll('userContacts');
  return (
    <Page title={t('console.sections.reports')}>
      {(Object.keys(REPORT_GROUPS) as ReportGroupName[]).map((groupName) => (
        <ReportGroup key={groupName} groupName={groupName} />
      ))}
      {canExportArchive && <ArchivePanel />}
    </Page>
  );
}
