import { z } from 'zod';

import { joinCodeSchema } from '@/domain/company/joinCodes';
import { sessionSchema, type Session } from '@/domain/operations/protocol';
import { addressSchema, emailSchema } from '@/domain/people/addresses';
import { LOCALES } from '@/domain/people/types';
import { ROLES } from '@/domain/roles';
import { nameSchema } from '@/domain/schemas';

import { inviteKeySchema, type InviteKey } from './inviteLinks';

export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPT_COUNT = 5;

/** Finds the code in a pasted message, which holds other numbers too. */
const CODE_IN_MESSAGE = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export const signInCodeSchema = z
  .string()
  .max(500)
  .transform((text) => CODE_IN_MESSAGE.exec(text)?.[0] ?? text.replace(/\D/g, ''))
  .refine((digits) => digits.length === SIGN_IN_CODE_LENGTH, { params: { messageKey: 'signInCode' } });

export const addressFormSchema = z.object({ address: addressSchema });
export const joinFormSchema = addressFormSchema.extend({ joinCode: joinCodeSchema, displayName: nameSchema });
export const companyFormSchema = z.object({
  address: emailSchema,
  companyName: nameSchema,
  displayName: nameSchema,
});
export const codeFormSchema = z.object({ code: signInCodeSchema });

/** What a person asks for. It takes effect when they enter the code that was sent to `address`. */
export type VerifiedRequest =
  | ({ type: 'ownAddress' } & z.output<typeof addressFormSchema>)
  | ({ type: 'signIn'; inviteKey?: InviteKey } & z.output<typeof addressFormSchema>)
  | ({ type: 'join' } & z.output<typeof joinFormSchema>)
  | ({ type: 'create' } & z.output<typeof companyFormSchema>);

const localeSchema = z.enum(LOCALES);
const VERIFICATION_FIELDS = { code: signInCodeSchema, locale: localeSchema };

export const requestCodeSchema = addressFormSchema.extend({
  locale: localeSchema,
  joinCode: joinCodeSchema.nullish(),
});
export const verifyCodeSchema = addressFormSchema.extend({
  code: signInCodeSchema,
  inviteKey: inviteKeySchema.nullish(),
});
export const joinCompanySchema = joinFormSchema.extend(VERIFICATION_FIELDS);
export const createCompanySchema = companyFormSchema.extend(VERIFICATION_FIELDS);
export const ownAddressSchema = sessionSchema.extend(addressFormSchema.shape);
export const confirmOwnAddressSchema = ownAddressSchema.extend(codeFormSchema.shape);
export const startDemoSchema = z.object({ role: z.enum(ROLES) });

export interface CodeResponse {
  /** The company of the request's `joinCode`, if it had one. */
  companyName: string | null;
  /** Above zero when the address's limit held the code back. The one that it received last is still valid. */
  sendDelayMinutes: number;
}

export interface SignInResponse {
  /** A Firebase custom token. */
  token: string;
  session: Session;
}
