import type { RemovedRecord } from '@/domain/removal/types';

export type ToolMerge = NonNullable<RemovedRecord['merge']>;

export type MergeErrorCode =
  'merge_repair_open' | 'merge_rental_returned' | 'merge_too_large' | 'merged_again';

export type MergeNotificationKind = 'tool_merged';
