import { Button } from '@mantine/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/console/src/components/LoadingState';
import { Notice } from '@/console/src/components/Notice';
import { Page } from '@/console/src/components/Page';
import { useStoredLocale } from '@/console/src/hooks/useStoredState';
import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import type { ParseOptions } from '@/console/src/import/parseImportFile';
import { planImport } from '@/console/src/import/plan/planImport';
import { useRecordView } from '@/hooks/data/useRecords';

import { ColumnsPanel } from './ColumnsPanel';
import { ImportProgress } from './ImportProgress';
import { ImportSummary } from './ImportSummary';
import { PlanChoices, type Choices } from './PlanChoices';
import { PlanTable } from './PlanTable';
import { IMPORT_TARGETS } from './recordTypes';
import { useImportRun } from './useImportRun';
import { useParsedFile } from './useParsedFile';

interface FileImportProps {
  file: File;
  recordType: ImportRecordType;
  onClose(): void;
}

/** Takes one file from its preview through the import to the result. */
export function FileImport({ file, recordType, onClose }: FileImportProps) {
  const { t } = useTranslation();
  const view = useRecordView();
  const [locale] = useStoredLocale();
  const [earlierRecords] = useState(() => view.listRecords(IMPORT_TARGETS[recordType].labelCollection));
  const [parseOptions, setParseOptions] = useState<ParseOptions>({});
  const [choices, setChoices] = useState<Choices>({});
  const {
    data: parsedFile,
    isFetching,
    isError,
  } = useParsedFile(file, recordType, { ...parseOptions, locale });
  const run = useImportRun();
  const isPreviewing = !run.isRunning && !run.result;
  const plan = useMemo(
    () =>
      isPreviewing && parsedFile?.isRefused === false
        ? planImport(view, recordType, parsedFile, { ...choices, locale })
        : null,
    [choices, isPreviewing, locale, parsedFile, recordType, view],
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
  const changeCount =
    plan?.rows.filter(({ action }) => action === 'create' || action === 'update').length ?? 0;
  const fileError = parsedFile?.isRefused && parsedFile.errors[0];

  return (
    <Page
      title={t('console.import.preview')}
      description={t('console.import.previewHint', { fileName: file.name })}
      actions={
        <>
          <Button variant="default" onClick={onClose}>
            {t('console.import.otherFile')}
          </Button>
          {parsedFile && plan && (
            <Button
              disabled={changeCount === 0}
              loading={isFetching}
              onClick={() =>
                run.startRun((source) => planImport(source, recordType, parsedFile, { ...choices, locale }))
              }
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
        />
      )}
      {!parsedFile && !isError && <LoadingState />}
      {parsedFile && (
        <ColumnsPanel
          recordType={recordType}
          file={parsedFile}
          options={parseOptions}
          onChange={setParseOptions}
        />
      )}
      {plan && <PlanChoices recordType={recordType} plan={plan} choices={choices} onChange={setChoices} />}
      {plan && <PlanTable recordType={recordType} rows={plan.rows} phase="planned" />}
    </Page>
  );
}
