import {
  ClipboardCheck,
  History,
  Hourglass,
  IdCard,
  Package,
  PackageSearch,
  TriangleAlert,
  UserRound,
} from 'lucide-react';

import { useCanReadAll } from '@/console/src/hooks/useCanReadAll';

export const REPORT_ICONS = {
  holders: UserRound,
  problems: TriangleAlert,
  transfers: Hourglass,
  recovery: PackageSearch,
  history: History,
  counts: ClipboardCheck,
  usage: Package,
  certifications: IdCard,
};

export type ReportName = keyof typeof REPORT_ICONS;

/** Returns the reports whose records the signed-in user may read. */
export function useReportNames(): ReportName[] {
  const canReadCertifications = useCanReadAll('certifications');
  return (Object.keys(REPORT_ICONS) as ReportName[]).filter(
    (name) => canReadCertifications || name !== 'certifications',
  );
}
