import { useCallback } from 'react';

import { groupLinesByTransfer, type TransferGroup } from '@/domain/custody/inbox';
import { getTransferGroupKey } from '@/domain/custody/transferParts';
import type { TransferLine } from '@/domain/custody/types';
import type { RecordReader } from '@/domain/records/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

function listGroupLines(reader: RecordReader, transferId: string): readonly TransferLine[] {
  const lines = reader.queryRecords('transferLines', 'transferId', transferId);
  const [firstLine] = lines;
  if (!firstLine?.batchKey) return lines;
  return reader
    .queryRecords('transferLines', 'batchKey', firstLine.batchKey)
    .filter((line) => getTransferGroupKey(line) === getTransferGroupKey(firstLine));
}

/** Returns a transfer with its lines, and with those of its other parts if it was split. */
export function useTransferGroup(transferId: string): TransferGroup | undefined {
  return useRecordSelector(
    useCallback((view) => groupLinesByTransfer(listGroupLines(view, transferId))[0], [transferId]),
  );
}
