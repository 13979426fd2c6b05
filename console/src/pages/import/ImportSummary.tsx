import { Button } from '@mantine/core';
import { countBy, differenceBy, uniq } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PrintLabelsButton } from '@/console/src/components/actionButtons';
import { Notice } from '@/console/src/components/Notice';
import { Page } from '@/console/src/components/Page';
import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import type { PlannedRow } from '@/console/src/import/plan/importPlan';
import type { ImportResult } from '@/console/src/import/runImport';
import type { BaseRecord } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';
import { useRecordList } from '@/hooks/data/useRecords';
import { formatFailure } from '@/lib/formatMessages';

import { PlanTable } from './PlanTable';
import { IMPORT_TARGETS } from './recordTypes';

interface ImportSummaryProps {
  result: ImportResult;
  /** The tools, bins or people from before the import, which need no new label. */
  earlierRecords: readonly BaseRecord[];
  recordType: ImportRecordType;
  onClose(): void;
}

export function ImportSummary({ result, earlierRecords, recordType, onClose }: ImportSummaryProps) {
  const { t } = useTranslation();
  const rows = useMemo(
    () =>
      result.plan.rows.map((row): PlannedRow => {
        const failure = result.failuresByRowNumber.get(row.rowNumber ?? 0);
        return failure ? { ...row, action: 'refuse', message: formatFailure(t, failure) } : row;
      }),
    [result, t],
  );
  const { create = 0, update = 0, refuse = 0 } = countBy(rows, (row) => row.action);
  const { labelType, labelCollection } = IMPORT_TARGETS[recordType];
  const newRecords: (BaseRecord & Partial<Pick<Tool, 'poolId'>>)[] = differenceBy(
    useRecordList(labelCollection),
    earlierRecords,
    ({ id }) => id,
  );
  // The units of a pool share its shelf label.
  const newIds = newRecords.flatMap(({ id, poolId }) => (poolId ? [] : id));
  const poolIds = uniq(newRecords.flatMap(({ poolId }) => poolId ?? []));
  const savedText = t('console.import.saved', { count: create + update });
  return (
    <Page
      title={t('console.import.finished')}
      actions={
        <>
          <Button variant="default" onClick={onClose}>
            {t('console.import.otherFile')}
          </Button>
          {poolIds.length > 0 && <PrintLabelsButton type="pool" ids={poolIds} />}
          {labelType && newIds.length > 0 && <PrintLabelsButton type={labelType} ids={newIds} />}
        </>
      }
    >
      <Notice
        tone={refuse > 0 ? 'warning' : 'success'}
        text={refuse > 0 ? `${savedText} ${t('console.import.refused', { count: refuse })}` : savedText}
      />
      <PlanTable recordType={recordType} rows={rows} phase="done" />
    </Page>
  );
}
