import { orderBy } from 'es-toolkit';

import { listPendingLines } from '@/domain/custody/inbox';
import type { TransferLine } from '@/domain/custody/types';
import type { ErrorCode } from '@/domain/operations/errors';
import type { User } from '@/domain/people/types';
import type { RecordReader } from '@/domain/records/types';
import { canHoldTools, hasRole, type Role } from '@/domain/roles';

/** The roles on whose phone a receiver can sign. */
export const WITNESS_ROLES: readonly Role[] = ['foreman', 'warehouse'];

export function getSigningError(witness: User, signer: User | undefined): ErrorCode | null {
  if (!hasRole(witness, ...WITNESS_ROLES) || witness.id === signer?.id) return 'permission_denied';
  return canHoldTools(signer) ? null : 'receiver_unavailable';
}

/** Returns the person who can decide `line` on the phone of `witness`. */
export function findSigner(reader: RecordReader, witness: User, line: TransferLine): User | undefined {
  const signer = reader.getRecord('users', line.receiverUserId);
  return line.state === 'pending' && !getSigningError(witness, signer) ? signer : undefined;
}

/** Lists the pending lines that name `userId` as their receiver, newest transfer first. */
export function listUnsignedLines(reader: RecordReader, userId: string): TransferLine[] {
  return orderBy(
    listPendingLines(reader).filter((line) => line.receiverUserId === userId),
    ['createdAt', 'id'],
    ['desc', 'asc'],
  );
}

/** Lists the people who can sign on the phone of `witness`, by their latest transfer, newest first. */
export function listWaitingSigners(reader: RecordReader, witness: User): User[] {
  const latestLines = new Map<string | null, TransferLine>();
  listPendingLines(reader).forEach((line) => {
    const latestLine = latestLines.get(line.receiverUserId);
    if (!latestLine || line.createdAt > latestLine.createdAt) latestLines.set(line.receiverUserId, line);
  });
  return orderBy(Array.from(latestLines.values()), ['createdAt'], ['desc']).flatMap(
    (line) => findSigner(reader, witness, line) ?? [],
  );
}
