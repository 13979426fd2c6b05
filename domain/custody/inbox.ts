import { orderBy, uniqBy } from 'es-toolkit';

import type { User } from '@/domain/people/types';
import { mergePoolQuantities } from '@/domain/pools/poolRecords';
import type { PoolQuantity } from '@/domain/pools/types';
import { groupInOrder } from '@/domain/pools/unitGroups';
import type { RecordReader } from '@/domain/records/types';

import { canDecideLine, isReceiver, listWaitingDecisions } from './custodyChecks';
import { getTransferGroupKey } from './transferParts';
import type { Transfer, TransferClaim, TransferLine } from './types';

/** Some or all lines of one transfer. One that was split has the lines of all parts, and the IDs of one. */
export interface TransferGroup extends Transfer {
  lines: TransferLine[];
}

/** The deferred decisions on one transfer, whose ID is `id`. */
export interface WaitingHandover {
  id: string;
  claim: TransferClaim;
  toolIds: string[];
  pools: PoolQuantity[];
}

export function listPendingLines(reader: RecordReader): readonly TransferLine[] {
  return reader.queryRecords('transferLines', 'state', 'pending');
}

/** Lists the pending lines addressed to `user`. For warehouse staff these include all pending returns. */
export function listInboxLines(reader: RecordReader, user: User): TransferLine[] {
  return listPendingLines(reader).filter((line) => isReceiver(user, line));
}

export function listSentLines(reader: RecordReader, user: User): TransferLine[] {
  return listPendingLines(reader).filter((line) => line.fromUserId === user.id && !isReceiver(user, line));
}

/** Lists other people's pending lines to vans and jobsites, which `user` may decide for their receivers. */
export function listSupervisedLines(reader: RecordReader, user: User): TransferLine[] {
  return listPendingLines(reader).filter(
    (line) => line.fromUserId !== user.id && !isReceiver(user, line) && canDecideLine(user, line),
  );
}

/** Groups `lines` by transfer, newest first. Line IDs sort in the order of the transfer's payload. */
export function groupLinesByTransfer(lines: readonly TransferLine[]): TransferGroup[] {
  const sortedLines = orderBy(lines, ['createdAt', 'id'], ['desc', 'asc']);
  return groupInOrder(sortedLines, getTransferGroupKey).map(([, groupLines]) => {
    const [{ transferId: id, fromUserId, toType, toId, createdAt, clientId, batchKey }] = groupLines;
    return { id, fromUserId, toType, toId, createdAt, clientId, batchKey, lines: groupLines };
  });
}

export function listWaitingHandovers(reader: RecordReader, user: User): WaitingHandover[] {
  const decisions = orderBy(listWaitingDecisions(reader, { userId: user.id }), ['createdAt'], ['desc']);
  return uniqBy(decisions, (decision) => decision.transferId).map(({ transferId: id, claim }) => ({
    id,
    claim,
    toolIds: decisions.flatMap((decision) => (decision.transferId === id ? decision.toolIds : [])),
    pools: mergePoolQuantities(
      decisions.flatMap((decision) => (decision.transferId === id ? decision.pools : [])),
    ),
  }));
}
