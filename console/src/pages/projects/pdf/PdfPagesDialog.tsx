import { Checkbox, Group, Pagination, Progress, SimpleGrid, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { colors } from '@/components/theme/tokens';
import { Notice } from '@/console/src/components/Notice';
import { DateField, SelectField, TextField } from '@/console/src/forms/fields';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { useSheetUpload } from '@/console/src/pages/projects/useSheetUpload';
import { MAX_SHEET_EDGE_PIXELS } from '@/domain/projects/sheetRevisions';
import type { PlanSheet } from '@/domain/projects/types';
import type { CalendarDate } from '@/domain/records/types';
import { sortByText } from '@/domain/text';
import { useRecordQuery } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

import { PageChoiceRow } from './PageChoiceRow';
import {
  createPageChoices,
  indexSheetsByPageKey,
  pageChoicesSchema,
  type PageChoice,
  type PageChoices,
} from './pageChoices';
import { formatPlanPdfError } from './pdfFile';
import type { OpenedPdf } from './usePlanPdf';

const SHOWN_CHOICE_COUNT = 10;

interface PdfPagesDialogProps extends DialogProps {
  title: string;
  projectId: string;
  revisedSheet?: PlanSheet;
  initialDate: CalendarDate;
  openedPdf: OpenedPdf;
}

/** Turns the chosen pages into sheets and revisions, one at a time. Closing it stops after the pages that are done. */
export function PdfPagesDialog({
  projectId,
  revisedSheet,
  initialDate,
  openedPdf,
  ...dialogProps
}: PdfPagesDialogProps) {
  const { t } = useTranslation();
  const { pdf, fileName } = openedPdf;
  const uploadSheet = useSheetUpload(projectId);
  const sheets = useRecordQuery('planSheets', 'projectId', projectId).filter(
    ({ id }) => !revisedSheet || id === revisedSheet.id,
  );
  const [initialChoices] = useState(() => createPageChoices(openedPdf, sheets, revisedSheet));
  const form = useValidatedForm(pageChoicesSchema, { revisionDate: initialDate, choices: initialChoices });
  const { control, formState } = form;
  const choices = useWatch({ control, name: 'choices' });
  const [listPageNumber, setListPageNumber] = useState(1);
  const [progress, setProgress] = useState<{ doneCount: number; total: number } | null>(null);
  const [errorText, setErrorText] = useState('');
  const sheetsByPageKey = indexSheetsByPageKey(sheets);
  const sheetOptions = sortByText(sheets, (sheet) => sheet.title).map(({ id, title }) => ({
    value: id,
    label: title,
  }));
  const isNew = (choice: PageChoice) => !sheetsByPageKey.has(choice.pageKey);
  const isQueued = (choice: PageChoice) => choice.isChosen && isNew(choice);
  const queuedChoices = choices.filter(isQueued);
  const revisionCount = queuedChoices.filter((choice) => choice.sheetId).length;
  const invalidChoice = choices.find((_choice, index) => formState.errors.choices?.[index]);

  function setChosen(isChosen: (choice: PageChoice) => boolean): void {
    const nextChoices = choices.map((choice) => ({ ...choice, isChosen: isChosen(choice) && isNew(choice) }));
    form.setValue('choices', nextChoices, { shouldDirty: true, shouldValidate: formState.isSubmitted });
  }

  async function savePages({ revisionDate, choices: validChoices }: PageChoices, options: SaveOptions) {
    const queue = validChoices.filter(isQueued);
    setErrorText(queue.length === 0 ? t('console.plans.noPageChosen') : '');
    try {
      for (const [index, { pageNumber, pageKey, ...target }] of queue.entries()) {
        setProgress({ doneCount: index, total: queue.length });
        const { blob, ...size } = await pdf.renderPage(pageNumber, MAX_SHEET_EDGE_PIXELS);
        const image = { ...size, revisionDate, pageKey, bytes: new Uint8Array(await blob.arrayBuffer()) };
        if (!(await uploadSheet(target, image, { onFailure: options.onFailure }))) return false;
      }
      return queue.length > 0;
    } catch (error) {
      setErrorText(formatPlanPdfError(t, error));
      return false;
    } finally {
      setProgress(null);
    }
  }

  function renderChoice(choice: PageChoice) {
    const index = choice.pageNumber - 1;
    return (
      <PageChoiceRow
        key={choice.pageKey}
        pdf={pdf}
        choice={choice}
        addedTitle={sheetsByPageKey.get(choice.pageKey)?.title}
        onToggle={(isChosen) =>
          setChosen((other) => (other === choice ? isChosen : other.isChosen && !revisedSheet))
        }
      >
        {!revisedSheet && (
          <SimpleGrid cols={{ base: 1, xs: sheets.length > 0 ? 2 : 1 }}>
            {sheets.length > 0 && (
              <SelectField
                control={control}
                name={`choices.${index}.sheetId`}
                label={t('console.plans.revises')}
                data={sheetOptions}
                isOptional
              />
            )}
            {!choice.sheetId && (
              <TextField
                control={control}
                name={`choices.${index}.title`}
                label={t('console.projects.sheetTitle')}
              />
            )}
          </SimpleGrid>
        )}
      </PageChoiceRow>
    );
  }

  return (
    <FormDialog {...dialogProps} size="xl" form={form} onSave={savePages}>
      <Stack display={progress ? 'none' : undefined}>
        <Text>
          {t(revisedSheet ? 'console.plans.choosePage' : 'console.plans.choosePages', { fileName })}
        </Text>
        <Group justify="space-between" align="flex-end">
          <DateField control={control} name="revisionDate" label={t('console.plans.revisionDate')} />
          {!revisedSheet && choices.length > 1 && (
            <Checkbox
              label={t('console.plans.allPages')}
              checked={queuedChoices.length > 0 && choices.filter(isNew).every(isQueued)}
              onChange={({ currentTarget: { checked } }) => setChosen(() => checked)}
            />
          )}
        </Group>
        {choices
          .slice((listPageNumber - 1) * SHOWN_CHOICE_COUNT, listPageNumber * SHOWN_CHOICE_COUNT)
          .map(renderChoice)}
        <Pagination
          total={Math.ceil(choices.length / SHOWN_CHOICE_COUNT)}
          value={listPageNumber}
          onChange={setListPageNumber}
          withControls={false}
          hideWithOnePage
        />
        <Text fw={700}>
          {t('console.plans.summary', { sheetCount: queuedChoices.length - revisionCount, revisionCount })}
        </Text>
        {revisionCount > 0 && <Notice tone="info" text={t('console.plans.revisionHint')} />}
      </Stack>
      {progress && (
        <>
          <Progress
            aria-label={t('console.plans.progress', progress)}
            value={(100 * progress.doneCount) / progress.total}
            size="xl"
            color={colors.accent}
          />
          <Notice
            tone="info"
            text={`${t('console.plans.progress', progress)}\n${t('console.plans.progressHint')}`}
          />
        </>
      )}
      {invalidChoice && (
        <Notice tone="danger" text={t('console.plans.checkPage', { pageNumber: invalidChoice.pageNumber })} />
      )}
      {errorText && <Notice tone="danger" text={errorText} />}
    </FormDialog>
  );
}
