import { useState } from 'react';

import { useServices } from '@/console/src/hooks/useServices';
import { toFailure, type Failure } from '@/domain/operations/errors';
import type { PhotoSource } from '@/domain/photos/photos';

import { encodeImage } from './encodeImage';

const MAX_PHOTO_FILE_EDGE_PIXELS = 2000;

/** The state of a `PhotoFileField` for a record's one photo. */
export function usePhotoFile(storedPhoto: PhotoSource | undefined) {
  const { createUuid } = useServices();
  // Undefined keeps the stored photo, and null removes it.
  const [file, setFile] = useState<File | null>();

  /** Resolves to null after passing the failure of an unreadable file to `onFailure`. */
  async function prepareEdit(onFailure: (failure: Failure) => void) {
    const image =
      file &&
      (await encodeImage(file, MAX_PHOTO_FILE_EDGE_PIXELS).catch((error: unknown) =>
        onFailure(toFailure(error)),
      ));
    if (file && !image) return null;
    const photos = image ? [{ photoId: createUuid(), bytes: image.bytes }] : [];
    return { photos, photoId: file && photos[0]?.photoId, seenPhotoId: storedPhoto?.photoId ?? null };
  }

  return {
    fieldProps: { storedPhoto: file === undefined ? storedPhoto : undefined, file, onChange: setFile },
    prepareEdit,
  };
}
