import type { RecordTypes } from '@/domain/records/types';

export type Erasure = RecordTypes['erasures'];

export type ErasureErrorCode =
  'account_of_last_manager' | 'company_admin_disabled' | 'company_name_wrong' | 'company_deletion_final';

export type ErasureNotificationKind = 'account_deleted' | 'company_deletion_scheduled' | 'company_restored';
