export type ImportErrorCode = 'too_many_old_labels';
