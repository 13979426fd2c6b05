import { Camera, useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Returns the camera permission, which is null until it is known, and asks for it if it is not granted. */
export function useCameraAccess() {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ get: false });

  useEffect(() => {
    // On Android a request pauses the activity, and with it the camera, even when the permission is granted.
    void Camera.getCameraPermissionsAsync().then(({ granted }) =>
      granted ? refreshPermission() : requestPermission(),
    );
    // The user may have granted the permission in the phone's settings.
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refreshPermission(),
    );
    return () => subscription.remove();
  }, [refreshPermission, requestPermission]);

  return { permission, allowCamera: permission?.canAskAgain ? requestPermission : openSettings };
}
