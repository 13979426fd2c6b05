import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { cloneDeep, isEqual, noop } from 'es-toolkit';
import { useEffect } from 'react';

import { useAppStore } from '@/hooks/useInterfaceStore';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { setPendingCapture } from '@/redux/slices/pendingCaptureSlice';
import { recoverPhotos, type PickedPhoto } from '@/services/media/pickPhoto';

/** A React Hook Form instance satisfies this. The values must be plain JSON. */
interface RecoverableForm<Values> {
  getValues(): NoInfer<Values>;
  setValues(values: Values, options: { shouldDirty: boolean }): void;
}

/**
 * Restores `form` and passes the new photo to `onPhotos` after Android ended the app during a capture on this
 * screen. Returns the `onPickerToggle` handler for the screen's `PhotoField`.
 */
export function useCaptureRecovery<Values>(
  onPhotos: (photos: PickedPhoto[]) => unknown,
  form?: RecoverableForm<Values>,
): (isPickerOpen: boolean) => void {
  const store = useAppStore();
  const { name: routeName, params: routeParams } = useRoute();
  const handlePhotos = useLatestCallback(onPhotos);
  const restoreValues = useLatestCallback((values: Values) => form?.setValues(values, { shouldDirty: true }));

  useEffect(() => {
    const capture = store.getState().pendingCapture;
    if (!capture?.isReopened || capture.routeName !== routeName || !isEqual(capture.routeParams, routeParams))
      return;
    store.dispatch(setPendingCapture(null));
    restoreValues(capture.values as Values);
    // An unreadable photo is left out, and the form then offers the camera again.
    recoverPhotos().then((photos) => photos.length > 0 && handlePhotos(photos), noop);
  }, [handlePhotos, restoreValues, routeName, routeParams, store]);

  return (isPickerOpen) => {
    const capture = { routeName, routeParams, values: cloneDeep(form?.getValues()), isReopened: false };
    store.dispatch(setPendingCapture(isPickerOpen ? capture : null));
  };
}

/** Reopens the screen whose capture was interrupted by the end of the app. */
export function PendingCaptureOpener(): null {
  const navigation = useNavigation();
  const store = useAppStore();
  useEffect(() => {
    const capture = store.getState().pendingCapture;
    if (!capture) return;
    store.dispatch(setPendingCapture(capture.isReopened ? null : { ...capture, isReopened: true }));
    if (!capture.isReopened)
      navigation.dispatch(CommonActions.navigate(capture.routeName, capture.routeParams));
  }, [navigation, store]);
  return null;
}
