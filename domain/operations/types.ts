import type { RecordTypes, Timestamp } from '@/domain/records/types';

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

export type StoredOperationResult = RecordTypes['operationResults'];
export type OperationOutcome = Pick<StoredOperationResult, 'status' | 'error' | 'rejectedLines'>;
export type RejectedLine = OperationOutcome['rejectedLines'][number];

export interface OperationResult extends OperationOutcome {
  clientId: string;
  sequenceNumber: number;
}

export function getResultId(userId: string, clientId: string): string {
  return `${userId}_${clientId}`;
}

export function toOperationResult(stored: StoredOperationResult): OperationResult {
  const { clientId, status, error, rejectedLines, sequenceNumber = 0 } = stored;
  return { clientId, status, error, rejectedLines, sequenceNumber };
}
