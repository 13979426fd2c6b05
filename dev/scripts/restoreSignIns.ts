import { DEV_PROJECT_ID, getPorts, LOOPBACK_HOST } from '@/dev/config';
import { createDevServerServices } from '@/dev/functions/devServerServices';

/**
 * Makes the ID tokens of an earlier run valid again. The Auth emulator's import sets each account's `validSince` to
 * the time of the import, and a client that starts with an older token signs out.
 */
export async function restoreSignIns(basePort: number): Promise<void> {
  const { users } = await createDevServerServices(basePort).auth.listUsers();
  const apiUrl = `http://${LOOPBACK_HOST}:${getPorts(basePort).auth}/identitytoolkit.googleapis.com/v1`;
  for (const { uid } of users) {
    // The Admin SDK can set `validSince` only to the current time.
    const response = await fetch(`${apiUrl}/projects/${DEV_PROJECT_ID}/accounts:update`, {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ localId: uid, validSince: '0' }),
    });
    if (!response.ok) throw new Error(`Resetting validSince of ${uid} failed with status ${response.status}`);
  }
}
