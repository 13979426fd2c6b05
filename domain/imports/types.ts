export type ImportErrorCode = never;
