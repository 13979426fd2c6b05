import { z } from 'zod';

import { idSchema, nullableTextSchema, textSchema } from '@/domain/schemas';

export const pendingPhotosSchema = z.array(
  z.object({
    photoId: idSchema,
    /** The only user who may upload and attach the photo. */
    userId: idSchema,
  }),
);

export type PendingPhoto = z.output<typeof pendingPhotosSchema>[number];

export const SINGLE_PHOTO_FIELDS = { photoUrl: nullableTextSchema, pendingPhotos: pendingPhotosSchema };
export const PHOTO_LIST_FIELDS = { photoUrls: z.array(textSchema), pendingPhotos: pendingPhotosSchema };
