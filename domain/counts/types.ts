import type { StockCountResults } from '@/domain/materials/types';
import type { BaseRecord, Timestamp } from '@/domain/records/types';

export interface ToolCountResults {
  kind: 'tools';
  foundToolIds: string[];
  missingToolIds: string[];
  unexpectedToolIds: string[];
  unknownTagIds: string[];
}

export interface Count extends BaseRecord {
  placeId: string;
  method: 'scan' | 'ble';
  results: ToolCountResults | StockCountResults;
  userId: string;
  occurredAt: Timestamp;
  at: Timestamp;
}

export type CountErrorCode = never;
export type CountNotificationKind = never;
