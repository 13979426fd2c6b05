import type { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import { addPerson, personSchema } from '@/domain/people/addPerson';
import { listAddresses } from '@/domain/people/addresses';
import { claimAddresses, createEmptyContact, listAddressReads } from '@/domain/people/contacts';
import { issueInvite } from '@/domain/people/invites';
import type { User } from '@/domain/people/types';
import { takeRemovedRecord } from '@/domain/removal/restoreRecord';
import { idSchema } from '@/domain/schemas';

import { defineImport } from './defineImport';
import { createOrigin, rowMemorySchema } from './origins';

export const MAX_PERSON_LINE_COUNT = 50;

const lineSchema = personSchema.extend({
  removedId: idSchema.optional(),
  memory: rowMemorySchema.optional(),
});
export type PersonImportLine = z.input<typeof lineSchema>;

/** Adds a person under the ID and the badge of the removed one that the line names, if there is one. */
function addRemovedPerson(context: OperationContext, line: z.output<typeof lineSchema>): User | undefined {
  const { displayName, role, locale, email, phone } = line;
  const removedUser = takeRemovedRecord(context, 'users', line.removedId);
  if (!removedUser) return undefined;
  const user = { ...removedUser, displayName, role, locale };
  const contact = { ...createEmptyContact(user.id), email, phone };
  context.setRecord('users', user);
  claimAddresses(context, contact);
  context.setRecord('userContacts', contact);
  if (line.sendsInvite && listAddresses(contact).length > 0) issueInvite(context, user.id);
  return user;
}

export const importPeople = defineImport({
  lineSchema,
  maxLineCount: MAX_PERSON_LINE_COUNT,
  roles: ['manager'],
  listLineReads: listAddressReads,
  applyLine(context, line, { index, importId }) {
    if (context.getRecord('users', line.removedId)) return;
    const { id } = addRemovedPerson(context, line) ?? addPerson(context, line, index);
    createOrigin(context, 'users', id, { ...line.memory, importId });
  },
});
