import type { QueuedEmail } from '@/domain/notifications/types';
import type { SequenceState } from '@/domain/operations/protocol';
import type { CollectionName, RecordWrite } from '@/domain/records/types';

function listCreatedIds(writes: readonly RecordWrite[], collection: CollectionName): string[] {
  return writes
    .filter((write) => write.collection === collection && write.record.sequenceNumber === undefined)
    .map((write) => write.record.id);
}

/** Returns at most one queue entry per commit, naming the records to send that `writes` create. */
export function listQueuedEmailWrites(
  writes: readonly RecordWrite[],
  sequence: SequenceState,
): RecordWrite[] {
  const record: QueuedEmail = {
    id: String(sequence.sequenceNumber),
    notificationIds: listCreatedIds(writes, 'notifications'),
    inviteIds: listCreatedIds(writes, 'invites'),
    addressChangeIds: listCreatedIds(writes, 'addressChanges'),
    at: sequence.committedAt,
  };
  return record.notificationIds.length + record.inviteIds.length + record.addressChangeIds.length > 0
    ? [{ collection: 'queuedEmails', record }]
    : [];
}
