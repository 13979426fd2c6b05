export type PhotoErrorCode = 'photo_too_large' | 'photo_type_unsupported' | 'photo_file_missing';
