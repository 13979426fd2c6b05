import type { User } from '@/domain/people/types';
import type { RecordReader } from '@/domain/records/types';

import { canDecideLine } from './custodyChecks';
import type { TransferLine } from './types';

/** Lists the pending lines addressed to `user`. For warehouse staff these include all pending returns. */
export function listInboxLines(reader: RecordReader, user: User): TransferLine[] {
  return reader
    .queryRecords('transferLines', 'state', 'pending')
    .filter((line) => (line.receiverUserId ?? user.id) === user.id && canDecideLine(user, line));
}
