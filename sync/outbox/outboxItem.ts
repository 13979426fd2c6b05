import type { Failure } from '@/domain/operations/errors';
import type { Operation, OperationResult } from '@/domain/operations/types';
import type { PhotoReference } from '@/domain/photos/photos';
import type { RecordKey } from '@/domain/records/types';
import { isSilentOperation } from '@/domain/registry/operations';

export const OUTBOX_FORMAT_VERSION = 1;

export interface OutboxPhoto extends PhotoReference {
  /** Set when the server refused the upload permanently. */
  error: Failure | null;
}

export interface OutboxItem extends Operation {
  formatVersion: number;
  /** The last segment of the item's storage key. A retry changes `clientId` and keeps this value. */
  storageId: string;
  outboxIndex: number;
  attempts: number;
  lastError: Failure | null;
  result: OperationResult | null;
  /** Photos that are not yet uploaded. */
  photos: OutboxPhoto[];
  /** Titles of the first records that the operation changed, for display. */
  subjectNames: string[];
  subjectCount: number;
  /** The record that the item opens. */
  subjectKey: RecordKey | null;
}

export function toOperation({
  clientId,
  op,
  payload,
  schemaVersion,
  occurredAt,
  minOccurredAt,
}: OutboxItem): Operation {
  return { clientId, op, payload, schemaVersion, occurredAt, minOccurredAt };
}

/** Returns whether the view must still apply `item` on top of a replica at `cursor`. */
export function needsReplay({ result }: OutboxItem, cursor: number): boolean {
  return !result || (result.status !== 'rejected' && result.sequenceNumber > cursor);
}

export function isAccepted(item: OutboxItem): boolean {
  return item.result !== null && item.result.status !== 'rejected';
}

/** Returns whether the user should see `item` as a change that the server does not have in full. */
export function isUnsynced(item: OutboxItem): boolean {
  if (isSilentOperation(item)) return false;
  return !item.result || (isAccepted(item) && item.photos.some((photo) => !photo.error));
}

/** Lists what the server refused: the operation, some of its lines, or its photos. */
export function listFailures(item: OutboxItem): Failure[] {
  if (!item.result || isSilentOperation(item)) return [];
  const { error, rejectedLines } = item.result;
  const failures = rejectedLines.length > 0 ? rejectedLines.map((line) => line.error) : [error];
  return [...failures, ...item.photos.map((photo) => photo.error)].filter((failure) => failure !== null);
}

/** Lists the photos of a failed `item` that the server still lists as pending. */
export function listRejectedPhotos(item: OutboxItem): PhotoReference[] {
  if (isAccepted(item)) return item.photos.filter((photo) => photo.error);
  return item.op === 'attachPhoto' ? [item.payload as PhotoReference] : [];
}

/** Returns whether `item` stands for a stored value that could not be parsed. */
export function isUnreadable(item: OutboxItem): boolean {
  return item.op === '';
}

export function isRetryable(item: OutboxItem): boolean {
  if (!item.result?.error) return item.photos.some((photo) => photo.error);
  // A lost conflict names a state that will never return, so its retry cannot succeed.
  return item.result.error.code !== 'changed_by_someone_else' && !isUnreadable(item);
}
