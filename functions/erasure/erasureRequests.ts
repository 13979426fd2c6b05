import { randomUUID } from 'node:crypto';

import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

import { cancelCompanyDeletion, scheduleCompanyDeletion } from '@/domain/erasure/companyDeletion';
import type { deleteCompanySchema, erasePersonSchema } from '@/domain/erasure/requests';
import { deleteOwnAccount, erasePerson, getErasureId } from '@/domain/erasure/startErasure';
import { OperationContext } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import type { Session } from '@/domain/operations/protocol';
import type { User } from '@/domain/people/types';
import { getIdSeed } from '@/domain/records/recordIds';
import { SECOND_MS } from '@/domain/time';
import { assertSameSession, requireActiveUser, type Caller } from '@/functions/callables/access';
import type { ServerContext } from '@/functions/serverContext';
import { getTranslator } from '@/locales/translator';

import { runErasure } from './runErasure';

/** How long a request works on its erasure before it answers. The schedule does the rest. */
const INLINE_ERASURE_MS = 4 * SECOND_MS;
/** This many characters of their ID tell people with erased names apart. */
const ERASED_NAME_CODE_LENGTH = 4;

/** Commits `applyChanges` on behalf of the user that `requireUser` accepts. The demo refuses. */
async function commitRequest(
  { committer }: ServerContext,
  caller: Caller,
  session: Session,
  applyChanges: (context: OperationContext) => void,
  requireUser = requireActiveUser,
): Promise<null> {
  assertSameSession(caller, session);
  const { companyId, userId } = caller;
  const clientId = randomUUID();
  return committer.commitPlan(companyId, (reader, { committedAt: now }) => {
    const user = requireUser(caller, reader.getRecord('users', userId));
    const idSeed = getIdSeed(userId, clientId);
    const context = new OperationContext({ reader, companyId, user, clientId, idSeed, now, occurredAt: now });
    if (context.company.isDemo) throw new OperationError('demo_restricted');
    applyChanges(context);
    return { writes: context.listWrites(), value: null };
  });
}

/** The request has succeeded once its erasure is stored, so a failure here is only logged. */
async function runErasureBriefly(context: ServerContext, companyId: string, userId: string): Promise<null> {
  const deadline = context.services.getTime() + INLINE_ERASURE_MS;
  await runErasure(context, getErasureId(companyId, userId), deadline).catch((error: unknown) =>
    logger.error('An erasure failed and is left to the schedule', error),
  );
  return null;
}

/** Accepts the session that was current when access ended, but none that was signed out, as on a lost phone. */
function requireAccountOwner(caller: Caller, user: User | undefined): User {
  const isDisabled = user?.status === 'disabled';
  if (user?.sessionVersion !== caller.sessionVersion + Number(isDisabled) || (user.isDeleted && !isDisabled))
    throw new OperationError('permission_denied');
  return user;
}

export async function requestAccountDeletion(context: ServerContext, caller: Caller, session: Session) {
  const { companyId, userId } = caller;
  // Only a tombstone remains of a declined request, and it has the applicant's name.
  const [storedUser] = await context.database.readRecords(companyId, [{ collection: 'users', id: userId }]);
  const tombstone = storedUser?.isDeleted ? (storedUser as User) : undefined;
  await commitRequest(context, caller, session, deleteOwnAccount, (_caller, user) =>
    requireAccountOwner(caller, user ?? tombstone),
  );
  return runErasureBriefly(context, companyId, userId);
}

export async function requestPersonErasure(
  context: ServerContext,
  caller: Caller,
  { personId, erasesName, ...session }: z.output<typeof erasePersonSchema>,
) {
  const code = personId.slice(0, ERASED_NAME_CODE_LENGTH).toUpperCase();
  await commitRequest(context, caller, session, (operationContext) => {
    const t = getTranslator(operationContext.user.locale);
    erasePerson(operationContext, personId, erasesName ? t('erasure.person.erasedName', { code }) : null);
  });
  return runErasureBriefly(context, caller.companyId, personId);
}

export function requestCompanyDeletion(
  context: ServerContext,
  caller: Caller,
  { companyName, ...session }: z.output<typeof deleteCompanySchema>,
) {
  return commitRequest(context, caller, session, (operationContext) =>
    scheduleCompanyDeletion(operationContext, companyName),
  );
}

export function requestCompanyRestoration(context: ServerContext, caller: Caller, session: Session) {
  return commitRequest(context, caller, session, cancelCompanyDeletion);
}
