import { followMerges } from '@/domain/merging/followMerges';
import { applyPhotoToMergedCopy } from '@/domain/merging/mergedPhotos';
import type { ParsedOperation } from '@/domain/operations/applyOperation';
import type { OperationDefinition } from '@/domain/operations/defineOperation';
import { createFailure } from '@/domain/operations/errors';
import { MAX_PAYLOAD_LENGTH } from '@/domain/operations/protocol';
import type { Operation } from '@/domain/operations/types';
import {
  isLateOperation,
  removeProjectsWithoutJobsite,
  restoreArrivalPlaces,
  restoreForLateOperation,
} from '@/domain/removal/lateOperations';

import { getOperationDefinition } from './operations';

/** Validates `operation` once, so that it can be applied any number of times. */
export function parseOperation(operation: Operation): ParsedOperation {
  const definition = getOperationDefinition(operation.op);
  if (!definition) return { operation, reads: [], error: createFailure('unknown_operation') };
  if (JSON.stringify(operation.payload ?? null).length > MAX_PAYLOAD_LENGTH) {
    return { operation, reads: [], error: createFailure('payload_too_large') };
  }
  const parsed = definition.schema.safeParse(operation.payload);
  if (!parsed.success) {
    const field = parsed.error.issues[0]?.path.join('.').slice(0, 100) ?? '';
    return { operation, reads: [], error: createFailure('invalid_payload', { field }) };
  }
  const reads = definition.listReads(parsed.data);
  const applyPayload: OperationDefinition['applyPayload'] = (context, payload) => {
    const isLate = isLateOperation(context, operation);
    if (isLate && applyPhotoToMergedCopy(context, operation.op, payload)) return;
    const currentPayload = isLate ? followMerges(context, payload, reads) : payload;
    if (isLate) restoreForLateOperation(context, operation, definition.listReads(currentPayload));
    const outcome = definition.applyPayload(context, currentPayload);
    restoreArrivalPlaces(context);
    removeProjectsWithoutJobsite(context);
    return outcome;
  };
  return { operation, reads, error: null, definition: { ...definition, applyPayload }, payload: parsed.data };
}
