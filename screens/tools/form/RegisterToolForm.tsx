import { memoize } from 'es-toolkit';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { SelectField } from '@/components/forms/SelectField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { usePlaceOptions } from '@/components/forms/usePlaceOptions';
import { Screen } from '@/components/layout/Screen';
import { classifyScannedCode, scannedCodeSchema, type NumberKind } from '@/domain/tools/toolCodes';
import type { ToolFormTexts } from '@/domain/tools/toolForm';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useToolForm } from '@/hooks/data/useToolForm';
import { usePurchaseLoad } from '@/hooks/usePurchaseLoad';
import { CodeKindChoice } from '@/screens/tools/CodeKindChoice';
import { createLabelCode } from '@/services/labelCodes';

import { ToolFields } from './ToolFields';
import { useStoragePlace } from './useStoragePlace';
import { useToolFailure } from './useToolFailure';
import { useToolPhotos } from './useToolPhotos';

export interface RegistrationDefaults {
  texts: Partial<ToolFormTexts>;
  scannedCode?: string;
  /** The tool from which `texts` derive. */
  modelToolId?: string;
}

export function RegisterToolForm({
  texts,
  scannedCode,
  modelToolId,
  onRegistered,
}: RegistrationDefaults & { onRegistered(tools: readonly Tool[], texts: ToolFormTexts): void }) {
  const { t } = useTranslation();
  const [numberKind, setNumberKind] = useState<NumberKind | null>(null);
  const scanned =
    scannedCode && scannedCodeSchema.safeParse(scannedCode).success
      ? classifyScannedCode(scannedCode, numberKind)
      : null;
  const toolForm = useToolForm(
    undefined,
    scanned?.kind === 'barcode' ? { ...texts, barcode: scanned.code } : texts,
    modelToolId,
  );
  const { form } = toolForm;
  const purchaseStatus = usePurchaseLoad(toolForm.modelToolId);
  const toolPhotos = useToolPhotos(toolForm);
  const showFailure = useToolFailure(toolForm);
  // One code per unit and form, so that a double tap submits one payload.
  const [getLabelCode] = useState(() =>
    memoize((unitIndex: number) =>
      unitIndex === 0 && scanned?.kind === 'label' ? scanned.code : createLabelCode(),
    ),
  );
  const [placeId, setPlaceId] = useStoragePlace();
  const placeOptions = usePlaceOptions();
  const [registerTool, isSubmitting] = useOperation('registerTool');
  const { discardSheet } = useDiscardGuard(form.formState.isDirty || toolPhotos.isChanged);

  function chooseNumberKind(kind: NumberKind): void {
    const { code } = classifyScannedCode(scannedCode ?? '', 'barcode');
    setNumberKind(kind);
    if (kind === 'barcode') form.setValue('barcode', code);
    else if (form.getValues('barcode') === code) form.setValue('barcode', '');
  }

  const submitForm = form.handleSubmit(async (values) => {
    const registration = toolForm.prepareRegistration(values, getLabelCode);
    const submission = await registerTool(
      {
        ...registration,
        aliasCode: scanned?.kind === 'alias' ? scanned.code : null,
        placeId,
        photoId: toolPhotos.getPhotoEdit('tool').photoId,
        purchase: { ...registration.purchase, ...toolPhotos.getPhotoEdit('receipt') },
      },
      { photos: toolPhotos.pickedPhotos, onFailure: showFailure },
    );
    if (submission) onRegistered(submission.listWrittenRecords('tools'), form.getValues());
  });

  return (
    <Screen
      title={t('operations.registerTool')}
      footer={
        <Button
          label={t('toolForm.register')}
          isLoading={isSubmitting || purchaseStatus === 'fetching'}
          onPress={submitForm}
        />
      }
    >
      {scanned && <CodeKindChoice scanned={scanned} onChange={chooseNumberKind} />}
      {scanned && !scanned.isAmbiguous && (
        <Notice
          tone="brand"
          icon={QrCode}
          title={t(scanned.kind === 'label' ? 'toolForm.scanned.label' : 'toolForm.scanned.alias')}
          message={scanned.code}
        />
      )}
      {!!scannedCode && !scanned && <Notice tone="warning" message={t('toolLabels.unusable')} />}
      <ToolFields toolForm={toolForm} toolPhotos={toolPhotos} purchaseStatus={purchaseStatus}>
        {placeOptions.length > 0 && (
          <SelectField
            label={t('toolForm.place')}
            options={placeOptions}
            value={placeId}
            onChange={setPlaceId}
          />
        )}
      </ToolFields>
      {discardSheet}
    </Screen>
  );
}
