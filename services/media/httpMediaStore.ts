import { mapValues } from 'es-toolkit';

import { OperationError, type Failure } from '@/domain/operations/errors';
import {
  MEDIA_FAILURE_STATUSES,
  MEDIA_RESPONSE_HEADER,
  type FileDigest,
} from '@/domain/photos/mediaProtocol';
import { formatPhotoPath, parsePhotoPath } from '@/domain/photos/photos';
import type { FirebaseClients } from '@/lib/firebase';
import { systemClock } from '@/services/DataServices';
import type { MediaStore, MediaTransport } from '@/sync/photos/mediaPorts';
import { createResumableMediaStore } from '@/sync/photos/resumableMediaStore';

export function createHttpMediaTransport({ auth, functionsUrl }: FirebaseClients): MediaTransport {
  async function sendRequest(pathOrUrl: string, parameters: object, init: RequestInit): Promise<Response> {
    const reference = parsePhotoPath(pathOrUrl);
    if (!reference) throw new OperationError('not_found');
    await auth.authStateReady();
    const query = new URLSearchParams(mapValues(parameters, String));
    const response = await fetch(`${functionsUrl}/media/${formatPhotoPath(reference)}?${query.toString()}`, {
      ...init,
      headers: {
        Authorization: `Bearer ${await auth.currentUser?.getIdToken()}`,
        'Content-Type': 'application/octet-stream',
      },
    });
    // A captive portal can answer with any status and content type.
    if (!response.headers.has(MEDIA_RESPONSE_HEADER))
      throw new Error(`The response with status ${response.status} has no ${MEDIA_RESPONSE_HEADER} header`);
    if (Object.values(MEDIA_FAILURE_STATUSES).includes(response.status)) {
      const { code, params } = (await response.json()) as Failure;
      throw new OperationError(code, params);
    }
    if (!response.ok) throw new Error(`Expected status 200, received ${response.status}`);
    return response;
  }

  return {
    async uploadPart(path, { bytes, ...parameters }, signal) {
      const body = bytes as Uint8Array<ArrayBuffer>;
      const response = await sendRequest(path, parameters, { method: 'PUT', body, signal });
      return ((await response.json()) as { storedBytes: number }).storedBytes;
    },
    async downloadPart(url, range, signal) {
      const response = await sendRequest(url, range, { signal });
      const digest = JSON.parse(response.headers.get(MEDIA_RESPONSE_HEADER) ?? '') as FileDigest;
      return { ...digest, offset: range.offset, bytes: new Uint8Array(await response.arrayBuffer()) };
    },
    removeFile: async (url, signal) => void (await sendRequest(url, {}, { method: 'DELETE', signal })),
  };
}

/** The client of the `media` Cloud Function. */
export function createHttpMediaStore(clients: FirebaseClients): MediaStore {
  return createResumableMediaStore(createHttpMediaTransport(clients), systemClock);
}
