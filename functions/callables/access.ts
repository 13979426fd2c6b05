import { z } from 'zod';

import { RequestError, type AccessState, type Session } from '@/domain/operations/protocol';
import type { User } from '@/domain/people/types';
import { idSchema } from '@/domain/schemas';

const tokenSchema = z.object({ uid: idSchema, companyId: idSchema, sessionVersion: z.number() });

export interface Caller extends Session {
  sessionVersion: number;
}

/** The `role` claim is informative. Authorisation reads the user document, because claims never change. */
export function getTokenClaims({ companyId, role, sessionVersion }: User) {
  return { companyId, role, sessionVersion };
}

/** Returns the caller that a verified ID token names. */
export function parseCaller(token: unknown): Caller {
  const claims = tokenSchema.safeParse(token).data;
  if (!claims)
    throw new RequestError('unauthenticated', 'The request has no ID token with a companyId claim');
  return { userId: claims.uid, companyId: claims.companyId, sessionVersion: claims.sessionVersion };
}

export function assertSameSession(caller: Caller, session: Session): void {
  if (caller.userId !== session.userId || caller.companyId !== session.companyId) {
    throw new RequestError(
      'permission-denied',
      "The request's userId and companyId do not match the ID token",
    );
  }
}

export function getAccessState(caller: Caller, user: User | undefined): AccessState {
  if (user?.status === 'disabled') return user.erasureScope ? 'erased' : 'disabled';
  return user?.sessionVersion === caller.sessionVersion ? user.status : 'revoked';
}

export function requireActiveUser(caller: Caller, user: User | undefined): User {
  const access = getAccessState(caller, user);
  if (!user || access !== 'active')
    throw new RequestError('permission-denied', `Expected access active, found ${access}`);
  return user;
}
