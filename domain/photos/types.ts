export interface PendingPhoto {
  photoId: string;
  /** The only user who may upload and attach the photo. */
  userId: string;
}

export interface SinglePhotoFields {
  photoUrl: string | null;
  pendingPhotos: PendingPhoto[];
}

export interface PhotoListFields {
  photoUrls: string[];
  pendingPhotos: PendingPhoto[];
}

export type PhotoErrorCode = 'photo_too_large' | 'photo_type_unsupported' | 'photo_file_missing';
