import { compact, unionBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { isOnlyCauseOfDamage, sortInspections } from '@/domain/inspections/inspectionResults';
import type { Inspection } from '@/domain/inspections/types';
import { formatCalendarDate } from '@/lib/formatTime';
import type { Backend } from '@/services/backend/Backend';

import { useHistoryPager } from './useHistoryPager';
import { useOperation } from './useOperation';
import { useRecord, useRecordQuery } from './useRecords';

const INSPECTION_PAGE_SIZE = 30;

/** Returns a tool's results on this device, with the pages that the user has asked the server for, latest first. */
export function useInspectionResults(backend: Pick<Backend, 'fetchHistory'>, toolId: string) {
  const replicaResults = useRecordQuery('inspections', 'toolId', toolId);
  // The device keeps each schedule's latest results and so has gaps. The pages therefore start at the newest result.
  const { records, ...pager } = useHistoryPager(backend, {
    collection: 'inspections',
    parentId: toolId,
    pageSize: INSPECTION_PAGE_SIZE,
  });
  const results = useMemo(
    () => sortInspections(unionBy(replicaResults, records, ({ id }) => id)),
    [records, replicaResults],
  );
  return { results, pager };
}

/** Returns the props of the question that precedes voiding `inspection`. */
export function useVoidConfirmation(inspection: Inspection) {
  const { t } = useTranslation();
  const { id: inspectionId, toolId, scheduleName, date, outcome } = inspection;
  const tool = useRecord('tools', toolId);
  const [voidInspection] = useOperation('voidInspection');
  return {
    title: t('inspections.void.title'),
    message: compact([
      t('inspections.void.message', { name: scheduleName, date: formatCalendarDate(t, date) }),
      outcome === 'fail' &&
        tool?.isDamaged &&
        t(
          isOnlyCauseOfDamage(inspection, tool)
            ? 'inspections.void.endsDamage'
            : 'inspections.void.keepsDamage',
        ),
    ]).join(' '),
    confirmLabel: t('operations.voidInspection'),
    onConfirm: () => voidInspection({ toolId, inspectionId }, { successText: t('inspections.void.done') }),
  };
}
