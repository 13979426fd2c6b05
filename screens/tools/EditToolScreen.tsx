import { useNavigation } from '@react-navigation/native';
import { without } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { useFormRecovery } from '@/components/forms/formRecovery';
import { PhotoField } from '@/components/forms/PhotoField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { pickEditedFields } from '@/domain/editedFields';
import { listPhotoSources } from '@/domain/photos/photos';
import { matchCategory } from '@/domain/tools/suggestions';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useRecord } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/screens/routes';
import type { PickedPhoto } from '@/services/media/pickPhoto';

import { ToolFields } from './form/ToolFields';
import { useToolForm } from './form/useToolForm';

function EditToolForm({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prepareEdit = useRecordEdit('tools', tool);
  const { form, categories, showFailure } = useToolForm(tool);
  const [storedPhoto] = listPhotoSources(tool);
  // Null while the stored photo is untouched.
  const [photos, setPhotos] = useState<PickedPhoto[] | null>(null);
  const [updateTool, isSubmitting] = useOperation('updateTool');
  const isChanged = form.formState.isDirty || photos !== null;
  const { discardSheet, allowLeaving } = useDiscardGuard(isChanged);
  const { trackCapture } = useFormRecovery(setPhotos, {
    getValues: () => pickEditedFields(form.getValues(), form.formState.defaultValues),
    setValues: form.setValues,
  });

  const submitForm = form.handleSubmit(async (values) => {
    const initialCategory = form.formState.defaultValues?.category ?? '';
    const category =
      values.category === initialCategory
        ? initialCategory
        : matchCategory(without(categories, initialCategory), values.category);
    const changes = prepareEdit({ ...values, category }, showFailure);
    if (!changes) return;
    const payload = {
      toolId: tool.id,
      changes,
      photoId: photos ? (photos[0]?.photoId ?? null) : undefined,
      seenPhotoId: storedPhoto?.photoId ?? null,
    };
    const options = { photos: photos ?? [], successText: t('toolForm.saved'), onFailure: showFailure };
    if (isChanged && !(await updateTool(payload, options))) return;
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('operations.updateTool')}
      subtitle={tool.assetNo}
      footer={<Button label={t('common.save')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <ToolFields form={form} categories={categories} />
      <PhotoField
        label={t('photos.photo')}
        isOptional
        storedPhoto={photos ? undefined : storedPhoto}
        photos={photos ?? []}
        maxCount={1}
        onChange={setPhotos}
        onPickerToggle={trackCapture}
      />
      {discardSheet}
    </Screen>
  );
}

export function EditToolScreen({ route }: ScreenProps<'EditTool'>) {
  const { t } = useTranslation();
  const tool = useRecord('tools', route.params.toolId);
  return tool ? (
    <EditToolForm key={tool.id} tool={tool} />
  ) : (
    <MissingRecordScreen title={t('operations.updateTool')} />
  );
}
