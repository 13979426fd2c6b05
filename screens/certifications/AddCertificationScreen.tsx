import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/cards/Card';
import { SwitchRow } from '@/components/cards/MenuRow';
import { Button } from '@/components/forms/Button';
import { FormDateField } from '@/components/forms/FormDateField';
import { useFormRecovery } from '@/components/forms/formRecovery';
import { PhotoField } from '@/components/forms/PhotoField';
import { FormSelectField } from '@/components/forms/SelectField';
import { FormTextField } from '@/components/forms/TextField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Screen } from '@/components/layout/Screen';
import { certificationDetailsSchema } from '@/domain/certifications/cardDetails';
import { useOperation } from '@/hooks/data/useOperation';
import { useCompany } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import type { ScreenProps } from '@/screens/routes';
import type { PickedPhoto } from '@/services/media/pickPhoto';

export function AddCertificationScreen({ navigation }: ScreenProps<'AddCertification'>) {
  const { t } = useTranslation();
  const { certificationTypes } = useCompany();
  const [photos, setPhotos] = useState<PickedPhoto[]>([]);
  const form = useValidatedForm(certificationDetailsSchema, {
    photoId: '',
    type: '',
    number: '',
    expiresOn: '',
  });
  const { control, handleSubmit, setValue, formState } = form;
  const hasExpiry = useWatch({ control, name: 'expiresOn' }) !== null;
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);
  const [submitCertification, isSubmitting] = useOperation('submitCertification');
  const changeOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  function changePhotos(nextPhotos: PickedPhoto[]): void {
    setPhotos(nextPhotos);
    setValue('photoId', nextPhotos[0]?.photoId ?? '', changeOptions);
  }

  const { trackCapture } = useFormRecovery(changePhotos, form);

  const submitCard = handleSubmit(async (details) => {
    if (!(await submitCertification(details, { photos, successText: t('certifications.submitted') }))) return;
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('certifications.addCard')}
      footer={<Button label={t('certifications.submit')} isLoading={isSubmitting} onPress={submitCard} />}
    >
      <PhotoField
        label={t('certifications.photo')}
        photos={photos}
        maxCount={1}
        error={formState.errors.photoId && t('certifications.photoRequired')}
        onChange={changePhotos}
        onPickerToggle={trackCapture}
      />
      <FormSelectField
        control={control}
        name="type"
        label={t('certifications.type')}
        options={certificationTypes.map((type) => ({ id: type, label: type }))}
      />
      <FormTextField
        control={control}
        name="number"
        label={t('certifications.number')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {hasExpiry && (
        <FormDateField control={control} name="expiresOn" label={t('certifications.expiresOn')} />
      )}
      <RowGroup>
        <SwitchRow
          icon={InfinityIcon}
          label={t('certifications.noExpiry')}
          value={!hasExpiry}
          onChange={(isPermanent) => setValue('expiresOn', isPermanent ? null : '', changeOptions)}
        />
      </RowGroup>
      {discardSheet}
    </Screen>
  );
}
