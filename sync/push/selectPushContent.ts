import {
  MAX_BATCH_SIZE,
  MAX_PAYLOAD_LENGTH,
  type PartialOperation,
  type PushContent,
} from '@/domain/operations/protocol';
import type { Operation } from '@/domain/operations/types';
import type { Outbox } from '@/sync/outbox/Outbox';
import { toOperation } from '@/sync/outbox/outboxItem';

/** How much of one operation's payload the server holds. */
export type PayloadProgress = Pick<PartialOperation, 'clientId' | 'payloadOffset'>;

export interface PushSelection {
  content: PushContent;
  /** Characters of JSON in `content`, approximately. */
  length: number;
}

function selectPart(operation: Operation, payloadOffset: number, maxLength: number): PushSelection {
  const json = JSON.stringify(operation.payload);
  // The server collects no payload above its limit. Sent whole, such an operation is rejected and blocks nothing.
  if (payloadOffset === 0 && (json.length <= maxLength || json.length > MAX_PAYLOAD_LENGTH))
    return { content: { operations: [operation] }, length: json.length };
  const payload = json.slice(payloadOffset, payloadOffset + maxLength);
  const partialOperation = { ...operation, payload, payloadOffset, payloadLength: json.length };
  return { content: { operations: [], partialOperation }, length: payload.length };
}

/**
 * Selects the oldest unacknowledged items that fit in `maxLength`, or else the next part of the first. Anonymous
 * items depend on no order and wait for a request of their own. Returns null when there is nothing to send.
 */
export function selectPushContent(
  { subsets }: Outbox,
  maxLength: number,
  progress: PayloadProgress | null,
): PushSelection | null {
  const items = subsets.unacknowledged.size > 0 ? subsets.unacknowledged : subsets.unacknowledgedAnonymous;
  const operations: Operation[] = [];
  let length = 0;
  for (const item of items.values()) {
    const operation = toOperation(item);
    const nextLength = length + JSON.stringify(operation).length;
    const payloadOffset = progress?.clientId === item.clientId ? progress.payloadOffset : 0;
    if (length === 0 && (nextLength > maxLength || payloadOffset > 0))
      return selectPart(operation, payloadOffset, maxLength);
    if (nextLength > maxLength || operations.length === MAX_BATCH_SIZE) break;
    operations.push(operation);
    length = nextLength;
  }
  return length > 0 ? { content: { operations }, length } : null;
}
