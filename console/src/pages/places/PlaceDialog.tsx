import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField, TextField } from '@/console/src/forms/fields';
import { FormDialog } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { usePlaceOptions, useRecordOptions } from '@/console/src/hooks/useRecordOptions';
import { changesRootType, PlaceTypeNotice } from '@/console/src/removal/PlaceTypeNotice';
import { canHaveResponsibleUser, placeSchema } from '@/domain/company/places';
import { listPlaceTypePayloads } from '@/domain/company/placeTypes';
import { PLACE_TYPES, type Place } from '@/domain/places/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useRecordView } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';

/** Edits `place`, or adds one that starts with `initialFields`. */
export function PlaceDialog({
  place,
  initialFields,
  onClose,
}: DialogProps & { place?: Place; initialFields?: Partial<Place> }) {
  const { t } = useTranslation();
  const parents = usePlaceOptions().filter((option) => option.value !== place?.id);
  const holders = useRecordOptions('holders');
  const [createPlace] = useOperation('createPlace');
  const [updatePlace] = useOperation('updatePlace');
  const [, , applyPlaceType] = useOperation('applyPlaceType');
  const view = useRecordView();
  const prepareEdit = useRecordEdit('places', place);
  const form = useValidatedForm(
    placeSchema,
    place ?? { name: '', type: 'van', parentPlaceId: null, responsibleUserId: null, ...initialFields },
  );
  const { control } = form;
  const [type, parentPlaceId = null] = useWatch({ control, name: ['type', 'parentPlaceId'] });
  const sectionName = (place ?? initialFields)?.type === 'jobsite' ? 'jobs' : 'places';
  return (
    <FormDialog
      title={t(`console.${sectionName}.${place ? 'edit' : 'add'}`)}
      form={form}
      onClose={onClose}
      onSave={async (fields, options) => {
        if (!place) return createPlace(fields, options);
        const edit = prepareEdit(fields, options.onFailure);
        const pagePayloads = changesRootType(view, place, fields)
          ? listPlaceTypePayloads(view, place.id)
          : [];
        const submission = edit && (await updatePlace({ placeId: place.id, ...edit }, options));
        if (submission) await applyPlaceType(pagePayloads);
        return submission;
      }}
    >
      <TextField control={control} name="name" label={t('console.fields.name')} autoFocus />
      <SelectField
        control={control}
        name="type"
        label={t('console.common.type')}
        data={PLACE_TYPES.map((value) => ({ value, label: t(`placeTypes.${value}`) }))}
      />
      {type === 'area' && (
        <SelectField
          control={control}
          name="parentPlaceId"
          label={t('console.places.parent')}
          data={parents}
        />
      )}
      {canHaveResponsibleUser(type) && (
        <SelectField
          control={control}
          name="responsibleUserId"
          label={t('console.places.responsible')}
          description={t('console.places.responsibleHint')}
          data={holders}
          isOptional
        />
      )}
      {place && <PlaceTypeNotice place={place} type={type} parentPlaceId={parentPlaceId} />}
    </FormDialog>
  );
}
