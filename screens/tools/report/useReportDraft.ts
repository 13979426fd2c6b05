import { cloneDeep, difference, noop } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { reportFormSchema } from '@/domain/condition/reports';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { useAppStore } from '@/hooks/useInterfaceStore';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useServices } from '@/hooks/useServices';
import { setReportDraft } from '@/redux/slices/reportDraftSlice';
import type { ToolRoutes } from '@/screens/tools/routes';
import { readDraftPhotos, writeDraftPhoto } from '@/services/media/draftPhotos';
import { recoverPhotos, type PickedPhoto } from '@/services/media/pickPhoto';

/** Returns the report form and its photos. Each change is stored, and a stored draft of this tool is restored. */
export function useReportDraft({ toolId, status }: ToolRoutes['ReportTool']) {
  const store = useAppStore();
  const { fileStore } = useServices();
  const [storedDraft] = useState(() => {
    const draft = store.getState().reportDraft;
    return draft?.toolId === toolId && draft.status === status ? draft : null;
  });
  const form = useValidatedForm(reportFormSchema, storedDraft ?? { status, note: '', photoIds: [] });
  const [photos, setPhotos] = useState<PickedPhoto[]>([]);
  const [isRestoring, setIsRestoring] = useState(storedDraft !== null);

  const changePhotos = useLatestCallback(
    (nextPhotos: PickedPhoto[], storedPhotos: PickedPhoto[] = photos) => {
      // Without its file a photo is still submitted from memory; it only cannot be restored.
      for (const photo of difference(nextPhotos, storedPhotos)) writeDraftPhoto(fileStore, photo).catch(noop);
      setPhotos(nextPhotos);
      form.setValue(
        'photoIds',
        nextPhotos.map((photo) => photo.photoId),
        { shouldValidate: nextPhotos.length > 0 },
      );
    },
  );

  useEffect(() => {
    function saveDraft(): void {
      store.dispatch(setReportDraft({ ...cloneDeep(form.getValues()), toolId }));
    }
    saveDraft();
    return form.subscribe({ formState: { values: true }, callback: saveDraft });
  }, [form, store, toolId]);

  useEffect(() => {
    if (!storedDraft) return;
    // An unreadable photo is left out, and the form then asks for another.
    const photoPromises = [readDraftPhotos(fileStore, storedDraft.photoIds), recoverPhotos()];
    void Promise.all(photoPromises.map((promise) => promise.catch(() => []))).then((photoLists) => {
      changePhotos(photoLists.flat(), photoLists[0]);
      setIsRestoring(false);
    });
  }, [changePhotos, fileStore, storedDraft]);

  return { form, photos, changePhotos, isRestoring };
}
