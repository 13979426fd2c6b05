import { ImportError, type ImportIssue } from '@/console/src/import/importIssues';
import { toNameKey } from '@/console/src/import/rows/placePaths';
import type { UserRow } from '@/console/src/import/rows/userRows';
import { createRandomCode } from '@/console/src/randomCodes';
import { createEdit } from '@/domain/editedFields';
import { formatAddress, listAddresses } from '@/domain/people/addresses';
import { getContact } from '@/domain/people/contacts';
import { DAILY_INVITE_LIMITS } from '@/domain/people/invites';
import type { User } from '@/domain/people/types';

import { pickChangedFields } from './changedFields';
import { groupByKey } from './groupByKey';
import {
  previewRow,
  type PlanContext,
  type PlannedOperation,
  type RecordPlan,
  type RowDecision,
} from './importPlan';

/** Adds people and completes their names and addresses. It never changes a role or replaces an address. */
export function planUsers(
  { t, source, locale, sendsInvites = true }: PlanContext,
  rows: readonly UserRow[],
): RecordPlan {
  const users = source.listRecords('users');
  const usersByEmail = groupByKey(users, (user) => getContact(source, user.id).email);
  const usersByPhone = groupByKey(users, (user) => getContact(source, user.id).phone);
  const usersByName = groupByKey(users, (user) => toNameKey(user.displayName));
  const operations: PlannedOperation[] = [];
  const remainingInvites = { ...DAILY_INVITE_LIMITS };

  function listAddressOwners({ email, phone }: UserRow): User[] {
    const owners = [
      ...new Set([...(usersByEmail.get(email ?? '') ?? []), ...(usersByPhone.get(phone ?? '') ?? [])]),
    ];
    const enabledOwners = owners.filter((user) => user.status !== 'disabled');
    return enabledOwners.length > 0 ? enabledOwners : owners.slice(0, 1);
  }
  const matchedUsers = new Set(rows.flatMap(listAddressOwners));

  /** A user with the row's name is the same person only when one of the two has no address. */
  function findUser(row: UserRow): User | undefined {
    const [owner, otherOwner] = listAddressOwners(row);
    if (otherOwner) throw new ImportError('addressesOfTwoPeople');
    if (owner) return owner;
    const nameMatch = usersByName
      .get(toNameKey(row.displayName))
      ?.find(
        (user) =>
          !matchedUsers.has(user) &&
          [row, getContact(source, user.id)].some((entry) => listAddresses(entry).length === 0),
      );
    if (nameMatch) matchedUsers.add(nameMatch);
    return nameMatch;
  }

  function reserveInvite({ email }: UserRow): boolean {
    if (remainingInvites.total === 0 || (!email && remainingInvites.sms === 0)) return false;
    remainingInvites.total -= 1;
    if (!email) remainingInvites.sms -= 1;
    return true;
  }

  function planNewUser(row: UserRow): Omit<RowDecision, 'identifier'> {
    const { rowNumber, notes, ...person } = row;
    const hasAddress = listAddresses(row).length > 0;
    const sendsInvite = sendsInvites && hasAddress && reserveInvite(row);
    const payload = { ...person, locale: row.locale ?? locale, badgeCode: createRandomCode(), sendsInvite };
    operations.push({ op: 'invitePerson', payload, rowNumbersByLine: [[rowNumber]] });
    const inviteNotes: ImportIssue[] =
      sendsInvites && !sendsInvite ? [{ code: hasAddress ? 'inviteLimit' : 'noAddress' }] : [];
    return { action: 'create', detail: t(`roles.${row.role}`), notes: [...notes, ...inviteNotes] };
  }

  function planUpdate(row: UserRow, { id: userId, ...user }: User): Omit<RowDecision, 'identifier'> {
    const detail = t(`roles.${user.role}`);
    if (user.status !== 'active') return { action: 'unchanged', detail, notes: [{ code: 'inactivePerson' }] };
    const previousCount = operations.length;
    const rowNumbersByLine = [[row.rowNumber]];
    const contact = getContact(source, userId);
    // A new address would sign out someone who has signed in before, and hide their messages.
    const fileAddresses = contact.joinedAt === null ? row : contact;
    const addresses = {
      email: contact.email ?? fileAddresses.email,
      phone: contact.phone ?? fileAddresses.phone,
    };
    const notes: ImportIssue[] = [];
    const { displayName } = pickChangedFields(row, user, ['displayName']);
    if (displayName)
      operations.push({
        op: 'renameUser',
        payload: { userId, ...createEdit({ displayName }, user) },
        rowNumbersByLine,
      });
    if (listAddresses(addresses).length > listAddresses(contact).length) {
      operations.push({
        op: 'changeAddresses',
        payload: { userId, ...createEdit(addresses, contact) },
        rowNumbersByLine,
      });
      notes.push({ code: 'addressAdded' });
    }
    const ignoredChanges = pickChangedFields(row, { ...addresses, role: user.role }, [
      'email',
      'phone',
      'role',
    ]);
    if (Object.keys(ignoredChanges).length > 0) notes.push({ code: 'accessKept' });
    return { action: operations.length > previousCount ? 'update' : 'unchanged', detail, notes };
  }

  const plannedRows = rows.map((row) =>
    previewRow(t, row.rowNumber, row.displayName, () => {
      const user = findUser(row);
      const identifier = listAddresses(row).map(formatAddress).join(', ');
      return { identifier, ...(user ? planUpdate(row, user) : planNewUser(row)) };
    }),
  );
  return { rows: plannedRows, operations };
}
