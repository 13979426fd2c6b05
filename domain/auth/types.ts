export type AuthErrorCode =
  'invalid_address' | 'code_wrong' | 'code_expired' | 'code_locked' | 'rate_limited' | 'unknown_account';
