import { FileInput, Loader } from '@mantine/core';
import { FileUp } from 'lucide-react';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Notice } from '@/console/src/components/Notice';
import { encodeImage } from '@/console/src/forms/encodeImage';
import { DateField, TextField } from '@/console/src/forms/fields';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { calendarDateSchema } from '@/domain/calendarDate';
import { toFailure } from '@/domain/operations/errors';
import { PHOTO_CONTENT_TYPES } from '@/domain/photos/imageFormats';
import { MAX_SHEET_EDGE_PIXELS } from '@/domain/projects/sheetRevisions';
import type { PlanSheet } from '@/domain/projects/types';
import { nameSchema } from '@/domain/schemas';
import { useToday } from '@/hooks/interface/useToday';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

import { removeFileExtension } from './pdf/pageChoices';
import { formatPlanPdfError, isPdfFile, PLAN_PDF_LIMITS } from './pdf/pdfFile';
import { PdfPagesDialog } from './pdf/PdfPagesDialog';
import { usePlanPdf } from './pdf/usePlanPdf';
import { useSheetUpload } from './useSheetUpload';

const sheetFormSchema = z.object({
  title: nameSchema,
  revisionDate: calendarDateSchema,
  imageFile: z
    .instanceof(File)
    .nullable()
    .refine((file) => file, { params: { messageKey: 'required' } }),
});

/** Adds a sheet, or a revision of `revisedSheet`, from an image. A PDF continues in `PdfPagesDialog`. */
export function SheetDialog({
  projectId,
  revisedSheet,
  onClose,
}: DialogProps & { projectId: string; revisedSheet?: PlanSheet }) {
  const { t } = useTranslation();
  const uploadSheet = useSheetUpload(projectId);
  const form = useValidatedForm(sheetFormSchema, {
    title: revisedSheet?.title ?? '',
    revisionDate: useToday(),
    imageFile: null,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'imageFile' });
  const [pdfFile, setPdfFile] = useState<File | null>(null);
  const { openedPdf, error: pdfError } = usePlanPdf(pdfFile);
  const dialogTitle = revisedSheet
    ? t('console.plans.newRevisionOf', { title: revisedSheet.title })
    : t('console.projects.addSheet');
  if (openedPdf) {
    return (
      <PdfPagesDialog
        title={dialogTitle}
        projectId={projectId}
        revisedSheet={revisedSheet}
        initialDate={form.getValues('revisionDate')}
        openedPdf={openedPdf}
        onClose={onClose}
      />
    );
  }

  async function saveImage(
    { title, revisionDate, imageFile }: z.output<typeof sheetFormSchema>,
    options: SaveOptions,
  ) {
    const image =
      imageFile &&
      (await encodeImage(imageFile, MAX_SHEET_EDGE_PIXELS).catch((error: unknown) =>
        options.onFailure(toFailure(error)),
      ));
    return (
      image && uploadSheet({ sheetId: revisedSheet?.id ?? null, title }, { ...image, revisionDate }, options)
    );
  }

  function chooseFile(file: File | null): void {
    const isPdf = !!file && isPdfFile(file);
    setPdfFile(isPdf ? file : null);
    field.onChange(isPdf ? null : file);
    if (file && !isPdf && !form.getValues('title'))
      form.setValue('title', removeFileExtension(file.name), { shouldValidate: true });
  }

  return (
    <FormDialog title={dialogTitle} form={form} onClose={onClose} onSave={saveImage}>
      <FileInput
        label={t('console.plans.file')}
        description={t('console.plans.fileHint', { ...PLAN_PDF_LIMITS, pixels: MAX_SHEET_EDGE_PIXELS })}
        placeholder={t('console.common.chooseFile')}
        leftSection={pdfFile && !pdfError ? <Loader size={16} /> : <FileUp size={16} />}
        accept={['application/pdf', ...PHOTO_CONTENT_TYPES].join(',')}
        error={pdfError ? formatPlanPdfError(t, pdfError) : !pdfFile && fieldState.error?.message}
        value={pdfFile ?? field.value}
        onChange={chooseFile}
      />
      {!revisedSheet && (
        <TextField control={form.control} name="title" label={t('console.projects.sheetTitle')} />
      )}
      <DateField control={form.control} name="revisionDate" label={t('console.plans.revisionDate')} />
      {revisedSheet && <Notice tone="info" text={t('console.plans.revisionHint')} />}
    </FormDialog>
  );
}
