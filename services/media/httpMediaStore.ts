import { OperationError, type Failure } from '@/domain/operations/errors';
import {
  formatPhotoPath,
  MAX_PHOTO_BYTES,
  MEDIA_FAILURE_STATUS,
  MEDIA_RESPONSE_HEADER,
  MEDIA_URL_PREFIX,
  parsePhotoPath,
} from '@/domain/photos/photos';
import type { FirebaseClients } from '@/lib/firebase';
import type { MediaStore } from '@/sync/ports';

const MEDIA_TIMEOUT_MS = 180_000;

/** The client of the `media` Cloud Function. */
export function createHttpMediaStore({ auth, functionsUrl }: FirebaseClients): MediaStore {
  async function sendRequest(method: string, pathOrUrl: string, body?: Uint8Array): Promise<Uint8Array> {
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
      // A captive portal can answer with any status and content type.
      if (!response.headers.has(MEDIA_RESPONSE_HEADER))
        throw new Error(`The response with status ${response.status} has no ${MEDIA_RESPONSE_HEADER} header`);
      if (response.status === MEDIA_FAILURE_STATUS)
        throw new OperationError(((await response.json()) as Failure).code);
      if (!response.ok) throw new Error(`Expected status 200, received ${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async upload(file, path) {
      // The platform would refuse a much larger body before the function could name the cause.
      if (file.length > MAX_PHOTO_BYTES) throw new OperationError('photo_too_large');
      await sendRequest('PUT', path, file);
      return MEDIA_URL_PREFIX + path;
    },
    download: (url) => sendRequest('GET', url),
    remove: async (url) => void (await sendRequest('DELETE', url)),
  };
}
