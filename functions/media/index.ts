import { onRequest, type Request } from 'firebase-functions/https';

import { OperationError } from '@/domain/operations/errors';
import { RequestError } from '@/domain/operations/protocol';
import { MEDIA_FAILURE_STATUS, MEDIA_RESPONSE_HEADER, parsePhotoPath } from '@/domain/photos/photos';
import { parseCaller, requireActiveUser } from '@/functions/callables/access';
import { readRecord } from '@/functions/commit/readRecord';
import type { ServerContext } from '@/functions/serverContext';

import { downloadMedia, removeMedia, uploadMedia, type MediaRequest } from './mediaRequests';

const RESPONSE_HEADERS = {
  [MEDIA_RESPONSE_HEADER]: '1',
  'Access-Control-Expose-Headers': MEDIA_RESPONSE_HEADER,
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
};

async function parseMediaRequest(context: ServerContext, request: Request): Promise<MediaRequest> {
  const idToken = request.get('authorization')?.replace(/^Bearer /, '') ?? '';
  const caller = parseCaller(await context.services.auth.verifyIdToken(idToken).catch(() => null));
  const user = requireActiveUser(
    caller,
    await readRecord(context.database, caller.companyId, 'users', caller.userId),
  );
  const reference = parsePhotoPath(request.path);
  if (!reference) throw new OperationError('not_found');
  return { context, user, reference };
}

export function createMediaFunctions(context: ServerContext) {
  return {
    /** `PUT`, `GET` and `DELETE` on `/<collection>/<recordId>/<photoId>`, with an ID token as bearer token. */
    media: onRequest({ cors: true }, async (request, response) => {
      response.set(RESPONSE_HEADERS);
      try {
        const mediaRequest = await parseMediaRequest(context, request);
        if (request.method === 'GET') {
          const file = await downloadMedia(mediaRequest);
          response.type(file.contentType).send(file.bytes);
        } else if (request.method === 'PUT') {
          await uploadMedia(mediaRequest, request.rawBody ?? Buffer.alloc(0));
          response.json(mediaRequest.reference);
        } else if (request.method === 'DELETE') {
          await removeMedia(mediaRequest);
          response.json(mediaRequest.reference);
        } else {
          response.sendStatus(405);
        }
      } catch (error) {
        if (error instanceof OperationError) response.status(MEDIA_FAILURE_STATUS).json(error.failure);
        else if (error instanceof RequestError)
          response.sendStatus(error.code === 'unauthenticated' ? 401 : 403);
        else throw error;
      }
    }),
  };
}
