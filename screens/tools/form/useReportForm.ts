import { useEffect, useState } from 'react';

import { useFormRecovery } from '@/components/forms/formRecovery';
import { reportFormSchema, type ReportForm } from '@/domain/condition/reports';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import type { PickedPhoto } from '@/services/media/pickPhoto';

/** Returns the report form and its photos. Each change is stored, and a stored draft is restored. */
export function useReportForm(status: ReportForm['status']) {
  const form = useValidatedForm(reportFormSchema, { status, note: '', photoIds: [] });
  const [photos, setPhotos] = useState<PickedPhoto[]>();

  function changePhotos(nextPhotos: PickedPhoto[]): void {
    setPhotos(nextPhotos);
    const photoIds = nextPhotos.map((photo) => photo.photoId);
    form.setValue('photoIds', photoIds, { shouldValidate: photoIds.length > 0 });
  }

  const { saveDraft } = useFormRecovery(changePhotos, form);
  useEffect(() => {
    // `photos` is undefined until it first changes, so a draft keeps its photos while they are being read.
    saveDraft(photos);
    return form.subscribe({ formState: { values: true }, callback: () => saveDraft() });
  }, [form, photos, saveDraft]);

  return { form, photos: photos ?? [], changePhotos };
}
