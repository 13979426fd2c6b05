import { OperationError, type Failure } from '@/domain/operations/errors';
import {
  formatPhotoPath,
  MEDIA_REFUSAL_STATUS,
  MEDIA_URL_PREFIX,
  parsePhotoPath,
} from '@/domain/photos/photos';
import type { FirebaseClients } from '@/lib/firebase';
import type { MediaStore } from '@/sync/ports';

const MEDIA_TIMEOUT_MS = 180_000;

/** The client of the `media` Cloud Function. */
export function createHttpMediaStore({ auth, functionsUrl }: FirebaseClients): MediaStore {
  async function sendRequest(
    method: string,
    pathOrUrl: string,
    expectedType: string,
    body?: Uint8Array,
  ): Promise<Uint8Array> {
    const reference = parsePhotoPath(pathOrUrl);
    if (!reference) throw new OperationError('not_found');
    await auth.authStateReady();
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), MEDIA_TIMEOUT_MS);
    try {
      const response = await fetch(`${functionsUrl}/media/${formatPhotoPath(reference)}`, {
        method,
        body: body as Uint8Array<ArrayBuffer> | undefined,
        headers: {
          Authorization: `Bearer ${await auth.currentUser?.getIdToken()}`,
          'Content-Type': 'application/octet-stream',
        },
        signal: abortController.signal,
      });
      if (response.status === MEDIA_REFUSAL_STATUS)
        throw new OperationError(((await response.json()) as Failure).code);
      // A captive portal answers 200 with HTML.
      const contentType = response.headers.get('Content-Type');
      if (!response.ok || !contentType?.startsWith(expectedType)) {
        throw new Error(
          `Expected status 200 with ${expectedType}, received ${response.status} with ${contentType}`,
        );
      }
      return new Uint8Array(await response.arrayBuffer());
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    upload: (file, path) =>
      sendRequest('PUT', path, 'application/json', file).then(() => MEDIA_URL_PREFIX + path),
    download: (url) => sendRequest('GET', url, 'image/'),
    remove: async (url) => void (await sendRequest('DELETE', url, 'application/json')),
  };
}
