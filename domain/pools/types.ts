import type { RecordTypes } from '@/domain/records/types';

export type Pool = RecordTypes['pools'];

export interface PoolQuantity {
  poolId: string;
  quantity: number;
}

export type PoolErrorCode =
  'pool_shortfall' | 'pool_full' | 'pool_dissolved' | 'too_many_pool_units' | 'tool_in_kit' | 'tool_in_pool';

export type PoolNotificationKind = 'pool_shortfall';
