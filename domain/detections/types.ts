import type { BaseRecord, Timestamp } from '@/domain/records/types';

/** A tool event of type `seen`. It has no user, and its collection is closed to clients. */
export interface SeenEvent extends BaseRecord {
  toolId: string;
  type: 'seen';
  lat: number | null;
  lng: number | null;
  occurredAt: Timestamp;
  at: Timestamp;
}
