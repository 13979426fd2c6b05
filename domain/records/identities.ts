// Private records belong to an identity of a user. An address that the office attaches starts a new identity, so
// whoever signs in with it reads none of the earlier ones' records. The first identity has the user's own ID.

/** No user ID contains it. */
const IDENTITY_SEPARATOR = '__';

export interface IdentityHolder {
  id: string;
  identityId?: string | null;
}

export function getIdentityId({ id, identityId }: IdentityHolder): string {
  return identityId ?? id;
}

export function formatIdentityId(userId: string, sessionVersion: number): string {
  return userId + IDENTITY_SEPARATOR + sessionVersion;
}

export function getIdentityUserId(identityId: string): string {
  return identityId.split(IDENTITY_SEPARATOR)[0] ?? identityId;
}
