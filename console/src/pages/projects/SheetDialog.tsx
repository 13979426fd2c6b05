import { FileInput } from '@mantine/core';
import { ImageUp } from 'lucide-react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { encodeImage } from '@/console/src/forms/encodeImage';
import { TextField } from '@/console/src/forms/fields';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { useServices } from '@/console/src/hooks/useServices';
import { toFailure } from '@/domain/operations/errors';
import { PHOTO_CONTENT_TYPES } from '@/domain/photos/imageFormats';
import { getCurrentPhotoId } from '@/domain/photos/photoEdits';
import { MAX_SHEET_EDGE_PIXELS } from '@/domain/projects/projects';
import type { PlanSheet } from '@/domain/projects/types';
import { nameSchema } from '@/domain/schemas';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

const editSchema = z.object({ title: nameSchema, file: z.instanceof(File).nullable() });
const createSchema = editSchema.refine(({ file }) => file, {
  path: ['file'],
  params: { messageKey: 'required' },
});

export function SheetDialog({
  projectId,
  sheet,
  onClose,
}: DialogProps & { projectId: string; sheet?: PlanSheet }) {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const [createPlanSheet] = useOperation('createPlanSheet');
  const [updatePlanSheet] = useOperation('updatePlanSheet');
  const prepareEdit = useRecordEdit('planSheets', sheet);
  const form = useValidatedForm(sheet ? editSchema : createSchema, { title: sheet?.title ?? '', file: null });
  const { field, fieldState } = useController({ control: form.control, name: 'file' });

  async function saveSheet({ title, file }: z.output<typeof editSchema>, options: SaveOptions) {
    const titleEdit = prepareEdit({ title }, options.onFailure);
    if (!titleEdit) return null;
    const edit = sheet && { sheetId: sheet.id, ...titleEdit, seenPhotoId: getCurrentPhotoId(sheet) };
    if (!file) return edit && updatePlanSheet(edit, options);
    const encoded = await encodeImage(file, MAX_SHEET_EDGE_PIXELS).catch((error: unknown) =>
      options.onFailure(toFailure(error)),
    );
    if (!encoded) return null;
    const image = { photoId: createUuid(), width: encoded.width, height: encoded.height };
    const uploadOptions = { ...options, photos: [{ photoId: image.photoId, bytes: encoded.bytes }] };
    return edit
      ? updatePlanSheet({ ...edit, image }, uploadOptions)
      : createPlanSheet({ projectId, title, image }, uploadOptions);
  }

  function chooseFile(file: File | null): void {
    field.onChange(file);
    if (file && !form.getValues('title'))
      form.setValue('title', file.name.replace(/\.\w+$/, ''), { shouldValidate: true });
  }

  return (
    <FormDialog
      title={t(sheet ? 'console.projects.editSheet' : 'console.projects.addSheet')}
      form={form}
      onClose={onClose}
      onSave={saveSheet}
    >
      <FileInput
        label={t(sheet ? 'console.projects.newImage' : 'console.projects.image')}
        description={t('console.projects.imageHint', { pixels: MAX_SHEET_EDGE_PIXELS })}
        placeholder={t('console.common.chooseFile')}
        leftSection={<ImageUp size={16} />}
        accept={PHOTO_CONTENT_TYPES.join(',')}
        error={fieldState.error?.message}
        value={field.value}
        onChange={chooseFile}
      />
      <TextField control={form.control} name="title" label={t('console.projects.sheetTitle')} />
    </FormDialog>
  );
}
