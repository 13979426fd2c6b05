import { createElement, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, useParams } from 'react-router';

import { Page } from '@/console/src/components/Page';
import { PageGate } from '@/console/src/shell/PageGate';

import { CardWarningsReport } from './CardWarningsReport';
import { CertificationsReport } from './CertificationsReport';
import { HoldingsReport } from './HoldingsReport';
import { IdleReport } from './IdleReport';
import { JobCostReport } from './JobCostReport';
import { LossesReport } from './LossesReport';
import { CountsReport, UsageReport } from './periodReports';
import { listReportNames, type ReportName } from './reportNames';
import { ReportTheftButton, TheftList } from './theft/TheftList';
import { ToolHistoryReport } from './ToolHistoryReport';
import { HoldersReport, MissingOrDamagedReport, RecoveryReport, TransfersReport } from './toolReports';
import { ValueReport } from './ValueReport';

const REPORTS: Record<ReportName, ComponentType> = {
  jobCost: JobCostReport,
  losses: LossesReport,
  idle: IdleReport,
  value: ValueReport,
  theft: TheftList,
  holdings: HoldingsReport,
  holders: HoldersReport,
  problems: MissingOrDamagedReport,
  transfers: TransfersReport,
  recovery: RecoveryReport,
  history: ToolHistoryReport,
  counts: CountsReport,
  usage: UsageReport,
  certifications: CertificationsReport,
  cardWarnings: CardWarningsReport,
};

export function ReportPage() {
  const { t } = useTranslation();
  const { reportName } = useParams();
  const name = listReportNames(true).find((candidate) => candidate === reportName);
  if (!name) return <Navigate to="/reports" replace />;
  return (
    <PageGate conditions={name === 'certifications' ? { readableCollection: name } : {}}>
      <Page
        title={t(`console.reports.${name}.title`)}
        description={t(`console.reports.${name}.description`)}
        parentSection="reports"
        actions={name === 'theft' && <ReportTheftButton />}
      >
        {createElement(REPORTS[name])}
      </Page>
    </PageGate>
  );
}
