import { Checkbox, SimpleGrid } from '@mantine/core';
import { compact, uniq } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Notice } from '@/console/src/components/Notice';
import { DateField, SelectField, TextField } from '@/console/src/forms/fields';
import { FormDialog, type SaveOptions } from '@/console/src/forms/FormDialog';
import { PhotoFileField } from '@/console/src/forms/PhotoFileField';
import { usePhotoFile } from '@/console/src/forms/usePhotoFile';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { useRecordOptions } from '@/console/src/hooks/useRecordOptions';
import { officeCardSchema } from '@/domain/certifications/cardDetails';
import { needsOtherManager } from '@/domain/certifications/cardRules';
import type { Certification } from '@/domain/certifications/types';
import { listPhotoSources } from '@/domain/photos/photos';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useCompany, useCurrentUser, useRecordSelector } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

/** Edits the office card `card`, or adds one, for `userId` if that is given. */
export function CardDialog({
  card,
  userId = card?.userId,
  onClose,
}: DialogProps & { card?: Certification; userId?: string }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { certificationTypes } = useCompany();
  const people = useRecordOptions('activeUsers');
  const [types] = useState(() =>
    uniq(compact([...certificationTypes, card?.type])).map((type) => ({ value: type, label: type })),
  );
  const [addCard] = useOperation('addCertification');
  const [updateCard] = useOperation('updateCertification');
  const prepareEdit = useRecordEdit('certifications', card);
  const photo = usePhotoFile(card && listPhotoSources(card)[0]);
  const form = useValidatedForm(
    officeCardSchema,
    card ?? { userId: userId ?? '', type: '', number: '', issuedOn: null, expiresOn: '' },
  );
  const { control } = form;
  const [holderId, expiresOn] = useWatch({ control, name: ['userId', 'expiresOn'] });
  const needsReview = useRecordSelector((view) => needsOtherManager(view, user, holderId));

  async function saveCard(
    { userId: chosenUserId, ...details }: z.output<typeof officeCardSchema>,
    options: SaveOptions,
  ) {
    const photoEdit = await photo.prepareEdit(options.onFailure);
    if (!photoEdit) return null;
    const { photos, photoId, seenPhotoId } = photoEdit;
    if (!card) return addCard({ ...details, userId: chosenUserId, photoId }, { ...options, photos });
    const edit = prepareEdit(details, options.onFailure);
    return (
      edit && updateCard({ ...edit, certificationId: card.id, photoId, seenPhotoId }, { ...options, photos })
    );
  }

  return (
    <FormDialog
      title={t(card ? 'console.cards.edit' : 'console.cards.add')}
      form={form}
      onClose={onClose}
      onSave={saveCard}
    >
      {!userId && (
        <SelectField control={control} name="userId" label={t('console.cards.person')} data={people} />
      )}
      <SelectField control={control} name="type" label={t('console.fields.cardType')} data={types} />
      <TextField control={control} name="number" label={t('console.fields.cardNumber')} isOptional />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <DateField control={control} name="issuedOn" label={t('console.fields.issuedOn')} isOptional />
        {expiresOn !== null && (
          <DateField control={control} name="expiresOn" label={t('console.fields.expiresOn')} />
        )}
      </SimpleGrid>
      <Checkbox
        label={t('certifications.noExpiry')}
        checked={expiresOn === null}
        onChange={(event) =>
          form.setValue('expiresOn', event.currentTarget.checked ? null : '', { shouldDirty: true })
        }
      />
      <PhotoFileField label={t('certifications.photo')} {...photo.fieldProps} />
      {needsReview && <Notice tone="info" text={t('certifications.needsOtherManager')} />}
    </FormDialog>
  );
}
