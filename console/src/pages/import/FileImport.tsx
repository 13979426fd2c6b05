import { Button } from '@mantine/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/console/src/components/LoadingState';
import { Notice } from '@/console/src/components/Notice';
import { Page } from '@/console/src/components/Page';
import { useStoredLocale } from '@/console/src/hooks/useStoredState';
import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import type { ParseOptions } from '@/console/src/import/parseImportFile';
import { isChangedRow, type PlanChoices } from '@/console/src/import/plan/importPlan';
import { planImport } from '@/console/src/import/plan/planImport';
import { runImport, type ImportResult } from '@/console/src/import/runImport';
import type { RecordSource } from '@/domain/records/RecordStore';
import { useDisplayFilter } from '@/hooks/data/useDisplayFilter';
import { useRecordView } from '@/hooks/data/useRecords';
import { useSyncStatus } from '@/hooks/data/useSyncClient';

import { ColumnsPanel } from './ColumnsPanel';
import { ImportProgress } from './ImportProgress';
import { ImportSummary } from './ImportSummary';
import { PlanReview } from './PlanReview';
import { PlanSummary } from './PlanSummary';
import { IMPORT_TARGETS } from './recordTypes';
import { useImportRun } from './useImportRun';
import { useParsedFile } from './useParsedFile';
import { useSlicedResult } from './useSlicedResult';

interface FileImportProps {
  file: File;
  recordType: ImportRecordType;
  onChangeType(recordType: ImportRecordType): void;
  onClose(): void;
}

/** Takes one file from its preview through the import to the result. */
export function FileImport({ file, recordType, onChangeType, onClose }: FileImportProps) {
  const { t } = useTranslation();
  const view = useRecordView();
  const isDisplayed = useDisplayFilter();
  const { hasAllRecords } = useSyncStatus();
  const [locale] = useStoredLocale();
  const [importId] = useState(() => crypto.randomUUID());
  const [earlierRecords] = useState(() => view.listRecords(IMPORT_TARGETS[recordType].labelCollection));
  const [parseOptions, setParseOptions] = useState<ParseOptions>({});
  const [choices, setChoices] = useState<PlanChoices>({});
  const {
    data: parsedFile,
    isFetching,
    isError,
  } = useParsedFile(file, recordType, { ...parseOptions, locale });
  const run = useImportRun<ImportResult>();
  const createPlan = useMemo(() => {
    const options = { ...choices, locale, importId, fileName: file.name, fileModifiedAt: file.lastModified };
    return (
      parsedFile?.isRefused === false &&
      ((source: RecordSource) => planImport(source, recordType, parsedFile, options))
    );
  }, [choices, file, importId, locale, parsedFile, recordType]);
  // What earlier imports remember loads behind the screens, and a plan without it could undo edits.
  const canPlan = hasAllRecords && !run.isRunning && !run.result;
  const { result: plan, isStale } = useSlicedResult(
    useMemo(() => (canPlan && createPlan ? () => createPlan(view) : null), [canPlan, createPlan, view]),
  );
  if (run.result)
    return (
      <ImportSummary
        result={run.result}
        earlierRecords={earlierRecords}
        recordType={recordType}
        onClose={onClose}
      />
    );
  if (run.isRunning) return <ImportProgress fileName={file.name} run={run} />;
  const changeCount = plan?.rows.filter(isChangedRow).length ?? 0;
  const fileError = parsedFile?.isRefused && parsedFile.errors[0];
  const suggestedType = parsedFile?.suggestedRecordType;

  function changeParseOptions(options: ParseOptions): void {
    // Row numbers mean other rows in another sheet.
    if (options.sheetName !== parseOptions.sheetName) setChoices({ answers: choices.answers });
    setParseOptions(options);
  }

  return (
    <Page
      title={t('console.import.preview')}
      description={t('console.import.previewHint', { fileName: file.name })}
      actions={
        <>
          <Button variant="default" onClick={onClose}>
            {t('console.import.otherFile')}
          </Button>
          {createPlan && plan && (
            <Button
              disabled={changeCount === 0}
              loading={isFetching || isStale}
              onClick={() => run.startRun((client, options) => runImport(client, createPlan, options))}
            >
              {t('console.import.start', { count: changeCount })}
            </Button>
          )}
        </>
      }
    >
      {run.errorText && <Notice tone="warning" text={run.errorText} />}
      {isError && <Notice tone="danger" text={t('console.importIssues.unreadableFile')} />}
      {fileError && (
        <Notice
          tone="danger"
          text={fileError.rowNumber ? t('console.import.rowMessage', fileError) : fileError.message}
          action={
            suggestedType &&
            isDisplayed(IMPORT_TARGETS[suggestedType]) && (
              <Button onClick={() => onChangeType(suggestedType)}>
                {t('console.importPlan.importAs', {
                  name: t(`console.sections.${IMPORT_TARGETS[suggestedType].section}`),
                })}
              </Button>
            )
          }
        />
      )}
      {plan && <PlanSummary plan={plan} />}
      {parsedFile && (
        <ColumnsPanel
          recordType={recordType}
          file={parsedFile}
          options={parseOptions}
          onChange={changeParseOptions}
        />
      )}
      {!plan && !isError && !fileError && <LoadingState />}
      {plan && <PlanReview recordType={recordType} plan={plan} choices={choices} onChange={setChoices} />}
    </Page>
  );
}
