import type { TFunction } from 'i18next';

import type { RecordCounts } from '@/console/src/import/plan/importPlan';
import { IMPORTED_COLLECTIONS } from '@/domain/imports/types';

/** Returns text such as "40 tools, 1 kit and 2 places", which is empty without any record. */
export function formatRecordCounts(t: TFunction, language: string, counts: RecordCounts): string {
  return new Intl.ListFormat(language).format(
    IMPORTED_COLLECTIONS.flatMap((collection) => {
      const count = counts[collection];
      return count ? t(`console.importPlan.counts.${collection}`, { count }) : [];
    }),
  );
}
