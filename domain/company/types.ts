import type { RecordTypes } from '@/domain/records/types';

export type Company = RecordTypes['companies'];

export type CompanyErrorCode =
  | 'join_code_taken'
  | 'place_name_taken'
  | 'place_cycle'
  | 'place_too_deep'
  | 'place_in_use'
  | 'place_has_incoming_tools'
  | 'job_has_plans'
  | 'last_warehouse'
  | 'responsible_user_unavailable';

export const DEFAULT_CURRENCY = 'USD';
