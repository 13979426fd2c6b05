import { difference } from 'es-toolkit';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

import { deriveRecordId } from '@/domain/records/recordIds';

import type { UserContact } from './types';

/** The country of a phone number that is typed without a country code. */
const DEFAULT_COUNTRY = 'US';
const MAX_ADDRESS_LENGTH = 254;
/** Zero-width and direction marks, which come along with text copied from a contact card. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const EMAIL_DECORATION = /^[<([]?(?:mailto:)?|[>)\]]$/g;

const emailFormatSchema = z.email();

export type Addresses = Pick<UserContact, 'email' | 'phone'>;

function normalizeEmail(text: string): string | null {
  const email = text
    .toLowerCase()
    .replace(/\s*([@.<>])\s*/g, '$1')
    .replace(EMAIL_DECORATION, '');
  return emailFormatSchema.safeParse(email).data ?? null;
}

function normalizePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text.replace(/^\(\s*\+/, '+('), {
    defaultCountry: DEFAULT_COUNTRY,
    extract: false,
  });
  return phone?.isValid() && !phone.ext ? phone.number : null;
}

const addressTextSchema = z
  .string()
  .max(MAX_ADDRESS_LENGTH)
  .overwrite((text) => text.replace(INVISIBLE_CHARACTERS, ''))
  .trim();

function createAddressSchema(normalize: (text: string) => string | null, messageKey: string) {
  return addressTextSchema.min(1).transform((text, context) => {
    const address = normalize(text);
    if (!address) context.issues.push({ code: 'custom', input: text, params: { messageKey } });
    return address ?? z.NEVER;
  });
}

/** Absent, null and blank all parse to null. */
function createOptionalSchema(schema: z.ZodType<string, string>) {
  return addressTextSchema
    .nullish()
    .transform((text) => text || null)
    .pipe(schema.nullable());
}

export const emailSchema = createAddressSchema(normalizeEmail, 'email');

/** Parses a phone number to its E.164 form. */
export const phoneSchema = createAddressSchema(normalizePhone, 'phone');

/** An email address or a phone number. */
export const addressSchema = createAddressSchema(
  (text) => (isEmailAddress(text) ? normalizeEmail(text) : normalizePhone(text)),
  'address',
);

export const optionalAddressSchema = createOptionalSchema(addressSchema);

export const contactSchema = z.object({
  email: createOptionalSchema(emailSchema),
  phone: createOptionalSchema(phoneSchema),
});

export function isEmailAddress(address: string): boolean {
  return address.includes('@');
}

/** Lists the addresses that are set, the email address first. */
export function listAddresses({ email, phone }: Addresses): string[] {
  return [email, phone].filter((address) => address !== null);
}

export function listNewAddresses(addresses: Addresses, previousAddresses: Addresses): string[] {
  return difference(listAddresses(addresses), listAddresses(previousAddresses));
}

/** Returns the one field of a contact that holds an address of the kind of `address`, set to `value`. */
export function toAddressFields(address: string, value: string | null = address): Partial<Addresses> {
  return isEmailAddress(address) ? { email: value } : { phone: value };
}

/** Returns a normalised address as people read it, such as "(202) 555-0143". */
export function formatAddress(address: string): string {
  const phone = isEmailAddress(address) ? undefined : parsePhoneNumberFromString(address);
  if (!phone) return address;
  return phone.country === DEFAULT_COUNTRY ? phone.formatNational() : phone.formatInternational();
}

/** Returns the `signInAddresses` ID of a normalised email address or phone number. */
export function getAddressId(address: string): string {
  return deriveRecordId(address, 'signInAddresses');
}
