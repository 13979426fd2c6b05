import { compact, countBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/console/src/components/Notice';
import type { ImportPlan } from '@/console/src/import/plan/planImport';

import { formatRecordCounts } from './formatRecordCounts';

/** Names the effects of an import above its details. */
export function PlanSummary({ plan }: { plan: ImportPlan }) {
  const { t, i18n } = useTranslation();
  const { update = 0, refuse = 0 } = countBy(plan.rows, (row) => row.action);
  const nearCount = plan.rows.filter((row) => row.nearMatch).length;
  const records = formatRecordCounts(t, i18n.language, plan.newRecordCounts);
  const sentences = compact([
    records && t('console.importPlan.adds', { records }),
    update > 0 && t('console.importPlan.updates', { count: update }),
    !records && update === 0 && t('console.importPlan.noChanges'),
    nearCount > 0 && t('console.importPlan.toReview', { count: nearCount }),
    refuse > 0 && t('console.importPlan.refuses', { count: refuse }),
  ]);
  return <Notice tone={refuse + nearCount > 0 ? 'warning' : 'info'} text={sentences.join(' ')} />;
}
