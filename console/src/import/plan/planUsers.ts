import { ImportError, type ImportIssue } from '@/console/src/import/importIssues';
import { toNameKey } from '@/console/src/import/rows/placePaths';
import type { UserRow } from '@/console/src/import/rows/userRows';
import { createRandomCode } from '@/console/src/randomCodes';
import { createEdit } from '@/domain/editedFields';
import { MAX_PERSON_LINE_COUNT, type PersonImportLine } from '@/domain/imports/importPeople';
import { formatAddress, listAddresses } from '@/domain/people/addresses';
import { getContact } from '@/domain/people/contacts';
import { DAILY_INVITE_LIMITS } from '@/domain/people/invites';
import type { User } from '@/domain/people/types';

import { CellHashes } from './CellHashes';
import { createEarlierRecordCheck } from './earlierImports';
import { groupByKey } from './groupByKey';
import {
  createAbsentRow,
  getChosenRecordId,
  hasRowChoice,
  previewRow,
  type PlanContext,
  type RecordPlan,
  type RowDecision,
} from './importPlan';
import { packLines, type PlannedLine, type PlannedOperation } from './packLines';
import { RowComparison } from './RowComparison';
import { mapInSteps, type Steps } from './steps';

/** Adds people and completes their names and addresses. It never changes a role or replaces an address. */
export function* planUsers(context: PlanContext, rows: readonly UserRow[]): Steps<RecordPlan> {
  const { t, source, removedSource, locale, sendsInvites = true } = context;
  const users = source.listRecords('users');
  const usersByEmail = groupByKey(users, (user) => getContact(source, user.id).email);
  const usersByPhone = groupByKey(users, (user) => getContact(source, user.id).phone);
  const usersByName = groupByKey(users, (user) => toNameKey(user.displayName));
  const removedUsersByName = groupByKey(removedSource.listRecords('users'), (user) =>
    toNameKey(user.displayName),
  );
  const newPersonLines: PlannedLine<PersonImportLine>[] = [];
  const operations: PlannedOperation[] = [];
  const remainingInvites = { ...DAILY_INVITE_LIMITS };

  function listAddressOwners({ email, phone }: UserRow): User[] {
    const owners = [
      ...new Set([...(usersByEmail.get(email ?? '') ?? []), ...(usersByPhone.get(phone ?? '') ?? [])]),
    ];
    const enabledOwners = owners.filter((user) => user.status !== 'disabled');
    return enabledOwners.length > 0 ? enabledOwners : owners.slice(0, 1);
  }

  function listKnownUsers(row: UserRow): User[] {
    const chosenUser = source.getRecord('users', getChosenRecordId(context, row.rowNumber));
    return chosenUser ? [chosenUser] : listAddressOwners(row);
  }
  const matchedUsers = new Set(rows.flatMap(listKnownUsers));

  /** A user with the row's name is the same person only when one of the two has no address. */
  function findUser(row: UserRow): User | undefined {
    const [owner, otherOwner] = listKnownUsers(row);
    if (otherOwner) throw new ImportError('addressesOfTwoPeople');
    if (owner || hasRowChoice(context, row, 'new')) return owner;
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
    const line = {
      ...person,
      locale: row.locale ?? locale,
      badgeCode: createRandomCode(),
      sendsInvite,
      removedId: removedUsersByName.get(toNameKey(row.displayName))?.pop()?.id,
      memory: { cellHashes: new CellHashes().setCell('name', row.displayName).toString() },
    };
    newPersonLines.push({ line, rowNumbers: [rowNumber] });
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
    const comparison = new RowComparison(context, userId);
    const { notes } = comparison;
    const { displayName } = row;
    if (
      comparison.compareCell('name', displayName, user.displayName, { stamp: user.editStamps?.displayName })
    )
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
    const keptValues = { ...addresses, role: user.role };
    if ((['email', 'phone', 'role'] as const).some((field) => row[field] && row[field] !== keptValues[field]))
      notes.push({ code: 'accessKept' });
    const action = operations.length > previousCount ? 'update' : 'unchanged';
    return { action, detail, notes, hasLaterEdit: comparison.hasLaterEdit };
  }

  const plannedRows = yield* mapInSteps(rows, (row) =>
    previewRow(context, row.rowNumber, row.displayName, () => {
      const user = findUser(row);
      const identifier = listAddresses(row).map(formatAddress).join(', ');
      return { identifier, ...(user ? planUpdate(row, user) : planNewUser(row)) };
    }),
  );
  const isEarlierRecord = createEarlierRecordCheck(
    context,
    Array.from(matchedUsers, ({ id }) => id),
  );
  return {
    rows: plannedRows,
    absentRows: users
      .filter((user) => user.status === 'active' && !matchedUsers.has(user) && isEarlierRecord(user))
      .map(({ id, displayName, role }) =>
        createAbsentRow({ id, identifier: '', name: displayName, detail: t(`roles.${role}`) }),
      ),
    operations: [
      ...operations,
      ...(yield* packLines('importPeople', context.importId, newPersonLines, MAX_PERSON_LINE_COUNT)),
    ],
    newRecordCounts: { users: newPersonLines.length },
  };
}
