import {
  Calculator,
  CirclePause,
  ClipboardCheck,
  Coins,
  History,
  Hourglass,
  IdCard,
  Package,
  PackageSearch,
  ShieldAlert,
  Signature,
  Siren,
  TrendingDown,
  TriangleAlert,
  UserRound,
} from 'lucide-react';

export const REPORT_ICONS = {
  jobCost: Calculator,
  losses: TrendingDown,
  idle: CirclePause,
  value: Coins,
  theft: Siren,
  holdings: Signature,
  holders: UserRound,
  problems: TriangleAlert,
  transfers: Hourglass,
  recovery: PackageSearch,
  history: History,
  counts: ClipboardCheck,
  usage: Package,
  certifications: IdCard,
  cardWarnings: ShieldAlert,
};

export type ReportName = keyof typeof REPORT_ICONS;

export function listReportNames(canReadCertifications: boolean): ReportName[] {
  return (Object.keys(REPORT_ICONS) as ReportName[]).filter(
    (name) => canReadCertifications || name !== 'certifications',
  );
}
