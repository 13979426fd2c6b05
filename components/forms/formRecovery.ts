import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { cloneDeep, difference, isEqual, noop } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';

import { useAppStore } from '@/hooks/useInterfaceStore';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useServices } from '@/hooks/useServices';
import { deleteFormDraft, reopenFormDrafts, saveFormDraft } from '@/redux/slices/formDraftsSlice';
import { deleteDraftPhotos, readDraftPhotos, writeDraftPhoto } from '@/services/media/draftPhotos';
import { recoverPhotos, type PickedPhoto } from '@/services/media/pickPhoto';

import { useReportPhotoLoad } from './photoLoading';

/** A React Hook Form instance satisfies this. The values must be plain JSON. */
interface RecoverableForm<Values> {
  getValues(): NoInfer<Values>;
  setValues(values: Values, options: { shouldDirty: boolean }): void;
}

/**
 * Restores this screen's draft after the app ended: its values go to `form`, and its photos, with that of an
 * interrupted capture, to `onPhotos`. `trackCapture`, the `onPickerToggle` handler of a `PhotoField`, stores a
 * draft while the picker is open. `saveDraft` stores one until the screen is left.
 */
export function useFormRecovery<Values>(
  onPhotos: (photos: PickedPhoto[]) => unknown,
  form?: RecoverableForm<Values>,
) {
  const store = useAppStore();
  const { fileStore } = useServices();
  const { name: routeName, params: routeParams } = useRoute();
  const [{ draft, isNewestDraft }] = useState(() => {
    const { formDrafts } = store.getState();
    const ownDraft = formDrafts.find(
      (candidate) => candidate.routeName === routeName && isEqual(candidate.routeParams, routeParams),
    );
    return { draft: ownDraft, isNewestDraft: ownDraft === formDrafts.at(-1) };
  });
  const photoIdsRef = useRef(draft?.photoIds ?? []);
  const reportPhotoLoad = useReportPhotoLoad();
  const handlePhotos = useLatestCallback(onPhotos);
  const restoreValues = useLatestCallback((values: Values) => form?.setValues(values, { shouldDirty: true }));

  useEffect(() => {
    if (!draft) return;
    store.dispatch(deleteFormDraft(draft.routeName));
    restoreValues(draft.values as Values);
    reportPhotoLoad('loading');
    // Only the form that was on top can have opened the picker.
    const photoPromises = [
      readDraftPhotos(fileStore, draft.photoIds),
      ...(isNewestDraft ? [recoverPhotos()] : []),
    ];
    // An unreadable photo is left out, and the form then offers the camera again.
    void Promise.all(photoPromises.map((promise) => promise.catch(() => []))).then((photoLists) => {
      const photos = photoLists.flat();
      if (photos.length > 0 || draft.photoIds.length > 0) handlePhotos(photos);
      reportPhotoLoad('loaded');
    });
  }, [draft, fileStore, handlePhotos, isNewestDraft, reportPhotoLoad, restoreValues, store]);

  /** Without `photos`, the draft keeps those that it has. */
  const saveDraft = useLatestCallback((photos?: readonly PickedPhoto[]) => {
    if (photos) {
      const newPhotos = photos.filter(({ photoId }) => !photoIdsRef.current.includes(photoId));
      // Without its file a photo is still submitted from memory; it only cannot be restored.
      for (const photo of newPhotos) writeDraftPhoto(fileStore, photo).catch(noop);
      photoIdsRef.current = photos.map(({ photoId }) => photoId);
    }
    const values = cloneDeep(form?.getValues());
    store.dispatch(saveFormDraft({ routeName, routeParams, values, photoIds: photoIdsRef.current }));
  });

  function trackCapture(isPickerOpen: boolean): void {
    if (isPickerOpen) saveDraft();
    else store.dispatch(deleteFormDraft(routeName));
  }

  return { saveDraft, trackCapture };
}

/**
 * Reopens the screens that had a draft when the app ended, and deletes a draft once its screen leaves the stack.
 * The screen's own unmounting cannot do that, because a destroyed activity unmounts it too.
 */
export function FormDraftLifecycle(): null {
  const navigation = useNavigation();
  const store = useAppStore();
  const { fileStore } = useServices();

  useEffect(() => {
    const listDrafts = () => store.getState().formDrafts;

    function deleteUnusedPhotos(): void {
      // The next start deletes any file that remains.
      if (listDrafts().every((draft) => draft.photoIds.length === 0))
        deleteDraftPhotos(fileStore).catch(noop);
    }

    let openRouteNames: string[] = [];
    const unsubscribe = navigation.addListener('state', ({ data: { state } }) => {
      const routeNames = state?.routes.map((route) => route.name) ?? openRouteNames;
      const closedRouteNames = difference(openRouteNames, routeNames);
      openRouteNames = routeNames;
      for (const { routeName } of listDrafts()) {
        if (!closedRouteNames.includes(routeName)) continue;
        store.dispatch(deleteFormDraft(routeName));
        deleteUnusedPhotos();
      }
    });
    store.dispatch(reopenFormDrafts());
    deleteUnusedPhotos();
    for (const { routeName, routeParams } of listDrafts())
      navigation.dispatch(CommonActions.navigate(routeName, routeParams));
    return unsubscribe;
  }, [fileStore, navigation, store]);

  return null;
}
