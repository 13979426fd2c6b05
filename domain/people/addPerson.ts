import { z } from 'zod';

import { labelCodeSchema } from '@/domain/codes/labelCodes';
import type { OperationContext, RecordTransaction } from '@/domain/operations/context';
import { OperationError } from '@/domain/operations/errors';
import type { RecordFields } from '@/domain/records/types';
import { ROLES } from '@/domain/roles';
import { nameSchema } from '@/domain/schemas';

import { contactSchema, listAddresses } from './addresses';
import { claimAddresses, createEmptyContact } from './contacts';
import { issueInvite } from './invites';
import { ENABLED_USER_FIELDS } from './recovery';
import { LOCALES, type User, type UserContact } from './types';

export const USER_DEFAULTS = {
  ...ENABLED_USER_FIELDS,
  isAdmin: false,
  locale: 'en',
  hasSignedIn: true,
  emailNotificationsEnabled: true,
  sessionVersion: 1,
  identityId: null,
  erasureScope: null,
} satisfies Partial<User>;

export const personSchema = contactSchema.extend({
  displayName: nameSchema,
  role: z.enum(ROLES),
  locale: z.enum(LOCALES),
  badgeCode: labelCodeSchema,
  sendsInvite: z.boolean().default(true),
});

/** Creates a user with their contact record and sign-in addresses. */
export function createUser(
  transaction: RecordTransaction,
  fields: Pick<User, 'displayName' | 'role' | 'badgeCode'> & Partial<RecordFields<'users'>>,
  contactFields: Pick<UserContact, 'email' | 'phone' | 'joinedAt'>,
  index?: number,
): User {
  const isBadgeTaken = transaction.queryRecords('users', 'badgeCode', fields.badgeCode).length > 0;
  if (isBadgeTaken) throw new OperationError('invalid_payload', { field: 'badgeCode' });
  const user = transaction.createRecord(
    'users',
    {
      ...USER_DEFAULTS,
      companyId: transaction.companyId,
      hasSignedIn: contactFields.joinedAt !== null,
      ...fields,
    },
    index,
  );
  const contact = { ...createEmptyContact(user.id), ...contactFields };
  claimAddresses(transaction, contact);
  // The ID is new, so the write needs no read.
  transaction.writeRecord('userContacts', contact);
  return user;
}

/** Creates an active person, who can hold tools before signing in, and invites them if they have an address. */
export function addPerson(
  context: OperationContext,
  { displayName, role, locale, badgeCode, email, phone, sendsInvite }: z.output<typeof personSchema>,
  index?: number,
): User {
  const contactFields = { email, phone, joinedAt: null };
  const user = createUser(context, { displayName, role, locale, badgeCode }, contactFields, index);
  if (sendsInvite && listAddresses(contactFields).length > 0) issueInvite(context, user.id);
  return user;
}
