import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { useFormRecovery } from '@/components/forms/formRecovery';
import { PhotoField } from '@/components/forms/PhotoField';
import { SelectField } from '@/components/forms/SelectField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { usePlaceOptions } from '@/components/forms/usePlaceOptions';
import { Screen } from '@/components/layout/Screen';
import { matchCategory } from '@/domain/tools/suggestions';
import { classifyScannedCode, scannedCodeSchema } from '@/domain/tools/toolCodes';
import type { ToolDetails } from '@/domain/tools/toolDetails';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { createLabelCode } from '@/services/labelCodes';
import type { PickedPhoto } from '@/services/media/pickPhoto';

import { ToolFields } from './ToolFields';
import { useStoragePlace } from './useStoragePlace';
import { useToolForm } from './useToolForm';

export interface RegistrationDefaults {
  details: Partial<ToolDetails>;
  scannedCode?: string;
}

export function RegisterToolForm({
  details,
  scannedCode,
  onRegistered,
}: RegistrationDefaults & { onRegistered(tool: Tool): void }) {
  const { t } = useTranslation();
  const scanned =
    scannedCode && scannedCodeSchema.safeParse(scannedCode).success ? classifyScannedCode(scannedCode) : null;
  const { form, categories, showFailure } = useToolForm(
    scanned?.kind === 'barcode' ? { ...details, barcode: scanned.code } : details,
  );
  // One code per form, so that a double tap submits one payload.
  const [qrCode] = useState(() => (scanned?.kind === 'label' ? scanned.code : createLabelCode()));
  const [photos, setPhotos] = useState<PickedPhoto[]>([]);
  const [placeId, setPlaceId] = useStoragePlace();
  const placeOptions = usePlaceOptions();
  const [registerTool, isSubmitting] = useOperation('registerTool');
  const { discardSheet } = useDiscardGuard(form.formState.isDirty || photos.length > 0);
  const { trackCapture } = useFormRecovery(setPhotos, form);

  const submitForm = form.handleSubmit(async (values) => {
    const submission = await registerTool(
      {
        ...values,
        category: matchCategory(categories, values.category),
        qrCode,
        aliasCode: scanned?.kind === 'alias' ? scanned.code : null,
        placeId,
        photoId: photos[0]?.photoId,
      },
      { photos, onFailure: showFailure },
    );
    const tool = submission?.listWrittenRecords('tools')[0];
    if (tool) onRegistered(tool);
  });

  return (
    <Screen
      title={t('operations.registerTool')}
      footer={<Button label={t('toolForm.register')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      {scanned && (
        <Notice
          tone="brand"
          icon={QrCode}
          title={t(`toolForm.scanned.${scanned.kind}`)}
          message={scanned.code}
        />
      )}
      {!!scannedCode && !scanned && <Notice tone="warning" message={t('toolLabels.unusable')} />}
      <ToolFields form={form} categories={categories} />
      {placeOptions.length > 0 && (
        <SelectField
          label={t('toolForm.place')}
          options={placeOptions}
          value={placeId}
          onChange={setPlaceId}
        />
      )}
      <PhotoField
        label={t('photos.photo')}
        isOptional
        photos={photos}
        maxCount={1}
        onChange={setPhotos}
        onPickerToggle={trackCapture}
      />
      {discardSheet}
    </Screen>
  );
}
