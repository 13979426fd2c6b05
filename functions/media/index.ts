import { onRequest, type Request } from 'firebase-functions/https';
import { z } from 'zod';

import { OperationError } from '@/domain/operations/errors';
import { RequestError } from '@/domain/operations/protocol';
import {
  computeFileDigest,
  getMediaFailureStatus,
  MEDIA_RESPONSE_HEADER,
  PHOTO_VARIANTS,
} from '@/domain/photos/mediaProtocol';
import { MAX_PHOTO_BYTES, parsePhotoPath } from '@/domain/photos/photos';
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

const countParameterSchema = z.coerce.number().int().nonnegative();
const rangeParametersSchema = z.object({
  variant: z.enum(PHOTO_VARIANTS).default('original'),
  offset: countParameterSchema.default(0),
  maxBytes: countParameterSchema.default(MAX_PHOTO_BYTES),
});
const partParametersSchema = z.object({
  offset: countParameterSchema.default(0),
  byteCount: countParameterSchema,
  checksum: countParameterSchema,
});

function parseParameters<Parameters>(schema: z.ZodType<Parameters>, query: object): Parameters {
  const { data } = schema.safeParse(query);
  if (!data) throw new OperationError('invalid_payload');
  return data;
}

async function parseMediaRequest(context: ServerContext, request: Request): Promise<MediaRequest> {
  const idToken = request.get('authorization')?.replace(/^Bearer /, '') ?? '';
  const caller = parseCaller(await context.services.auth.verifyIdToken(idToken).catch(() => null));
  const user = requireActiveUser(
    caller,
    await readRecord(context.database, caller.companyId, 'users', caller.userId),
  );
  const reference = parsePhotoPath(request.path);
  if (!reference) throw new OperationError('not_found');
  return { context, caller, user, reference };
}

export function createMediaFunctions(context: ServerContext) {
  return {
    /**
     * `PUT`, `GET` and `DELETE` on `/<collection>/<recordId>/<photoId>`, with an ID token as bearer token. The query
     * names a part of the file, and defaults to all of it.
     */
    media: onRequest({ cors: true }, async (request, response) => {
      response.set(RESPONSE_HEADERS);
      try {
        const mediaRequest = await parseMediaRequest(context, request);
        if (request.method === 'GET') {
          const range = parseParameters(rangeParametersSchema, request.query);
          const { bytes, contentType, digest } = await downloadMedia(mediaRequest, range);
          response.set(MEDIA_RESPONSE_HEADER, JSON.stringify(digest)).type(contentType).send(bytes);
        } else if (request.method === 'PUT') {
          const bytes = request.rawBody ?? Buffer.alloc(0);
          const part = parseParameters(partParametersSchema, {
            ...computeFileDigest(bytes),
            ...request.query,
          });
          response.json({ storedBytes: await uploadMedia(mediaRequest, { ...part, bytes }) });
        } else if (request.method === 'DELETE') {
          await removeMedia(mediaRequest);
          response.json(mediaRequest.reference);
        } else {
          response.sendStatus(405);
        }
      } catch (error) {
        if (error instanceof OperationError)
          response.status(getMediaFailureStatus(error.failure)).json(error.failure);
        else if (error instanceof RequestError)
          response.sendStatus(error.code === 'unauthenticated' ? 401 : 403);
        else throw error;
      }
    }),
  };
}
