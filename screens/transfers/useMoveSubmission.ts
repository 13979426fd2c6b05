import { splitToolLines } from '@/domain/custody/transferParts';
import type { OperationPayload } from '@/domain/registry/operations';
import type { Tool } from '@/domain/tools/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useServices } from '@/hooks/useServices';

export type TransferFields = Omit<OperationPayload<'transferTools'>, 'lines' | 'batchKey'>;

/** Submits a transfer or check-in of any size. Each function resolves to the operations that were stored. */
export function useMoveSubmission() {
  const { createUuid } = useServices();
  const [, isTransferring, submitTransferParts] = useOperation('transferTools');
  const [, isCheckingIn, submitCheckInParts] = useOperation('checkInTools');
  return {
    submitTransfer: (tools: readonly Tool[], fields: TransferFields) =>
      submitTransferParts(splitToolLines(tools, createUuid()).map((part) => ({ ...fields, ...part }))),
    submitCheckIn: (tools: readonly Tool[], placeId: string) =>
      submitCheckInParts(splitToolLines(tools, createUuid()).map((part) => ({ placeId, ...part }))),
    isSubmitting: isTransferring || isCheckingIn,
  };
}
