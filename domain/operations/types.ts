import type { BaseRecord, Timestamp } from '@/domain/records/types';

import type { Failure } from './errors';

/** The version of the payload schemas. A server refuses a newer one as retryable. */
export const SCHEMA_VERSION = 1;

export interface Operation {
  clientId: string;
  op: string;
  payload: unknown;
  schemaVersion: number;
  occurredAt: Timestamp;
  /** The server's time of the last commit that the phone had seen. Bounds `occurredAt` after a clock change. */
  minOccurredAt?: Timestamp;
}

/** One line of an operation that failed while its other lines applied. */
export interface RejectedLine {
  /** The ID of the record that the line names. */
  id: string;
  error: Failure;
}

export interface OperationOutcome {
  status: 'applied' | 'rejected' | 'deferred';
  error: Failure | null;
  rejectedLines: RejectedLine[];
}

export interface OperationResult extends OperationOutcome {
  clientId: string;
  sequenceNumber: number;
}

export interface StoredOperationResult extends OperationOutcome, BaseRecord {
  clientId: string;
  userId: string;
}

export function getResultId(userId: string, clientId: string): string {
  return `${userId}_${clientId}`;
}

export function toOperationResult(stored: StoredOperationResult): OperationResult {
  const { clientId, status, error, rejectedLines, sequenceNumber = 0 } = stored;
  return { clientId, status, error, rejectedLines, sequenceNumber };
}
