import { z } from 'zod';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2000;

/** A record ID. The pattern excludes everything that Firestore treats specially in a path segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

// Collections share these instances, because each schema costs time at start-up.
export const nullableIdSchema = idSchema.nullable();
export const textSchema = z.string();
export const nullableTextSchema = textSchema.nullable();
export const timestampSchema = z.number();
export const nullableTimestampSchema = timestampSchema.nullable();

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

/** Optional text: absent, null and blank all parse to null. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .nullish()
    .transform((text) => text || null);
}

export const noteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);

/** A list of 1 to `maxCount` distinct IDs. */
export function createIdListSchema(maxCount: number) {
  return z
    .array(idSchema)
    .min(1)
    .max(maxCount)
    .refine((ids) => new Set(ids).size === ids.length, 'ids must be distinct');
}
