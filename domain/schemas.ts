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

/** White space, controls, Unicode's default ignorable code points and the blank Braille cell. */
const INVISIBLE_TEXT =
  /^[\u034f\u17b4\u17b5\u180b-\u180f\ufe00-\ufe0f\s\x00-\x1f\x7f-\x9f\xad\u061c\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0\ufff0-\ufffb\u{1bca0}-\u{1bca3}\u{1d173}-\u{1d17a}\u{e0000}-\u{e0fff}]*$/u;

/** Trimmed text that a person types. Without a visible character it parses to the empty string. */
export const typedTextSchema = textSchema.overwrite((text) => (INVISIBLE_TEXT.test(text) ? '' : text.trim()));

export const nameSchema = typedTextSchema.min(1).max(MAX_NAME_LENGTH);

/** Optional text: absent, null and blank all parse to null. */
export function createOptionalTextSchema(maxLength: number) {
  return typedTextSchema
    .max(maxLength)
    .nullish()
    .transform((text) => text || null);
}

export const noteSchema = createOptionalTextSchema(MAX_NOTE_LENGTH);

/** Blank text parses to null. Text for which `parseText` returns null gets the message `messageKey`. */
export function createParsedTextSchema<Value>(parseText: (text: string) => Value | null, messageKey: string) {
  return typedTextSchema
    .refine((text) => !text || parseText(text) !== null, { params: { messageKey } })
    .transform((text) => (text ? parseText(text) : null));
}

/** A list of `minCount` to `maxCount` distinct IDs. */
export function createIdListSchema(maxCount: number, minCount = 1) {
  return z
    .array(idSchema)
    .min(minCount)
    .max(maxCount)
    .refine((ids) => new Set(ids).size === ids.length, 'ids must be distinct');
}
