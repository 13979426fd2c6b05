import { toByteArray } from 'base64-js';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { LocalPhoto } from '@/sync/photos/PhotoFiles';

const MAX_PHOTO_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.7;

export interface PickedPhoto extends LocalPhoto {
  /** A temporary URI for the form's preview. */
  previewUri: string;
}

/** Shrinks and re-encodes `asset`. Encoding from pixels removes all EXIF data, the GPS position included. */
async function encodePhoto({ uri, width, height }: ImagePickerAsset): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  return { photoId: randomUUID(), previewUri: result.uri, bytes: toByteArray(result.base64 ?? '') };
}

export async function pickPhoto(source: 'camera' | 'library'): Promise<PickedPhoto | 'cancelled' | 'denied'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
  return asset ? encodePhoto(asset) : 'cancelled';
}

/** Returns the photo of a capture during which Android destroyed the app's activity, if there was one. */
export async function recoverPhotos(): Promise<PickedPhoto[]> {
  const result = await getPendingResultAsync();
  const assets = result && 'assets' in result ? result.assets : null;
  return Promise.all((assets ?? []).map(encodePhoto));
}
