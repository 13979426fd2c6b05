import { z } from 'zod';

import type { Session } from '@/domain/operations/protocol';
import { LOCALES } from '@/domain/people/types';

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPT_COUNT = 5;

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());

export const signInCodeSchema = z
  .string()
  .max(200)
  .transform((text) => text.replace(/\D/g, ''))
  .refine((digits) => digits.length === SIGN_IN_CODE_LENGTH, { params: { messageKey: 'signInCode' } });

export const requestCodeSchema = z.object({ address: emailSchema, locale: z.enum(LOCALES) });
export const verifyCodeSchema = z.object({ address: emailSchema, code: signInCodeSchema });

export interface SignInResponse {
  /** A Firebase custom token. */
  token: string;
  session: Session;
}
