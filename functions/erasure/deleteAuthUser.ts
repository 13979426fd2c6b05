import type { Auth } from 'firebase-admin/auth';

/** Idempotent. A person who never signed in has no Firebase Authentication user. */
export async function deleteAuthUser(auth: Auth, userId: string): Promise<void> {
  await auth.deleteUser(userId).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}
