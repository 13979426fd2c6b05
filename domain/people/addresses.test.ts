import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseInviteUrl } from '@/domain/auth/inviteLinks';
import { signInCodeSchema } from '@/domain/auth/signIn';
import { joinCodeSchema } from '@/domain/company/joinCodes';

import { addressSchema, contactSchema, formatAddress } from './addresses';

test.each([
  ' Pat.Lee@Example.COM ',
  '<pat.lee@example.com>',
  '(pat.lee@example.com)',
  'mailto:pat.lee@example.com',
  'pat. lee @example. com',
  '\u200bpat.lee@example.com\n',
])('normalises the email address %j', (text) => {
  expect(addressSchema.parse(text)).toBe('pat.lee@example.com');
});

test.each([
  '2025550143',
  '(202) 555-0143',
  '202.555.0143',
  '1 202 555 0143',
  '+1 (202) 555 0143',
  '(+1) 202 555 0143',
  '\u202d(202)\u00a0555\u20110143\u202c',
])('normalises the phone number %j', (text) => {
  expect(addressSchema.parse(text)).toBe('+12025550143');
});

test.each([
  '',
  '555-0143',
  'pat',
  'pat@example',
  'pat lee@example.com',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  '202 555 0143 ext. 2',
  '1'.repeat(300),
])('refuses the address %j', (text) => {
  expect(addressSchema.safeParse(text).success).toBe(false);
});

test('a formatted address parses back to itself', () => {
  const phones = fc.integer({ min: 0, max: 9999 }).map((line) => `+52551234${String(line).padStart(4, '0')}`);
  fc.assert(
    fc.property(fc.oneof(fc.emailAddress(), phones), (text) => {
      const address = addressSchema.safeParse(text).data;
      fc.pre(address !== undefined);
      expect(addressSchema.parse(formatAddress(address))).toBe(address);
    }),
    { seed: 1 },
  );
});

test('blank contact fields parse to null', () => {
  expect(contactSchema.parse({ email: '  ' })).toEqual({ email: null, phone: null });
});

test.each(['042917', ' 042 917 ', '042-917', '042917 is your Toolmuster code. It expires in 10 minutes.'])(
  'finds the sign-in code in %j',
  (text) => expect(signInCodeSchema.parse(text)).toBe('042917'),
);

test.each(['7K10-9QXD', ' 7k10 9qxd', '7KlO–9QXD'])('normalises the company code %j', (text) => {
  expect(joinCodeSchema.parse(text)).toBe('7K109QXD');
});

test('parses an invite link that a mail client extended', () => {
  expect(parseInviteUrl('https://tools.example.com/invite/a-1/b-2?source=mail')).toEqual({
    companyId: 'a-1',
    inviteId: 'b-2',
  });
  expect(parseInviteUrl('https://tools.example.com/invite/a-1')).toBeNull();
});
