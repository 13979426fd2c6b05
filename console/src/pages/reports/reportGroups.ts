import type { RecordSource } from '@/domain/records/RecordStore';

import type { ReportName } from './reportNames';

export const REPORT_GROUPS = {
  money: ['jobCost', 'losses', 'idle', 'value', 'usage', 'theft'],
  custody: ['holders', 'holdings', 'problems', 'transfers', 'recovery', 'history', 'counts'],
  cards: ['certifications', 'cardWarnings'],
} satisfies Record<string, ReportName[]>;

export type ReportGroupName = keyof typeof REPORT_GROUPS;

/** Returns false for the report of a feature that the company does not use. Its URL still opens it. */
export function isReportOffered(source: RecordSource, name: ReportName): boolean {
  switch (name) {
    case 'usage':
      return (
        source.listRecords('items').length + source.countRecords('removedRecords', 'collection', 'items') > 0
      );
    case 'recovery':
      return source.countRecords('users', 'status', 'disabled') > 0;
    case 'certifications':
      return source.listRecords('certifications').length > 0;
    case 'cardWarnings':
      return source.listRecords('companies').some((company) => company.hasHandoverRules);
    default:
      return true;
  }
}
