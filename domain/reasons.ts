import { z } from 'zod';

import { noteSchema } from './schemas';

/** A preset reason with free text. The preset `other` explains nothing by itself, so it requires a note. */
export function createReasonSchema<const Codes extends readonly string[]>(reasonCodes: Codes) {
  return z
    .object({ reasonCode: z.enum<readonly Codes[number][]>(reasonCodes), note: noteSchema })
    .refine(({ reasonCode, note }) => reasonCode !== 'other' || note !== null, {
      path: ['note'],
      params: { messageKey: 'required' },
    });
}
