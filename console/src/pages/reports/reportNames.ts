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

/** Warehouse staff cannot read other people's certifications. */
export function listReportNames(isManager: boolean): ReportName[] {
  return (Object.keys(REPORT_ICONS) as ReportName[]).filter((name) => isManager || name !== 'certifications');
}
